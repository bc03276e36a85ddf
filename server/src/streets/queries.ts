import type pg from 'pg';

import { executeStatement, queryOptionalRow, type Queryable } from '../database/queries.js';
import type { Street } from './collectStreets.js';
import { expandHouseNumber } from './houseNumbers.js';

export const STREET_VERSION_STATEMENT = {
  name: 'find_street_version',
  text: 'SELECT version FROM street_import',
};

export async function findStreetVersion(database: Queryable): Promise<string | null> {
  const row = await queryOptionalRow<{ version: string }>(database, STREET_VERSION_STATEMENT);
  return row?.version ?? null;
}

export async function replaceStreets(
  transaction: pg.PoolClient,
  version: string,
  streets: Street[],
): Promise<void> {
  const streetRows = streets.map(({ addresses, ...street }, id) => ({
    ...street,
    id,
    addressCount: addresses.length,
  }));
  const addressRows = streets.flatMap(({ addresses }, streetId) =>
    addresses.map((address) => ({
      ...address,
      streetId,
      coveredNumbers: expandHouseNumber(address.houseNumberKey),
    })),
  );

  // Unlike TRUNCATE, DELETE lets searches read the previous rows until the commit.
  await executeStatement(transaction, 'DELETE FROM addresses');
  await executeStatement(transaction, 'DELETE FROM streets');
  await executeStatement(
    transaction,
    `INSERT INTO streets (id, kind, name, name_key, locality, lat, lon, address_count, name_vector)
     SELECT id, kind, name, to_search_key(name), locality, lat, lon, "addressCount",
       to_name_vector(name)
     FROM json_to_recordset($1) AS street (
       id integer, kind text, name text, locality text, lat float8, lon float8,
       "addressCount" integer
     )`,
    [JSON.stringify(streetRows)],
  );
  await executeStatement(transaction, 'SELECT add_search_words(array(SELECT name FROM streets))');
  await executeStatement(transaction, 'SELECT merge_search_indexes()');
  await executeStatement(
    transaction,
    `INSERT INTO addresses
       (street_id, house_number, house_number_key, covered_numbers, postcode, city, lat, lon)
     SELECT * FROM json_to_recordset($1) AS address (
       "streetId" integer, "houseNumber" text, "houseNumberKey" text, "coveredNumbers" text[],
       postcode text, city text, lat float8, lon float8
     )`,
    [JSON.stringify(addressRows)],
  );
  await executeStatement(
    transaction,
    `INSERT INTO street_import (version) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET version = excluded.version`,
    [version],
  );
  await executeStatement(transaction, 'ANALYZE streets, addresses, search_words');
}

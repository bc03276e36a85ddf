import { queryRows, type Queryable } from '../../src/database/queries.js';
import type { ValueOptions } from './values.js';

const ROWS_PER_TABLE = 6;

const TABLES_BY_NAME_PATTERN: [RegExp, string][] = [
  [/place/i, 'places'],
  [/topic/i, 'topics'],
  [/media/i, 'media'],
];

// The coordinates lie on and beside the streets of the fixture.
const CONSTANTS_BY_NAME: Record<string, unknown[]> = {
  lat: [50.109, 50.111, 50.112, 50.13],
  lon: [8.68, 8.684, 8.688, 8.72],
  category: ['sites', 'memorials'],
  q: ['Rathaus', 'Berliner Str. 27', 'Rathuas'],
};

/** Reads the latest IDs of every table, so that generated requests get past the 404s. */
export async function loadStoredValues(
  database: Queryable,
): Promise<ValueOptions['listStoredValues']> {
  const tables = await queryRows<{ name: string }>(
    database,
    `SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relkind = 'r' AND attname = 'id' AND atttypid = 'uuid'::regtype ORDER BY relname`,
  );
  const rows = await queryRows<{ table: string; id: string }>(
    database,
    tables
      .map(
        ({ name }) =>
          `(SELECT '${name}' AS table, id FROM ${name} ORDER BY ctid DESC LIMIT ${ROWS_PER_TABLE})`,
      )
      .join(' UNION ALL '),
  );

  return (name, { format, enum: enumValues }) => {
    if (format !== 'uuid') return enumValues ? [] : (CONSTANTS_BY_NAME[name] ?? []);
    const table = TABLES_BY_NAME_PATTERN.find(([pattern]) => pattern.test(name))?.[1];
    return rows.filter((row) => !table || row.table === table).map(({ id }) => id);
  };
}

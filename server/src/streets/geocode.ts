import { queryRows, type Queryable } from '../database/queries.js';
import type { Coordinate } from '../http/schemas.js';
import { expandHouseNumber, parseAddress } from './houseNumbers.js';

/**
 * Finds each address by its exact street and house number, in any German spelling. A range that
 * the street data lacks resolves to its first house. An address maps to no position when it is
 * unknown, and to several when streets share its name.
 */
export async function geocodeAddresses(
  database: Queryable,
  addresses: string[],
): Promise<Map<string, Coordinate[]>> {
  const positions = new Map(addresses.map((address): [string, Coordinate[]] => [address, []]));
  const inputs = [...positions.keys()].flatMap((address) => {
    const parsed = parseAddress(address);
    if (!parsed) return [];
    return { ...parsed, address, firstNumber: expandHouseNumber(parsed.houseNumber)[0] };
  });

  const rows = await queryRows<Coordinate & { address: string }>(
    database,
    `SELECT input.address, match.lat, match.lon
     FROM json_to_recordset($1) AS input (
       address text, "streetName" text, "houseNumber" text, "firstNumber" text, postcode text
     )
     JOIN streets ON streets.name_key = to_search_key(input."streetName")
     CROSS JOIN LATERAL (
       SELECT lat, lon FROM addresses
       WHERE street_id = streets.id
         AND (house_number_key = input."houseNumber" OR input."firstNumber" = ANY (covered_numbers))
         AND coalesce(addresses.postcode = input.postcode, true)
       ORDER BY house_number_key <> input."houseNumber", house_number_key
       LIMIT 1
     ) AS match`,
    [JSON.stringify(inputs)],
  );
  for (const { address, ...position } of rows) positions.get(address)?.push(position);
  return positions;
}

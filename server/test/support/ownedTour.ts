import type { User } from '../../src/users/schemas.js';
import { insertPlace, insertTour } from './fixtures.js';
import type { TestServer } from './testServer.js';

let tourCount = 0;

/** A published and listed tour of `owner`, whose one stop is a place that they proposed. */
export async function insertOwnedTour({ pool }: TestServer, owner: User) {
  const code = `T${String(++tourCount).padStart(5, '0')}`;
  const place = await insertPlace(pool, { created_by: owner.id });
  const { id } = await insertTour(pool, [{ place_id: place.id }], {
    owner_id: owner.id,
    code,
    is_listed: true,
  });
  return { id, code, placeId: place.id };
}

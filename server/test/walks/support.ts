import type { Coordinate } from '../../src/http/schemas.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import type { TestServer } from '../support/testServer.js';

/** A point on the fixture's Berliner Straße, which is 570 m long. */
export function getStreetPoint(eastM: number): Coordinate {
  return { lat: 50.111, lon: 8.68 + eastM / 71_370 };
}

/** Inserts a place at each distance along the street, in a new topic. */
export async function insertStreetPlaces(
  { pool }: TestServer,
  eastDistancesM: number[],
  columns: Record<string, unknown> = {},
) {
  const topicId = String(columns.topic_id ?? (await insertTopic(pool)).id);
  const placeIds: string[] = [];
  for (const eastM of eastDistancesM) {
    const place = await insertPlace(pool, {
      ...getStreetPoint(eastM),
      ...columns,
      topic_id: topicId,
    });
    placeIds.push(place.id);
  }
  return { topicId, placeIds };
}

export const PERSON_COLUMNS = {
  kind: 'person',
  address: 'Berliner Straße 27',
  category: 'memorials',
};

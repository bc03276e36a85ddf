import { randomUUID } from 'node:crypto';

import type { AuthoredTour } from '../../src/tour-authoring/schemas.js';
import { insertPlace } from './fixtures.js';
import type { Account, TestServer } from './testServer.js';

/** Stops at new places, 36 m apart along one street of the fixture. */
export async function createStops(server: TestServer, stopCount: number) {
  const stops = [];
  for (let index = 0; index < stopCount; index++) {
    const place = await insertPlace(server.pool, { lat: 50.111, lon: 8.6805 + index * 0.0005 });
    stops.push({ id: randomUUID(), placeId: place.id });
  }
  return stops;
}

export function createTourInput(overrides: object = {}) {
  return {
    title: 'Klasse 9',
    description: '',
    language: 'de',
    stops: [],
    revision: 0,
    mutationId: randomUUID(),
    ...overrides,
  };
}

/** The input for a save that starts from `tour` as the server returned it. */
export function createTourEditInput(tour: AuthoredTour, overrides: object = {}) {
  return createTourInput({ ...tour, ...overrides });
}

export async function createDraftTour(server: TestServer, account: Account, stopCount = 2) {
  const input = createTourInput({ stops: await createStops(server, stopCount) });
  const response = await account.api.put(`/tours/${randomUUID()}`).send(input).expect(200);
  return response.body as AuthoredTour;
}

export async function createPublishedTour(server: TestServer, account: Account, stopCount = 2) {
  const { id } = await createDraftTour(server, account, stopCount);
  const response = await account.api
    .post(`/tours/${id}/publish`)
    .send({ isListed: false })
    .expect(200);
  return response.body as AuthoredTour;
}

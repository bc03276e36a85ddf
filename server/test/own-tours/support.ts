import { randomUUID } from 'node:crypto';

import { beforeAll } from 'vitest';

import type { AuthoredTour } from '../../src/own-tours/schemas.js';
import { insertPlace } from '../support/fixtures.js';
import { importStreetFixture } from '../support/streets.js';
import { useTestServer, type TestServer } from '../support/testServer.js';

type Account = Awaited<ReturnType<TestServer['signIn']>>;

export function useServerWithStreets(): TestServer {
  const server = useTestServer();
  beforeAll(async () => {
    await importStreetFixture(server.context);
  });
  return server;
}

/** Stops at new places, 36 m apart along one street of the fixture. */
export async function createStops(server: TestServer, stopCount: number) {
  const stops = [];
  for (let index = 0; index < stopCount; index++) {
    const place = await insertPlace(server.pool, { lat: 50.111, lon: 8.6805 + index * 0.0005 });
    stops.push({ id: randomUUID(), placeId: place.id });
  }
  return stops;
}

export function createInput(overrides: object = {}) {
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
export function createEditInput(tour: AuthoredTour, overrides: object = {}) {
  return createInput({ ...tour, ...overrides });
}

export async function createDraft(server: TestServer, account: Account, stopCount = 2) {
  const input = createInput({ stops: await createStops(server, stopCount) });
  const response = await account.api.put(`/tours/${randomUUID()}`).send(input).expect(200);
  return response.body as AuthoredTour;
}

export async function createPublishedTour(server: TestServer, account: Account, stopCount = 2) {
  const { id } = await createDraft(server, account, stopCount);
  const response = await account.api
    .post(`/tours/${id}/publish`)
    .send({ isListed: false })
    .expect(200);
  return response.body as AuthoredTour;
}

export async function listChangeActions(server: TestServer, subjectId: string) {
  const { rows } = await server.pool.query<{ action: string }>(
    'SELECT action FROM changes WHERE subject_id = $1 ORDER BY id',
    [subjectId],
  );
  return rows.map((row) => row.action);
}

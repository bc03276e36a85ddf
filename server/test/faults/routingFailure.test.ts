import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { createCsv } from '../place-import/support.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { useTestServer, type Account } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';
import { createStops } from '../support/tours.js';

const rejectQuery = () => Promise.reject(new Error('The routing graph is damaged'));
const server = useTestServer({
  logger: createLogger('silent'),
  routingEngine: {
    isAvailable: async () => true,
    findRoute: rejectQuery,
    findLeg: rejectQuery,
    findDistancesM: rejectQuery,
    close: () => undefined,
  },
});
let editor: Account;
let placeId: string;

beforeEach(async () => {
  editor = await server.signIn('editor');
  placeId = (await insertPlace(server.pool)).id;
  const placeIds = [placeId, ...(await createStops(server, 2)).map((stop) => stop.placeId)];
  await insertTour(
    server.pool,
    placeIds.map((id) => ({ place_id: id })),
  );
});

test('a saved topic is acknowledged although tour routes cannot be recomputed', async () => {
  const response = await editor.api.put(`/admin/topics/${randomUUID()}`).send(createTopicInput());

  expect(response.status).toBe(200);
});

test('an archived place is acknowledged although tour routes cannot be recomputed', async () => {
  const response = await editor.api.post(`/admin/places/${placeId}/archive`);

  expect(response.body.status).toBe('archived');
});

test('a saved import is acknowledged although tour routes cannot be recomputed', async () => {
  const response = await editor.api
    .post('/admin/place-imports')
    .field('dryRun', 'false')
    .attach('file', createCsv('id,revision,title_de', `${placeId},1,Römer`), 'places');

  expect(response.body.counts).toMatchObject({ updated: 1 });
});

import { beforeAll, expect, test } from 'vitest';

import { importMap, MAP_CENTER } from '../support/historicalMaps.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
// The scan is 600 m wide, so it ends at a longitude of about 8.6843.
beforeAll(() => importMap(server, { bounds: [8.678, 50.1088, 8.685, 50.1112] }));

test.each([
  ['on the scan', MAP_CENTER, 1],
  ['inside the bounds but off the scan', { ...MAP_CENTER, lon: 8.6848 }, 0],
  ['outside the bounds', { lat: 50.2, lon: 8.5 }, 0],
])('a position %s', async (_name, position, expectedMapCount) => {
  const response = await server.api.get('/historical-maps').query(position);
  expect(response.body).toHaveLength(expectedMapCount);
});

test('lat without lon is refused', async () => {
  expect((await server.api.get('/historical-maps?lat=50.11')).status).toBe(400);
});

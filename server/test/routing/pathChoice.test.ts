import { beforeAll, expect, test } from 'vitest';

import { routeSchema } from '../../src/routing/schemas.js';
import { importStreetFixture } from '../support/streets.js';
import { useTestServer } from '../support/testServer.js';

const BELOW_ESCALATORS = { lat: 50.11, lon: 8.6794 };
const ON_ESCALATOR = { lat: 50.1105, lon: 8.68 };
const ABOVE_ESCALATORS = { lat: 50.111, lon: 8.6794 };
const ON_ZEIL = { lat: 50.111, lon: 8.6843 };
const BESIDE_COURTYARD = { lat: 50.1109, lon: 8.686 };

const server = useTestServer();
beforeAll(() => importStreetFixture(server.context, 'shortcuts'));

async function requestRoute(body: object) {
  return routeSchema.parse((await server.api.post('/route').send(body).expect(200)).body);
}

test('a route ends on the street when the nearest path is a detour', async () => {
  const route = await requestRoute({ points: [ON_ZEIL, BESIDE_COURTYARD] });
  expect(route.distanceM).toBeCloseTo(121, -1);
});

test('a route ends within the arrival radius when only that avoids a detour', async () => {
  const southOfCourtyard = { lat: 50.11078, lon: 8.686 };
  const route = await requestRoute({ points: [ON_ZEIL, southOfCourtyard] });
  expect(route.distanceM).toBeCloseTo(121, -1);
});

test('a route takes an escalator by default', async () => {
  const route = await requestRoute({ points: [BELOW_ESCALATORS, ABOVE_ESCALATORS] });
  expect(route.steps.map((step) => step.maneuver)).toContain('stairs');
});

test('avoidStairs takes the way round every escalator', async () => {
  const route = await requestRoute({
    points: [BELOW_ESCALATORS, ABOVE_ESCALATORS],
    avoidStairs: true,
  });
  expect(route.steps.map((step) => step.streetName)).toEqual([
    'Mainkai',
    'Domstraße',
    'Zeil',
    null,
  ]);
});

test('avoidStairs reports no route rather than start on an escalator', async () => {
  const points = [ON_ESCALATOR, ABOVE_ESCALATORS];
  const response = await server.api.post('/route').send({ points, avoidStairs: true });
  expect([response.status, response.body.code]).toEqual([422, 'no_route']);
});

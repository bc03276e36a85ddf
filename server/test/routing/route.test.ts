import { describe, expect, test } from 'vitest';

import { routeSchema } from '../../src/routing/schemas.js';
import { computeTourRoute } from '../../src/routing/tourRoute.js';
import { useServerWithStreets, useTestServer } from '../support/testServer.js';

const ON_MAINKAI = { lat: 50.109, lon: 8.683 };
const ON_BERLINER_STRASSE = { lat: 50.111, lon: 8.687 };
const BELOW_STEPS = { lat: 50.111, lon: 8.68 };
const ABOVE_STEPS = { lat: 50.112, lon: 8.68 };
const ON_UNCONNECTED_STREET = { lat: 50.13, lon: 8.721 };
const FAR_FROM_STREETS = { lat: 50.2, lon: 8.5 };

describe('with streets', () => {
  const server = useServerWithStreets();

  async function requestRoute(body: object, language = 'en') {
    const response = await server.api.post('/route').set('Accept-Language', language).send(body);
    return routeSchema.parse(response.body);
  }

  test('a route follows the streets at 4.5 km/h', async () => {
    const route = await requestRoute({ points: [ON_MAINKAI, ON_BERLINER_STRASSE] });
    expect(route.distanceM).toBeCloseTo(508, -1);
    expect(route.durationMin).toBe(7);
    expect(route.steps.map((step) => [step.maneuver, step.streetName])).toEqual([
      ['depart', 'Mainkai'],
      ['left', 'Domstraße'],
      ['right', 'Berliner Straße'],
      ['arrive', null],
    ]);
  });

  test.each([
    ['en', 'Turn left onto Domstraße.'],
    ['de', 'Links auf Domstraße abbiegen.'],
  ])('instructions follow Accept-Language %s', async (language, expectedInstruction) => {
    const route = await requestRoute({ points: [ON_MAINKAI, ON_BERLINER_STRASSE] }, language);
    expect(route.steps[1]?.instruction).toBe(expectedInstruction);
  });

  test('steps and legs index one continuous polyline', async () => {
    const { polyline, legs, steps } = await requestRoute({
      points: [ON_MAINKAI, ON_BERLINER_STRASSE, ABOVE_STEPS],
    });
    expect(legs.map((leg) => polyline[leg.polylineIndex])).toEqual([
      { lat: expect.closeTo(50.109, 5), lon: expect.closeTo(8.683, 5) },
      { lat: expect.closeTo(50.111, 5), lon: expect.closeTo(8.687, 5) },
    ]);
    expect(steps.at(-1)?.polylineIndex).toBe(polyline.length - 1);
  });

  test('avoidStairs takes the way round the steps', async () => {
    const points = [BELOW_STEPS, ABOVE_STEPS];
    expect((await requestRoute({ points })).distanceM).toBeCloseTo(111, -1);
    expect((await requestRoute({ points, avoidStairs: true })).distanceM).toBeCloseTo(682, -1);
  });

  test.each([
    [422, 'no_street_nearby', [ON_MAINKAI, FAR_FROM_STREETS]],
    [422, 'no_route', [ON_MAINKAI, ON_UNCONNECTED_STREET]],
    [400, 'outside_covered_area', [ON_MAINKAI, { lat: 52.52, lon: 13.4 }]],
    [400, 'validation_failed', [ON_MAINKAI]],
    [400, 'validation_failed', Array(31).fill(ON_MAINKAI)],
  ])('an impossible request is answered with %i %s', async (status, code, points) => {
    const response = await server.api.post('/route').send({ points });
    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  test('a tour reports where each stop meets the street', async () => {
    const besideMainkai = { lat: 50.1086, lon: 8.683 };
    const route = await computeTourRoute(
      server.context.routingEngine,
      [besideMainkai, ABOVE_STEPS],
      { language: 'de' },
    );
    expect(route.routePoints[0]?.lat).toBeCloseTo(50.109, 5);
  });

  test('a tour keeps its other legs when one stop has no route', async () => {
    const stops = [ON_MAINKAI, ON_BERLINER_STRASSE, FAR_FROM_STREETS];
    const route = await computeTourRoute(server.context.routingEngine, stops, { language: 'de' });
    expect(route.legs.map((leg) => leg.isStraightLine)).toEqual([false, true]);
    expect(route.polyline.slice(route.legs[1]?.polylineIndex)).toEqual(route.routePoints.slice(1));
    expect(route.routePoints[2]).toEqual(FAR_FROM_STREETS);
  });
});

describe('without streets', () => {
  const server = useTestServer();

  test('a route is answered with 503 routing_unavailable', async () => {
    const response = await server.api.post('/route').send({ points: [BELOW_STEPS, ABOVE_STEPS] });
    expect([response.status, response.body.code]).toEqual([503, 'routing_unavailable']);
  });

  test('a tour consists of straight lines', async () => {
    const route = await computeTourRoute(server.context.routingEngine, [BELOW_STEPS, ABOVE_STEPS], {
      language: 'de',
    });
    expect(route.legs).toEqual([
      { distanceM: 111, polylineIndex: 0, isStraightLine: true, steps: [] },
    ]);
  });
});

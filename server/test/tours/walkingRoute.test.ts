import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { runInTransaction } from '../../src/database/queries.js';
import type { Coordinate } from '../../src/http/schemas.js';
import { getStreetsDirectory } from '../../src/streets/storage.js';
import { refreshStaleTourRoutes } from '../../src/tours/routeRefresh.js';
import { assertPublishable } from '../../src/tours/rules.js';
import { tourSchema } from '../../src/tours/schemas.js';
import { planTourStops, replaceTourStops } from '../../src/tours/stops.js';
import { calculateTourDurationMin } from '../../src/tours/walkingRoute.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { importStreetFixture } from '../support/streets.js';
import { useServerWithStreets, useTestServer, type TestServer } from '../support/testServer.js';

const SOUTH_WEST = { lat: 50.109, lon: 8.68 };
const SOUTH_EAST = { lat: 50.109, lon: 8.684 };
const NORTH_EAST = { lat: 50.111, lon: 8.684 };
const FAR_FROM_STREETS = { lat: 50.2, lon: 8.6 };

async function saveTour({ pool, context, api }: TestServer, positions: Coordinate[]) {
  const places = await Promise.all(positions.map((position) => insertPlace(pool, position)));
  const { id } = await insertTour(pool, []);
  const plan = await planTourStops(
    context,
    places.map((place) => ({ id: randomUUID(), placeId: place.id })),
    { language: 'de' },
  );
  await runInTransaction(pool, (transaction) => replaceTourStops(transaction, id, plan));
  const getTour = async () => tourSchema.parse((await api.get(`/tours/${id}`).expect(200)).body);
  return { id, placeIds: places.map((place) => place.id), getTour };
}

describe('with streets', () => {
  const server = useServerWithStreets();

  it('follows the streets', async () => {
    const tour = await (await saveTour(server, [SOUTH_WEST, NORTH_EAST])).getTour();
    // 286 m east and 223 m north, where a straight line has 362 m.
    expect(tour.distanceM).toBeCloseTo(509, -1);
    expect(tour.stops).toMatchObject([
      { legDistanceM: 0 },
      { legDistanceM: tour.distanceM, isStraightLeg: false },
    ]);
  });

  it("gives each stop's point on the polyline", async () => {
    const { stops, polyline } = await (
      await saveTour(server, [SOUTH_WEST, SOUTH_EAST, NORTH_EAST])
    ).getTour();
    expect(stops.map((stop) => polyline[stop.polylineIndex])).toEqual(
      stops.map((stop) => stop.routePoint),
    );
  });

  it("stores each leg's steps, which index the tour's polyline", async () => {
    const { stops } = await (
      await saveTour(server, [NORTH_EAST, SOUTH_EAST, SOUTH_WEST])
    ).getTour();
    expect(stops[0]?.legSteps).toEqual([]);
    expect(stops[2]?.legSteps).toMatchObject([
      { maneuver: 'depart', streetName: 'Mainkai', polylineIndex: stops[1]?.polylineIndex },
      { maneuver: 'arrive', polylineIndex: stops[2]?.polylineIndex },
    ]);
  });

  it("gives a tour that was stored without steps its steps, in the tour's language", async () => {
    const { id, getTour } = await saveTour(server, [SOUTH_WEST, SOUTH_EAST]);
    await server.pool.query(`UPDATE tour_stops SET leg_steps = '[]' WHERE tour_id = $1`, [id]);
    await server.pool.query(
      `UPDATE tours SET language = 'en', is_route_provisional = true WHERE id = $1`,
      [id],
    );
    await refreshStaleTourRoutes(server.context);
    expect((await getTour()).stops[1]?.legSteps?.[0]?.instruction).toBe('Walk east on Mainkai.');
  });

  it('marks a leg without a route as a straight line', async () => {
    const { stops } = await (
      await saveTour(server, [SOUTH_WEST, SOUTH_EAST, FAR_FROM_STREETS])
    ).getTour();
    expect(stops.map((stop) => stop.isStraightLeg)).toEqual([false, false, true]);
  });

  it('leaves a freshly saved route alone', async () => {
    await saveTour(server, [SOUTH_WEST, { lat: 50.1104385, lon: 8.684000000001 }]);
    expect(await refreshStaleTourRoutes(server.context)).toBe(0);
  });

  it('recomputes the route when a place is archived, without a new revision', async () => {
    const { placeIds, getTour } = await saveTour(server, [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
    await server.pool.query(`UPDATE places SET status = 'archived' WHERE id = $1`, [placeIds[0]]);
    await refreshStaleTourRoutes(server.context);
    expect(await getTour()).toMatchObject({
      distanceM: expect.closeTo(223, -1),
      durationMin: 13,
      revision: 1,
    });
  });

  it('recomputes the route when a place moves', async () => {
    const { placeIds, getTour } = await saveTour(server, [SOUTH_WEST, NORTH_EAST]);
    await server.pool.query('UPDATE places SET lat = $2 WHERE id = $1', [
      placeIds[1],
      SOUTH_EAST.lat,
    ]);
    await refreshStaleTourRoutes(server.context);
    expect((await getTour()).distanceM).toBeCloseTo(286, -1);
  });

  it('settles on an empty route when every place is archived', async () => {
    const { placeIds } = await saveTour(server, [SOUTH_WEST, NORTH_EAST]);
    await server.pool.query(`UPDATE places SET status = 'archived' WHERE id = ANY($1)`, [placeIds]);
    expect(await refreshStaleTourRoutes(server.context)).toBe(1);
    expect(await refreshStaleTourRoutes(server.context)).toBe(0);
  });
});

describe('while the graph is missing', () => {
  const server = useServerWithStreets();

  async function runWithoutGraph<Result>(work: () => Promise<Result>): Promise<Result> {
    const directory = getStreetsDirectory(server.context.config.storageDirectory);
    await rename(directory, `${directory}.moved`);
    return work().finally(() => rename(`${directory}.moved`, directory));
  }

  it('reroutes a tour that was saved meanwhile once it is back', async () => {
    const { getTour } = await runWithoutGraph(async () => {
      const savedTour = await saveTour(server, [SOUTH_WEST, NORTH_EAST]);
      expect((await savedTour.getTour()).stops[1]?.isStraightLeg).toBe(true);
      return savedTour;
    });
    expect((await getTour()).stops[1]?.isStraightLeg).toBe(false);
  });

  it('keeps the route of an upgraded tour', async () => {
    const { id, getTour } = await saveTour(server, [SOUTH_WEST, NORTH_EAST]);
    await server.pool.query('UPDATE tours SET is_route_provisional = true WHERE id = $1', [id]);
    expect((await runWithoutGraph(getTour)).stops[1]?.isStraightLeg).toBe(false);
  });
});

describe('before streets are imported', () => {
  const server = useTestServer();

  it('uses straight lines until they arrive', async () => {
    const { getTour } = await saveTour(server, [SOUTH_WEST, NORTH_EAST]);
    expect((await getTour()).stops[1]?.isStraightLeg).toBe(true);
    await importStreetFixture(server.context, 'streets');
    await refreshStaleTourRoutes(server.context);
    expect((await getTour()).stops[1]?.isStraightLeg).toBe(false);
  });
});

describe('rules', () => {
  it('adds 5 minutes a stop to the walk at 4.5 km/h', () => {
    expect(calculateTourDurationMin(1500, 6)).toBe(50);
  });

  it('refuses to publish a single stop', () => {
    expect(() => assertPublishable({ curated: false, stopCount: 1, durationMin: 5 })).toThrow(
      expect.objectContaining({ code: 'too_few_stops' }),
    );
  });

  it.each([
    [29, 30],
    [61, 60],
  ])('refuses a curated tour of %i minutes, naming the limit %i', (durationMin, limit) => {
    expect(() => assertPublishable({ curated: true, stopCount: 2, durationMin })).toThrow(
      expect.objectContaining({ code: 'duration_out_of_range', details: { durationMin, limit } }),
    );
  });

  it.each([
    [true, 30],
    [true, 60],
    [false, 240],
  ])('accepts curated: %s with %i minutes', (curated, durationMin) => {
    expect(() => assertPublishable({ curated, stopCount: 2, durationMin })).not.toThrow();
  });
});

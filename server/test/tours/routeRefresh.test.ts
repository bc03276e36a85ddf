import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { queryCount } from '../../src/database/queries.js';
import { refreshStaleTourRoutes } from '../../src/tours/routeRefresh.js';
import { startInstance, useServerWithStreets, type TestServer } from '../support/testServer.js';
import { createPublishedTour } from '../support/tours.js';

const countStaleTours = ({ pool }: TestServer) =>
  queryCount(
    pool,
    'SELECT count(*) FROM tour_route_inputs WHERE route_input_hash IS DISTINCT FROM input_hash',
  );

describe('a place that is archived', () => {
  const server = useServerWithStreets();

  /** A listed tour of three stops 35 m apart, which has lost its last stop. */
  async function createStaleTour() {
    const owner = await server.signIn();
    const { id, stops } = await createPublishedTour(server, owner, 3);
    await server.pool.query('UPDATE tours SET is_listed = true WHERE id = $1', [id]);
    await server.pool.query(`UPDATE places SET status = 'archived' WHERE id = $1`, [
      stops[2]?.placeId,
    ]);
    return { id, api: owner.api };
  }

  it.each(['/tours', '/me/tours'])('has left the route in GET %s/{id}', async (path) => {
    const { id, api } = await createStaleTour();
    expect((await api.get(`${path}/${id}`)).body.distanceM).toBe(35);
  });

  it.each(['/tours', '/me/tours'])('has left the route in GET %s', async (path) => {
    const { id, api } = await createStaleTour();
    const { body } = await api.get(path);
    expect(body.items ?? body).toContainEqual(expect.objectContaining({ id, distanceM: 35 }));
  });

  it('leaves the route in the background, without a reader', async () => {
    const { stops } = await createPublishedTour(server, await server.signIn(), 3);
    const editor = await server.signIn('editor');

    await editor.api.post(`/admin/places/${stops[2]?.placeId}/archive`).expect(200);

    await vi.waitFor(async () => expect(await countStaleTours(server)).toBe(0), 30_000);
    expect(await refreshStaleTourRoutes(server.context)).toBe(0);
  });
});

describe('a place that 10,000 tours use', () => {
  const server = useServerWithStreets();

  it('is archived, and the server stops, before their routes are recomputed', async () => {
    const tour = await createPublishedTour(server, await server.signIn(), 3);
    await server.pool.query(
      `WITH copy AS (
         INSERT INTO tours (curated, owner_id, title, language, route_input_hash)
         SELECT curated, owner_id, title, language, route_input_hash
         FROM tours, generate_series(2, 10000) RETURNING id)
       INSERT INTO tour_stops (tour_id, id, place_id, sort_index)
       SELECT copy.id, stop.id, place_id, sort_index FROM copy, tour_stops AS stop;
       ANALYZE tours, tour_stops`,
    );
    const instance = await startInstance(server.context.config);
    onTestFinished(() => (instance.pool.ending ? undefined : instance.stop()));
    const editor = await instance.signIn('editor');

    await editor.api.post(`/admin/places/${tour.stops[2]?.placeId}/archive`).expect(200);
    await instance.stop();

    expect(await countStaleTours(server)).toBeGreaterThan(5000);
  });
});

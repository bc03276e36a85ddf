import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import { executeStatement, queryExists, queryRows, runInTransaction } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import { MINUTES_PER_STOP, WALKING_SPEED_KMH } from '../limits.js';
import type { RoutingEngine } from '../routing/engine.js';
import { computeTourRoute } from '../routing/tourRoute.js';

const METERS_PER_MINUTE = (WALKING_SPEED_KMH * 1000) / 60;

/** A visible stop, as the view `tour_route_inputs` lists it. */
export type RouteInput = Coordinate & { id: string };

export function calculateTourDurationMin(distanceM: number, stopCount: number): number {
  return Math.round(distanceM / METERS_PER_MINUTE) + stopCount * MINUTES_PER_STOP;
}

export async function planWalkingRoute(
  routingEngine: RoutingEngine,
  inputs: RouteInput[],
  language: Language,
) {
  const points = inputs.map(({ lat, lon }) => ({ lat, lon }));
  const { polyline, distanceM, legs, routePoints } = await computeTourRoute(
    routingEngine,
    points,
    language,
  );
  return {
    inputs,
    polyline,
    distanceM,
    durationMin: calculateTourDurationMin(distanceM, inputs.length),
    stops: inputs.map(({ id }, index) => ({
      id,
      ...routePoints[index],
      polylineIndex: legs[index]?.polylineIndex ?? Math.max(0, polyline.length - 1),
      legDistanceM: legs[index - 1]?.distanceM ?? 0,
      isStraightLeg: legs[index - 1]?.isStraightLine ?? false,
      legSteps: legs[index - 1]?.steps ?? [],
    })),
  };
}

export type WalkingRoute = Awaited<ReturnType<typeof planWalkingRoute>>;

/** Does not increment the tour's revision: a new route is no edit, and must cause no conflict. */
export async function storeWalkingRoute(
  transaction: pg.PoolClient,
  tourId: string,
  route: WalkingRoute,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE tours
     SET polyline = $2, distance_m = $3, duration_min = $4, route_input_hash = md5($5::jsonb::text)
     WHERE id = $1`,
    [
      tourId,
      JSON.stringify(route.polyline),
      route.distanceM,
      route.durationMin,
      JSON.stringify(route.inputs),
    ],
  );
  await executeStatement(
    transaction,
    `UPDATE tour_stops
     SET route_lat = stop.lat, route_lon = stop.lon, polyline_index = stop."polylineIndex",
         leg_distance_m = stop."legDistanceM", is_straight_leg = stop."isStraightLeg",
         leg_steps = stop."legSteps"
     FROM jsonb_to_recordset($2) AS stop (
       id uuid, lat float8, lon float8,
       "polylineIndex" integer, "legDistanceM" integer, "isStraightLeg" boolean, "legSteps" jsonb)
     WHERE tour_stops.tour_id = $1 AND tour_stops.id = stop.id`,
    [tourId, JSON.stringify(route.stops)],
  );
}

/**
 * Recomputes the route of each tour whose visible stops have moved, appeared or disappeared,
 * and returns their number. Call it after committing a change to places, topics or streets.
 */
export async function refreshStaleTourRoutes({
  pool,
  routingEngine,
}: Pick<ServiceContext, 'pool' | 'routingEngine'>): Promise<number> {
  const staleTours = await queryRows<{
    id: string;
    inputHash: string;
    language: Language;
    stops: RouteInput[];
  }>(
    pool,
    `SELECT tour_id AS id, input_hash AS "inputHash", stops, language
     FROM tour_route_inputs JOIN tours ON tours.id = tour_id
     WHERE tours.route_input_hash IS DISTINCT FROM input_hash`,
  );
  for (const tour of staleTours) {
    const route = await planWalkingRoute(routingEngine, tour.stops, tour.language);
    await runInTransaction(pool, async (transaction) => {
      await executeStatement(transaction, 'SELECT FROM tours WHERE id = $1 FOR UPDATE', [tour.id]);
      // A concurrent write that changed the stops has stored its own route.
      const hasSameInputs = await queryExists(
        transaction,
        'SELECT FROM tour_route_inputs WHERE tour_id = $1 AND input_hash = $2',
        [tour.id, tour.inputHash],
      );
      if (hasSameInputs) await storeWalkingRoute(transaction, tour.id, route);
    });
  }
  return staleTours.length;
}

/** The edit is already saved, so a failure is only logged and left to the maintenance task. */
export async function refreshTourRoutesAfterEdit(context: ServiceContext): Promise<void> {
  await refreshStaleTourRoutes(context).catch((error: unknown) => {
    context.logger.error({ err: error }, 'Recomputing tour routes after an edit failed');
  });
}

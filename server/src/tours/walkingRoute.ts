import type pg from 'pg';

import { executeStatement } from '../database/queries.js';
import type { Coordinate } from '../http/schemas.js';
import { METERS_PER_MINUTE, MINUTES_PER_STOP } from '../limits.js';
import type { RoutingEngine } from '../routing/engine.js';
import { computeTourRoute, type TourRoute, type TourRouteOptions } from '../routing/tourRoute.js';

/** A visible stop, as the view `tour_route_inputs` lists it. */
export type RouteInput = Coordinate & { id: string };

export function calculateTourDurationMin(distanceM: number, stopCount: number): number {
  return Math.round(distanceM / METERS_PER_MINUTE) + stopCount * MINUTES_PER_STOP;
}

/** The fields of a TourStop that describe the way to the route's point `index`. */
export function getStopRoute({ polyline, legs }: TourRoute, index: number) {
  return {
    polylineIndex: legs[index]?.polylineIndex ?? Math.max(0, polyline.length - 1),
    legDistanceM: legs[index - 1]?.distanceM ?? 0,
    isStraightLeg: legs[index - 1]?.isStraightLine ?? false,
    legSteps: legs[index - 1]?.steps ?? [],
  };
}

export async function planWalkingRoute(
  routingEngine: RoutingEngine,
  inputs: RouteInput[],
  options: TourRouteOptions,
) {
  const route = await computeTourRoute(routingEngine, inputs, options);
  const { polyline, distanceM, routePoints, isProvisional } = route;
  return {
    inputs,
    polyline,
    distanceM,
    isProvisional,
    durationMin: calculateTourDurationMin(distanceM, inputs.length),
    stops: inputs.map(({ id }, index) => ({
      id,
      ...routePoints[index],
      ...getStopRoute(route, index),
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
     SET polyline = $2, distance_m = $3, duration_min = $4, route_input_hash = md5($5::jsonb::text),
         is_route_provisional = $6
     WHERE id = $1`,
    [
      tourId,
      JSON.stringify(route.polyline),
      route.distanceM,
      route.durationMin,
      JSON.stringify(route.inputs),
      route.isProvisional,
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

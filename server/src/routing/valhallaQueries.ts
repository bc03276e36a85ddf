import { getDistance, getPathLength } from 'geolib';

import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import { WALKING_SPEED_KMH } from '../limits.js';
import type { Route } from './schemas.js';
import type { CallValhalla } from './valhallaProcess.js';
import { joinValhallaLegs, listPossibleEscalators, type ValhallaLeg } from './valhallaResponse.js';

const MAX_SNAP_DISTANCE_M = 500;
// A route may start and end on any path this close, because the nearest one can be a courtyard or
// the wrong pavement.
const SEARCH_RADIUS_M = 15;
// Replaces it for a route over MAX_DETOUR_RATIO times the straight line. It stays below the app's
// arrival radius of 30 m.
const WIDE_SEARCH_RADIUS_M = 29;
const MAX_DETOUR_RATIO = 2;
// For a point without a path within SEARCH_RADIUS_M, the wide radius reaches this far beyond the
// nearest one. The app also counts the end of the route as an arrival.
const OFF_PATH_MARGIN_M = 20;
// Keeps a point from snapping to a path that is cut off from the street network.
const MIN_REACHABLE_NODE_COUNT = 100;
// Valhalla's default for the wheelchair type is 10 km, less than the city's width.
const MAX_WALKING_DISTANCE_M = 100_000;
// `service_limits.max_exclude_locations` in valhalla.json.
const MAX_EXCLUDED_POINT_COUNT = 50;
const VALHALLA_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-US' };
const NO_STREET_ERROR_CODES: unknown[] = [171];
// Route too long, unconnected regions, unreachable location, no path.
const NO_ROUTE_ERROR_CODES: unknown[] = [154, 170, 441, 442];

export interface RouteOptions {
  language?: Language;
  avoidStairs?: boolean;
  /** The first point is the end of an earlier route, and this one must start exactly there. */
  isContinuation?: boolean;
}

type GetRadiusM = (point: Coordinate) => number;

function createLocation({ lat, lon }: Coordinate, radiusM: number) {
  return {
    lat,
    lon,
    search_cutoff: MAX_SNAP_DISTANCE_M,
    minimum_reachability: MIN_REACHABLE_NODE_COUNT,
    radius: radiusM,
    rank_candidates: radiusM === 0,
  };
}

// Without the tolerance of 0, a point near a junction stands for every path that meets there.
const createEdgeLocation = (point: Coordinate) => ({
  ...point,
  node_snap_tolerance: 0,
  minimum_reachability: 0,
});

function createCosting(avoidStairs = false) {
  return {
    costing: 'pedestrian',
    costing_options: {
      pedestrian: {
        type: avoidStairs ? 'wheelchair' : 'foot',
        walking_speed: WALKING_SPEED_KMH,
        max_distance: MAX_WALKING_DISTANCE_M,
      },
    },
  };
}

export function createRouteQuery(
  points: Coordinate[],
  { language = 'de', avoidStairs, isContinuation }: RouteOptions,
  getRadiusM: GetRadiusM = () => SEARCH_RADIUS_M,
) {
  return {
    // With a radius at an intermediate point, two legs could use different paths there.
    locations: points.map((point, index) => {
      const isEnd = index === points.length - 1 || (index === 0 && !isContinuation);
      return createLocation(point, isEnd ? getRadiusM(point) : 0);
    }),
    ...createCosting(avoidStairs),
    language: VALHALLA_LOCALES[language],
  };
}

const createNoRouteError = () => new ApiError('no_route', 'points: no walking route connects them');

function throwRouteError(error: Error & { code?: unknown }): never {
  if (NO_STREET_ERROR_CODES.includes(error.code)) {
    throw new ApiError('no_street_nearby', `points: no street within ${MAX_SNAP_DISTANCE_M} m`);
  }
  throw NO_ROUTE_ERROR_CODES.includes(error.code) ? createNoRouteError() : error;
}

/** Returns a point on each escalator that `legs` use. */
async function locateEscalators(call: CallValhalla, legs: ValhallaLeg[]): Promise<Coordinate[]> {
  const points = listPossibleEscalators(legs).slice(0, MAX_EXCLUDED_POINT_COUNT);
  if (points.length === 0) return [];
  const matches = await call<{ edges: { edge: { classification: { use: string } } }[] | null }[]>(
    'locate',
    { locations: points.map(createEdgeLocation), ...createCosting(true), verbose: true },
  );
  return points.filter((_point, index) =>
    matches[index]?.edges?.some(({ edge }) => edge.classification.use === 'escalator'),
  );
}

/** Valhalla's wheelchair type avoids steps but not escalators, so each one found is excluded. */
async function queryRouteWithinRadius(
  call: CallValhalla,
  points: Coordinate[],
  options: RouteOptions,
  getRadiusM: GetRadiusM,
): Promise<Route> {
  const excludedPoints: Coordinate[] = [];
  while (excludedPoints.length <= MAX_EXCLUDED_POINT_COUNT) {
    const { trip } = await call<{ trip: { legs: ValhallaLeg[] } }>('route', {
      ...createRouteQuery(points, options, getRadiusM),
      exclude_locations: excludedPoints.map(createEdgeLocation),
    }).catch(throwRouteError);
    const escalatorPoints = options.avoidStairs ? await locateEscalators(call, trip.legs) : [];
    if (escalatorPoints.length === 0) return joinValhallaLegs(trip.legs);
    excludedPoints.push(...escalatorPoints);
  }
  throw createNoRouteError();
}

export async function queryRoute(
  call: CallValhalla,
  points: Coordinate[],
  options: RouteOptions,
): Promise<Route> {
  const route = await queryRouteWithinRadius(call, points, options, () => SEARCH_RADIUS_M);
  if (route.distanceM <= MAX_DETOUR_RATIO * getPathLength(points)) return route;
  return queryRouteWithinRadius(call, points, options, (point) => {
    const gapM = getDistance(point, route.polyline.at(point === points[0] ? 0 : -1) ?? point);
    return gapM > SEARCH_RADIUS_M ? gapM + OFF_PATH_MARGIN_M : WIDE_SEARCH_RADIUS_M;
  });
}

/** Returns the walking distance from each point to each other, or null where there is no route. */
export async function queryDistancesM(
  call: CallValhalla,
  points: Coordinate[],
): Promise<(number | null)[][]> {
  const locations = points.map((point) => createLocation(point, SEARCH_RADIUS_M));
  const response = await call<{ sources_to_targets: { distances: (number | null)[][] } }>(
    'matrix',
    { sources: locations, targets: locations, ...createCosting(), verbose: false },
  ).catch(throwRouteError);
  return response.sources_to_targets.distances.map((row) =>
    row.map((distanceKm) => distanceKm && Math.round(distanceKm * 1000)),
  );
}

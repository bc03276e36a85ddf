import type { Actor } from '@valhallajs/valhallajs';

import { createBoundedQueue } from '../boundedQueue.js';
import type { ServiceContext } from '../context.js';
import { createSharedReader } from '../database/sharedReader.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import { WALKING_SPEED_KMH } from '../limits.js';
import { isExistingPath } from '../storage/files.js';
import { openGraph } from '../streets/graph.js';
import { findStreetVersion, STREET_VERSION_STATEMENT } from '../streets/queries.js';
import { getGraphDirectory, getVersionDirectory } from '../streets/storage.js';
import type { Route } from './schemas.js';
import { joinValhallaLegs, type ValhallaLeg } from './valhallaResponse.js';

const MAX_SNAP_DISTANCE_M = 500;
// Keeps a point from snapping to a path that is cut off from the street network.
const MIN_REACHABLE_NODE_COUNT = 100;
// Valhalla's default for the wheelchair type is 10 km, less than the city's width.
const MAX_WALKING_DISTANCE_M = 100_000;
const VALHALLA_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-US' };
const NO_STREET_ERROR_CODES: unknown[] = [171];
// Route too long, unconnected regions, unreachable location, no path.
const NO_ROUTE_ERROR_CODES: unknown[] = [154, 170, 441, 442];

export interface RouteOptions {
  language?: Language;
  avoidStairs?: boolean;
}

export interface RoutingEngine {
  isAvailable(): Promise<boolean>;
  /** Throws `no_street_nearby`, `no_route` or `routing_unavailable`. */
  findRoute(points: Coordinate[], options?: RouteOptions): Promise<Route>;
}

export function createRoutingEngine({
  pool,
  config,
}: Pick<ServiceContext, 'pool' | 'config'>): RoutingEngine {
  let loaded: { version: string; actor: Actor } | null = null;
  const enqueueLongRoute = createBoundedQueue({
    name: 'route',
    concurrency: 1,
    maxWaitingCount: 100,
  });
  const readStreetVersion = createSharedReader<{ version: string }>(pool, STREET_VERSION_STATEMENT);

  const getGraphPath = (version: string) =>
    getGraphDirectory(getVersionDirectory(config.storageDirectory, version));

  async function isAvailable(): Promise<boolean> {
    const version = await findStreetVersion(pool);
    return version !== null && isExistingPath(getGraphPath(version));
  }

  // The version is read per request, so that an import by another process takes effect at once.
  async function getActor(): Promise<Actor> {
    const version = (await readStreetVersion())[0]?.version ?? null;
    if (version === loaded?.version) return loaded.actor;
    if (version === null || !(await isExistingPath(getGraphPath(version)))) {
      throw new ApiError('routing_unavailable', 'No routing graph; import streets.osm.pbf');
    }
    if (version !== loaded?.version) loaded = { version, actor: openGraph(getGraphPath(version)) };
    return loaded.actor;
  }

  async function findRoute(points: Coordinate[], options: RouteOptions = {}): Promise<Route> {
    const actor = await getActor();
    const runQuery = () => actor.route(createRouteQuery(points, options)).catch(throwRouteError);
    // Valhalla shares libuv's four threads with file access and compression, and 30 points can
    // occupy one for a second.
    const response = await (points.length > 2 ? enqueueLongRoute(runQuery) : runQuery());
    const legs: ValhallaLeg[] = response.trip.legs;
    const route = joinValhallaLegs(legs);
    return {
      ...route,
      durationMin: Math.ceil((route.distanceM * 60) / (WALKING_SPEED_KMH * 1000)),
    };
  }

  return { isAvailable, findRoute };
}

export function createRouteQuery(
  points: Coordinate[],
  { language = 'de', avoidStairs = false }: RouteOptions,
) {
  return {
    locations: points.map(({ lat, lon }) => ({
      lat,
      lon,
      search_cutoff: MAX_SNAP_DISTANCE_M,
      minimum_reachability: MIN_REACHABLE_NODE_COUNT,
    })),
    costing: 'pedestrian',
    costing_options: {
      pedestrian: {
        type: avoidStairs ? 'wheelchair' : 'foot',
        walking_speed: WALKING_SPEED_KMH,
        max_distance: MAX_WALKING_DISTANCE_M,
      },
    },
    language: VALHALLA_LOCALES[language],
  };
}

function throwRouteError(error: Error & { code?: unknown }): never {
  if (NO_STREET_ERROR_CODES.includes(error.code)) {
    throw new ApiError('no_street_nearby', `points: no street within ${MAX_SNAP_DISTANCE_M} m`);
  }
  if (NO_ROUTE_ERROR_CODES.includes(error.code)) {
    throw new ApiError('no_route', 'points: no walking route connects them');
  }
  throw error;
}

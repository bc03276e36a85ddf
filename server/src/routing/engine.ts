import { existsSync } from 'node:fs';

import { LRUCache } from 'lru-cache';

import { createBoundedQueue, type TaskOptions } from '../boundedQueue.js';
import type { ServiceContext } from '../context.js';
import { createSharedReader } from '../database/sharedReader.js';
import { ApiError } from '../http/errors.js';
import type { Coordinate } from '../http/schemas.js';
import { STREET_VERSION_STATEMENT } from '../streets/queries.js';
import { getGraphDirectory, getVersionDirectory } from '../streets/storage.js';
import type { Route } from './schemas.js';
import {
  startValhallaProcess,
  type CallValhalla,
  type ValhallaProcess,
} from './valhallaProcess.js';
import { queryDistancesM, queryRoute, type RouteOptions } from './valhallaQueries.js';

// Navigation sends queries ahead, so that its threads do not idle while the event loop is busy.
const NAVIGATION_LIMITS = { threadCount: 4, concurrency: 256 };
// Planning keeps them in its queue, where a priority can still overtake.
const PLANNING_LIMITS = { threadCount: 2, concurrency: 2 };
const MAX_WAITING_QUERY_COUNT = 1000;
const MAX_CACHED_POLYLINE_POINT_COUNT = 100_000;

export interface LegOptions extends TaskOptions {
  /** Replaces the engine's cache for a visitor's walk, which must not outlive its request. */
  legCache?: Map<string, Route>;
}

/** Queries throw `no_street_nearby`, `no_route` or `routing_unavailable`. */
export interface RoutingEngine {
  isAvailable(): Promise<boolean>;
  /** For a visitor's navigation. A route between two points never waits behind planning. */
  findRoute(points: Coordinate[], options: RouteOptions & TaskOptions): Promise<Route>;
  /** For planning tours and walks. Results are cached, and must not be modified. */
  findLeg(ends: Coordinate[], options: RouteOptions & LegOptions): Promise<Route>;
  findDistancesM(points: Coordinate[], options: TaskOptions): Promise<(number | null)[][]>;
  /** Ends the child processes. They also end with this process. */
  close(): void;
}

/** A queue in front of one Valhalla process, which is replaced when the graph changes or it fails. */
function createWorker(name: string, { threadCount, concurrency }: typeof NAVIGATION_LIMITS) {
  const enqueueQuery = createBoundedQueue({
    name,
    concurrency,
    maxWaitingCount: MAX_WAITING_QUERY_COUNT,
  });
  let valhalla: ValhallaProcess | undefined;

  function getProcess(graphDirectory: string): ValhallaProcess {
    if (valhalla?.isServing(graphDirectory)) return valhalla;
    valhalla?.close();
    valhalla = startValhallaProcess(graphDirectory, threadCount);
    return valhalla;
  }

  return {
    bindGraph(graphDirectory: string, options: TaskOptions): CallValhalla {
      return (action, query) =>
        enqueueQuery(() => getProcess(graphDirectory).call(action, query), options);
    },
    close: () => valhalla?.close(),
  };
}

export function createRoutingEngine({
  pool,
  config,
}: Pick<ServiceContext, 'pool' | 'config'>): RoutingEngine {
  const navigationWorker = createWorker('navigation', NAVIGATION_LIMITS);
  const planningWorker = createWorker('route planning', PLANNING_LIMITS);
  const readStreetVersion = createSharedReader<{ version: string }>(pool, STREET_VERSION_STATEMENT);
  const sharedLegCache = new LRUCache<string, Route>({
    maxSize: MAX_CACHED_POLYLINE_POINT_COUNT,
    sizeCalculation: ({ polyline }) => polyline.length + 1,
  });

  // Read per query, so that an import by another process takes effect at once.
  async function findGraphDirectory(): Promise<string | null> {
    const [row] = await readStreetVersion();
    if (!row) return null;
    const directory = getGraphDirectory(getVersionDirectory(config.storageDirectory, row.version));
    // An asynchronous check would wait in libuv's thread pool behind the writing of bundles.
    return existsSync(directory) ? directory : null;
  }

  async function requireGraphDirectory(): Promise<string> {
    const directory = await findGraphDirectory();
    if (directory) return directory;
    throw new ApiError('routing_unavailable', 'No routing graph; import streets.osm.pbf');
  }

  return {
    isAvailable: async () => (await findGraphDirectory()) !== null,

    async findRoute(points, options) {
      const worker = points.length > 2 ? planningWorker : navigationWorker;
      return queryRoute(worker.bindGraph(await requireGraphDirectory(), options), points, options);
    },

    async findLeg(ends, { signal, priority, legCache, ...options }) {
      const legKey = JSON.stringify([ends, options]);
      // A hit in a request's own cache needs no database query for the graph's version.
      const requestLeg = legCache?.get(legKey);
      if (requestLeg) return requestLeg;
      const graphDirectory = await requireGraphDirectory();
      const cache = legCache ?? sharedLegCache;
      const key = legCache ? legKey : graphDirectory + legKey;
      const call = planningWorker.bindGraph(graphDirectory, { signal, priority });
      const leg = cache.get(key) ?? (await queryRoute(call, ends, options));
      cache.set(key, leg);
      return leg;
    },

    async findDistancesM(points, options) {
      const call = planningWorker.bindGraph(await requireGraphDirectory(), options);
      return queryDistancesM(call, points);
    },

    close() {
      navigationWorker.close();
      planningWorker.close();
    },
  };
}

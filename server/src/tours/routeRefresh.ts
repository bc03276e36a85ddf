import { setTimeout } from 'node:timers/promises';

import PQueue from 'p-queue';

import type { TaskOptions } from '../boundedQueue.js';
import type { ServiceContext } from '../context.js';
import {
  executeStatement,
  queryExists,
  queryOptionalRow,
  queryRows,
  runInTransaction,
  type Queryable,
} from '../database/queries.js';
import type { Language } from '../http/language.js';
import { planWalkingRoute, storeWalkingRoute, type RouteInput } from './walkingRoute.js';

type RouteContext = Pick<ServiceContext, 'pool' | 'routingEngine'>;

const BACKGROUND_PRIORITY = -1;
const MAX_EDIT_DELAY_MS = 500;

// Expects as $1 whether the routing graph is available.
const STALE_TOURS = `
  tours JOIN tour_route_inputs AS inputs ON inputs.tour_id = tours.id
  WHERE (tours.route_input_hash IS DISTINCT FROM input_hash OR (is_route_provisional AND $1))`;

/** Requests for the same tour, as from a whole class, share one computation. */
const refreshByTourId = new Map<string, Promise<void>>();
const backgroundQueue = new PQueue({ concurrency: 1 });

export async function filterStaleTourIds(
  database: Queryable,
  tourIds: string[],
  isGraphAvailable: boolean,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    { name: 'filter_stale_tour_ids', text: `SELECT id FROM ${STALE_TOURS} AND id = ANY($2)` },
    [isGraphAvailable, tourIds],
  );
  return rows.map(({ id }) => id);
}

async function recomputeRoute(
  { pool, routingEngine }: RouteContext,
  tourId: string,
  options: TaskOptions = {},
): Promise<void> {
  const tour = await queryOptionalRow<{ hash: string; language: Language; stops: RouteInput[] }>(
    pool,
    `SELECT input_hash AS hash, language, stops FROM ${STALE_TOURS} AND id = $2`,
    [await routingEngine.isAvailable(), tourId],
  );
  if (!tour) return;
  const { hash, language, stops } = tour;
  const route = await planWalkingRoute(routingEngine, stops, { ...options, language });
  await runInTransaction(pool, async (transaction) => {
    await executeStatement(transaction, 'SELECT FROM tours WHERE id = $1 FOR UPDATE', [tourId]);
    // A concurrent save has stored its own route.
    const isStillNeeded = await queryExists(
      transaction,
      `SELECT FROM ${STALE_TOURS} AND id = $2 AND input_hash = $3 AND language = $4`,
      [!route.isProvisional, tourId, hash, language],
    );
    if (isStillNeeded) await storeWalkingRoute(transaction, tourId, route);
  });
}

/** Recomputes the stale routes among `tourIds`. */
export async function refreshTourRoutes(context: RouteContext, tourIds: string[]): Promise<void> {
  const isGraphAvailable = await context.routingEngine.isAvailable();
  const staleTourIds = await filterStaleTourIds(context.pool, tourIds, isGraphAvailable);
  for (const tourId of staleTourIds) {
    const refresh =
      refreshByTourId.get(tourId) ??
      recomputeRoute(context, tourId).finally(() => refreshByTourId.delete(tourId));
    refreshByTourId.set(tourId, refresh);
    await refresh;
  }
}

/** Recomputes every stale route, curated tours first, and returns their number. */
export async function refreshStaleTourRoutes(context: RouteContext): Promise<number> {
  const staleTours = await queryRows<{ id: string }>(
    context.pool,
    `SELECT id FROM ${STALE_TOURS} ORDER BY sort_key`,
    [await context.routingEngine.isAvailable()],
  );
  for (const { id } of staleTours)
    await recomputeRoute(context, id, { priority: BACKGROUND_PRIORITY });
  return staleTours.length;
}

function logRefreshError({ pool, logger }: ServiceContext, error: unknown): void {
  if (!pool.ending) logger.error({ err: error }, 'Recomputing tour routes failed');
}

/** Runs `refreshStaleTourRoutes` in the background, until it is done or the pool ends. */
export function scheduleTourRouteRefresh(context: ServiceContext): void {
  // A run that has not started yet will find the same tours.
  if (backgroundQueue.size > 0) return;
  backgroundQueue
    .add(() => refreshStaleTourRoutes(context))
    .catch((error: unknown) => logRefreshError(context, error));
}

/** `ownerId` is null for the curated tours. */
export async function refreshOwnedTourRoutes(
  context: RouteContext,
  ownerId: string | null,
): Promise<void> {
  const tours = await queryRows<{ id: string }>(
    context.pool,
    'SELECT id FROM tours WHERE owner_id = $1 OR ($1 IS NULL AND owner_id IS NULL)',
    [ownerId],
  );
  await refreshTourRoutes(
    context,
    tours.map(({ id }) => id),
  );
}

/**
 * Call it after committing a change to places or topics. It waits briefly for the curated tours,
 * whose durations a place shows. The edit is already saved, so a failure is only logged.
 */
export async function refreshTourRoutesAfterEdit(context: ServiceContext): Promise<void> {
  const curatedRefresh = refreshOwnedTourRoutes(context, null)
    .then(() => scheduleTourRouteRefresh(context))
    .catch((error: unknown) => logRefreshError(context, error));
  await Promise.race([curatedRefresh, setTimeout(MAX_EDIT_DELAY_MS)]);
}

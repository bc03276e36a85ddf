import type pg from 'pg';

import { createBoundedQueue } from '../boundedQueue.js';
import type { ServiceContext } from '../context.js';
import type { Queryable } from '../database/queries.js';
import { runInSnapshot } from '../database/runInSnapshot.js';
import { findPlaceContents } from '../places/queries.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { findPublishedTourRow, listVisibleStopRows, type TourRow } from '../tours/queries.js';
import { filterStaleTourIds, refreshTourRoutes } from '../tours/routeRefresh.js';
import { createBundleManifest } from './content.js';
import type { TourBundleManifest } from './schemas.js';

// Leaves most of the pool's connections to other requests.
const enqueueRead = createBoundedQueue({ name: 'manifest', concurrency: 3, maxWaitingCount: 1000 });

export async function loadManifest(
  database: Queryable,
  tourRow: TourRow,
): Promise<TourBundleManifest> {
  const stopRows = await listVisibleStopRows(database, tourRow.id, tourRow.language);
  const placeIds = stopRows.map((stop) => stop.placeId);
  const placeById = await findPlaceContents(database, placeIds, tourRow.language);
  const stops = stopRows.flatMap(({ placeId, ...stop }) => {
    const place = placeById.get(placeId);
    return place ? [{ ...stop, place }] : [];
  });
  return createBundleManifest(database, { ...tourRow, stops });
}

/** Returns null while the tour's route is stale. */
function readManifestSnapshot(pool: pg.Pool, tourId: string, isGraphAvailable: boolean) {
  return runInSnapshot(pool, async (transaction) => {
    // One snapshot, so that a concurrent save cannot pair an old route with new stops.
    const tourRow = await findPublishedTourRow(transaction, tourId);
    if (!tourRow) throw createTourNotFoundError();
    const staleTourIds = await filterStaleTourIds(transaction, [tourId], isGraphAvailable);
    return staleTourIds.length > 0 ? null : loadManifest(transaction, tourRow);
  });
}

/** Returns a published tour, with a current route, and the rest of its bundle's manifest. */
export async function loadPublishedManifest(
  context: Pick<ServiceContext, 'pool' | 'routingEngine'>,
  tourId: string,
): Promise<TourBundleManifest> {
  while (true) {
    const isGraphAvailable = await context.routingEngine.isAvailable();
    const manifest = await enqueueRead(() =>
      readManifestSnapshot(context.pool, tourId, isGraphAvailable),
    );
    if (manifest) return manifest;
    await refreshTourRoutes(context, [tourId]);
  }
}

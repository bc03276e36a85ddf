import type pg from 'pg';

import { createBundleManifest } from '../bundles/content.js';
import type { TourBundleManifest } from '../bundles/schemas.js';
import { execute, runInTransaction, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { assertWithinRateLimit, consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { findPlaceContents } from '../places/queries.js';
import {
  findPublishedTourIdByCode,
  findTourRow,
  listVisibleStopRows,
  type TourRow,
} from './queries.js';
import type { Tour } from './schemas.js';

// Room for 300 pupils behind one address who each mistype the code three times.
export const FAILED_CODE_LOOKUP_LIMIT: RateLimit = {
  name: 'failed_code_lookups',
  maxCount: 1000,
  windowSec: 15 * 60,
};

export const createTourNotFoundError = () =>
  new ApiError('tour_not_found', 'No accessible tour has this id or code');

async function loadManifest(database: Queryable, tourRow: TourRow): Promise<TourBundleManifest> {
  const stopRows = await listVisibleStopRows(database, tourRow.id, tourRow.language);
  const placeIds = stopRows.map((stop) => stop.placeId);
  const placeById = await findPlaceContents(database, placeIds, tourRow.language);
  const stops = stopRows.flatMap(({ placeId, ...stop }) => {
    const place = placeById.get(placeId);
    return place ? [{ ...stop, place }] : [];
  });
  return createBundleManifest(database, { ...tourRow, stops });
}

/** Returns a tour of any status, with its visible stops. The caller decides who may see it. */
export async function findTour(database: Queryable, tourId: string): Promise<Tour | null> {
  const tourRow = await findTourRow(database, 'tours', tourId);
  return tourRow && (await loadManifest(database, tourRow)).tour;
}

/** Returns a published tour together with the rest of its bundle's manifest. */
export function loadPublishedManifest(pool: pg.Pool, tourId: string): Promise<TourBundleManifest> {
  return runInTransaction(pool, async (transaction) => {
    // One snapshot, so that a concurrent save cannot pair an old route with new stops.
    await execute(transaction, 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const tourRow = await findTourRow(transaction, 'published_tours', tourId);
    if (!tourRow) throw createTourNotFoundError();
    return loadManifest(transaction, tourRow);
  });
}

/** Returns the ID of the published tour with `code`, and counts a miss against `clientAddress`. */
export async function resolveTourCode(
  pool: pg.Pool,
  code: string,
  clientAddress: string,
): Promise<string> {
  await assertWithinRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress);
  const tourId = await findPublishedTourIdByCode(pool, code);
  if (tourId) return tourId;
  await consumeRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress);
  throw createTourNotFoundError();
}

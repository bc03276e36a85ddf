import type pg from 'pg';

import { executeStatement, runInTransaction, type Queryable } from '../database/queries.js';
import { findPlaceContents } from '../places/queries.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { findPublishedTourRow, listVisibleStopRows, type TourRow } from '../tours/queries.js';
import { createBundleManifest } from './content.js';
import type { TourBundleManifest } from './schemas.js';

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

/** Returns a published tour together with the rest of its bundle's manifest. */
export function loadPublishedManifest(pool: pg.Pool, tourId: string): Promise<TourBundleManifest> {
  return runInTransaction(pool, async (transaction) => {
    // One snapshot, so that a concurrent save cannot pair an old route with new stops.
    await executeStatement(
      transaction,
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
    );
    const tourRow = await findPublishedTourRow(transaction, tourId);
    if (!tourRow) throw createTourNotFoundError();
    return loadManifest(transaction, tourRow);
  });
}

import type pg from 'pg';

import { loadManifest } from '../bundles/manifest.js';
import type { ServiceContext } from '../context.js';
import { executeStatement, queryRows, type Queryable } from '../database/queries.js';
import { runInSnapshot } from '../database/runInSnapshot.js';
import { findPublishedTourRow } from '../tours/queries.js';
import { refreshOwnedTourRoutes } from '../tours/routeRefresh.js';
import type { Tour } from '../tours/schemas.js';

/** Runs public queries as if `topicId` were published. The result must not enter a shared cache. */
export function runInPreview<Result>(
  pool: pg.Pool,
  topicId: string,
  read: (database: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInSnapshot(pool, async (transaction) => {
    // The setting is local, so it ends with the transaction and never stays on the connection.
    await executeStatement(
      transaction,
      `SELECT set_config('stadtspur.preview_topic_id', $1, true)`,
      [topicId],
    );
    return read(transaction);
  });
}

/** The curated tours that publishing the topic makes visible. */
export async function listPreviewTours(context: ServiceContext, topicId: string): Promise<Tour[]> {
  await refreshOwnedTourRoutes(context, null);
  return runInPreview(context.pool, topicId, async (database) => {
    const rows = await queryRows<{ id: string }>(
      database,
      'SELECT id FROM published_tours WHERE curated AND topic_id = $1 ORDER BY sort_key',
      [topicId],
    );
    const tours: Tour[] = [];
    for (const { id } of rows) {
      const tourRow = await findPublishedTourRow(database, id);
      if (tourRow) tours.push((await loadManifest(database, tourRow)).tour);
    }
    return tours;
  });
}

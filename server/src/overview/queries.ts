import { executeStatement, queryExists, queryRow, type Queryable } from '../database/queries.js';
import { getGapCondition, placeGapSchema } from '../place-editing/gaps.js';
import type { Overview, PendingCounts } from './schemas.js';

const GAP_COUNT_COLUMNS = placeGapSchema.options
  .map((gap) => `count(*) FILTER (WHERE ${getGapCondition(gap)}) AS "${gap}"`)
  .join(', ');

export function countPendingItems(database: Queryable): Promise<PendingCounts> {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*) FROM places WHERE status = 'pending') AS proposals,
       (SELECT count(*) FROM corrections) AS corrections,
       (SELECT count(*) FROM tours
        WHERE status = 'published' AND takedown_reason IS NULL
          AND id IN (SELECT tour_id FROM tour_reports)) AS "reportedTours"`,
  );
}

export async function getOverview(database: Queryable, userId: string): Promise<Overview> {
  return {
    pendingCounts: await countPendingItems(database),
    gapCounts: await queryRow(database, `SELECT ${GAP_COUNT_COLUMNS} FROM places AS place`),
    collectionCounts: await queryRow(
      database,
      `SELECT
         (SELECT count(*) FROM places WHERE status = 'published') AS places,
         (SELECT count(*) FROM topics WHERE status = 'published') AS topics,
         (SELECT count(*) FROM topics WHERE status = 'draft') AS "draftTopics",
         (SELECT count(*) FROM tours WHERE curated) AS tours,
         (SELECT count(*) FROM historical_maps) AS "historicalMaps"`,
    ),
    isDigestEnabled: await isDigestEnabled(database, userId),
  };
}

export function isDigestEnabled(database: Queryable, userId: string): Promise<boolean> {
  return queryExists(database, 'SELECT FROM users WHERE id = $1 AND is_digest_enabled', [userId]);
}

export async function setDigestEnabled(database: Queryable, userId: string, isEnabled: boolean) {
  await executeStatement(database, 'UPDATE users SET is_digest_enabled = $2 WHERE id = $1', [
    userId,
    isEnabled,
  ]);
}

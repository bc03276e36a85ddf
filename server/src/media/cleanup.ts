import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import { queryRows, runInTransaction } from '../database/queries.js';
import { createOrphanMarkers, deleteMediaFile } from './orphans.js';

const UNATTACHED_LIFETIME_DAYS = 7;
const REJECTED_LIFETIME_MONTHS = 12;

/**
 * Deletes the unattached media that match `condition`, and returns their file names. The files
 * stay until `deleteOrphanedMediaFiles` removes them, since a running backup may name them.
 */
async function deleteMediaRows(
  transaction: pg.PoolClient,
  storageDirectory: string,
  condition: string,
  values: unknown[],
): Promise<string[]> {
  const rows = await queryRows<{ fileNames: string[] }>(
    transaction,
    `DELETE FROM media
     WHERE ${condition}
       AND NOT EXISTS (SELECT FROM place_media WHERE media_id = media.id)
       AND NOT EXISTS (SELECT FROM tour_stops WHERE audio_media_id = media.id)
       AND NOT EXISTS (SELECT FROM topics WHERE cover_media_id = media.id)
     RETURNING array_remove(ARRAY[file_name, thumbnail_file_name], NULL) AS "fileNames"`,
    values,
  );
  const fileNames = rows.flatMap((row) => row.fileNames);
  await createOrphanMarkers(storageDirectory, fileNames);
  return fileNames;
}

/** Removes media that nothing has used for a week. */
export async function deleteUnattachedMedia({ config, pool }: ServiceContext): Promise<void> {
  const condition = 'coalesce(detached_at, created_at) < now() - make_interval(days => $1)';
  await runInTransaction(pool, (transaction) =>
    deleteMediaRows(transaction, config.storageDirectory, condition, [UNATTACHED_LIFETIME_DAYS]),
  );
}

/**
 * Removes the media of proposals that were rejected a year ago, or whose author's account is gone,
 * and returns their file names. A file that is in use elsewhere is only detached.
 */
export function deleteRejectedProposalMedia({ config, pool }: ServiceContext): Promise<string[]> {
  return runInTransaction(pool, async (transaction) => {
    const rows = await queryRows<{ mediaId: string }>(
      transaction,
      `DELETE FROM place_media WHERE place_id IN (
         SELECT id FROM places
         WHERE status = 'rejected' AND id IN (SELECT place_id FROM place_media)
           AND (created_by IS NULL OR now() - make_interval(months => $1) > coalesce(
             (SELECT max(created_at) FROM changes WHERE subject_id = places.id AND action = 'rejected'),
             updated_at))
         FOR SHARE)
       RETURNING media_id AS "mediaId"`,
      [REJECTED_LIFETIME_MONTHS],
    );
    const mediaIds = rows.map(({ mediaId }) => mediaId);
    return deleteMediaRows(transaction, config.storageDirectory, 'id = ANY($1)', [mediaIds]);
  });
}

/** For an account's deletion, whose files do not wait for a backup to finish. */
export async function purgeRejectedProposalMedia(context: ServiceContext): Promise<void> {
  for (const fileName of await deleteRejectedProposalMedia(context)) {
    await deleteMediaFile(context.config.storageDirectory, fileName);
  }
}

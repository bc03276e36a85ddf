import type { ServiceContext } from '../context.js';
import { queryRows, runInTransaction } from '../database/queries.js';
import { createOrphanMarkers, deleteMediaFile } from './orphans.js';

const UNATTACHED_LIFETIME_DAYS = 7;

/** Removes week-old media that nothing uses. */
export async function deleteUnattachedMedia({ config, pool }: ServiceContext): Promise<void> {
  const deletedFileNames = await runInTransaction(pool, async (transaction) => {
    const rows = await queryRows<{ fileNames: string[] }>(
      transaction,
      `DELETE FROM media
       WHERE created_at < now() - make_interval(days => $1)
         AND NOT EXISTS (SELECT FROM place_media WHERE media_id = media.id)
         AND NOT EXISTS (SELECT FROM tour_stops WHERE audio_media_id = media.id)
         AND NOT EXISTS (SELECT FROM topics WHERE cover_media_id = media.id)
       RETURNING array_remove(ARRAY[file_name, thumbnail_file_name], NULL) AS "fileNames"`,
      [UNATTACHED_LIFETIME_DAYS],
    );
    const fileNames = rows.flatMap((row) => row.fileNames);
    await createOrphanMarkers(config.storageDirectory, fileNames);
    return fileNames;
  });
  for (const fileName of deletedFileNames) await deleteMediaFile(config.storageDirectory, fileName);
}

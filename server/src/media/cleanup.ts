import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { ServiceContext } from '../context.js';
import { queryRows } from '../database/queries.js';
import { getMediaDirectory } from './storage.js';

const UNATTACHED_LIFETIME_DAYS = 7;

/**
 * Removes week-old media that nothing uses. It deletes only the files of rows that it deleted:
 * a sweep for files without a row would empty the directory if DATABASE_URL were wrong.
 */
export async function deleteUnattachedMedia({ config, pool }: ServiceContext): Promise<void> {
  const rows = await queryRows<{ fileNames: string[] }>(
    pool,
    `DELETE FROM media
     WHERE created_at < now() - make_interval(days => $1)
       AND NOT EXISTS (SELECT FROM place_media WHERE media_id = media.id)
       AND NOT EXISTS (SELECT FROM tour_stops WHERE audio_media_id = media.id)
       AND NOT EXISTS (SELECT FROM topics WHERE cover_media_id = media.id)
     RETURNING array_remove(ARRAY[file_name, thumbnail_file_name], NULL) AS "fileNames"`,
    [UNATTACHED_LIFETIME_DAYS],
  );
  for (const fileName of rows.flatMap((row) => row.fileNames)) {
    await rm(path.join(getMediaDirectory(config.storageDirectory), fileName), { force: true });
  }
}

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { ServiceContext } from '../context.js';
import { executeStatement, queryRows, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { createOrphanMarkers } from './orphans.js';
import { remuxRecording } from './recordings.js';
import { getMediaDirectory, storeMediaFiles } from './storage.js';

interface UnstrippedMedia {
  id: string;
  fileName: string;
  failure: string | null;
}

function listUnstrippedMedia(database: Queryable): Promise<UnstrippedMedia[]> {
  return queryRows(
    database,
    `SELECT id, file_name AS "fileName", failure
     FROM unstripped_media JOIN media ON media.id = media_id ORDER BY created_at`,
  );
}

/** The copy gets a new name, since clients cache a media URL for ever. */
async function replaceFile({ config, pool }: ServiceContext, { id, fileName }: UnstrippedMedia) {
  const { storageDirectory } = config;
  const sourcePath = path.join(getMediaDirectory(storageDirectory), fileName);
  const extension = path.extname(fileName).slice(1);
  const name = `${randomUUID()}.${extension}`;
  await createOrphanMarkers(storageDirectory, [name]);
  const byteCount = await storeMediaFiles(storageDirectory, [
    { name, write: (temporaryPath) => remuxRecording(sourcePath, temporaryPath, extension) },
  ]);
  // Both names keep their markers, so `deleteOrphanedMediaFiles` removes the one without a row:
  // the original, or this copy if another instance was faster.
  await createOrphanMarkers(storageDirectory, [fileName]);
  await executeStatement(
    pool,
    `WITH stripped AS (DELETE FROM unstripped_media WHERE media_id = $1 RETURNING media_id)
     UPDATE media SET file_name = $2, byte_count = $3 FROM stripped WHERE id = media_id`,
    [id, name, byteCount],
  );
}

/** Any other failure, such as a full disk, is temporary. */
const isSourceFailure = (error: unknown): error is Error =>
  error instanceof ApiError
    ? error.code === 'unsupported_media_type'
    : Object(error).code === 'ENOENT';

/** Removes the metadata of recordings that were stored as uploaded, and logs those that keep it. */
export async function stripStoredMedia(context: ServiceContext): Promise<void> {
  const { pool, logger } = context;
  for (const media of await listUnstrippedMedia(pool)) {
    if (media.failure !== null) continue;
    try {
      await replaceFile(context, media);
    } catch (error) {
      if (!isSourceFailure(error)) throw error;
      await executeStatement(pool, 'UPDATE unstripped_media SET failure = $2 WHERE media_id = $1', [
        media.id,
        error.message,
      ]);
    }
  }
  const media = await listUnstrippedMedia(pool);
  if (media.length > 0) logger.warn({ media }, 'These recordings keep their metadata');
}

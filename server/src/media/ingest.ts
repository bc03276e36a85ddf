import type { ServiceContext } from '../context.js';
import { queryRow, runInTransaction } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { lockUser } from '../users/queries.js';
import { toDescriptionColumns } from './editableMedia.js';
import { createOrphanMarkers, deleteOrphanMarkers } from './orphans.js';
import type { Media, MediaDescription, MediaKind } from './schemas.js';
import { prepareMedia, storeMediaFiles } from './storage.js';

interface MediaSource extends MediaDescription {
  sourcePath: string;
  allowedKinds: MediaKind[];
  uploadedBy?: string;
  importHash?: string;
}

/** Stores the files first and the row last, so that no row ever points to a missing file. */
export async function ingestMedia(
  { config, pool }: Pick<ServiceContext, 'config' | 'pool'>,
  { sourcePath, allowedKinds, uploadedBy, importHash, ...description }: MediaSource,
  language: Language = 'de',
): Promise<Media> {
  const { files, ...format } = await prepareMedia(sourcePath, allowedKinds);
  const fileNames = files.map(({ name }) => name);
  await createOrphanMarkers(config.storageDirectory, fileNames);
  const byteCount = await storeMediaFiles(config.storageDirectory, files);
  const columns = {
    kind: format.kind,
    file_name: fileNames[0],
    thumbnail_file_name: fileNames[1],
    byte_count: byteCount,
    width: format.width,
    height: format.height,
    duration_sec: format.durationSec,
    uploaded_by: uploadedBy,
    import_hash: importHash,
    ...toDescriptionColumns(description),
  };
  const columnList = Object.keys(columns).join(', ');
  const { media } = await runInTransaction(pool, async (transaction) => {
    // The account may have been deleted during the upload.
    if (uploadedBy) await lockUser(transaction, uploadedBy);
    return queryRow<{ media: Media }>(
      transaction,
      `INSERT INTO media (${columnList})
     SELECT ${columnList} FROM json_populate_record(NULL::media, $1)
     RETURNING build_media_json(media, $2) AS media`,
      [JSON.stringify(columns), language],
    );
  });
  await deleteOrphanMarkers(config.storageDirectory, fileNames);
  return media;
}

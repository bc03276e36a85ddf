import type { ServiceContext } from '../context.js';
import { queryRow } from '../database/queries.js';
import type { Language } from '../http/language.js';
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
  { sourcePath, allowedKinds, caption, credit, year, uploadedBy, importHash }: MediaSource,
  language: Language = 'de',
): Promise<Media> {
  const { files, ...format } = await prepareMedia(sourcePath, allowedKinds);
  const fileNames = files.map(({ name }) => name);
  await createOrphanMarkers(config.storageDirectory, fileNames);
  await storeMediaFiles(config.storageDirectory, files);
  const { media } = await queryRow<{ media: Media }>(
    pool,
    `INSERT INTO media (
       kind, file_name, thumbnail_file_name, byte_count, width, height, duration_sec,
       caption_de, caption_en, credit, year, uploaded_by, import_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING build_media_json(media, $14) AS media`,
    [
      format.kind,
      fileNames[0],
      fileNames[1],
      format.byteCount,
      format.width,
      format.height,
      format.durationSec,
      caption.de,
      caption.en,
      credit,
      year,
      uploadedBy,
      importHash,
      language,
    ],
  );
  await deleteOrphanMarkers(config.storageDirectory, fileNames);
  return media;
}

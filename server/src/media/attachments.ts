import type pg from 'pg';

import { executeStatement, queryRows } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import type { MediaDescription, MediaKind } from './schemas.js';

export interface LockedMedia extends MediaDescription {
  id: string;
  kind: MediaKind;
  uploadedBy: string | null;
  placeIds: string[];
  isTopicCover: boolean;
}

export const createMediaNotFoundError = (mediaId: string) =>
  new ApiError('media_not_found', `No attachable media has the id ${mediaId}`);

/** Locks `mediaIds` against `deleteUnattachedMedia`, and throws if one is missing. */
export async function lockMedia(
  transaction: pg.PoolClient,
  mediaIds: string[],
): Promise<LockedMedia[]> {
  await executeStatement(
    transaction,
    'SELECT FROM media WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [mediaIds],
  );
  // A separate statement, so that it sees what the previous holder of the lock attached.
  const rows = await queryRows<LockedMedia>(
    transaction,
    `SELECT id, kind, uploaded_by AS "uploadedBy", credit, year,
       json_build_object('de', caption_de, 'en', caption_en) AS caption,
       array(SELECT place_id FROM place_media WHERE media_id = media.id) AS "placeIds",
       EXISTS (SELECT FROM topics WHERE cover_media_id = media.id) AS "isTopicCover"
     FROM media WHERE id = ANY($1)`,
    [mediaIds],
  );
  const missingId = mediaIds.find((id) => !rows.some((row) => row.id === id.toLowerCase()));
  if (missingId) throw createMediaNotFoundError(missingId);
  return rows;
}

export async function updateMediaDescriptions(
  transaction: pg.PoolClient,
  descriptions: (MediaDescription & { id: string })[],
): Promise<void> {
  for (const { id, caption, credit, year } of descriptions) {
    await executeStatement(
      transaction,
      `UPDATE media SET caption_de = $2, caption_en = $3, credit = $4, year = $5
       WHERE id = $1 AND (caption_de, caption_en, credit, year) IS DISTINCT FROM ($2, $3, $4, $5)`,
      [id, caption.de, caption.en, credit, year],
    );
  }
}

import type pg from 'pg';

import { executeStatement, queryRows } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { MEDIA_DESCRIPTION_JSON, toDescriptionColumns } from './editableMedia.js';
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
  const rows = await queryRows<
    Omit<LockedMedia, keyof MediaDescription> & { description: MediaDescription }
  >(
    transaction,
    `SELECT id, kind, uploaded_by AS "uploadedBy", ${MEDIA_DESCRIPTION_JSON} AS description,
       array(SELECT place_id FROM place_media WHERE media_id = media.id) AS "placeIds",
       EXISTS (SELECT FROM topics WHERE cover_media_id = media.id) AS "isTopicCover"
     FROM media WHERE id = ANY($1)`,
    [mediaIds],
  );
  const missingId = mediaIds.find((id) => !rows.some((row) => row.id === id.toLowerCase()));
  if (missingId) throw createMediaNotFoundError(missingId);
  return rows.map(({ description, ...media }) => ({ ...media, ...description }));
}

/** Returns the number of rows that changed. */
export async function updateMediaDescriptions(
  transaction: pg.PoolClient,
  descriptions: (MediaDescription & { id: string })[],
): Promise<number> {
  let changedCount = 0;
  for (const description of descriptions) {
    const columns = toDescriptionColumns(description);
    const columnList = Object.keys(columns).join(', ');
    const newValues = `SELECT ${columnList} FROM jsonb_populate_record(NULL::media, $2)`;
    changedCount += await executeStatement(
      transaction,
      `UPDATE media SET (${columnList}) = (${newValues})
       WHERE id = $1 AND NOT to_jsonb(media) @> $2`,
      [description.id, JSON.stringify(columns)],
    );
  }
  return changedCount;
}

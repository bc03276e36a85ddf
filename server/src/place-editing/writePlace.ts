import type pg from 'pg';

import { executeStatement, queryExists, queryOptionalRow } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { toPlaceColumns } from '../places/columns.js';
import type { PlaceFields } from '../places/fields.js';
import type { PlaceInput, PlaceStatus } from './schemas.js';

export interface PlaceWrite extends PlaceFields, Pick<PlaceInput, 'thenAndNow' | 'mutationId'> {
  id: string;
  mediaIds: string[];
  /** Both apply only when the place is new. */
  initialStatus: PlaceStatus;
  createdBy: string | null;
}

async function assertCategoryExists(transaction: pg.PoolClient, { topicId, category }: PlaceWrite) {
  const hasCategory = await queryExists(
    transaction,
    'SELECT FROM categories WHERE topic_id = $1 AND key = $2 FOR KEY SHARE',
    [topicId, category],
  );
  if (hasCategory) return;
  throw createFieldError('category', `topic ${topicId} has no category with the key ${category}`);
}

/** An imported ID is unique within a topic, so it can collide when the place changes topic. */
async function assertExternalIdIsFree(transaction: pg.PoolClient, { id, topicId }: PlaceWrite) {
  const duplicate = await queryOptionalRow<{ id: string }>(
    transaction,
    `SELECT id FROM places
     WHERE topic_id = $2 AND id <> $1 AND external_id = (SELECT external_id FROM places WHERE id = $1)`,
    [id, topicId],
  );
  if (!duplicate) return;
  throw new ApiError('key_taken', `Topic ${topicId} has a place with the same imported ID`, {
    placeIds: [duplicate.id],
  });
}

/** Refuses a person that the request sent for a site, since it would not be stored. */
export function assertPersonMatchesKind(sentPerson: object | null, kind: PlaceFields['kind']) {
  if (sentPerson && kind === 'site')
    throw createFieldError('person', 'expected null for kind site');
}

function upsertPlace(transaction: pg.PoolClient, place: PlaceWrite) {
  const columns = { ...toPlaceColumns(place), last_mutation_id: place.mutationId };
  const names = Object.keys(columns);
  return executeStatement(
    transaction,
    `INSERT INTO places (id, status, created_by, ${names.join(', ')})
     SELECT $1, $2, $3, ${names.join(', ')} FROM json_populate_record(NULL::places, $4)
     ON CONFLICT (id) DO UPDATE SET
       ${names.map((name) => `${name} = excluded.${name}`).join(', ')},
       is_geocoded = places.is_geocoded AND (places.lat, places.lon) = (excluded.lat, excluded.lon),
       revision = places.revision + 1, updated_at = now()`,
    [place.id, place.initialStatus, place.createdBy, JSON.stringify(columns)],
  );
}

/** Rows that stay keep their `is_imported` flag. */
async function replacePlaceMedia(
  transaction: pg.PoolClient,
  { id, mediaIds, thenAndNow }: PlaceWrite,
) {
  await executeStatement(
    transaction,
    'DELETE FROM place_media WHERE place_id = $1 AND media_id <> ALL($2)',
    [id, mediaIds],
  );
  await executeStatement(
    transaction,
    `INSERT INTO place_media (place_id, media_id, sort_index, pair_role)
     SELECT $1, media_id, ordinality - 1, CASE media_id WHEN $3 THEN 'then' WHEN $4 THEN 'now' END
     FROM unnest($2::uuid[]) WITH ORDINALITY AS item (media_id)
     ON CONFLICT (place_id, media_id) DO UPDATE
     SET sort_index = excluded.sort_index, pair_role = excluded.pair_role`,
    [id, mediaIds, thenAndNow?.thenMediaId, thenAndNow?.nowMediaId],
  );
}

/** Creates or replaces a place. The caller has locked it and its media, and checked access. */
export async function writePlace(transaction: pg.PoolClient, place: PlaceWrite): Promise<void> {
  await assertCategoryExists(transaction, place);
  await assertExternalIdIsFree(transaction, place);
  await upsertPlace(transaction, place);
  await replacePlaceMedia(transaction, place);
}

import type pg from 'pg';

import { executeStatement, queryExists, queryOptionalRow } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { PlaceInput, PlaceStatus } from './schemas.js';

export interface PlaceWrite extends Omit<PlaceInput, 'media' | 'revision'> {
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

function upsertPlace(transaction: pg.PoolClient, place: PlaceWrite) {
  const { title, summary, body } = place;
  return executeStatement(
    transaction,
    `INSERT INTO places (
       id, status, created_by, topic_id, category, title_de, title_en, summary_de, summary_en,
       body_de, body_en, address, lat, lon, period_start, period_end, credit, source_url,
       last_mutation_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
     ON CONFLICT (id) DO UPDATE SET
       topic_id = $4, category = $5, title_de = $6, title_en = $7, summary_de = $8, summary_en = $9,
       body_de = $10, body_en = $11, address = $12, lat = $13, lon = $14, period_start = $15,
       period_end = $16, credit = $17, source_url = $18, last_mutation_id = $19,
       is_geocoded = places.is_geocoded AND (places.lat, places.lon) = ($13, $14),
       revision = places.revision + 1, updated_at = now()`,
    [
      ...[place.id, place.initialStatus, place.createdBy, place.topicId, place.category],
      ...[title.de, title.en, summary.de, summary.en, body.de, body.en],
      ...[place.address, place.lat, place.lon, place.periodStart, place.periodEnd],
      ...[place.credit, place.sourceUrl, place.mutationId],
    ],
  );
}

/** Rows that stay keep their `is_imported` flag. */
async function replacePlaceMedia(transaction: pg.PoolClient, { id, mediaIds }: PlaceWrite) {
  await executeStatement(
    transaction,
    'DELETE FROM place_media WHERE place_id = $1 AND media_id <> ALL($2)',
    [id, mediaIds],
  );
  await executeStatement(
    transaction,
    `INSERT INTO place_media (place_id, media_id, sort_index)
     SELECT $1, media_id, ordinality - 1 FROM unnest($2::uuid[]) WITH ORDINALITY AS item (media_id)
     ON CONFLICT (place_id, media_id) DO UPDATE SET sort_index = excluded.sort_index`,
    [id, mediaIds],
  );
}

/** Creates or replaces a place. The caller has locked it and its media, and checked access. */
export async function writePlace(transaction: pg.PoolClient, place: PlaceWrite): Promise<void> {
  await assertCategoryExists(transaction, place);
  await assertExternalIdIsFree(transaction, place);
  await upsertPlace(transaction, place);
  await replacePlaceMedia(transaction, place);
}

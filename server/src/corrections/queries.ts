import { executeStatement, queryExists, queryRows, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createPage } from '../http/paging.js';
import type { Correction, CorrectionInput, CorrectionPage } from './schemas.js';

const PAGE_SIZE = 50;

/** Returns false unless `placeId` is a published place. A repeated correction is stored once. */
export function insertCorrection(
  database: Queryable,
  placeId: string,
  { text, email }: CorrectionInput,
): Promise<boolean> {
  return queryExists(
    database,
    `WITH place AS (SELECT id FROM published_places WHERE id = $1),
     inserted AS (
       INSERT INTO corrections (place_id, text, email) SELECT id, $2, $3 FROM place
       ON CONFLICT DO NOTHING)
     SELECT FROM place`,
    [placeId, text, email],
  );
}

/** Oldest first. */
export async function listCorrections(
  database: Queryable,
  cursor: string | undefined,
  language: Language,
): Promise<CorrectionPage> {
  const rows = await queryRows<Correction & { sortIndex: number }>(
    database,
    `SELECT correction.id, place_id AS "placeId", localize(title_de, title_en, $1) AS "placeTitle",
       text, email, correction.created_at AS "createdAt", sort_index AS "sortIndex"
     FROM corrections AS correction JOIN places ON places.id = place_id
     WHERE sort_index > $2 ORDER BY sort_index LIMIT $3`,
    [language, cursor ?? 0, PAGE_SIZE + 1],
  );
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, ({ sortIndex }) => String(sortIndex));
  return { items: items.map(({ sortIndex, ...correction }) => correction), nextCursor };
}

export async function deleteCorrection(database: Queryable, correctionId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM corrections WHERE id = $1', [correctionId]);
}

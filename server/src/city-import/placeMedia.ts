import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { executeStatement, queryRows, runInTransaction } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { updateMediaDescriptions } from '../media/attachments.js';
import {
  mediaKindSchema,
  yearTextSchema,
  type Media,
  type MediaDescription,
} from '../media/schemas.js';
import { readCsv } from '../place-import/spreadsheet/readCsv.js';
import { importEntries, parseImportFile, type ImportOutcome, type ImportRun } from './importRun.js';
import { importMediaFile, mediaFileSchema } from './mediaFiles.js';

const REQUIRED_HEADERS = ['place_external_id', 'file_name'];

const pairRoleSchema = z.enum(['then', 'now']).nullable();

type MediaRow = Partial<Record<string, string>>;
type GalleryItem = Pick<Media, 'id' | 'kind'> & {
  isImported: boolean;
  pairRole: z.infer<typeof pairRoleSchema>;
};

type IdentifiedDescription = MediaDescription & { id: string };

interface Gallery {
  externalId: string;
  topicKey: string | null;
  rows: MediaRow[];
}

function parseGalleries(bytes: Buffer): Map<string, Gallery> {
  const [headerCells = [], ...cellRows] = readCsv(bytes);
  const headers = headerCells.map((header) => header.trim().toLowerCase());
  const missingHeader = REQUIRED_HEADERS.find((header) => !headers.includes(header));
  if (missingHeader) throw new Error(`the column ${missingHeader} is missing`);

  const galleries = new Map<string, Gallery>();
  for (const cells of cellRows.filter((row) => row.some((cell) => cell.trim()))) {
    const row: MediaRow = Object.fromEntries(
      headers.map((header, index) => [header, cells[index]?.trim()]),
    );
    const { place_external_id: externalId = '', topic } = row;
    const label = topic ? `${topic}/${externalId}` : externalId;
    const gallery = galleries.get(label) ?? { externalId, topicKey: topic || null, rows: [] };
    gallery.rows.push(row);
    galleries.set(label, gallery);
  }
  return galleries;
}

async function findPlace(run: ImportRun, { externalId, topicKey }: Gallery) {
  const [place, ...otherPlaces] = await queryRows<{ id: string; isEdited: boolean }>(
    run.context.pool,
    `SELECT places.id, places.revision IS DISTINCT FROM places.imported_revision AS "isEdited"
     FROM places JOIN topics ON topics.id = places.topic_id
     WHERE places.external_id = $1 AND ($2::text IS NULL OR topics.key = $2)`,
    [externalId, topicKey],
  );
  if (!place) throw createFieldError('place_external_id', 'no place has this external_id');
  if (otherPlaces.length > 0) {
    throw createFieldError('place_external_id', 'several topics have it; add a column named topic');
  }
  return place;
}

function parseMediaRow(row: MediaRow) {
  const caption = { de: row.caption_de, en: row.caption_en };
  const altText = { de: row.alt_text_de, en: row.alt_text_en };
  const year = parseInput(yearTextSchema, row.year, 'year');
  const { file_name: fileName, credit, credit_en: creditEn } = row;
  const fields = { fileName, caption, altText, credit, creditEn, year };
  return {
    mediaFile: parseInput(mediaFileSchema, fields, 'row'),
    pairRole: parseInput(pairRoleSchema, row.pair?.toLowerCase() || null, 'pair'),
  };
}

function assertValidPair(items: GalleryItem[]): void {
  const pairedItems = items.filter(({ pairRole }) => pairRole !== null);
  const roles = pairedItems.map(({ kind, pairRole }) => `${pairRole} ${kind}`).sort();
  if (roles.length === 0 || isDeepStrictEqual(roles, ['now image', 'then image'])) return;
  throw createFieldError('pair', 'expected one picture marked then and one marked now');
}

/** Replaces earlier imports of the same kinds, and keeps everything else behind the new items. */
function replaceImportedItems(
  run: ImportRun,
  placeId: string,
  newItems: GalleryItem[],
  descriptions: IdentifiedDescription[],
) {
  return runInTransaction(run.context.pool, async (transaction): Promise<ImportOutcome> => {
    await executeStatement(transaction, 'SELECT FROM places WHERE id = $1 FOR NO KEY UPDATE', [
      placeId,
    ]);
    const resetCount = run.overwrite ? await updateMediaDescriptions(transaction, descriptions) : 0;
    const storedItems = await queryRows<GalleryItem>(
      transaction,
      `SELECT media.id, media.kind, is_imported AS "isImported", pair_role AS "pairRole"
       FROM place_media JOIN media ON media.id = media_id WHERE place_id = $1 ORDER BY sort_index`,
      [placeId],
    );
    const keptItems = storedItems.filter(
      (stored) =>
        !newItems.some(
          ({ id, kind }) => id === stored.id || (stored.isImported && kind === stored.kind),
        ),
    );
    const hasNewPair = newItems.some(({ pairRole }) => pairRole !== null);
    const items = [
      ...newItems,
      ...keptItems.map((item) => (hasNewPair ? { ...item, pairRole: null } : item)),
    ];
    if (isDeepStrictEqual(items, storedItems)) return resetCount > 0 ? 'imported' : 'unchanged';

    await executeStatement(transaction, 'DELETE FROM place_media WHERE place_id = $1', [placeId]);
    await executeStatement(
      transaction,
      `INSERT INTO place_media (place_id, media_id, is_imported, pair_role, sort_index)
       SELECT $1, * FROM json_to_recordset($2)
         AS item (id uuid, "isImported" boolean, "pairRole" text, "sortIndex" integer)`,
      [placeId, JSON.stringify(items.map((item, sortIndex) => ({ ...item, sortIndex })))],
    );
    return 'imported';
  });
}

async function importGallery(run: ImportRun, gallery: Gallery): Promise<ImportOutcome> {
  const place = await findPlace(run, gallery);
  if (place.isEdited && !run.overwrite) return 'skipped';
  const itemById = new Map<string, GalleryItem>();
  const descriptions: IdentifiedDescription[] = [];
  for (const { mediaFile, pairRole } of gallery.rows.map(parseMediaRow)) {
    const { id, kind } = await importMediaFile(run, place.id, mediaFile, mediaKindSchema.options);
    itemById.set(id, { id, kind, isImported: true, pairRole });
    descriptions.push({ ...mediaFile, id });
  }
  const items = [...itemById.values()];
  assertValidPair(items);
  return replaceImportedItems(run, place.id, items, descriptions);
}

export async function importPlaceMedia(run: ImportRun, fileName: string): Promise<void> {
  const galleries = await parseImportFile(run, fileName, parseGalleries);
  await importEntries(run, fileName, galleries, (gallery) => importGallery(run, gallery));
}

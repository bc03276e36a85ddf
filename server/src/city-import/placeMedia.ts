import { isDeepStrictEqual } from 'node:util';

import { executeStatement, queryRows, runInTransaction } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { mediaKindSchema, yearTextSchema, type Media } from '../media/schemas.js';
import { readCsv } from '../place-import/spreadsheet/readCsv.js';
import { importEntries, parseImportFile, type ImportOutcome, type ImportRun } from './importRun.js';
import { importMediaFile, mediaFileSchema } from './mediaFiles.js';

const REQUIRED_HEADERS = ['place_external_id', 'file_name'];

type MediaRow = Partial<Record<string, string>>;
type GalleryItem = Pick<Media, 'id' | 'kind'> & { isImported: boolean };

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
  const year = parseInput(yearTextSchema, row.year, 'year');
  return parseInput(
    mediaFileSchema,
    { fileName: row.file_name, caption, credit: row.credit, year },
    'row',
  );
}

/** Replaces earlier imports of the same kinds, and keeps everything else behind the new items. */
function replaceImportedItems(run: ImportRun, placeId: string, newItems: GalleryItem[]) {
  return runInTransaction(run.context.pool, async (transaction): Promise<ImportOutcome> => {
    await executeStatement(transaction, 'SELECT FROM places WHERE id = $1 FOR NO KEY UPDATE', [
      placeId,
    ]);
    const storedItems = await queryRows<GalleryItem>(
      transaction,
      `SELECT media.id, media.kind, is_imported AS "isImported"
       FROM place_media JOIN media ON media.id = media_id WHERE place_id = $1 ORDER BY sort_index`,
      [placeId],
    );
    const keptItems = storedItems.filter(
      (stored) =>
        !newItems.some(
          ({ id, kind }) => id === stored.id || (stored.isImported && kind === stored.kind),
        ),
    );
    const items = [...newItems, ...keptItems];
    if (isDeepStrictEqual(items, storedItems)) return 'unchanged';

    await executeStatement(transaction, 'DELETE FROM place_media WHERE place_id = $1', [placeId]);
    await executeStatement(
      transaction,
      `INSERT INTO place_media (place_id, media_id, is_imported, sort_index)
       SELECT $1, id, is_imported, number - 1
       FROM unnest($2::uuid[], $3::boolean[]) WITH ORDINALITY AS item (id, is_imported, number)`,
      [placeId, items.map((item) => item.id), items.map((item) => item.isImported)],
    );
    return 'imported';
  });
}

async function importGallery(run: ImportRun, gallery: Gallery): Promise<ImportOutcome> {
  const place = await findPlace(run, gallery);
  if (place.isEdited && !run.overwrite) return 'skipped';
  const itemById = new Map<string, GalleryItem>();
  for (const mediaFile of gallery.rows.map(parseMediaRow)) {
    const { id, kind } = await importMediaFile(run, place.id, mediaFile, mediaKindSchema.options);
    itemById.set(id, { id, kind, isImported: true });
  }
  return replaceImportedItems(run, place.id, [...itemById.values()]);
}

export async function importPlaceMedia(run: ImportRun, fileName: string): Promise<void> {
  const galleries = await parseImportFile(run, fileName, parseGalleries);
  await importEntries(run, fileName, galleries, (gallery) => importGallery(run, gallery));
}

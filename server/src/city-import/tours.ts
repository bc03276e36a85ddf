import { createHash } from 'node:crypto';

import { z } from 'zod';

import { queryOptionalRow, queryRow, runInTransaction } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { languageSchema } from '../http/language.js';
import {
  createOptionalTextSchema,
  hasUniqueValues,
  keySchema,
  titleSchema,
} from '../http/schemas.js';
import { parseInput } from '../http/validation.js';
import { LIMITS } from '../limits.js';
import { assertPublishable } from '../tours/rules.js';
import { planTourStops, replaceTourStops, type StopInput } from '../tours/stops.js';
import {
  calculateImportHash,
  findSkipOutcome,
  IMPORT_STATE_COLUMNS,
  importEntries,
  parseImportFile,
  parseKeyedEntries,
  type ImportOutcome,
  type ImportRun,
  type ImportState,
} from './importRun.js';
import { importMediaFile, mediaFileSchema } from './mediaFiles.js';

const stopEntrySchema = z.object({
  key: z.string().min(1),
  placeExternalId: z.string().min(1),
  note: createOptionalTextSchema(LIMITS.noteMaxLength),
  audio: mediaFileSchema.nullish(),
  transcript: createOptionalTextSchema(LIMITS.bodyMaxLength),
});

const tourEntrySchema = z.object({
  key: keySchema,
  topic: keySchema,
  language: languageSchema,
  title: titleSchema,
  description: z.string().trim().max(LIMITS.bodyMaxLength).default(''),
  stops: z
    .array(stopEntrySchema)
    .min(LIMITS.tourMinStops)
    .max(LIMITS.tourMaxStops)
    .refine((stops) => hasUniqueValues(stops.map(({ key }) => key)), {
      error: 'expected unique keys',
    }),
});

type TourEntry = z.infer<typeof tourEntrySchema>;

/** A version 8 UUID that is the same in every import, since visitors' progress refers to it. */
function deriveStopId(tourKey: string, stopKey: string): string {
  const digest = createHash('sha256').update(`${tourKey} ${stopKey}`).digest('hex');
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

async function resolveStops(run: ImportRun, tour: TourEntry): Promise<StopInput[]> {
  const stops: StopInput[] = [];
  for (const { key, placeExternalId, note, audio, transcript } of tour.stops) {
    const place = await queryOptionalRow<{ id: string }>(
      run.context.pool,
      `SELECT places.id FROM places JOIN topics ON topics.id = places.topic_id
       WHERE topics.key = $1 AND places.external_id = $2`,
      [tour.topic, placeExternalId],
    );
    if (!place) {
      throw createFieldError(
        `stop ${key}`,
        `topic ${tour.topic} has no place with the external_id ${placeExternalId}`,
      );
    }
    const id = deriveStopId(tour.key, key);
    const audioMedia = audio && (await importMediaFile(run, id, audio, ['audio']));
    stops.push({ id, placeId: place.id, note, audioMediaId: audioMedia?.id, transcript });
  }
  return stops;
}

async function importTour(run: ImportRun, entry: unknown): Promise<ImportOutcome> {
  const tour = parseInput(tourEntrySchema, entry, 'tour');
  const stops = await resolveStops(run, tour);
  const { topicId } = await queryRow<{ topicId: string }>(
    run.context.pool,
    'SELECT id AS "topicId" FROM topics WHERE key = $1',
    [tour.topic],
  );
  const plan = await planTourStops(run.context, stops, { language: tour.language, topicId });
  const importHash = calculateImportHash({ ...tour, stops: plan.stops });

  return runInTransaction(run.context.pool, async (transaction) => {
    const stored = await queryOptionalRow<ImportState>(
      transaction,
      `SELECT ${IMPORT_STATE_COLUMNS} FROM tours WHERE import_key = $1 FOR UPDATE`,
      [tour.key],
    );
    const skipOutcome = findSkipOutcome(run, stored, importHash);
    if (skipOutcome) return skipOutcome;

    const { inputs, durationMin } = plan.route;
    assertPublishable({ curated: true, stopCount: inputs.length, durationMin });
    const { id } = await queryRow<{ id: string }>(
      transaction,
      `INSERT INTO tours (
         import_key, topic_id, language, title, description, import_hash,
         imported_revision, curated, status, is_listed)
       VALUES ($1, $2, $3, $4, $5, $6, 1, true, 'published', true)
       ON CONFLICT (import_key) DO UPDATE SET
         topic_id = excluded.topic_id, language = $3, title = $4, description = $5, import_hash = $6,
         revision = tours.revision + 1, imported_revision = tours.revision + 1, updated_at = now()
       RETURNING id`,
      [tour.key, topicId, tour.language, tour.title, tour.description, importHash],
    );
    await replaceTourStops(transaction, id, plan);
    return 'imported';
  });
}

export async function importTours(run: ImportRun, fileName: string): Promise<void> {
  const entries = await parseImportFile(run, fileName, parseKeyedEntries);
  await importEntries(run, fileName, entries, (entry) => importTour(run, entry));
}

import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { executeStatement, queryOptionalRow, runInTransaction } from '../database/queries.js';
import { parseInput } from '../http/validation.js';
import { updateMediaDescriptions } from '../media/attachments.js';
import { topicInputSchema } from '../topics/input.js';
import { upsertTopic } from '../topics/save.js';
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

const topicEntrySchema = topicInputSchema.safeExtend({
  order: z.int32().min(1),
  cover: mediaFileSchema.nullish(),
});

async function importTopic(run: ImportRun, entry: unknown): Promise<ImportOutcome> {
  const { cover, order, ...fields } = parseInput(topicEntrySchema, entry, 'topic');
  const coverMedia = cover && (await importMediaFile(run, fields.key, cover, ['image']));
  const topic = { ...fields, coverMediaId: coverMedia?.id ?? null, sortIndex: order - 1 };
  // JSON omits undefined, so the hashes that 1.0.0 stored still match.
  const importHash = calculateImportHash({
    ...topic,
    easyLanguageIntro: topic.easyLanguageIntro ?? undefined,
  });

  return runInTransaction(run.context.pool, async (transaction) => {
    const stored = await queryOptionalRow<ImportState>(
      transaction,
      `SELECT ${IMPORT_STATE_COLUMNS} FROM topics WHERE key = $1 FOR NO KEY UPDATE`,
      [topic.key],
    );
    const skipOutcome = findSkipOutcome(run, stored, importHash);
    if (skipOutcome) return skipOutcome;

    const id = stored?.id ?? randomUUID();
    await upsertTopic(transaction, { ...topic, id });
    if (run.overwrite && cover && coverMedia) {
      await updateMediaDescriptions(transaction, [{ ...cover, id: coverMedia.id }]);
    }
    await executeStatement(
      transaction,
      'UPDATE topics SET import_hash = $2, imported_revision = revision WHERE id = $1',
      [id, importHash],
    );
    return 'imported';
  });
}

export async function importTopics(run: ImportRun, fileName: string): Promise<void> {
  const entries = await parseImportFile(run, fileName, parseKeyedEntries);
  await importEntries(run, fileName, entries, (entry) => importTopic(run, entry));
}

import { setImmediate } from 'node:timers/promises';

import { recordChange } from '../changes/queries.js';
import type { ServiceContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction, type Queryable } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { refreshTourRoutesAfterEdit } from '../tours/routeRefresh.js';
import { createTooLargeError } from './errors.js';
import type { ReadOptions } from './fileSchemas.js';
import { isPlannedWrite, type PlannedWrite } from './importPlanner.js';
import { createIndexMerger } from './indexMerger.js';
import { planImport } from './planImport.js';
import {
  insertPlaces,
  listCatalogTopics,
  serializePlaces,
  updatePlaces,
  type PlaceBatch,
} from './queries.js';
import { addRowToReport, createEmptyReport, sortReport } from './report.js';
import type { DuplicateChoices, ImportDefaults, PlaceImportReport } from './schemas.js';
import { loadPlaceTable } from './spreadsheet/worker.js';

export interface PlaceImportOptions extends ReadOptions {
  dryRun?: boolean;
  /** Also updates the places that an editor has changed. */
  overwrite?: boolean;
  defaults?: ImportDefaults;
  duplicates?: DuplicateChoices;
  /** Of each list in the report. */
  maxListLength?: number;
  /** The importing editor's user ID; null on the command line. */
  actorId?: string | null;
}

type WriteBatches = Record<PlannedWrite['action'], PlaceBatch>;

async function serializeWrites(writes: PlannedWrite[]): Promise<WriteBatches> {
  const listPlaces = (action: PlannedWrite['action']) =>
    writes.filter((write) => write.action === action).map(({ place }) => place);
  return {
    created: await serializePlaces(listPlaces('created')),
    updated: await serializePlaces(listPlaces('updated')),
  };
}

/** Returns the number of written places. */
async function applyWrites(transaction: Queryable, { created, updated }: WriteBatches) {
  if (created.placeCount > 0) await insertPlaces(transaction, created);
  if (updated.placeCount > 0 && (await updatePlaces(transaction, updated)) !== updated.placeCount) {
    throw new ApiError(
      'revision_conflict',
      'A place was edited during the import, so nothing was saved. Import the file again.',
    );
  }
  return created.placeCount + updated.placeCount;
}

/** Imports a file in one transaction. Refused rows are reported and left out. */
export async function importPlaces(
  context: ServiceContext,
  file: Buffer,
  {
    dryRun = false,
    overwrite = false,
    defaults = {},
    duplicates = {},
    maxListLength = Infinity,
    actorId = null,
    ...readOptions
  }: PlaceImportOptions = {},
): Promise<PlaceImportReport> {
  if (file.length > LIMITS.importMaxBytes) throw createTooLargeError('file_too_large');
  const table = await loadPlaceTable(file, readOptions);
  const { bounds } = context.config.city;
  const { encoding } = table.source;
  const report = createEmptyReport(table, dryRun);

  await runInTransaction(context.pool, async (transaction) => {
    // Two simultaneous imports of one file would each create its places.
    if (!dryRun) await acquireAdvisoryLock(transaction, 'place-import');
    const topics = await listCatalogTopics(transaction);
    const rules = { topics, bounds, defaults, overwrite, encoding, duplicates };
    // The next batch is planned while PostgreSQL writes and indexes the previous one.
    let pendingWrite = Promise.resolve();
    const countIndexedPlaces = createIndexMerger(context);
    const waitForDatabase = () => pendingWrite.then(() => transaction);
    try {
      for await (const plannedRows of planImport(waitForDatabase, table, rules)) {
        for (const plannedRow of plannedRows)
          addRowToReport(report, plannedRow, { topics, maxListLength });
        const batches = await serializeWrites(dryRun ? [] : plannedRows.filter(isPlannedWrite));
        // Yields to the event loop, which a batch without queries would keep occupied.
        await Promise.all([pendingWrite, setImmediate()]);
        pendingWrite = applyWrites(transaction, batches).then(countIndexedPlaces);
        // A rejection while the next batch is planned is awaited later, and must not count as unhandled.
        pendingWrite.catch(() => undefined);
      }
    } finally {
      await pendingWrite;
    }
    if (!dryRun && report.changes.length > 0) {
      await recordChange(transaction, {
        actorId,
        action: 'imported',
        subjectType: 'place',
        subjectId: null,
        importCounts: report.counts,
      });
    }
  });
  if (!dryRun) await refreshTourRoutesAfterEdit(context);
  sortReport(report);
  return report;
}

import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { refreshStaleTourRoutes } from '../tours/tourRoutes.js';
import { splitIntoBatches } from './batches.js';
import { isPlannedWrite, type PlannedWrite } from './importPlanner.js';
import { planImport } from './planImport.js';
import { insertPlaces, updatePlaces } from './queries.js';
import { createTooLargeError } from './refusals.js';
import { createReport } from './report.js';
import type { ImportDefaults, PlaceImportReport } from './schemas.js';
import { loadPlaceTable } from './spreadsheet/worker.js';

export interface PlaceImportOptions {
  dryRun?: boolean;
  /** Also updates the places that an editor has changed. */
  overwrite?: boolean;
  defaults?: ImportDefaults;
  /** The importing editor's user ID; null on the command line. */
  actorId?: string | null;
}

async function applyWrites(
  transaction: pg.PoolClient,
  writes: PlannedWrite[],
  actorId: string | null,
): Promise<void> {
  for (const batch of splitIntoBatches(writes)) {
    const newPlaces = batch.filter(({ action }) => action === 'created').map(({ place }) => place);
    const changedPlaces = batch
      .filter(({ action }) => action === 'updated')
      .map(({ place }) => place);
    await insertPlaces(transaction, newPlaces, actorId);
    if ((await updatePlaces(transaction, changedPlaces)) !== changedPlaces.length) {
      throw new ApiError(
        'revision_conflict',
        'A place was edited during the import, so nothing was saved. Import the file again.',
      );
    }
  }
}

/** Imports a CSV or XLSX file in one transaction. Refused rows are reported and left out. */
export async function importPlaces(
  context: ServiceContext,
  file: Buffer,
  { dryRun = false, overwrite = false, defaults = {}, actorId = null }: PlaceImportOptions = {},
): Promise<PlaceImportReport> {
  if (file.length > LIMITS.importMaxBytes) throw createTooLargeError('file_too_large');
  const table = await loadPlaceTable(file);
  const planOptions = { bounds: context.config.city.bounds, defaults, overwrite };
  if (dryRun) return createReport(table, await planImport(context.pool, table, planOptions), true);

  const plannedRows = await runInTransaction(context.pool, async (transaction) => {
    // Two simultaneous imports of one file would each create its places.
    await acquireAdvisoryLock(transaction, 'place-import');
    const rows = await planImport(transaction, table, planOptions);
    await applyWrites(transaction, rows.filter(isPlannedWrite), actorId);
    return rows;
  });
  await refreshStaleTourRoutes(context);
  return createReport(table, plannedRows, false);
}

import type pg from 'pg';

import { runInTransaction, type Queryable } from '../database/queries.js';
import { streamExportedPlaces, type ExportedPlace } from './queries.js';
import { PLACE_VALUE_KEYS, toColumnKey } from './rows/types.js';
import { enqueueFileTask } from './spreadsheet/worker.js';
import { writeXlsx, type XlsxValue } from './spreadsheet/writeXlsx.js';

const EXPORT_COLUMNS = [
  ...PLACE_VALUE_KEYS.map(toColumnKey),
  'status',
  'id',
  'revision',
] as const satisfies (keyof ExportedPlace)[];

/** The importer refuses "83" as a possible abbreviation, and accepts "0083". */
function formatYear(year: number | null): XlsxValue {
  if (year === null || Math.abs(year) >= 100) return year;
  return (year < 0 ? '-' : '') + String(Math.abs(year)).padStart(4, '0');
}

async function* streamRows(transaction: Queryable): AsyncGenerator<XlsxValue[][]> {
  for await (const places of streamExportedPlaces(transaction)) {
    yield places.map((place) =>
      EXPORT_COLUMNS.map((key) =>
        key === 'period_start' || key === 'period_end' ? formatYear(place[key]) : place[key],
      ),
    );
  }
}

/** Returns an XLSX workbook that imports again without a change. */
export function exportPlaces(pool: pg.Pool): Promise<Buffer> {
  return enqueueFileTask(() =>
    runInTransaction(pool, (transaction) => writeXlsx(EXPORT_COLUMNS, streamRows(transaction))),
  );
}

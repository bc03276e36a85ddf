import { COLUMN_KEYS } from './columns.js';
import { isPlannedWrite, type PlannedRow } from './importPlanner.js';
import { toColumnKey } from './rows/types.js';
import type { PlaceImportReport } from './schemas.js';
import type { BatchedPlaceTable } from './spreadsheet/rowBatches.js';

export function createEmptyReport(table: BatchedPlaceTable, dryRun: boolean): PlaceImportReport {
  return {
    dryRun,
    counts: { created: 0, updated: 0, unchanged: 0, skipped: 0, refused: 0 },
    columns: COLUMN_KEYS.flatMap((key) => {
      const header = table.headers[key];
      return header === undefined ? [] : { header, key };
    }),
    ignoredColumns: table.ignoredColumns,
    ignoredSheets: table.ignoredSheets,
    problemCount: 0,
    problems: [],
    changes: [],
    geocodedCount: 0,
    geocodedRows: [],
  };
}

export function addRowToReport(report: PlaceImportReport, plannedRow: PlannedRow): void {
  const { row } = plannedRow;
  report.counts[plannedRow.action] += 1;
  report.problems.push(
    ...row.problems.filter(({ outcome }) => outcome !== 'accepted' || !row.isRefused),
  );
  report.problemCount = report.problems.length;
  if (!isPlannedWrite(plannedRow)) return;

  const { action, place, changedKeys, isGeocoded } = plannedRow;
  report.changes.push({
    row: row.rowNumber,
    action,
    title: place.title_de ?? place.title_en ?? '',
    changedColumns: action === 'created' ? [] : changedKeys.map(toColumnKey),
  });
  if (isGeocoded) {
    const { address, lat, lon } = place;
    report.geocodedRows.push({ row: row.rowNumber, address: address ?? '', lat, lon });
    report.geocodedCount += 1;
  }
}

/** Shortens the report's lists to `maxLength` entries each. The counts stay complete. */
export function truncateReport(report: PlaceImportReport, maxLength: number): PlaceImportReport {
  return {
    ...report,
    problems: report.problems.slice(0, maxLength),
    changes: report.changes.slice(0, maxLength),
    geocodedRows: report.geocodedRows.slice(0, maxLength),
  };
}

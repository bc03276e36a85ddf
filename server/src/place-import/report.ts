import { COLUMN_KEYS } from './columns.js';
import { isPlannedWrite, type PlannedRow } from './importPlanner.js';
import type { PlaceImportReport } from './schemas.js';
import type { PlaceTable } from './spreadsheet/types.js';

export function createReport(
  table: PlaceTable,
  plannedRows: PlannedRow[],
  dryRun: boolean,
): PlaceImportReport {
  const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0, refused: 0 };
  for (const { action } of plannedRows) counts[action] += 1;
  const writes = plannedRows.filter(isPlannedWrite);
  const geocodedWrites = writes.filter(({ isGeocoded }) => isGeocoded);
  const problems = plannedRows.flatMap(({ row }) =>
    row.problems.filter(({ outcome }) => outcome !== 'accepted' || !row.isRefused),
  );

  return {
    dryRun,
    counts,
    columns: COLUMN_KEYS.flatMap((key) => {
      const header = table.headers[key];
      return header === undefined ? [] : { header, key };
    }),
    ignoredColumns: table.ignoredColumns,
    ignoredSheets: table.ignoredSheets,
    problemCount: problems.length,
    problems,
    geocodedCount: geocodedWrites.length,
    changes: writes.map(({ row, action, place, changedKeys }) => ({
      row: row.rowNumber,
      action,
      title: place.title_de ?? place.title_en ?? '',
      changedColumns:
        action === 'created' ? [] : changedKeys.map((key) => (key === 'topic_id' ? 'topic' : key)),
    })),
    geocodedRows: geocodedWrites.map(({ row, place: { address, lat, lon } }) => ({
      row: row.rowNumber,
      address: address ?? '',
      lat,
      lon,
    })),
  };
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

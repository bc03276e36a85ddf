import type { PlaceImportReport, RowProblem } from './schemas.js';

function formatProblem({ row, column, outcome, value, message }: RowProblem): string {
  const columnText = column === null ? '' : `, column ${column}`;
  const valueText = value === null ? '' : ` ${JSON.stringify(value)}`;
  return `Row ${row}${columnText} (${outcome}):${valueText} ${message}`;
}

function formatCounts({ dryRun, counts }: PlaceImportReport): string {
  const summary = Object.entries(counts)
    .map(([action, count]) => `${count} ${action}`)
    .join(', ');
  return dryRun ? `Dry run, nothing saved: ${summary}` : summary;
}

/** Formats the report for a terminal. A dry run also lists each place that would change. */
export function formatReport(report: PlaceImportReport): string {
  const { dryRun, changes, geocodedRows, problems, ignoredColumns, ignoredSheets } = report;
  return [
    ...(dryRun ? changes : []).map(({ row, action, title, changedColumns }) =>
      [`Row ${row} (${action}): ${JSON.stringify(title)}`, ...changedColumns].join(', '),
    ),
    ...geocodedRows.map(
      ({ row, address, lat, lon }) =>
        `Row ${row} (geocoded): ${JSON.stringify(address)} at ${lat}, ${lon}`,
    ),
    ...problems.map(formatProblem),
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.join(', ')}`] : []),
    ...(ignoredSheets.length > 0 ? [`Ignored sheets: ${ignoredSheets.join(', ')}`] : []),
    formatCounts(report),
  ].join('\n');
}

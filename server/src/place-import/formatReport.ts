import type { LikelyDuplicate, PlaceImportReport, RowProblem } from './schemas.js';

const ROW_LABELS = { row: 'Row', feature: 'Feature', sheet: 'Sheet' };

const quote = (value: string | null) => (value === null ? 'empty' : JSON.stringify(value));

function formatProblem({ row, column, outcome, value, message }: RowProblem): string {
  const columnText = column === null ? '' : `, column ${column}`;
  const valueText = value === null ? '' : ` ${quote(value)}`;
  return `${row}${columnText} (${outcome}):${valueText} ${message}`;
}

function formatChange({ row, action, title, values }: PlaceImportReport['changes'][number]) {
  const lines = values.map(
    ({ column, oldValue, newValue }) =>
      `  ${column}: ${action === 'updated' ? `${quote(oldValue)} -> ` : ''}${quote(newValue)}`,
  );
  return [`${row} (${action}): ${quote(title)}`, ...lines].join('\n');
}

function formatDuplicate({ row, title, storedTitle, distanceM, choice }: LikelyDuplicate): string {
  const advice = choice
    ? ''
    : ` Choose with import-places --duplicate ${row}=update or ${row}=create.`;
  return `${row} (likely duplicate, ${choice ?? 'skipped'}): ${quote(title)} resembles the stored ${quote(storedTitle)}, ${distanceM} m away.${advice}`;
}

function formatSource({ source, languages, columns }: PlaceImportReport): string[] {
  const encodingText = source.encoding ? ` in ${source.encoding}` : '';
  return [
    `Read as ${source.format}${encodingText}. Language of the texts: ${languages.join(', ') || 'none'}`,
    `Columns: ${columns.map(({ header, key }) => (header === key ? key : `${header} = ${key}`)).join(', ')}`,
  ];
}

function formatCounts({ dryRun, counts }: PlaceImportReport): string {
  const summary = Object.entries(counts)
    .map(([action, count]) => `${count} ${action}`)
    .join(', ');
  return dryRun ? `Dry run, nothing saved: ${summary}` : summary;
}

/** Formats the report for a terminal. A dry run also lists each value that would change. */
export function formatReport(report: PlaceImportReport): string {
  const { dryRun, changes, geocodedRows, problems, ignoredColumns, ignoredSheets } = report;
  const rowLines = [
    ...(dryRun ? changes : []).map(formatChange),
    ...geocodedRows.map(
      ({ row, address, lat, lon }) => `${row} (geocoded): ${quote(address)} at ${lat}, ${lon}`,
    ),
    ...problems.map(formatProblem),
    ...report.duplicates.map(formatDuplicate),
  ];
  return [
    ...rowLines.map((line) => `${ROW_LABELS[report.source.rowUnit]} ${line}`),
    ...(dryRun ? formatSource(report) : []),
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.join(', ')}`] : []),
    ...(ignoredSheets.length > 0 ? [`Ignored sheets: ${ignoredSheets.join(', ')}`] : []),
    formatCounts(report),
  ].join('\n');
}

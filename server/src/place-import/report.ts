import { languageSchema } from '../http/language.js';
import { COLUMN_KEYS } from './columns.js';
import { isPlannedWrite, type PlannedRow } from './importPlanner.js';
import type { CatalogTopic } from './rows/topicCatalog.js';
import { toColumnKey } from './rows/types.js';
import type { PlaceImportReport } from './schemas.js';
import type { BatchedPlaceTable } from './spreadsheet/rowBatches.js';
import { listValueChanges } from './valueChanges.js';

export function createEmptyReport(table: BatchedPlaceTable, dryRun: boolean): PlaceImportReport {
  const columns = COLUMN_KEYS.flatMap((key) => {
    const header = table.headers[key];
    return header === undefined ? [] : { header, key };
  });
  return {
    dryRun,
    counts: { created: 0, updated: 0, unchanged: 0, skipped: 0, refused: 0 },
    source: table.source,
    languages: languageSchema.options.filter((language) =>
      columns.some(({ key }) => key.endsWith(`_${language}`)),
    ),
    isLanguageSelectable: table.isLanguageSelectable,
    fileColumns: table.fileColumns,
    columns,
    ignoredColumns: table.ignoredColumns,
    ignoredSheets: table.ignoredSheets,
    problemCount: 0,
    problems: [],
    changes: [],
    geocodedCount: 0,
    geocodedRows: [],
    duplicateCount: 0,
    duplicates: [],
  };
}

/** Each list stops at `maxListLength` entries. The counts stay complete. */
export function addRowToReport(
  report: PlaceImportReport,
  plannedRow: PlannedRow,
  { topics, maxListLength }: { topics: CatalogTopic[]; maxListLength: number },
): void {
  const { row, duplicate } = plannedRow;
  const isBelowMaxLength = (list: unknown[]) => list.length < maxListLength;
  report.counts[plannedRow.action] += 1;
  for (const problem of row.problems) {
    if (problem.outcome === 'accepted' && row.isRefused) continue;
    report.problemCount += 1;
    if (isBelowMaxLength(report.problems)) report.problems.push(problem);
  }
  if (duplicate) {
    report.duplicateCount += 1;
    if (isBelowMaxLength(report.duplicates)) report.duplicates.push(duplicate);
  }
  if (!isPlannedWrite(plannedRow)) return;

  const { action, place, changedKeys, isGeocoded } = plannedRow;
  if (isBelowMaxLength(report.changes)) {
    report.changes.push({
      row: row.rowNumber,
      action,
      title: place.title_de ?? place.title_en ?? '',
      changedColumns: action === 'created' ? [] : changedKeys.map(toColumnKey),
      values: listValueChanges(plannedRow, topics),
    });
  }
  if (!isGeocoded) return;
  report.geocodedCount += 1;
  if (isBelowMaxLength(report.geocodedRows)) {
    const { address, lat, lon } = place;
    report.geocodedRows.push({ row: row.rowNumber, address: address ?? '', lat, lon });
  }
}

/** Likely duplicates are planned after all other rows. */
export function sortReport(report: PlaceImportReport): void {
  for (const list of [report.problems, report.changes, report.geocodedRows, report.duplicates]) {
    list.sort((first, second) => first.row - second.row);
  }
}

/** Counts the rows that stay out until someone corrects them, or chooses for a likely duplicate. */
export function countRowsToResolve({ counts, duplicates }: PlaceImportReport): number {
  return counts.refused + duplicates.filter(({ choice }) => choice === null).length;
}

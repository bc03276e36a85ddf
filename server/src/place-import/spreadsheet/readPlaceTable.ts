import { LIMITS } from '../../limits.js';
import { ImportFileError, createEmptyFileError, createTooLargeError } from '../errors.js';
import type { FileColumn, ReadOptions } from '../fileSchemas.js';
import { normalizeText, truncateText } from '../text.js';
import { assignFields, formatColumnNumber } from './assignFields.js';
import { isLanguageSelectable, listColumnSources } from './columnSources.js';
import { markSharedIdentifiers } from './markSharedIdentifiers.js';
import { readRow, type ColumnSource } from './readRow.js';
import { readSourceTable } from './readSourceTable.js';
import { resolveSlashDates } from './slashDates.js';
import {
  getCellText,
  type Cell,
  type PlaceTable,
  type SourceTable,
  type TableRow,
} from './types.js';

const SAMPLE_COUNT = 3;
const MAX_LISTED_COLUMN_COUNT = 300;
const NON_ASCII_WORD_PATTERN = /\S{0,20}\P{ASCII}\S{0,20}/u;

function isFilled(cell: Cell): boolean {
  return cell !== '' && normalizeText(getCellText(cell)) !== '';
}

function listSamples(rows: Cell[][], columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const cells of rows) {
    const cell = cells[columnIndex];
    if (cell && isFilled(cell)) samples.add(truncateText(normalizeText(getCellText(cell))));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** Returns a word that shows at a glance whether the encoding is right. */
function findEncodingSample({ encoding, rows }: SourceTable): string | null {
  for (const cells of encoding ? rows : []) {
    const text = cells.map(getCellText).find((candidate) => /\P{ASCII}/u.test(candidate));
    if (text) return NON_ASCII_WORD_PATTERN.exec(text)?.[0] ?? null;
  }
  return null;
}

function assertDistinctFields(fileColumns: FileColumn[]): void {
  for (const { field } of fileColumns.filter((column) => column.field)) {
    const columns = fileColumns.filter((column) => column.field === field);
    if (columns.length === 1) continue;
    const headers = columns.map(({ header, id }) => header || id);
    throw new ImportFileError({
      code: 'columns_duplicate',
      message: `The columns "${headers.join('" and "')}" all stand for ${field}. Keep one, and rename or ignore the others.`,
      headers,
      fileColumns: fileColumns.slice(0, MAX_LISTED_COLUMN_COUNT),
    });
  }
}

function readRows(table: SourceTable, sources: ColumnSource[]): TableRow[] {
  const rows: TableRow[] = [];
  table.rows.forEach((cells, rowIndex) => {
    if (!cells.some(isFilled)) return;
    if (rows.length === LIMITS.importMaxRows) throw createTooLargeError('too_many_rows');
    const row = readRow(cells, table.firstRowNumber + rowIndex, sources);
    const surplusCell = cells.slice(table.headers.length).find(isFilled);
    if (surplusCell) {
      row.problems.push({ code: 'surplus_cell', key: null, value: getCellText(surplusCell) });
    }
    rows.push(row);
  });
  if (rows.length === 0) throw createEmptyFileError();
  resolveSlashDates(rows);
  markSharedIdentifiers(rows);
  return rows;
}

/** Reads a CSV, XLSX, GeoJSON or KML file into rows whose cells are keyed by column. */
export async function readPlaceTable(
  file: Buffer,
  { encoding, language = 'de', columns: mapping }: ReadOptions = {},
): Promise<PlaceTable> {
  const table = await readSourceTable(file, encoding);
  const headers = table.headers.map((header) => truncateText(normalizeText(header)));
  const fields = assignFields(headers, { mapping, hasGeometry: table.rowUnit === 'feature' });
  const filledRows = table.rows.filter((cells) => cells.length > 0);
  const fileColumns = headers
    .map((header, index) => ({
      id: formatColumnNumber(index),
      header,
      field: fields[index] ?? null,
      samples: listSamples(filledRows, index),
    }))
    .filter(({ header, field, samples }) => header || field || samples.length > 0);
  assertDistinctFields(fileColumns);

  const canSelectLanguage = isLanguageSelectable(headers, fields);
  const sources = listColumnSources(fields, canSelectLanguage ? language : 'de');
  const describeSource = ({ columnIndexes }: ColumnSource) =>
    Object.values(columnIndexes)
      .map((index) => headers[index] || formatColumnNumber(index))
      .join(' + ');

  return {
    source: {
      format: table.format,
      rowUnit: table.rowUnit,
      encoding: table.encoding,
      encodingSample: findEncodingSample(table),
    },
    fileColumns: fileColumns.slice(0, MAX_LISTED_COLUMN_COUNT),
    isLanguageSelectable: canSelectLanguage,
    headers: Object.fromEntries(sources.map((source) => [source.key, describeSource(source)])),
    ignoredColumns: fileColumns.filter(({ field }) => !field).map(({ header, id }) => header || id),
    ignoredSheets: table.ignoredSheets,
    rows: readRows(table, sources),
  };
}

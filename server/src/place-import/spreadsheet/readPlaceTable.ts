import { LIMITS } from '../../limits.js';
import { findColumnKey, type ColumnKey } from '../columns.js';
import { ImportFileError, createEmptyFileError, createTooLargeError } from '../errors.js';
import { normalizeText, truncateText } from '../text.js';
import { isZipArchive } from './fileFormat.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';
import { selectSheet } from './selectSheet.js';
import type { PlaceTable, TableRow } from './types.js';

function mapColumnIndexes(headerCells: string[]): Map<ColumnKey, number> {
  const columnIndexes = new Map<ColumnKey, number>();
  headerCells.forEach((header, columnIndex) => {
    const key = findColumnKey(header);
    if (!key) return;
    if (columnIndexes.has(key)) {
      const headers = headerCells.filter((cell) => findColumnKey(cell) === key);
      throw new ImportFileError({
        code: 'columns_duplicate',
        message: `The columns "${headers.join('" and "')}" all stand for ${key}. Keep one, and rename the others.`,
        headers,
      });
    }
    columnIndexes.set(key, columnIndex);
  });
  return columnIndexes;
}

function isFilled(cell: string): boolean {
  return normalizeText(cell) !== '';
}

/** Reads a CSV or XLSX file into rows whose cells are keyed by column. */
export async function readPlaceTable(file: Buffer): Promise<PlaceTable> {
  const sheets = isZipArchive(file) ? await readXlsx(file) : [{ name: '', rows: readCsv(file) }];
  const { sheet, headerRowIndex, ignoredSheets } = selectSheet(sheets);
  const headerCells = (sheet.rows[headerRowIndex] ?? []).map((cell) =>
    truncateText(normalizeText(cell)),
  );
  const columnIndexes = [...mapColumnIndexes(headerCells)];

  const rows: TableRow[] = [];
  const untitledColumnIndexes = new Set<number>();
  sheet.rows.forEach((cells, rowIndex) => {
    if (rowIndex <= headerRowIndex || !cells.some(isFilled)) return;
    if (rows.length === LIMITS.importMaxRows) throw createTooLargeError('too_many_rows');
    cells.forEach((cell, columnIndex) => {
      if (headerCells[columnIndex] === '' && isFilled(cell)) untitledColumnIndexes.add(columnIndex);
    });
    rows.push({
      rowNumber: rowIndex + 1,
      cells: Object.fromEntries(
        columnIndexes.map(([key, index]) => [key, normalizeText(cells[index] ?? '')]),
      ),
      surplusCell: cells.slice(headerCells.length).find(isFilled),
    });
  });
  if (rows.length === 0) throw createEmptyFileError();

  return {
    headers: Object.fromEntries(columnIndexes.map(([key, index]) => [key, headerCells[index]])),
    ignoredColumns: headerCells.flatMap((header, columnIndex) => {
      if (untitledColumnIndexes.has(columnIndex)) return `#${columnIndex + 1}`;
      return header === '' || findColumnKey(header) ? [] : header;
    }),
    ignoredSheets,
    rows,
  };
}

import writeExcelFile, { type Cell } from 'write-excel-file/node';

import { normalizeText } from '../text.js';

export type XlsxValue = string | number | null;

const COLUMN_WIDTH = 24;

// The "@" format keeps "=…" and "007" text, also after someone edits the cell.
function createCell(value: XlsxValue): Cell {
  return typeof value === 'string'
    ? { type: String, format: '@', value: normalizeText(value) }
    : value;
}

export function writeXlsx(headers: readonly string[], rows: XlsxValue[][]): Promise<Buffer> {
  const headerRow = headers.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return writeExcelFile([headerRow, ...rows.map((row) => row.map(createCell))], {
    sheet: 'Stadtspur',
    stickyRowsCount: 1,
    columns: headers.map(() => ({ width: COLUMN_WIDTH })),
  }).toBuffer();
}

import readExcelFile, { type Row } from 'read-excel-file/node';

import { createDamagedFileError } from '../errors.js';
import type { Archive } from './archive.js';
import { getCellText, type Cell, type Sheet } from './types.js';
import { readRangesBySheetName, type CellRange, type SheetRanges } from './xlsxRanges.js';

const DATE_SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MS_PER_DAY = 86_400_000;

function convertCell(value: Row[number]): Cell {
  if (!(value instanceof Date)) return String(value ?? '');
  return {
    text: value.toISOString().slice(0, 10),
    dateSerial: Math.round((value.getTime() - DATE_SERIAL_EPOCH_MS) / MS_PER_DAY),
  };
}

function applyRanges(rows: Cell[][], { mergedRanges, links }: SheetRanges): void {
  const listRows = (range: CellRange) => rows.slice(range.firstRowIndex, range.lastRowIndex + 1);
  for (const { target, ...range } of links) {
    for (const cells of listRows(range)) {
      const text = getCellText(cells[range.columnIndex]);
      if (text) cells[range.columnIndex] = { text, linkTarget: target };
    }
  }
  // A row without a value of its own continues the place above it, and stays empty.
  const filledRows = new Set(rows.filter((cells) => cells.some((cell) => cell !== '')));
  for (const range of mergedRanges) {
    const value = rows[range.firstRowIndex]?.[range.columnIndex];
    for (const cells of listRows(range)) {
      if (value && filledRows.has(cells)) cells[range.columnIndex] = value;
    }
  }
}

export async function readXlsx(file: Buffer, archive: Archive): Promise<Sheet[]> {
  const sheets = await readExcelFile(file, { trim: false }).catch(() => {
    throw createDamagedFileError('XLSX');
  });
  const rangesBySheetName = await readRangesBySheetName(archive);
  return sheets.map(({ sheet: name, data }) => {
    const rows = data.map((row) => row.map(convertCell));
    const ranges = rangesBySheetName.get(name);
    if (ranges) applyRanges(rows, ranges);
    return { name, rows };
  });
}

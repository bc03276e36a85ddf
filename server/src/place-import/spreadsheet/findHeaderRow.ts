import { findColumnKey } from '../columns.js';
import { getCellText, type Cell } from './types.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
// One known word, such as "Ende", also occurs in data.
export const MIN_KNOWN_COLUMN_COUNT = 2;
const MAX_HEADER_LENGTH = 60;
const NUMERIC_PATTERN = /^[\s\d.,;/+-]+$/;

export interface HeaderRow {
  rowIndex: number;
  knownColumnCount: number;
  cellCount: number;
  /** The row holds a place: the file has no headers. */
  isData: boolean;
}

function describeRow(cells: Cell[], rowIndex: number): HeaderRow {
  const texts = cells.map(getCellText).filter((text) => text.trim() !== '');
  const keys = texts.flatMap((text) =>
    text.length <= MAX_HEADER_LENGTH ? (findColumnKey(text) ?? []) : [],
  );
  const knownColumnCount = new Set(keys).size;
  const numberCount = texts.filter((text) => NUMERIC_PATTERN.test(text)).length;
  const isData = numberCount > 0 && knownColumnCount < MIN_KNOWN_COLUMN_COUNT;
  return { rowIndex, knownColumnCount, cellCount: texts.length, isData };
}

/**
 * Returns the leading row with the most recognized headers. Without one, it returns the first row
 * that is about as wide as the table, which skips a title.
 */
export function findHeaderRow(rows: Cell[][]): HeaderRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(describeRow);
  const maxKnownCount = Math.max(...candidates.map((row) => row.knownColumnCount));
  if (maxKnownCount >= MIN_KNOWN_COLUMN_COUNT) {
    return candidates.find((row) => row.knownColumnCount === maxKnownCount);
  }
  const maxCellCount = Math.max(...candidates.map((row) => row.cellCount));
  return candidates.find((row) => row.cellCount > maxCellCount / 2);
}

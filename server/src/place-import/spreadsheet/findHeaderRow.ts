import { findColumnKey } from '../columns.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 60;

export interface HeaderRow {
  rowIndex: number;
  knownColumnCount: number;
  cellCount: number;
}

/**
 * Returns the leading row with the most recognized headers. Without any, it returns the widest
 * row, so that the error can list the file's own headers.
 */
export function findHeaderRow(rows: string[][]): HeaderRow | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => ({
      rowIndex,
      knownColumnCount: new Set(
        cells.flatMap((cell) =>
          cell.length <= MAX_HEADER_LENGTH ? (findColumnKey(cell) ?? []) : [],
        ),
      ).size,
      cellCount: cells.filter((cell) => cell.trim() !== '').length,
    }))
    .filter(({ cellCount }) => cellCount > 0)
    .sort(
      (first, second) =>
        second.knownColumnCount - first.knownColumnCount || second.cellCount - first.cellCount,
    )[0];
}

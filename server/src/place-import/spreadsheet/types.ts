import type { ColumnKey } from '../columns.js';

export interface Sheet {
  name: string;
  rows: string[][];
}

export interface TableRow {
  /** 1-based, as a spreadsheet program numbers it. */
  rowNumber: number;
  /** Normalized text for each recognized column. A column that the file lacks has no entry. */
  cells: Partial<Record<ColumnKey, string>>;
  /** The first non-empty cell to the right of the last header, in a CSV file. */
  surplusCell?: string;
}

export interface PlaceTable {
  headers: Partial<Record<ColumnKey, string>>;
  ignoredColumns: string[];
  ignoredSheets: string[];
  rows: TableRow[];
}

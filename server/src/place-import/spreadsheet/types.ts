import type { ColumnKey } from '../columns.js';
import type { FileColumn, FileSource } from '../fileSchemas.js';
import type { RowProblem } from '../schemas.js';

/** A cell about which its file says more than its text. */
export interface AnnotatedCell {
  text: string;
  linkTarget?: string;
  /** The number that a workbook's date cell stores. */
  dateSerial?: number;
  /** The position is the centre of a line or an area. */
  isCenter?: boolean;
}

export type Cell = string | AnnotatedCell;

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === 'object' ? cell.text : (cell ?? '');
}

export interface Sheet {
  name: string;
  rows: Cell[][];
}

/** The places of a file of any format, before its columns have a meaning. */
export interface SourceTable extends Omit<FileSource, 'encodingSample'> {
  headers: string[];
  rows: Cell[][];
  firstRowNumber: number;
  ignoredSheets: string[];
}

/** A problem that only the file's reader can see. */
export interface CellProblem extends Partial<Pick<RowProblem, 'value' | 'otherRow'>> {
  code: RowProblem['code'];
  key: ColumnKey | null;
}

export interface TableRow {
  /** 1-based, as a spreadsheet program numbers it. */
  rowNumber: number;
  /** Normalized text for each recognized column. A column that the file lacks has no entry. */
  cells: Partial<Record<ColumnKey, string>>;
  problems: CellProblem[];
  /** The number of a row that has the same topic and external ID, and other values. */
  conflictingRowNumber?: number;
}

export interface PlaceTable {
  source: FileSource;
  fileColumns: FileColumn[];
  /** False if the headers state the language of the texts. */
  isLanguageSelectable: boolean;
  headers: Partial<Record<ColumnKey, string>>;
  ignoredColumns: string[];
  ignoredSheets: string[];
  rows: TableRow[];
}

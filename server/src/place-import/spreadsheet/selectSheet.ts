import { listAcceptedHeaders } from '../columns.js';
import { ImportFileError, createEmptyFileError } from '../errors.js';
import { MIN_KNOWN_COLUMN_COUNT, findHeaderRow, type HeaderRow } from './findHeaderRow.js';
import { combineRecordSheets, isRecordWorkbook } from './recordSheets.js';
import { getCellText, type Sheet, type SourceTable } from './types.js';

type SheetTable = Omit<SourceTable, 'format' | 'encoding'>;

interface FilledSheet extends Sheet {
  headerRow: HeaderRow;
}

function splitAtHeader({ rows, headerRow }: FilledSheet, ignoredSheets: string[]): SheetTable {
  const { rowIndex, isData } = headerRow;
  const firstRowIndex = isData ? rowIndex : rowIndex + 1;
  return {
    headers: (rows[rowIndex] ?? []).map((cell) => (isData ? '' : getCellText(cell))),
    rows: rows.slice(firstRowIndex),
    firstRowNumber: firstRowIndex + 1,
    rowUnit: 'row',
    ignoredSheets,
  };
}

/** Selects the one sheet that holds places; a workbook may also have sheets of notes. */
export function selectSheet(sheets: Sheet[]): SheetTable {
  const filledSheets = sheets.flatMap((sheet) => {
    const headerRow = findHeaderRow(sheet.rows);
    return headerRow ? [{ ...sheet, headerRow }] : [];
  });
  if (filledSheets.length === 0) throw createEmptyFileError();

  let candidates = filledSheets.filter(
    ({ headerRow }) => headerRow.knownColumnCount >= MIN_KNOWN_COLUMN_COUNT,
  );
  if (candidates.length === 0) {
    if (isRecordWorkbook(filledSheets)) {
      const table = combineRecordSheets(sheets);
      return { ...table, firstRowNumber: 1, rowUnit: 'sheet', ignoredSheets: [] };
    }
    const maxCellCount = Math.max(...filledSheets.map(({ headerRow }) => headerRow.cellCount));
    candidates = filledSheets.filter(({ headerRow }) => headerRow.cellCount === maxCellCount);
  }

  const [selected, otherCandidate] = candidates;
  if (selected && !otherCandidate) {
    const otherNames = filledSheets.filter((sheet) => sheet !== selected).map(({ name }) => name);
    return splitAtHeader(selected, otherNames);
  }
  const sheetNames = candidates.map(({ name }) => name);
  if (selected && selected.headerRow.knownColumnCount >= MIN_KNOWN_COLUMN_COUNT) {
    throw new ImportFileError({
      code: 'multiple_sheets',
      message: `Several sheets hold places: ${sheetNames.join(', ')}. Import one sheet per file.`,
      sheets: sheetNames,
    });
  }
  throw new ImportFileError({
    code: 'header_not_found',
    message: `None of the workbook's ${filledSheets.length} sheets has a row of column headers such as ${listAcceptedHeaders('title_de').join(', ')}. Put all places on one sheet, one place per row, below a header row.`,
    sheets: sheetNames,
  });
}

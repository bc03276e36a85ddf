import { listAcceptedHeaders } from '../columns.js';
import { ImportFileError, createEmptyFileError } from '../errors.js';
import { findHeaderRow } from './findHeaderRow.js';
import type { Sheet } from './types.js';

const MIN_KNOWN_COLUMN_COUNT = 2;

interface SheetSelection {
  sheet: Sheet;
  headerRowIndex: number;
  ignoredSheets: string[];
}

/** Selects the one sheet that holds places; a workbook may also have sheets of notes. */
export function selectSheet(sheets: Sheet[]): SheetSelection {
  const filledSheets = sheets.flatMap((sheet) => {
    const headerRow = findHeaderRow(sheet.rows);
    return headerRow ? [{ sheet, headerRow }] : [];
  });
  if (filledSheets.length === 0) {
    throw createEmptyFileError();
  }
  const candidates =
    filledSheets.length === 1
      ? filledSheets
      : filledSheets.filter(
          ({ headerRow }) => headerRow.knownColumnCount >= MIN_KNOWN_COLUMN_COUNT,
        );
  const [selected] = candidates;
  if (!selected) {
    throw new ImportFileError({
      code: 'header_not_found',
      message: `None of the workbook's ${filledSheets.length} sheets has a row of column headers such as ${listAcceptedHeaders('title_de').join(', ')}. Put all places on one sheet, one place per row, below a header row.`,
      sheets: filledSheets.map(({ sheet }) => sheet.name),
    });
  }
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({ sheet }) => sheet.name);
    throw new ImportFileError({
      code: 'multiple_sheets',
      message: `Several sheets hold places: ${sheetNames.join(', ')}. Import one sheet per file.`,
      sheets: sheetNames,
    });
  }
  return {
    sheet: selected.sheet,
    headerRowIndex: selected.headerRow.rowIndex,
    ignoredSheets: filledSheets
      .filter((entry) => entry !== selected)
      .map(({ sheet }) => sheet.name),
  };
}

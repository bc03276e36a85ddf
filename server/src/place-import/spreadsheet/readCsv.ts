import Papa from 'papaparse';

import { LIMITS } from '../../limits.js';
import { ImportFileError, createTooLargeError } from '../errors.js';
import { MAX_CELL_COUNT } from './createTable.js';
import { decodeText } from './encoding.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from './findHeaderRow.js';

// The empty string selects Papa's own guess, which wins a tie.
const DELIMITERS = ['', ',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

// Excel can pad a CSV file with empty rows up to its own row limit.
const MAX_ROW_COUNT_WITH_EMPTY_ROWS = 1_048_576;
const MAX_FILLED_ROW_COUNT = LIMITS.importMaxRows + HEADER_SEARCH_ROW_COUNT;
// Excel's own limit.
const MAX_COLUMN_COUNT = 16_384;
// Several times the longest texts of a place in both languages.
const MAX_LINE_LENGTH = 1024 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const EMPTY_ROW: string[] = [];

/** Parsing allocates per line and per cell before it can apply any limit. */
function assertLinesWithinLimits(text: string): void {
  let lineCount = 0;
  let lineStartIndex = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === LINE_FEED || code === CARRIAGE_RETURN) {
      lineCount += 1;
      lineStartIndex = index;
    }
    // CRLF counts twice.
    if (lineCount > 2 * MAX_ROW_COUNT_WITH_EMPTY_ROWS) throw createTooLargeError('too_many_rows');
    if (index - lineStartIndex > MAX_LINE_LENGTH) throw createTooLargeError('content_too_large');
  }
}

/** Papa's guess alone takes decimal commas for delimiters when a title precedes the header. */
function selectDelimiter(text: string): string {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const results = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }),
  );
  const knownColumnCounts = results.map(({ data }) => findHeaderRow(data)?.knownColumnCount ?? 0);
  // Returning '' would make Papa guess again, by parsing the whole text once per candidate.
  return results[knownColumnCounts.indexOf(Math.max(...knownColumnCounts))]?.meta.delimiter ?? ',';
}

function createQuoteError(row: number): ImportFileError {
  return new ImportFileError({
    code: 'quote_unclosed',
    message: `Row ${row} has a cell that opens with a quotation mark and does not end with one. Save the file again from a spreadsheet program.`,
    row,
  });
}

/** Stops at the row limit, before an oversized file can fill the memory. */
export function parseCsv(fileText: string): string[][] {
  assertLinesWithinLimits(fileText);
  // Papa expects one kind of line ending, and concatenated files have several.
  const text = fileText.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filledRowCount = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.some(({ type }) => type === 'Quotes')) throw createQuoteError(rows.length + 1);
      const isFilled = cells.some((cell) => cell.trim() !== '');
      if (isFilled) {
        filledRowCount += 1;
        cellCount += cells.length;
      }
      if (cells.length > MAX_COLUMN_COUNT || cellCount > MAX_CELL_COUNT) {
        throw createTooLargeError('content_too_large');
      }
      if (filledRowCount > MAX_FILLED_ROW_COUNT || rows.length > MAX_ROW_COUNT_WITH_EMPTY_ROWS) {
        throw createTooLargeError('too_many_rows');
      }
      rows.push(isFilled ? cells : EMPTY_ROW);
    },
  });
  return rows;
}

export function readCsv(file: Buffer): string[][] {
  return parseCsv(decodeText(file).text);
}

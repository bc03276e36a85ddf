import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { LIMITS } from '../../limits.js';
import { FileRefusalError, createTooLargeError } from '../refusals.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from './findHeaderRow.js';

const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'cp1252'];

// The empty string selects Papa's own guess, which wins a tie.
const DELIMITERS = ['', ',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

// Excel can pad a CSV file with empty rows up to its own row limit.
const MAX_ROW_COUNT_WITH_EMPTY_ROWS = 1_048_576;
const MAX_FILLED_ROW_COUNT = LIMITS.importMaxRows + HEADER_SEARCH_ROW_COUNT;
const EMPTY_ROW: string[] = [];

/** Papa's guess alone takes decimal commas for delimiters when a title precedes the header. */
function selectDelimiter(text: string): string {
  const knownColumnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return findHeaderRow(data)?.knownColumnCount ?? 0;
  });
  return DELIMITERS[knownColumnCounts.indexOf(Math.max(...knownColumnCounts))] ?? '';
}

function decodeText(file: Buffer): string {
  const { encoding } = chardet.detect(file, {
    includeEncodings: ENCODINGS,
    maxBytes: LIMITS.importMaxBytes,
  });
  if (encoding === null) {
    throw new FileRefusalError({
      code: 'file_unsupported',
      message: 'The file is neither CSV nor XLSX.',
    });
  }
  // Papa expects one kind of line ending, and concatenated files have several.
  return iconv.decode(file, encoding).replace(/\r\n?/g, '\n');
}

function createQuoteError(row: number): FileRefusalError {
  return new FileRefusalError({
    code: 'quote_unclosed',
    message: `Row ${row} has a cell that opens with a quotation mark and does not end with one. Save the file again from a spreadsheet program.`,
    row,
  });
}

/** Stops at the row limit, before an oversized file can fill the memory. */
export function readCsv(file: Buffer): string[][] {
  const text = decodeText(file);
  const rows: string[][] = [];
  let filledRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.some(({ type }) => type === 'Quotes')) throw createQuoteError(rows.length + 1);
      const isFilled = cells.some((cell) => cell.trim() !== '');
      if (isFilled) filledRowCount += 1;
      if (filledRowCount > MAX_FILLED_ROW_COUNT || rows.length > MAX_ROW_COUNT_WITH_EMPTY_ROWS) {
        throw createTooLargeError('too_many_rows');
      }
      rows.push(isFilled ? cells : EMPTY_ROW);
    },
  });
  return rows;
}

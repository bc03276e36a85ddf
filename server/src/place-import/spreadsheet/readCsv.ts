import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { LIMITS } from '../../limits.js';
import { FileRefusalError } from '../refusals.js';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from './findHeaderRow.js';

const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];

// The empty string selects Papa's own guess, which wins a tie.
const DELIMITERS = ['', ',', ';', '\t'];

/** Papa's guess alone takes decimal commas for delimiters when a title precedes the header. */
function selectDelimiter(text: string): string {
  const knownColumnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    return findHeaderRow(data)?.knownColumnCount ?? 0;
  });
  return DELIMITERS[knownColumnCounts.indexOf(Math.max(...knownColumnCounts))] ?? '';
}

export function readCsv(file: Buffer): string[][] {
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
  const text = iconv.decode(file, encoding);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: selectDelimiter(text) });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const row = (quoteError.row ?? 0) + 1;
    throw new FileRefusalError({
      code: 'quote_unclosed',
      message: `Row ${row} has a cell that opens with a quotation mark and does not end with one. Save the file again from a spreadsheet program.`,
      row,
    });
  }
  return data;
}

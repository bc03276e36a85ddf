import { LIMITS } from '../../limits.js';
import type { ColumnField } from '../columnFields.js';
import type { ColumnKey } from '../columns.js';
import { normalizeText } from '../text.js';
import { convertHtml } from './convertHtml.js';
import { type AnnotatedCell, type Cell, type CellProblem, type TableRow } from './types.js';

/** Where a table holds one column of the import. */
export interface ColumnSource {
  key: ColumnKey;
  columnIndexes: Partial<Record<ColumnField, number>>;
}

const PROSE_KEY_PATTERN = /_(de|en)$|^(credit|inscription|easy_language_body)$/;
const DATE_KEY_PATTERN = /^period|_date$/;
const URL_PATTERN = /^https?:\/\//i;
// Smaller numbers are dates before October 1902, and no likely years.
const MIN_YEAR_SERIAL = 1000;

function joinName(firstName: string, lastName: string): string {
  // A column "Name" may hold the whole name already.
  const hasFirstName = lastName !== firstName && lastName.split(/[\s,]+/).includes(firstName);
  return hasFirstName ? lastName : `${firstName} ${lastName}`.trim();
}

function joinAddress(street: string, houseNumber: string, postcode: string): string {
  if (!street) return '';
  const line = street.endsWith(` ${houseNumber}`) ? street : `${street} ${houseNumber}`.trim();
  // Spreadsheet programs drop the leading zero of 04109.
  return postcode ? `${line}, ${postcode.replace(/^\d{4}$/, '0$&')}` : line;
}

function readAnnotatedCell(cell: AnnotatedCell, key: ColumnKey, problems: CellProblem[]): string {
  const { text, linkTarget, dateSerial = 0, isCenter } = cell;
  // The year 1942, formatted as a date, shows as 25 April 1905.
  if (DATE_KEY_PATTERN.test(key) && dateSerial >= MIN_YEAR_SERIAL && dateSerial <= LIMITS.yearMax) {
    problems.push({ code: 'date_ambiguous', key, value: `${text} (${dateSerial})` });
  }
  if (isCenter) problems.push({ code: 'position_centered', key });
  // Typing a new URL over a link leaves its old target behind.
  return key === 'source_url' && linkTarget && !URL_PATTERN.test(text.trim()) ? linkTarget : text;
}

export function readRow(cells: Cell[], rowNumber: number, sources: ColumnSource[]): TableRow {
  const row: TableRow = { rowNumber, cells: {}, problems: [] };
  function readField({ key, columnIndexes }: ColumnSource, field: ColumnField): string {
    const columnIndex = columnIndexes[field];
    const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    return normalizeText(
      typeof cell === 'string' ? cell : readAnnotatedCell(cell, key, row.problems),
    );
  }

  for (const source of sources) {
    const { key } = source;
    let text = readField(source, key);
    if (key === 'address') {
      text = joinAddress(
        text || readField(source, 'street'),
        readField(source, 'house_number'),
        readField(source, 'postcode'),
      );
    } else if (!text && key.startsWith('title_')) {
      text = joinName(readField(source, 'first_name'), readField(source, 'last_name'));
      // A later column `kind` replaces this.
      if (text) row.cells.kind = 'person';
    }
    // An export holds the stored texts, in which "<b>" is no markup. Its revision comes first.
    const isMarkupAllowed = PROSE_KEY_PATTERN.test(key) && !row.cells.revision;
    row.cells[key] = isMarkupAllowed && /[<&]/.test(text) ? normalizeText(convertHtml(text)) : text;
  }
  return row;
}

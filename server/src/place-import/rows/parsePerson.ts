import { foldText } from '../../foldText.js';
import type { PlaceFields } from '../../places/fields.js';
import { isLifeDate } from '../../places/lifeDates.js';
import { normalizeLabel } from '../text.js';
import type { ImportRow } from './importRow.js';
import type { RowValues } from './types.js';

const KIND_BY_LABEL = new Map<string, PlaceFields['kind']>([
  ['', 'site'],
  ['site', 'site'],
  ['ort', 'site'],
  ['person', 'person'],
]);

// Each matches the German and English names of a month, and their abbreviations.
const MONTH_PATTERNS = [
  /^jan(uary?)?$/,
  /^feb(r|ruary?)?$/,
  /^(maer|maerz|mrz|mar|march)$/,
  /^apr(il)?$/,
  /^ma[iy]$/,
  /^jun[ie]?$/,
  /^jul[iy]?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^de[cz](ember)?$/,
];
// A two-digit year is ambiguous, and so is the order of day and month between slashes.
const GERMAN_DATE_PATTERN = /^(?:(\d\d?)(?:\. ?| ))?(\d\d?|[a-z]+)(?:\. ?| )(\d{4})$/;

function toIsoDate(text: string): string {
  const [, day, month, year] = GERMAN_DATE_PATTERN.exec(foldText(text)) ?? [];
  if (!month || !year) return text;
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1;
  const parts = day ? [year, monthNumber, day] : [year, monthNumber];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Parses "1896-08-17", "17.8.1896" or "17. August 1896", also without the day or the month. */
export function parseLifeDate(text: string): string | undefined {
  const date = toIsoDate(text);
  return isLifeDate(date) ? date : undefined;
}

function parseDateCell(row: ImportRow, key: 'birth_date' | 'death_date') {
  const text = row.cells[key];
  if (text === undefined) return undefined;
  if (text === '') return null;
  const date = parseLifeDate(text);
  if (!date) row.addProblem('date_invalid', key);
  return date;
}

function parseKindCell(row: ImportRow) {
  if (row.cells.kind === undefined) return undefined;
  const kind = KIND_BY_LABEL.get(normalizeLabel(row.cells.kind));
  if (!kind) row.addProblem('kind_unknown', 'kind', { acceptedValues: ['person', 'site'] });
  return kind;
}

export function parsePerson(row: ImportRow): RowValues {
  return {
    kind: parseKindCell(row),
    birth_date: parseDateCell(row, 'birth_date'),
    death_date: parseDateCell(row, 'death_date'),
  };
}

import { COLUMN_KEYS, findColumnKey } from './columns.js';
import { normalizeLabel } from './text.js';

/** Columns that are joined into the title or the address. */
const PART_FIELDS = ['first_name', 'last_name', 'street', 'house_number', 'postcode'] as const;

/** What a column of a file can stand for. */
export const COLUMN_FIELDS = [...COLUMN_KEYS, ...PART_FIELDS] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

interface FieldGuess {
  field: ColumnField;
  /** Matches the normalized header. */
  pattern: RegExp;
  /** The guess is dropped if another column has this field, or one of these. */
  unless?: ColumnField[];
  /** The guess needs a column with one of these fields. */
  requires?: ColumnField[];
}

export const FIRST_NAME_PATTERN = /^(vornamen?|firstname|givenname|forename)$/;

const TITLE_FIELDS: ColumnField[] = ['title_de', 'title_en', 'last_name'];
const PERIOD_FIELDS: ColumnField[] = ['period', 'period_start'];

/** Headers that are less certain than the documented ones, in order of precedence. */
export const FIELD_GUESSES: FieldGuess[] = [
  {
    field: 'last_name',
    pattern: /^(nachname|familienname|surname|lastname|familyname)$/,
    unless: TITLE_FIELDS,
  },
  {
    field: 'first_name',
    pattern: FIRST_NAME_PATTERN,
    requires: ['last_name'],
  },
  { field: 'birth_date', pattern: /^geburtstag$/, requires: ['last_name'] },
  { field: 'death_date', pattern: /^(todes|sterbe)tag$/, requires: ['last_name'] },
  { field: 'title_de', pattern: /^(kurz)?bezeichnung$|^objekttitel$|^titel/, unless: TITLE_FIELDS },
  {
    field: 'street',
    pattern: /^(strasse(nname)?|str|street(name)?|addrstreet)$/,
    unless: ['address'],
  },
  {
    field: 'house_number',
    pattern: /^(haus(nummer|nr)|hnr|(addr)?house(number|no))$/,
    requires: ['street', 'address'],
  },
  { field: 'house_number', pattern: /^(nummer|nr|number)$/, requires: ['street'] },
  {
    field: 'postcode',
    pattern: /^(plz|postleitzahl|(addr)?post(al)?code|zip(code)?)$/,
    requires: ['street'],
  },
  { field: 'coordinates', pattern: /koordinaten|coordinates|^wkt$/, unless: ['lat', 'lon'] },
  {
    field: 'period',
    pattern: /^(baujahr|bauzeit|datierung)$|datierungverbal$/,
    unless: PERIOD_FIELDS,
  },
];

/** Finds a field by its key, or by a documented header such as "Titel". */
export function findColumnField(name: string): ColumnField | undefined {
  const label = normalizeLabel(name);
  return findColumnKey(name) ?? PART_FIELDS.find((field) => normalizeLabel(field) === label);
}

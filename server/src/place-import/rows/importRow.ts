import type { ColumnKey } from '../columns.js';
import type { RowProblem } from '../schemas.js';
import type { PlaceTable, TableRow } from '../spreadsheet/types.js';
import { truncateText } from '../text.js';

type ProblemCode = RowProblem['code'];
type ProblemDetails = Partial<
  Pick<RowProblem, 'value' | 'min' | 'max' | 'acceptedValues' | 'example' | 'otherRow' | 'placeId'>
>;

const MESSAGES: Record<ProblemCode, (details: ProblemDetails) => string> = {
  value_missing: () => 'A value is required.',
  text_length: ({ min, max }) => `The text must have ${min} to ${max} characters.`,
  text_unreadable: () =>
    'The text has unreadable characters. Correct them, and save the file as XLSX.',
  url_invalid: () => 'The link must begin with http:// or https://.',
  id_invalid: () =>
    'This is not an ID from an export. For your own numbers, use the column external_id.',
  revision_invalid: () => 'The revision must stay as it was exported.',
  topic_unknown: ({ acceptedValues }) =>
    `Unknown topic. Use one of: ${acceptedValues?.join(', ')}.`,
  category_unknown: ({ acceptedValues }) =>
    `The topic has no such category. Use one of: ${acceptedValues?.join(', ')}.`,
  name_ambiguous: ({ acceptedValues }) =>
    `Several entries have this name. Use one of: ${acceptedValues?.join(', ')}.`,
  year_invalid: ({ max }) =>
    `Expected a year up to ${max}, a date or a period, such as 1848, 15.09.1942 or 1933–1945.`,
  period_ambiguous: () =>
    'This is ambiguous: a month or a range of years. Write both years in full, or the one year alone.',
  date_ambiguous: () =>
    'This cell is a date, or a year that is formatted as a date. Format it as text and type it again.',
  period_reversed: () => 'The period ends before it starts.',
  kind_unknown: ({ acceptedValues }) => `Unknown kind. Use one of: ${acceptedValues?.join(', ')}.`,
  date_invalid: () => 'Expected an existing date in the past, such as 17.8.1896, 1896-08 or 1896.',
  death_before_birth: () => 'The date of death is before the date of birth.',
  person_values_ignored: () =>
    'Birth name, dates and fate are ignored for a site. To keep them, write person in the column kind.',
  coordinate_invalid: ({ example }) =>
    `Expected one latitude and longitude in degrees, such as ${example}.`,
  coordinate_projected: ({ example }) =>
    `This looks like a projected coordinate, such as UTM. Convert it to degrees (WGS 84), such as ${example}.`,
  position_centered: () => 'This is a line or an area. Its centre becomes the position.',
  identifier_repeated: ({ otherRow }) =>
    `Row ${otherRow} has the same value. Clear or change it in the row of the new place.`,
  characters_lost: () =>
    "The stored text has characters that this file's encoding cannot hold. Save the file as XLSX or CSV UTF-8, from a new export.",
  coordinates_swapped: () => 'Latitude and longitude look swapped.',
  outside_covered_area: () => 'Place is outside the covered area.',
  values_conflict: () => "This value contradicts the row's separate columns for it.",
  position_missing: () => 'The row has neither coordinates nor an address.',
  address_not_found: () =>
    'No address matches exactly. Give the street and house number, or coordinates.',
  address_ambiguous: () => 'The address exists more than once. Give coordinates.',
  surplus_cell: () =>
    'The row has more cells than the header. A cell may contain a separator without quotation marks.',
  duplicate_row: ({ otherRow }) => `Row ${otherRow} describes the same place.`,
  external_id_taken: () => 'Another place of this topic has this external ID.',
  match_ambiguous: () => 'Several stored places match this row. Use the id column of an export.',
  edited_since_import: () =>
    'An editor has changed this place, so it stays as it is. Overwrite to replace the change.',
  edited_since_export: () =>
    'This place has changed since the export, so it stays as it is. Export again, or overwrite.',
  remark_ignored: () => 'The remark after the coordinates is ignored.',
};

const OUTCOMES: Partial<Record<ProblemCode, RowProblem['outcome']>> = {
  edited_since_import: 'skipped',
  edited_since_export: 'skipped',
  remark_ignored: 'accepted',
  position_centered: 'accepted',
  person_values_ignored: 'accepted',
};

/** A row's cells, and the problems found in them so far. */
export class ImportRow {
  readonly rowNumber: number;
  readonly cells: TableRow['cells'];
  readonly conflictingRowNumber: number | undefined;
  readonly problems: RowProblem[] = [];

  constructor(
    { rowNumber, cells, problems, conflictingRowNumber }: TableRow,
    private readonly headers: PlaceTable['headers'],
  ) {
    this.rowNumber = rowNumber;
    this.cells = cells;
    this.conflictingRowNumber = conflictingRowNumber;
    for (const { code, key, ...details } of problems) this.addProblem(code, key, details);
  }

  get isRefused(): boolean {
    return this.problems.some(({ outcome }) => outcome === 'refused');
  }

  /** Returns the first of `keys` that the file has, for a problem that concerns any of them. */
  selectColumn(...keys: [ColumnKey, ...ColumnKey[]]): ColumnKey {
    return keys.find((key) => key in this.headers) ?? keys[0];
  }

  addProblem(code: ProblemCode, key: ColumnKey | null, details: ProblemDetails = {}): void {
    const value = details.value ?? (key && this.cells[key]);
    this.problems.push({
      ...details,
      row: this.rowNumber,
      column: key && (this.headers[key] ?? key),
      code,
      outcome: OUTCOMES[code] ?? 'refused',
      value: value ? truncateText(value) : null,
      message: MESSAGES[code](details),
    });
  }
}

import { isDeathBeforeBirth } from '../../places/lifeDates.js';
import { normalizeText } from '../text.js';
import type { ImportRow } from './importRow.js';
import type { RowRules } from './parseRow.js';
import { resolveName } from './topicCatalog.js';
import { PLACE_VALUE_KEYS, type PlaceValues, type RowValues, type PlaceRecord } from './types.js';

// Spreadsheet programs keep 15 significant digits, or fewer when they save as CSV.
const DEGREE_TOLERANCE = 1e-7;
const PERSON_KEYS = ['birth_name', 'birth_date', 'death_date', 'fate_de', 'fate_en'] as const;

export interface MergedRow {
  values: PlaceValues;
  changedKeys: (keyof PlaceValues)[];
}

function isSameValue(
  storedValue: string | number | null,
  rowValue: string | number | null,
): boolean {
  if (storedValue === rowValue) return true;
  if (typeof storedValue === 'string') return normalizeText(storedValue) === rowValue;
  return (
    storedValue !== null &&
    typeof rowValue === 'number' &&
    Math.abs(storedValue - rowValue) < DEGREE_TOLERANCE
  );
}

function resolveCategory(
  row: ImportRow,
  topicId: string | undefined,
  storedPlace: PlaceRecord | undefined,
  { topics, defaults }: RowRules,
) {
  const topic = topics.find(({ id }) => id === topicId);
  const name =
    row.cells.category || (defaults.category ?? row.cells.category ?? storedPlace?.category);
  return topic && resolveName(row, 'category', topic.categories, name ?? '')?.key;
}

/** A site stores no person. A row that has such values for a site gets a warning. */
function resolveKind(row: ImportRow, rowValues: RowValues, storedPlace?: PlaceRecord): RowValues {
  const kind = rowValues.kind ?? storedPlace?.kind ?? 'site';
  if (kind === 'person') return { kind };
  const ignoredKey = PERSON_KEYS.find((key) => rowValues[key]);
  if (ignoredKey) row.addProblem('person_values_ignored', ignoredKey);
  return { kind, ...Object.fromEntries(PERSON_KEYS.map((key) => [key, null])) };
}

/** Merges `rowValues` into `storedPlace`. Returns undefined if the row is refused. */
export function mergeRow(
  row: ImportRow,
  rowValues: RowValues,
  storedPlace: PlaceRecord | undefined,
  rules: RowRules,
): MergedRow | undefined {
  const category = resolveCategory(
    row,
    rowValues.topic_id ?? storedPlace?.topic_id,
    storedPlace,
    rules,
  );
  const incomingValues = { ...rowValues, ...resolveKind(row, rowValues, storedPlace), category };
  const changedKeys = PLACE_VALUE_KEYS.filter((key) => {
    const value = incomingValues[key];
    return value !== undefined && !isSameValue(storedPlace?.[key] ?? null, value);
  });
  const values: { [Key in keyof PlaceValues]?: PlaceValues[Key] | null } = Object.fromEntries(
    PLACE_VALUE_KEYS.map((key) => [
      key,
      (changedKeys.includes(key) ? incomingValues[key] : storedPlace?.[key]) ?? null,
    ]),
  );

  if (!values.title_de && !values.title_en) {
    row.addProblem('value_missing', row.selectColumn('title_de', 'title_en'));
  }
  if (row.isRefused) return undefined;

  const { topic_id, period_start = null, period_end = null } = values;
  if (!topic_id) row.addProblem('value_missing', 'topic');
  if (period_start === null) {
    row.addProblem('value_missing', 'period_start');
  } else if (period_end !== null && period_end < period_start) {
    row.addProblem('period_reversed', row.selectColumn('period_end', 'period', 'period_start'), {
      value: `${period_start}–${period_end}`,
    });
  }
  const { birth_date = null, death_date = null } = values;
  if (isDeathBeforeBirth(birth_date, death_date)) {
    row.addProblem('death_before_birth', row.selectColumn('death_date', 'birth_date'));
  }
  return row.isRefused ? undefined : { values: values as PlaceValues, changedKeys };
}

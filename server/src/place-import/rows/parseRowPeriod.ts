import { yearSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import type { ImportDefaults } from '../schemas.js';
import type { ImportRow } from './importRow.js';
import { parsePeriod, parseYear } from './parseValues.js';
import type { RowValues } from './types.js';

type PeriodValues = Pick<RowValues, 'period_start' | 'period_end'>;

const YEAR_LIMITS = { min: LIMITS.yearMin, max: LIMITS.yearMax };

function isValidYear(year: number | undefined): boolean {
  return yearSchema.safeParse(year).success;
}

function parseYearCell(row: ImportRow, key: 'period_start' | 'period_end'): number | undefined {
  const text = row.cells[key];
  if (!text) return undefined;
  const year = parseYear(text);
  if (!isValidYear(year)) row.addProblem('year_invalid', key, YEAR_LIMITS);
  return year;
}

export function parseRowPeriod(row: ImportRow, defaults: ImportDefaults): PeriodValues {
  const { cells } = row;
  const start = parseYearCell(row, 'period_start');
  const end = parseYearCell(row, 'period_end');

  if (cells.period) {
    const period = parsePeriod(cells.period);
    if (!period || !isValidYear(period.start) || !isValidYear(period.end ?? period.start)) {
      row.addProblem('year_invalid', 'period', YEAR_LIMITS);
      return {};
    }
    if ((start && start !== period.start) || (end && period.end && end !== period.end)) {
      row.addProblem('values_conflict', 'period');
    }
    return { period_start: period.start, period_end: end ?? period.end };
  }

  // The default end belongs to the default start, and never to a row's own.
  if (!cells.period_start && defaults.periodStart !== undefined) {
    return { period_start: defaults.periodStart, period_end: end ?? defaults.periodEnd ?? null };
  }
  if (!cells.period_start && (cells.period_start ?? cells.period) === '') {
    row.addProblem('value_missing', row.selectColumn('period_start', 'period'));
  }
  return { period_start: start, period_end: cells.period_end === '' ? null : end };
}

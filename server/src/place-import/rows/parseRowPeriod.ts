import { yearSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import type { ImportDefaults } from '../schemas.js';
import type { ImportRow } from './importRow.js';
import { parsePeriod, type Period } from './parsePeriod.js';
import type { RowValues } from './types.js';

type PeriodValues = Pick<RowValues, 'period_start' | 'period_end'>;

const YEAR_LIMITS = { min: LIMITS.yearMin, max: LIMITS.yearMax };

function hasValidYears({ start, end }: Period): boolean {
  return [start, end ?? start].every((year) => yearSchema.safeParse(year).success);
}

function parseCell(
  row: ImportRow,
  key: 'period' | 'period_start' | 'period_end',
): Period | undefined {
  const text = row.cells[key];
  if (!text) return undefined;
  const period = parsePeriod(text);
  if (period === 'ambiguous') row.addProblem('period_ambiguous', key);
  else if (period && hasValidYears(period)) return period;
  else row.addProblem('year_invalid', key, YEAR_LIMITS);
  return undefined;
}

export function parseRowPeriod(row: ImportRow, defaults: ImportDefaults): PeriodValues {
  const { cells } = row;
  const startPeriod = parseCell(row, 'period_start');
  const endPeriod = parseCell(row, 'period_end');
  const start = startPeriod?.start;
  // A start such as "14. Jh." also sets the end.
  const end = endPeriod?.end ?? endPeriod?.start ?? startPeriod?.end ?? undefined;

  if (cells.period) {
    const period = parseCell(row, 'period');
    if (!period) return {};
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
  return { period_start: start, period_end: end ?? (cells.period_end === '' ? null : undefined) };
}

import type { TableRow } from './types.js';

const DATE_KEYS = ['birth_date', 'death_date'] as const;
const SLASH_DATE_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4})$/;
const SLASH_MONTH_PATTERN = /^(\d\d?)\/(\d{4})$/;
const MONTH_COUNT = 12;

/** Rewrites "1/1945" with a point, and "10/1/1861" if other dates show which number is the day. */
export function resolveSlashDates(rows: TableRow[]): void {
  for (const { cells } of rows) {
    for (const key of DATE_KEYS) {
      if (cells[key]) cells[key] = cells[key].replace(SLASH_MONTH_PATTERN, '$1.$2');
    }
  }
  const dates = rows.flatMap(({ cells }) =>
    DATE_KEYS.flatMap((key) => {
      const [, first, second, year] = SLASH_DATE_PATTERN.exec(cells[key] ?? '') ?? [];
      return year ? { cells, key, first: Number(first), second: Number(second), year } : [];
    }),
  );
  const isDayFirst = dates.some(({ first }) => first > MONTH_COUNT);
  const isMonthFirst = dates.some(({ second }) => second > MONTH_COUNT);
  if (isDayFirst === isMonthFirst) return;
  for (const { cells, key, first, second, year } of dates) {
    cells[key] = isDayFirst ? `${first}.${second}.${year}` : `${second}.${first}.${year}`;
  }
}

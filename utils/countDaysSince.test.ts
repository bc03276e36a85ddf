import { countDaysSince } from './countDaysSince';

const NOW = new Date(2026, 2, 30, 0, 5);

test.each([
  ['earlier on the same day', new Date(2026, 2, 30, 0, 1), 0],
  ['just before midnight', new Date(2026, 2, 29, 23, 55), 1],
  ['before a change of the clocks', new Date(2026, 2, 27, 12), 3],
  ['in the future', new Date(2026, 2, 31), 0],
])('counts calendar days for a date %s', (_name, date, expectedCount) => {
  expect(countDaysSince(date.toISOString(), NOW)).toBe(expectedCount);
});

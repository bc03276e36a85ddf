import { createFormatters } from './formatters';

const english = createFormatters('en');
const german = createFormatters('de');

const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

test.each([
  [42, '40 m'],
  [187, '190 m'],
  [997, '1 km'],
  [1240, '1.2 km'],
])('formats %i m as %s', (distanceM, expected) => {
  expect(replaceNoBreakSpaces(english.formatDistance(distanceM))).toBe(expected);
});

test('German distances use a decimal comma', () => {
  expect(replaceNoBreakSpaces(german.formatDistance(1240))).toBe('1,2 km');
});

test.each([
  [0.2, '1 min'],
  [60, '60 min'],
  [120, '2 h'],
  [135, '2 h 15 min'],
])('formats %d min as %s', (durationMin, expected) => {
  expect(replaceNoBreakSpaces(english.formatDuration(durationMin))).toBe(expected);
});

test.each([
  [5, '0:05'],
  [59.7, '1:00'],
  [185, '3:05'],
])('formats %d s as %s', (totalSec, expected) => {
  expect(english.formatClock(totalSec)).toBe(expected);
});

test.each([
  [120, '1 kB'],
  [840_000, '840 kB'],
  [6_240_000, '6.2 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(replaceNoBreakSpaces(english.formatBytes(byteCount))).toBe(expected);
});

test.each([
  [1848, null, '1848'],
  [1848, 1848, '1848'],
  [1933, 1945, '1933–1945'],
])('formats the period %i to %s as %s', (startYear, endYear, expected) => {
  expect(english.formatPeriod(startYear, endYear)).toBe(expected);
});

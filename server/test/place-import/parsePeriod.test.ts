import { expect, it } from 'vitest';

import { parsePeriod } from '../../src/place-import/rows/parsePeriod.js';

it.each([
  ['1848', 1848, null],
  ['1848,00', 1848, null],
  ['1.848', 1848, null],
  ['0083', 83, null],
  ['1848/49', 1848, 1849],
  ['1905/06', 1905, 1906],
  ['1905–09', 1905, 1909],
  ['1914-18', 1914, 1918],
  ['1899/00', 1899, 1900],
  ['1899/01', 1899, 1901],
  ['1933–1945', 1933, 1945],
  ['von 1933 bis 1945', 1933, 1945],
  ['1942-07', 1942, null],
  ['1942-09-15', 1942, null],
  ['15.09.1942', 1942, null],
  ['9/15/1942', 1942, null],
  ['15. September 1942', 1942, null],
  ['9.11.1938 - 10.11.1938', 1938, 1938],
  ['1938-11-09/1945-05-08', 1938, 1945],
  ['um 1900', 1900, null],
  ['ca. 1900', 1900, null],
  ['1903 (um)', 1903, null],
  ['1920er', 1920, 1929],
  ['14. Jh.', 1301, 1400],
  ['Ende 14. Jhd', 1301, 1400],
  ['19th century', 1801, 1900],
])('reads %s as %i to %s', (text, start, end) => {
  expect(parsePeriod(text)).toEqual({ start, end });
});

it.each(['1905-09', '1899-01'])('finds %s ambiguous', (text) => {
  expect(parsePeriod(text)).toBe('ambiguous');
});

it.each(['48', '1848.5', '15.09.42', 'vor 1900', '20er', '1848, 1933'])('refuses %s', (text) => {
  expect(parsePeriod(text)).toBeUndefined();
});

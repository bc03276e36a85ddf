import { describe, expect, it } from 'vitest';

import {
  parseCoordinatePair,
  parseDegrees,
  parsePeriod,
  parseYear,
} from '../../src/place-import/rows/parseValues.js';

describe('parseDegrees', () => {
  it.each(['50.1106', '50,1106', '+50.1106', '50.1106° N'])('reads %s', (text) => {
    expect(parseDegrees(text, 'lat')).toBe(50.1106);
  });

  it.each(['', '50.110.600', '50.1106 S', '50° 6′ 38″', '0x32', '2024-06-08'])(
    'refuses "%s"',
    (text) => {
      expect(parseDegrees(text, 'lat')).toBeUndefined();
    },
  );
});

describe('parseCoordinatePair', () => {
  it.each([
    '50.1106, 8.6821',
    '50.1106,8.6821',
    '50.1106 8.6821',
    '50,1106;8,6821',
    '50,1106, 8,6821',
    '50,1106,8,6821',
    '(50.1106, 8.6821)',
    '50.1106° N, 8.6821° O',
    '50.1106, 8.6821,',
    'POINT (8.6821 50.1106)',
  ])('reads %s', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 50.1106, lon: 8.6821, remark: '' });
  });

  it('returns a remark that follows the pair', () => {
    expect(parseCoordinatePair('50.11, 8.68, Eingang')).toEqual({
      lat: 50.11,
      lon: 8.68,
      remark: 'Eingang',
    });
  });

  it.each(['50,1106', '50.11, 8.68, oder 50.12, 8.69', '50.11 N, 8.68 W'])('refuses %s', (text) => {
    expect(parseCoordinatePair(text)).toBeUndefined();
  });
});

describe('parseYear', () => {
  it.each([
    ['1848', 1848],
    ['1848,00', 1848],
    ['1.848', 1848],
    ['0083', 83],
  ])('reads %s', (text, expectedYear) => {
    expect(parseYear(text)).toBe(expectedYear);
  });

  it.each(['48', 'um 1848', '1848.5', '1905-01-21'])('refuses %s', (text) => {
    expect(parseYear(text)).toBeUndefined();
  });
});

describe('parsePeriod', () => {
  it.each([
    ['1848', 1848, null],
    ['1848/49', 1848, 1849],
    ['1933–1945', 1933, 1945],
    ['1933 bis 1945', 1933, 1945],
  ])('reads %s', (text, start, end) => {
    expect(parsePeriod(text)).toEqual({ start, end });
  });
});

import { describe, expect, it } from 'vitest';

import { parseCoordinatePair, parseDegrees } from '../../src/place-import/rows/parseCoordinates.js';

describe('parseDegrees', () => {
  it.each([
    '50.1106',
    '50,1106',
    '+50.1106',
    '5.01106E+01',
    '50.1106° N',
    '50° 6′ 38,16″',
    `50°06'38.16"N`,
    "N 50° 06.636'",
  ])('reads %s', (text) => {
    expect(parseDegrees(text, 'lat')).toBe(50.1106);
  });

  it('reads a western longitude as negative', () => {
    expect(parseDegrees('8° 30′ W', 'lon')).toBe(-8.5);
  });

  it.each(['', '50.110.600', '50.1106 E', '50° 61′ 38″', '0x32', '2024-06-08'])(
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
    `50°06'38.16"N 8°40'55.56"E`,
    '50° 6′ 38,16″ N, 8° 40′ 55,56″ O',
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

  it.each(['50,1106', '50.11, 8.68, oder 50.12, 8.69', '50.11 N, 8.68 N'])('refuses %s', (text) => {
    expect(parseCoordinatePair(text)).toBeUndefined();
  });
});

import { createInstance } from 'i18next';

import { resources } from '@/locales';

import { formatLifeDates, formatNames, splitBirthName } from './formatPerson';

const i18n = createInstance();
void i18n.init({ resources, lng: 'de', initAsync: false });

test.each([
  ['Anna Jakob', 'Schwarz', 'Schwarz'],
  ['Anna Jakob geb. Schwarz', 'Schwarz', 'Schwarz'],
  ['Anna Jakob, geb.Schwarz', null, 'Schwarz'],
  ['Anna Jakob geb Löwe', 'Loewe', 'Löwe'],
  ['Anna Jakob geb. Mayer', 'Meyer', 'Mayer / Meyer'],
])('"%s" with the birth name %s', (title, storedBirthName, birthName) => {
  expect(splitBirthName(title, storedBirthName)).toEqual({ name: 'Anna Jakob', birthName });
});

test.each([
  ['1896-08-01', '1942', '1.\u00a0August 1896 – 1942'],
  ['1896-08-17', null, 'geboren am 17.\u00a0August 1896'],
  ['1896-03', null, 'geboren im März 1896'],
  [null, '1942', 'Todesdatum 1942'],
  [null, null, null],
])('life dates from %s to %s', (birthDate, deathDate, expectedText) => {
  expect(formatLifeDates(i18n.t, { birthDate, deathDate })).toBe(expectedText);
});

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B und C'],
  [['A', 'B', 'C', 'D'], 'A, B und 2\u00a0weitere'],
])('the names %j', (names, expectedText) => {
  expect(formatNames(i18n.t, names, 2)).toBe(expectedText);
});

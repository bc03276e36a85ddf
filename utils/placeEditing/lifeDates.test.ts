import rules from '@/test/lifeDateRules.json';

import { isDeathBeforeBirth, parseLifeDate, toLifeDateText } from './lifeDates';

test.each([
  ['17.8.1896', '1896-08-17'],
  [' 17. 08. 1896 ', '1896-08-17'],
  ['8.1896', '1896-08'],
  ['1896-08-17', '1896-08-17'],
  ['1896', '1896'],
  ['8/7/1896', null],
  ['17.8.96', null],
])('"%s" is parsed as %s', (text, expectedDate) => {
  expect(parseLifeDate(text)).toBe(expectedDate);
});

describe('the rules that the server applies too', () => {
  test.each(rules.validDates)('%s survives the form', (date) => {
    expect(parseLifeDate(toLifeDateText(date))).toBe(date);
  });

  test.each(rules.invalidDates)('%s is refused', (date) => {
    expect(parseLifeDate(toLifeDateText(date))).toBeNull();
  });

  test.each(rules.lifespans)('$birthDate to $deathDate is reversed: $isReversed', (lifespan) => {
    expect(isDeathBeforeBirth(lifespan.birthDate, lifespan.deathDate)).toBe(lifespan.isReversed);
  });
});

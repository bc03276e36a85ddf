import { isDeathBeforeBirth, parseLifeDate, toLifeDateText } from './lifeDates';

test.each([
  ['17.8.1896', '1896-08-17'],
  [' 17. 08. 1896 ', '1896-08-17'],
  ['8.1896', '1896-08'],
  ['1896-08-17', '1896-08-17'],
  ['1896', '1896'],
  ['29.2.1900', null],
  ['13.1896', null],
  ['8/7/1896', null],
  ['17.8.96', null],
  ['2999', null],
])('"%s" is parsed as %s', (text, expectedDate) => {
  expect(parseLifeDate(text)).toBe(expectedDate);
});

test.each(['1896', '1896-08', '1896-08-07'])('%s survives the form', (date) => {
  expect(parseLifeDate(toLifeDateText(date))).toBe(date);
});

test('a year of death is not before a day of birth in that year', () => {
  expect(isDeathBeforeBirth('3.5.1942', '1942')).toBe(false);
});

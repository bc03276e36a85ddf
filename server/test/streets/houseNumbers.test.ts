import { expect, it } from 'vitest';

import { expandHouseNumber } from '../../src/streets/houseNumbers.js';

it.each([
  ['20-24', ['20', '22', '24']],
  ['3a-3c', ['3a', '3c']],
  ['203-3', ['203']],
])('%s covers the houses %j', (houseNumber, expectedNumbers) => {
  expect(expandHouseNumber(houseNumber)).toEqual(expectedNumbers);
});

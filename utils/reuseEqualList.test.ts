import { reuseEqualList } from './reuseEqualList';

const PREVIOUS = [
  { id: 'a', address: null },
  { id: 'b', address: 'Markt 1' },
];

it('keeps the previous list when every value is equal', () => {
  expect(
    reuseEqualList(
      PREVIOUS,
      PREVIOUS.map((record) => ({ ...record })),
    ),
  ).toBe(PREVIOUS);
});

it.each([
  ['a value changed', [PREVIOUS[0], { id: 'b', address: 'Markt 2' }]],
  ['a record was removed', PREVIOUS.slice(0, 1)],
  ['a record was added', [...PREVIOUS, { id: 'c', address: null }]],
  ['the order changed', [...PREVIOUS].reverse()],
])('takes the next list when %s', (_change, next) => {
  expect(reuseEqualList(PREVIOUS, next)).toBe(next);
});

it('takes the first list', () => {
  expect(reuseEqualList(undefined, PREVIOUS)).toBe(PREVIOUS);
});

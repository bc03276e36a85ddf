import { moveItem } from './moveItem';

test.each([
  [0, 2, ['b', 'c', 'a']],
  [0, -1, ['a', 'b', 'c']],
  [2, 3, ['a', 'b', 'c']],
])('moving the item at %i to %i gives %j', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
});

import { formatMediaCaption } from './formatMediaCaption';

test('the year stands between the caption and the credit', () => {
  const media = { caption: 'The Zeil', year: 1865, credit: 'CC0' };
  expect(formatMediaCaption(media)).toBe('The Zeil · 1865 · CC0');
});

test('a year that the caption names is not repeated', () => {
  const media = { caption: 'The Zeil in 1865', year: 1865, credit: null };
  expect(formatMediaCaption(media)).toBe('The Zeil in 1865');
});

test('a caption that ends a sentence needs no separator', () => {
  const media = { caption: 'A free illustration.', year: null, credit: 'Stadtspur' };
  expect(formatMediaCaption(media)).toBe('A free illustration. Stadtspur');
});

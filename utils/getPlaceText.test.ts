import { getPlaceText } from './getPlaceText';

test('a separate summary precedes the body', () => {
  expect(getPlaceText({ summary: 'Short.', body: 'Long text.' })).toBe('Short.\n\nLong text.');
});

test('a summary cut from the body is not repeated', () => {
  const body = 'First line.\n\nSecond line goes on.';
  expect(getPlaceText({ summary: 'First line. Second…', body })).toBe(body);
});

test('a place without a body shows its summary', () => {
  expect(getPlaceText({ summary: 'One line.', body: '' })).toBe('One line.');
});

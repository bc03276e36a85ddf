import { findTourCode } from './tourCode';

test.each([
  'https://stadtspur.example.org/t/4GF9KF',
  'https://stadtspur.example.org/t/4gf9kf?utm_source=chat',
  'stadtspur://tours/code/4GF9KF',
  'Code: 4GF9KF',
  'Tourcode 4GF 9KF',
  'Für morgen: 4GF9KF!',
  'Walk “MARKET” with Stadtspur. Enter the code 4GF9KF under Tours, or open https://x.org/t/4GF9KF',
])('findTourCode finds the code in "%s"', (text) => {
  expect(findTourCode(text)).toBe('4GF9KF');
});

test.each(['4GF', 'the code from your teacher', 'https://example.org/t/4GF9KF7'])(
  'findTourCode finds no code in "%s"',
  (text) => {
    expect(findTourCode(text)).toBeUndefined();
  },
);

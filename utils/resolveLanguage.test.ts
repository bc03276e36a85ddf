import { resolveLanguage } from './resolveLanguage';

test('an explicit preference overrides the phone', () => {
  expect(resolveLanguage('en', ['de'])).toBe('en');
});

test('system selects the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['tr', 'de', 'en'])).toBe('de');
});

test('system falls back to English', () => {
  expect(resolveLanguage('system', ['fr'])).toBe('en');
});

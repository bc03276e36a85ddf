import { keyValueAdapter } from './keyValue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads a stored value', async () => {
  await keyValueAdapter.setItem('theme', 'dark');

  expect(await keyValueAdapter.getItem('theme')).toBe('dark');
});

it('returns null for a removed key', async () => {
  await keyValueAdapter.setItem('theme', 'dark');
  await keyValueAdapter.removeItem('theme');

  expect(await keyValueAdapter.getItem('theme')).toBeNull();
});

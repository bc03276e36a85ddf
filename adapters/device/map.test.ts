import { YamapInstance } from 'react-native-yamap-plus';

import { createMapAdapter } from './map';

jest.mock('react-native-yamap-plus', () => ({
  YamapInstance: { init: jest.fn(async () => {}), setLocale: jest.fn(async () => {}) },
}));

beforeEach(() => jest.clearAllMocks());

it('does not start MapKit before initialize is called', () => {
  createMapAdapter('key');

  expect(YamapInstance.init).not.toHaveBeenCalled();
});

it.each([undefined, ''])('reports the key %p as missing', async (apiKey) => {
  expect(await createMapAdapter(apiKey).initialize('de')).toBe('missing-key');
  expect(YamapInstance.init).not.toHaveBeenCalled();
});

it('sets the locale and the key once', async () => {
  const adapter = createMapAdapter('key');
  const results = await Promise.all([adapter.initialize('de'), adapter.initialize('en')]);

  expect(results).toEqual(['ready', 'ready']);
  expect(jest.mocked(YamapInstance.setLocale).mock.calls).toEqual([['de_DE']]);
  expect(jest.mocked(YamapInstance.init).mock.calls).toEqual([['key']]);
});

it('retries after a failed start', async () => {
  jest.mocked(YamapInstance.init).mockRejectedValueOnce(new Error('MapKit failed to start'));
  const adapter = createMapAdapter('key');

  await expect(adapter.initialize('de')).rejects.toThrow('MapKit failed to start');
  expect(await adapter.initialize('de')).toBe('ready');
});

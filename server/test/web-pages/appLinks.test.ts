import { expect, test } from 'vitest';

import type { Config } from '../../src/config.js';
import { insertPlace } from '../support/fixtures.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer } from '../support/testServer.js';
import { fetchPage } from './support.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const server = useTestServer();

function startWithSettings(settings: Partial<Config['app']>) {
  const { config } = server.context;
  return startSecondInstance(server, {
    config: { ...config, app: { ...config.app, ...settings } },
  });
}

test('iOS is given the paths of places, tours and walks, and no others', async () => {
  const { body } = await server.api.get(APPLE_PATH).expect('Content-Type', /json/);

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.de.stadtspur.app'],
      components: [{ '/': '/p/*' }, { '/': '/t/*' }, { '/': '/w' }],
    },
  ]);
});

test('Android is given the fingerprints in capitals', async () => {
  const { body } = await server.api.get(ANDROID_PATH).expect('Content-Type', /json/);

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'de.stadtspur.app',
    sha256_cert_fingerprints: [Array(32).fill('AB').join(':')],
  });
});

test.each([APPLE_PATH, ANDROID_PATH])('%s does not exist without its setting', async (path) => {
  const { api } = await startWithSettings({
    appleTeamId: undefined,
    androidFingerprints: undefined,
  });

  await api.get(path).expect(404);
});

test('a page links to the stores that are set', async () => {
  const instance = await startWithSettings({ appStoreUrl: 'https://apps.example.org/app' });

  const { text } = await fetchPage(instance, `/p/${(await insertPlace(server.pool)).id}`);

  expect(text).toContain('<a href="https://apps.example.org/app">App Store</a>');
  expect(text).not.toContain('Google Play');
});

import { afterEach, describe, expect, it, vi } from 'vitest';

import { loadConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/stadtspur',
  STORAGE_DIRECTORY: '/srv/stadtspur',
};

afterEach(() => vi.unstubAllEnvs());

describe('loadConfig', () => {
  it('names every missing setting in one message', () => {
    expect(() => loadConfig({ DATABASE_URL: '' })).toThrow(/DATABASE_URL.*STORAGE_DIRECTORY/s);
  });

  it.each([
    ['PORT', 'eighty'],
    ['LISTEN_ADDRESS', 'local'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['CITY_BOUNDS', '8.81,50.01,8.47,50.23'],
    ['CITY_BOUNDS', '8.47,,8.81,50.23'],
    ['CITY_CENTER', '50.11'],
    ['CITY_CENTER', '8.6821,50.1106'],
    ['PUBLIC_URL', 'museum.example'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
  });

  it('reads another city', () => {
    const { city } = loadConfig({
      ...REQUIRED_SETTINGS,
      CITY_NAME: 'Mainz',
      CITY_BOUNDS: '8.14, 49.89, 8.35, 50.04',
      CITY_CENTER: '50,8.27',
    });
    expect(city).toEqual({
      name: 'Mainz',
      bounds: [8.14, 49.89, 8.35, 50.04],
      center: { lat: 50, lon: 8.27 },
    });
  });

  it('resolves a relative path from where the command was typed', () => {
    vi.stubEnv('INIT_CWD', '/home/editor');
    const config = loadConfig({ ...REQUIRED_SETTINGS, STORAGE_DIRECTORY: 'storage' });
    expect(config.storageDirectory).toBe('/home/editor/storage');
  });
});

import { test as base, expect } from '@playwright/test';
import type { APIRequestContext } from '@playwright/test';

import { Device } from './Device';
import type { DeviceOptions } from './Device';
import { API_URL } from './settings';

export type OpenApp = (path: string, options?: DeviceOptions) => Promise<Device>;

interface Fixtures {
  /** Starts the app on a new device; a second call is a second phone. Page errors fail the test. */
  openApp: OpenApp;
  /** The real API, in English, for arranging and checking data. */
  api: APIRequestContext;
}

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provide, testInfo) {
    const devices: Device[] = [];
    await provide(async (path, options = {}) => {
      const device = await Device.create(browser, options);
      devices.push(device);
      await device.launch(path);
      return device;
    });
    // Playwright reports a failed test's page when its context closes.
    const hasFailed = testInfo.status !== testInfo.expectedStatus;
    await Promise.all(
      devices.map((device) => (hasFailed ? device.page.context().close() : device.close())),
    );
    expect(devices.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },

  async api({ playwright }, provide) {
    const api = await playwright.request.newContext({
      baseURL: API_URL,
      extraHTTPHeaders: { 'Accept-Language': 'en' },
    });
    await provide(api);
    await api.dispose();
  },
});

export { expect };

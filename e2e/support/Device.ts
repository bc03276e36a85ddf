import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Browser, Page } from '@playwright/test';

import { SIMULATOR_STORAGE_KEY } from '@/dev/simulator/types';
import type { SimulatorSettings, SimulatorState } from '@/dev/simulator/types';
import type { Preferences } from '@/store/preferencesStore';
import type { Schemas } from '@/types/api';
import type { Camera, Coordinate } from '@/types/geo';
import type { Language } from '@/types/language';

import { acquireContext, closeIdlePage, releaseContext } from './contextPool';
import { delayRepeatedClicks } from './delayRepeatedClicks';
import { API_URL, PREVIEW_URL } from './settings';

export interface DeviceOptions {
  /** Defaults to a granted permission on the Römerberg. `null` is a phone without a fix. */
  location?: Coordinate | null | 'denied' | 'undetermined' | 'services-off';
  language?: Language;
  theme?: 'light' | 'dark';
  /** Defaults to a visitor who has passed Welcome and agreed to the map. */
  preferences?: Partial<Preferences>;
  /** An earlier sign-in on this phone. */
  session?: Schemas['Session'];
  viewport?: { width: number; height: number };
  pixelRatio?: number;
  /** The phone's text size setting: 2 is 200%. */
  fontScale?: number;
  /** Starts without a connection. */
  isOffline?: boolean;
  /** Draws the streets, which is expensive without a GPU. */
  hasBaseMap?: boolean;
}

export interface DeviceAddresses {
  apiUrl: string;
  previewUrl: string;
}

const DEFAULT_ADDRESSES: DeviceAddresses = { apiUrl: API_URL, previewUrl: PREVIEW_URL };

function toSimulatorSettings(location: DeviceOptions['location']): Partial<SimulatorSettings> {
  if (location === 'services-off') return { permission: 'granted', hasLocationServices: false };
  if (typeof location === 'string') return { permission: location };
  return { permission: 'granted', position: location };
}

function toSessionEntries({ token, user }: Schemas['Session']) {
  return [
    { name: 'token', value: token },
    { name: 'session', value: JSON.stringify({ state: { user, isExpired: false }, version: 1 }) },
  ];
}

function createLocalStorage(options: DeviceOptions, apiUrl: string) {
  const { fontScale, hasBaseMap = false, isOffline, location, preferences, session } = options;
  const simulatorState = {
    apiBaseUrl: apiUrl,
    fontScale,
    hasBaseMap,
    isOnline: !isOffline,
    ...toSimulatorSettings(location),
  };
  const preferenceState = { hasSeenWelcome: true, hasMapConsent: true, ...preferences };
  return [
    { name: SIMULATOR_STORAGE_KEY, value: JSON.stringify({ state: simulatorState, version: 0 }) },
    { name: 'preferences', value: JSON.stringify({ state: preferenceState, version: 1 }) },
    ...(session ? toSessionEntries(session) : []),
  ];
}

/** One phone: a browser context with its own storage, and the preview's simulator. */
export class Device {
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async create(
    browser: Browser,
    options: DeviceOptions,
    { apiUrl, previewUrl } = DEFAULT_ADDRESSES,
  ): Promise<Device> {
    const context = await acquireContext(browser, {
      baseURL: previewUrl,
      colorScheme: options.theme ?? 'light',
      deviceScaleFactor: options.pixelRatio,
      locale: options.language ?? 'en',
      reducedMotion: 'reduce',
      viewport: options.viewport ?? { width: 390, height: 844 },
    });
    await context.setStorageState({
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: createLocalStorage(options, apiUrl) }],
    });
    const page = await context.newPage();
    await delayRepeatedClicks(page);
    return new Device(page, apiUrl);
  }

  /** A cold start at `path`. Storage and simulator settings survive it. */
  async launch(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'simulator' in window);
    await closeIdlePage(this.page);
  }

  async close(): Promise<void> {
    await releaseContext(this.page);
  }

  async simulate(changes: Partial<SimulatorSettings & { isCallActive: boolean }>): Promise<void> {
    await this.page.evaluate((state) => window.simulator.setState(state), changes);
  }

  readSimulator(): Promise<Omit<SimulatorState, 'map'>> {
    return this.page.evaluate(() => ({ ...window.simulator.getState(), map: undefined }));
  }

  async moveTo({ lat, lon }: Coordinate, accuracyM = 8): Promise<void> {
    await this.simulate({ position: { lat, lon }, accuracyM });
  }

  /** Airplane mode: every request to the API is aborted. */
  async goOffline(): Promise<void> {
    await this.page.context().route(`${this.apiUrl}/**`, (route) => route.abort());
    await this.simulate({ isOnline: false });
  }

  async goOnline(): Promise<void> {
    await this.page.context().unroute(`${this.apiUrl}/**`);
    await this.simulate({ isOnline: true });
  }

  /** Waits until the visible map has drawn all of its tiles. */
  async waitForMap(): Promise<void> {
    await expect(this.page.locator('.maplibregl-map:visible').last()).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }

  readCamera(): Promise<Camera | undefined> {
    return this.page.evaluate(() => window.simulator.getState().map?.getCamera());
  }

  /** Moves the map as a gesture would. */
  async panMapTo(camera: Camera): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate((target) => window.simulator.getState().map?.panTo(target), camera);
    await this.waitForMap();
  }

  async expectAccessible(): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      // The default mode opens a second page, which only iframes need.
      .setLegacyMode()
      .analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(problems).toEqual([]);
  }
}

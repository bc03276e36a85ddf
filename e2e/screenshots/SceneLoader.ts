import type { Browser, ViewportSize } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '@/locales';
import type { Language } from '@/types/language';

import { Device } from '../support/Device';
import type { Scene } from './catalog/types';
import type { SampleContent } from './sampleContent';
import { stubResponses } from './stubResponses';
import { trackApiCalls, waitUntilSettled } from './waitUntilSettled';

/** A phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 28 };

export interface SceneSettings {
  language: Language;
  fontScale: number;
  pixelRatio: number;
  hasBaseMap?: boolean;
  /** The size at which a scene opens. */
  viewport: ViewportSize;
}

/** Drops route groups and `index`: `(main)/index` becomes `/`. */
const toPath = (route: string) => `/${route.replace(/\(\w+\)\/|\/?index$/g, '')}`;

/** True if the scene needs no device setting and leaves no state behind. */
function canShareDevice(scene: Scene): boolean {
  const { act, hasLongestContent, isOffline, location, preferences, route, stubs } = scene;
  const setup = [act, hasLongestContent, isOffline, location, preferences, stubs];
  // The map's link parameters change preferences.
  return setup.every((value) => value === undefined) && route !== '(main)/index';
}

export const isLoadingScene = ({ stubs = {} }: Scene) => Object.values(stubs).includes('pending');

/** Opens scenes one after another, and skips the page load where the last device can be reused. */
export class SceneLoader {
  private current?: { device: Device; scene: Scene };
  private readonly i18n = createInstance();

  constructor(
    private readonly browser: Browser,
    private readonly content: SampleContent,
    private readonly settings: SceneSettings,
  ) {
    void this.i18n.init({ resources, lng: settings.language, initAsync: false });
  }

  async open(scene: Scene): Promise<Device> {
    const path = scene.getPath?.(this.content) ?? toPath(scene.route);
    const device = (await this.navigate(scene, path)) ?? (await this.launch(scene, path));
    const { page } = device;
    await waitUntilSettled(page, isLoadingScene(scene));
    if (!scene.act) return device;

    const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
    await scene.act({ content: this.content, device, page, press, t: this.i18n.t });
    await waitUntilSettled(page);
    return device;
  }

  async close(): Promise<void> {
    await this.current?.device.close();
    this.current = undefined;
  }

  private async navigate(scene: Scene, path: string): Promise<Device | undefined> {
    if (!this.current || this.current.scene.account !== scene.account) return undefined;
    if (![scene, this.current.scene].every(canShareDevice)) return undefined;
    const { device } = this.current;
    await device.page.setViewportSize(this.settings.viewport);
    await device.page.evaluate((href) => window.router.replace(href), path);
    return device;
  }

  private async launch(scene: Scene, path: string): Promise<Device> {
    await this.close();
    const { account, isOffline, location, preferences } = scene;
    const session = account && this.content.sessions[account];
    const options = { ...this.settings, isOffline, location, preferences, session };
    const device = await Device.create(this.browser, options);
    this.current = { device, scene };

    const devTools = await device.page.context().newCDPSession(device.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    trackApiCalls(device.page);
    await stubResponses(device.page, scene, this.content);
    await device.launch(path);
    return device;
  }
}

import { test as base } from '@playwright/test';

import { API_URL } from '../support/settings';
import { createSampleContent, deleteSampleContent } from './sampleContent';
import { SceneLoader, type SceneSettings } from './SceneLoader';

export interface SceneOptions {
  sceneSettings: SceneSettings;
}

export const test = base.extend<object, SceneOptions & { sceneLoader: SceneLoader }>({
  sceneSettings: [
    { language: 'en', fontScale: 1, pixelRatio: 1, viewport: { width: 390, height: 844 } },
    { option: true, scope: 'worker' },
  ],

  sceneLoader: [
    async ({ browser, playwright, sceneSettings }, provide) => {
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { 'Accept-Language': 'en' },
      });
      const content = await createSampleContent(api, sceneSettings.language);
      const sceneLoader = new SceneLoader(browser, content, sceneSettings);
      await provide(sceneLoader);
      await sceneLoader.close();
      await deleteSampleContent(api, content);
      await api.dispose();
    },
    { scope: 'worker' },
  ],
});

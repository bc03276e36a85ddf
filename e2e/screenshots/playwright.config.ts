import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { SceneOptions } from './fixtures';
import { DISPLAY_SETTINGS, VARIANTS } from './variants';

const languages = [...new Set(VARIANTS.map(({ language }) => language))];

export default defineConfig<object, SceneOptions>({
  ...baseConfig,
  testMatch: 'capture.ts',
  projects: languages.map((language) => ({
    name: language,
    use: { sceneSettings: { language, ...DISPLAY_SETTINGS } },
  })),
});

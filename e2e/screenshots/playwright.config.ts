import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { SceneOptions } from './fixtures';
import { DISPLAY_SETTINGS, VARIANTS } from './variants';

const firstVariants = VARIANTS.filter(
  (variant) => variant === VARIANTS.find(({ language }) => language === variant.language),
);

export default defineConfig<object, SceneOptions>({
  ...baseConfig,
  testMatch: 'capture.ts',
  fullyParallel: false,
  // Each language changes only its own sample content.
  workers: firstVariants.length,
  projects: firstVariants.map(({ language, viewport }) => ({
    name: language,
    use: { sceneSettings: { language, viewport, hasBaseMap: true, ...DISPLAY_SETTINGS } },
  })),
});

import path from 'node:path';

import { expect } from '@playwright/test';

import { SCENES } from './catalog';
import { test } from './fixtures';
import { measureOverflowHeight } from './measureOverflowHeight';
import { isLoadingScene } from './SceneLoader';
import { VARIANTS, type Variant } from './variants';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(__dirname, '../../screenshots');

/** A smaller overflow hides only padding. */
const MIN_OVERFLOW_HEIGHT = 24;
const MAX_FULL_HEIGHT = 3120;

for (const scene of SCENES) {
  test(scene.name, async ({ sceneLoader, sceneSettings }) => {
    const device = await sceneLoader.open(scene);
    const { page } = device;
    const variants = VARIANTS.filter(({ language }) => language === sceneSettings.language);

    async function captureVariant({ name, colorScheme, viewport }: Variant, fileName: string) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await waitUntilSettled(page, isLoadingScene(scene));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) });
    }

    const overflowHeight = await page.evaluate(measureOverflowHeight);
    for (const variant of variants) await captureVariant(variant, `${scene.name}.png`);

    const [firstVariant] = variants;
    if (firstVariant && overflowHeight >= MIN_OVERFLOW_HEIGHT && !isLoadingScene(scene)) {
      const { width, height } = firstVariant.viewport;
      const viewport = { width, height: Math.min(height + overflowHeight, MAX_FULL_HEIGHT) };
      await captureVariant({ ...firstVariant, viewport }, `${scene.name}.full.png`);
    }

    expect(device.pageErrors).toEqual([]);
    await device.expectAccessible();
  });
}

import path from 'node:path';

import { expect } from '@playwright/test';

import { SCENES } from './catalog';
import { test } from './fixtures';
import { isLoadingScene } from './SceneLoader';
import { VARIANTS } from './variants';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(__dirname, '../../screenshots');

for (const scene of SCENES) {
  test(scene.name, async ({ sceneLoader, sceneSettings }) => {
    const device = await sceneLoader.open(scene);
    const { page } = device;
    const variants = VARIANTS.filter(({ language }) => language === sceneSettings.language);

    for (const { name, colorScheme, viewport } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await waitUntilSettled(page, isLoadingScene(scene));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`) });
    }

    expect(device.pageErrors).toEqual([]);
    await device.expectAccessible();
  });
}

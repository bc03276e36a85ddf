import type { Page } from '@playwright/test';

import { DOUBLE_TAP } from '@/config/doubleTap';

/**
 * Playwright clicks faster than a person, so the app would take two clicks at one position for a
 * double tap. This covers the position for that interval, and Playwright waits for a covered target.
 */
export async function delayRepeatedClicks(page: Page): Promise<void> {
  await page.addInitScript(({ intervalMs, radiusPt }) => {
    window.addEventListener(
      'click',
      ({ clientX, clientY, isTrusted, target }) => {
        if (!isTrusted || target instanceof HTMLCanvasElement) return;
        const cover = document.createElement('div');
        cover.style.cssText = `position: fixed; z-index: 2147483647; padding: ${radiusPt}px;
          left: ${clientX - radiusPt}px; top: ${clientY - radiusPt}px`;
        document.body.append(cover);
        cover.animate([], intervalMs).onfinish = () => cover.remove();
      },
      { capture: true },
    );
  }, DOUBLE_TAP);
}

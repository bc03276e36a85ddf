import { expect, type Page } from '@playwright/test';

/** Longer than the search field's debounce. */
const QUIET_PERIOD_MS = 400;

/** Runs in the page. Resolves once the text has been constant for `quietPeriodMs`. */
async function isPageSettled([quietPeriodMs, isLoadingExpected]: readonly [number, boolean]) {
  // Playback clocks tick for as long as a track plays.
  const readText = () => document.body.innerText.replace(/\d+:\d\d/g, '');
  const initialText = readText();
  await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
  const busySelector = isLoadingExpected
    ? '.maplibregl-map[aria-busy=true]'
    : '[aria-busy=true], [role=progressbar]:not([aria-valuenow], [aria-hidden])';
  return (
    document.querySelector('#root [role]') !== null &&
    readText() === initialText &&
    [...document.images].every((image) => image.complete || !image.checkVisibility()) &&
    ![...document.querySelectorAll(busySelector)].some((element) => element.checkVisibility())
  );
}

/** Waits for placeholders, pictures and map tiles. `isLoadingExpected` accepts placeholders. */
export async function waitUntilSettled(page: Page, isLoadingExpected = false): Promise<void> {
  const args = [QUIET_PERIOD_MS, isLoadingExpected] as const;
  await expect.poll(() => page.evaluate(isPageSettled, args), { intervals: [0] }).toBe(true);
}

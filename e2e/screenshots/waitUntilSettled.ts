import { expect, type Page, type Request } from '@playwright/test';

/** Longer than the search field's debounce. */
const QUIET_PERIOD_MS = 400;

const pendingCalls = new WeakMap<Page, Set<Request>>();

/** Lets `waitUntilSettled` wait for the page's API calls. Call it before the first navigation. */
export function trackApiCalls(page: Page): void {
  const requests = new Set<Request>();
  pendingCalls.set(page, requests);
  page.on('request', (request) => request.resourceType() === 'xhr' && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
}

/** Runs in the page. Resolves once the text has been constant for `quietPeriodMs`. */
async function isPageSettled([quietPeriodMs, isLoadingExpected]: readonly [number, boolean]) {
  // Playback clocks tick for as long as a track plays.
  const readText = () => document.body.innerText.replace(/\d+:\d\d/g, '');
  const initialText = readText();
  await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
  const isOnScreen = (element: Element) =>
    element.checkVisibility() && element.getBoundingClientRect().top < window.innerHeight;
  const busySelector = isLoadingExpected
    ? '.maplibregl-map[aria-busy=true]'
    : '[aria-busy=true], [role=progressbar]:not([aria-valuenow], [aria-hidden])';
  return (
    document.querySelector('#root [role]') !== null &&
    readText() === initialText &&
    Array.from(document.images).every((image) => image.complete || !isOnScreen(image)) &&
    !Array.from(document.querySelectorAll(busySelector)).some(isOnScreen)
  );
}

/** Waits for data, pictures and map tiles. `isLoadingExpected` waits for no data. */
export async function waitUntilSettled(page: Page, isLoadingExpected = false): Promise<void> {
  const args = [QUIET_PERIOD_MS, isLoadingExpected] as const;
  const hasPendingCall = () => !isLoadingExpected && Boolean(pendingCalls.get(page)?.size);
  const isSettled = async () =>
    !hasPendingCall() && (await page.evaluate(isPageSettled, args)) && !hasPendingCall();
  await expect.poll(isSettled, { intervals: [50] }).toBe(true);
}

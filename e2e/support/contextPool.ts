// Compiling the preview's bundle is half of a launch, and only a running renderer keeps the result.
// Chromium shares no renderer between contexts, so a worker reuses its contexts.
import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

/** A file of the preview's origin that runs no script. */
const IDLE_PATH = '/map.css';

/** The serialised options of each open context. */
const contextKeys = new WeakMap<BrowserContext, string>();
const idleContexts = new WeakSet<BrowserContext>();

/** The caller must call `setStorageState`, which clears the last user's storage and cache. */
export async function acquireContext(browser: Browser, options: BrowserContextOptions) {
  const key = JSON.stringify(options);
  const context =
    browser.contexts().find((open) => idleContexts.has(open) && contextKeys.get(open) === key) ??
    (await browser.newContext(options));
  idleContexts.delete(context);
  contextKeys.set(context, key);
  return context;
}

/** Closes the idle page. Once `page` has loaded the preview, it keeps the renderer running. */
export async function closeIdlePage(page: Page): Promise<void> {
  for (const otherPage of page.context().pages()) {
    if (otherPage !== page) await otherPage.close();
  }
}

/** Makes `page` the idle page, and keeps its context for the next call of `acquireContext`. */
export async function releaseContext(page: Page): Promise<void> {
  // The app stops first, so that no request passes that a route has blocked.
  await page.goto(IDLE_PATH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  idleContexts.add(page.context());
}

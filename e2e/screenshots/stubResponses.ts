import type { Page, Route } from '@playwright/test';

import { LIMITS } from '@/server/src/limits';
import type { ApiErrorCode } from '@/services/api/ApiError';

import { API_URL } from '../support/settings';
import type { ResponseStub, Scene } from './catalog/types';
import type { SampleContent } from './sampleContent';

/** The app takes a 404 without the resource's code for a proxy's, and keeps its copy. */
function getErrorCode(status: number, url: string): ApiErrorCode {
  if (status === 404) return url.includes('/tours/') ? 'tour_not_found' : 'place_not_found';
  return status === 401 ? 'unauthenticated' : 'internal_error';
}

const createText = (length: number) =>
  'Versammlungsort der Arbeiterbildungsvereine und Nationalversammlungsabgeordneten in Sachsenhausen '
    .repeat(length)
    .slice(0, length);

const LONGEST_TEXTS = new Map(
  Object.entries({
    title: LIMITS.titleMaxLength,
    subjectTitle: LIMITS.titleMaxLength,
    shortTitle: LIMITS.shortTitleMaxLength,
    address: LIMITS.addressMaxLength,
    summary: LIMITS.summaryMaxLength,
    description: LIMITS.noteMaxLength,
    caption: LIMITS.captionMaxLength,
    credit: LIMITS.creditMaxLength,
    note: LIMITS.noteMaxLength,
    question: LIMITS.noteMaxLength,
    rejectReason: LIMITS.reasonMaxLength,
    comment: LIMITS.reasonMaxLength,
    displayName: LIMITS.displayNameMaxLength,
    actorName: LIMITS.displayNameMaxLength,
    ownerName: LIMITS.displayNameMaxLength,
    proposerName: LIMITS.displayNameMaxLength,
  }).map(([key, length]) => [key, createText(length)]),
);

function lengthenText(key: string, value: unknown): unknown {
  const text = LONGEST_TEXTS.get(key);
  if (text === undefined || value === null) return value;
  return typeof value === 'string' ? text : { de: text, en: text };
}

async function fulfillWithLongestTexts(route: Route): Promise<void> {
  const isApiCall = route.request().resourceType() === 'xhr';
  if (!isApiCall) return route.fallback();
  const response = await route.fetch();
  await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenText) });
}

async function fulfillWithStub(route: Route, stub: ResponseStub, content: SampleContent) {
  if (stub === 'pending') return;
  if (typeof stub === 'function') return route.fulfill({ json: stub(content) });
  if (typeof stub !== 'number') return route.fulfill({ json: stub });
  const code = getErrorCode(stub, route.request().url());
  await route.fulfill({ status: stub, json: { code, message: `Stubbed status ${stub}` } });
}

export async function stubResponses(page: Page, scene: Scene, content: SampleContent) {
  const { hasLongestContent, stubs = {} } = scene;
  if (hasLongestContent) await page.route(`${API_URL}/**`, fulfillWithLongestTexts);
  for (const [apiPath, stub] of Object.entries(stubs)) {
    const pattern = new RegExp(`^${API_URL}${apiPath.replaceAll('*', '[^/]+')}(\\?|$)`);
    await page.route(pattern, (route) => fulfillWithStub(route, stub, content));
  }
}

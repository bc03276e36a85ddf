import { expect } from '@playwright/test';
import type { APIRequestContext } from '@playwright/test';

import type { PlaceListItem, Schemas } from '@/types/api';

import { MAIL_URL } from './settings';

export async function fetchJson<Body>(api: APIRequestContext, url: string): Promise<Body> {
  const response = await api.get(url);
  await expect(response).toBeOK();
  return response.json();
}

export async function fetchPlaceByTitle(
  api: APIRequestContext,
  title: RegExp,
): Promise<PlaceListItem> {
  const places = await fetchJson<PlaceListItem[]>(api, '/places');
  const place = places.find((candidate) => title.test(candidate.title));
  if (!place) throw new Error(`GET /places has no title that matches ${title}`);
  return place;
}

/** The code in the newest mail to `email`. Call it after the server has accepted the request. */
export async function readMailedCode(
  api: APIRequestContext,
  email: string,
  mailUrl = MAIL_URL,
): Promise<string> {
  let code = '';
  await expect(async () => {
    const url = `${mailUrl}/messages?to=${encodeURIComponent(email)}`;
    const messages = await fetchJson<{ text: string }[]>(api, url);
    code = messages.flatMap(({ text }) => text.match(/\b\d{8}\b/) ?? [])[0] ?? '';
    expect(code).not.toBe('');
  }).toPass({ timeout: 20_000 });
  return code;
}

/** Signs in through the API without the screens, for `openApp(path, { session })`. */
export async function fetchSession(
  api: APIRequestContext,
  email: string,
  mailUrl = MAIL_URL,
): Promise<Schemas['Session']> {
  await expect(await api.post('/auth/request', { data: { email } })).toBeOK();
  const code = await readMailedCode(api, email, mailUrl);
  const response = await api.post('/auth/verify', { data: { email, code } });
  await expect(response).toBeOK();
  return response.json();
}

import { expect, type APIRequestContext } from '@playwright/test';

import type { Schemas } from '@/types/api';

import { fetchSession } from './api';
import { createAuthorization, createEmail } from './signIn';

type Session = Schemas['Session'];

let editorSession: Session | undefined;

/** The test editor's session, which a worker's tests share because sign-ins are rate-limited. */
export async function fetchEditorSession(api: APIRequestContext): Promise<Session> {
  editorSession ??= await fetchSession(api, 'editor@example.org');
  return editorSession;
}

/** Fails unless the server accepts the request. `Body` is undefined for an empty response. */
export async function sendJson<Body = undefined>(
  api: APIRequestContext,
  { token }: Session,
  method: string,
  url: string,
  data?: object,
): Promise<Body> {
  const response = await api.fetch(url, { method, data, ...createAuthorization(token) });
  await expect(response).toBeOK();
  return response.status() === 204 ? (undefined as Body) : response.json();
}

export async function sendAsEditor<Body = undefined>(
  api: APIRequestContext,
  method: string,
  url: string,
  data?: object,
): Promise<Body> {
  return sendJson<Body>(api, await fetchEditorSession(api), method, url, data);
}

/** Signs in to a new account, which is an educator's and also has `role`. */
export async function createSession(
  api: APIRequestContext,
  role?: 'contributor' | 'editor',
): Promise<Session> {
  const email = createEmail();
  if (role) await sendAsEditor(api, 'POST', '/admin/people/grant', { email, role });
  return fetchSession(api, email);
}

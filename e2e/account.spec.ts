import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { APIRequestContext } from '@playwright/test';

import { createSession, fetchEditorSession } from './support/accounts';
import { readMailedCode } from './support/api';
import { getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';
import {
  createAuthorization,
  createEmail,
  requestCode,
  signIn,
  submitEmail,
} from './support/signIn';

const fetchProfileStatus = async (api: APIRequestContext, token: string) =>
  (await api.get('/me', createAuthorization(token))).status();

test('a new educator signs in with the mailed code', async ({ openApp, api }) => {
  const email = createEmail();
  const device = await openApp('/account', { theme: 'dark' });
  const code = await requestCode(device.page, api, email.toUpperCase());

  await device.page.getByLabel('Sign-in code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);

  await expect(device.page.getByRole('button', { name: 'Add your name' })).toBeVisible();
  await expect(device.page.getByText(email)).toBeVisible();
  await device.expectAccessible();
});

test('a wrong sign-in code shows an inline error', async ({ openApp, api }) => {
  const device = await openApp('/sign-in', { theme: 'dark' });
  const code = await submitEmail(device.page, api, createEmail());

  await device.page.getByLabel('Sign-in code').fill(code === '00000000' ? '00000001' : '00000000');

  await expect(device.page.getByText('That code is not right.')).toBeVisible();
  await device.expectAccessible();
});

test('a sign-in and a display name survive a restart', async ({ openApp, api }) => {
  const device = await openApp('/account');
  const { page } = device;
  await signIn(page, api, createEmail());
  await pressButton(page, /Add your name/);
  await getTextbox(page, 'Display name').fill('Ms Roth');
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await device.launch('/account');

  await expect(page.getByText('Ms Roth')).toBeVisible();
});

test('signing out ends the session on the server', async ({ openApp, api }) => {
  const session = await createSession(api);
  const { page } = await openApp('/account', { session });

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => fetchProfileStatus(api, session.token)).toBe(401);
});

test('an educator exports their data', async ({ openApp, api }) => {
  const session = await createSession(api);
  const { page } = await openApp('/account', { session });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const accountExport = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(accountExport.user).toEqual(session.user);
});

test('deleting the account is confirmed on screen', async ({ openApp, api }) => {
  const session = await createSession(api);
  const { page } = await openApp('/account', { session });

  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect(await fetchProfileStatus(api, session.token)).toBe(401);
});

test('the deletion page has no accessibility violation', async ({ page }) => {
  await page.goto(`${API_URL}/delete-account?language=en`);

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('the web page deletes an account without the app', async ({ page, api }) => {
  const { token, user } = await createSession(api);

  await page.goto(`${API_URL}/delete-account?language=en`);
  await page.getByLabel('Email address of the account').fill(user.email);
  await page.getByRole('button', { name: 'Send confirmation code' }).click();
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  await page.getByLabel('Confirmation code').fill(await readMailedCode(api, user.email));
  await page.getByRole('button', { name: 'Delete my account and data' }).click();

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect(await fetchProfileStatus(api, token)).toBe(401);
});

test('a granted role shows on the partner’s phone', async ({ openApp, api }) => {
  const partnerSession = await createSession(api);
  const { email } = partnerSession.user;
  const { page } = await openApp('/admin/people', { session: await fetchEditorSession(api) });
  await pressButton(page, 'Add a person');
  await getTextbox(page, 'Email address').fill(email);
  await pressButton(page, 'Grant role');
  await page.getByRole('button', { name: email }).waitFor();

  const partner = await openApp('/account', { session: partnerSession });

  await expect(partner.page.getByText('Educator · Contributor')).toBeVisible();
});

test('a revoked role disappears from the partner’s phone', async ({ openApp, api }) => {
  const partnerSession = await createSession(api, 'contributor');
  const { page } = await openApp('/admin/people', { session: await fetchEditorSession(api) });
  await page.getByRole('button', { name: partnerSession.user.email }).click();
  const revocation = page.waitForResponse('**/admin/people/revoke');
  await page.getByRole('switch', { name: /^Contributor/ }).click();
  await revocation;

  const partner = await openApp('/account', { session: partnerSession });

  await expect(partner.page.getByText('Educator', { exact: true })).toBeVisible();
});

test('an open form keeps its input across an expired session', async ({ openApp, api }) => {
  const partnerEmail = createEmail();
  const session = await createSession(api, 'editor');
  const editor = await openApp('/admin/people', { session });
  const { page } = editor;
  await pressButton(page, 'Add a person');
  await getTextbox(page, 'Email address').fill(partnerEmail);
  await api.post('/auth/sign-out', createAuthorization(session.token));

  await pressButton(page, 'Grant role');
  await page.getByRole('heading', { name: 'Please sign in again' }).waitFor();
  await signIn(page, api, session.user.email);

  await expect(getTextbox(page, 'Email address')).toHaveValue(partnerEmail);
  await editor.expectAccessible();
});

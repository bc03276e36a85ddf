import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { fetchSession, readMailedCode } from './support/api';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';
import { createAuthorization, createEmail, requestCode, signIn } from './support/signIn';

test('a new educator signs in, stays signed in, and signs out', async ({ openApp, api }) => {
  const email = createEmail();
  const device = await openApp('/account', { theme: 'dark' });
  const { page } = device;

  const code = await requestCode(page, api, email.toUpperCase());
  await page.getByLabel('Sign-in code').fill(code === '00000000' ? '00000001' : '00000000');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await device.expectAccessible();
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);

  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ms Roth');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await device.launch('/account');
  await expect(page.getByText('Ms Roth')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  await device.expectAccessible();

  const signOutResponse = page.waitForResponse('**/auth/sign-out');
  await page.getByRole('button', { name: 'Sign out' }).click();
  expect((await signOutResponse).status()).toBe(204);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an educator exports their data and deletes their account', async ({ openApp, api }) => {
  const session = await fetchSession(api, createEmail());
  const device = await openApp('/account', { session });
  const { page } = device;

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).user).toEqual(
    session.user,
  );

  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await device.expectAccessible();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await api.get('/me', createAuthorization(session.token))).status()).toBe(401);
});

test('the web page deletes an account without the app', async ({ page, api }) => {
  const { token, user } = await fetchSession(api, createEmail());

  await page.goto(`${API_URL}/delete-account?language=en`);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByLabel('Email address of the account').fill(user.email);
  await page.getByRole('button', { name: 'Send confirmation code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await page.getByLabel('Confirmation code').fill(await readMailedCode(api, user.email));
  await page.getByRole('button', { name: 'Delete my account and data' }).click();

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect((await api.get('/me', createAuthorization(token))).status()).toBe(401);
});

test('an editor grants and revokes a role, across an expired session', async ({ openApp, api }) => {
  const partnerEmail = createEmail();
  const session = await fetchSession(api, 'editor@example.org');
  const editor = await openApp('/admin/people', { session });
  const { page } = editor;

  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(partnerEmail);
  await editor.expectAccessible();
  await api.post('/auth/sign-out', createAuthorization(session.token));
  await page.getByRole('button', { name: 'Grant role' }).click();

  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await signIn(page, api, session.user.email);
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(partnerEmail);
  await page.getByRole('button', { name: 'Grant role' }).click();
  await page.getByRole('button', { name: partnerEmail }).click();

  const partner = await openApp('/account');
  await signIn(partner.page, api, partnerEmail);
  await expect(partner.page.getByText('Educator · Contributor')).toBeVisible();

  await page.getByRole('switch', { name: /^Contributor/ }).click();
  await expect(page.getByRole('switch', { name: /^Contributor/ })).not.toBeChecked();
  await partner.launch('/account');
  await expect(partner.page.getByText('Educator', { exact: true })).toBeVisible();
});

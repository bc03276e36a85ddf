import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { readMailedCode } from './api';

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.org`;

/** Starts on the sign-in screen, and returns the mailed code once the screen asks for it. */
export async function submitEmail(
  page: Page,
  api: APIRequestContext,
  email: string,
): Promise<string> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  return readMailedCode(api, email);
}

/** As `submitEmail`, starting at any "Sign in" button. */
export async function requestCode(
  page: Page,
  api: APIRequestContext,
  email: string,
): Promise<string> {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  return submitEmail(page, api, email);
}

/** Signs in through the screens, starting at any "Sign in" button. */
export async function signIn(page: Page, api: APIRequestContext, email: string): Promise<void> {
  const code = await requestCode(page, api, email);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeHidden();
}

export const createAuthorization = (token: string) => ({
  headers: { Authorization: `Bearer ${token}` },
});

import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';

/** Starts in the tour editor. */
export async function addStopBySearch(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Search');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(title);
  await sheet.getByText(title, { exact: true }).first().click();
  await expect(sheet).toBeHidden();
}

/** Starts on the Tours tab. */
export function enterTourCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Tour code' }).fill(code);
}

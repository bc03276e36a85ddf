import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the select field `label`, and chooses `option` in its sheet. */
export async function chooseOption(
  page: Page,
  label: string,
  option: string | RegExp,
): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses the button that opens a file picker, and answers the picker with `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

import { expect, type Locator } from '@playwright/test';

// The outermost ancestor that contains no other drag handle.
const LIST_ITEM =
  'xpath=ancestor::*[count(.//*[starts-with(@data-testid, "drag-handle-")]) = 1][last()]';

/** Drags the list item of `handle` onto the item of `targetHandle`. */
export async function dragListItem(handle: Locator, targetHandle: Locator): Promise<void> {
  // react-native-sortables ignores touches until it has measured and positioned its items.
  await expect(handle.locator(LIST_ITEM)).toHaveCSS('position', 'absolute');
  await handle.hover();
  const target = await targetHandle.boundingBox();
  if (!target) throw new Error('targetHandle is not visible');
  const { mouse } = handle.page();
  await mouse.down();
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await mouse.up();
}

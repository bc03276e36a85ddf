import type { Page } from '@playwright/test';

import type { HistoricalMap } from '@/types/api';

import { fetchEditorSession } from './support/accounts';
import { fetchJson } from './support/api';
import { chooseFile, pressButton } from './support/controls';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createScanFile, hideUploadedMaps, publishPreview } from './support/mapScans';

const TITLE = 'Uploaded plan';

/** Each drag moves the scan under the cross: to the left, then up. */
const POINTS = [
  { drag: { x: 0, y: 0 }, center: { lat: 50.1115, lon: 8.681 } },
  { drag: { x: -90, y: 0 }, center: { lat: 50.1115, lon: 8.6825 } },
  { drag: { x: 0, y: -70 }, center: { lat: 50.1108, lon: 8.6825 } },
];

async function dragScan(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  const pane = page.getByRole('group', { name: 'The scan' });
  // Unlike the mouse's methods, this waits until the previous click's cover is gone.
  await pane.hover();
  const box = await pane.boundingBox();
  if (!box) throw new Error('The pane of the scan is not visible');
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(startX + x, startY + y, { steps: 8 });
  await page.mouse.up();
}

async function addPoints(editor: Device): Promise<void> {
  for (const [index, { drag, center }] of POINTS.entries()) {
    await editor.page.getByRole('heading', { name: `Point ${index + 1}` }).waitFor();
    await dragScan(editor.page, drag);
    await editor.panMapTo({ center, zoom: 17 });
    await pressButton(editor.page, 'Add this point');
  }
  await editor.page.getByRole('button', { name: '3 points' }).waitFor();
}

test.afterEach(({ api }) => hideUploadedMaps(api));

test('an editor uploads, aligns and publishes a historical map', async ({ openApp, api }) => {
  const editor = await openApp('/admin/historical-maps', {
    session: await fetchEditorSession(api),
  });
  const { page } = editor;
  await chooseFile(page, 'Upload a scan', createScanFile());
  await addPoints(editor);
  await pressButton(page, 'Preview');

  await publishPreview(page, TITLE);

  const maps = await fetchJson<HistoricalMap[]>(api, '/historical-maps');
  expect(maps.map(({ title }) => title)).toContain(TITLE);
});

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { AdminHistoricalMap } from '@/types/admin';
import type { HistoricalMap } from '@/types/api';

import { fetchEditorSession, sendAsEditor } from './support/accounts';
import { fetchJson } from './support/api';
import { chooseFile, getTextbox, pressButton } from './support/controls';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const TITLE = 'Uploaded plan';

/** Each drag moves the scan under the cross: to the left, then up. */
const POINTS = [
  { drag: { x: 0, y: 0 }, center: { lat: 50.1115, lon: 8.681 } },
  { drag: { x: -90, y: 0 }, center: { lat: 50.1115, lon: 8.6825 } },
  { drag: { x: 0, y: -70 }, center: { lat: 50.1108, lon: 8.6825 } },
];

function createScanFile() {
  const png = new PNG({ width: 300, height: 200 });
  png.data.fill(200);
  return { name: 'plan.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

async function dragScan(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  const box = await page.getByRole('group', { name: 'The scan' }).boundingBox();
  if (!box) throw new Error('The pane of the scan is not visible');
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(startX, startY);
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

// Other specs expect the seed's map only.
test.afterEach(async ({ api }) => {
  const maps = await sendAsEditor<AdminHistoricalMap[]>(api, 'GET', '/admin/historical-maps');
  for (const map of maps.filter(({ title }) => title.en === TITLE)) {
    const input = { ...map, isHidden: true, mutationId: crypto.randomUUID() };
    await sendAsEditor(api, 'PUT', `/admin/historical-maps/${map.id}`, input);
  }
});

test('an editor uploads, aligns and publishes a historical map', async ({ openApp, api }) => {
  const editor = await openApp('/admin/historical-maps', {
    session: await fetchEditorSession(api),
  });
  const { page } = editor;
  await chooseFile(page, 'Upload a scan', createScanFile());
  await addPoints(editor);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Continue to publish');
  await getTextbox(page, 'Title (English)').fill(TITLE);
  await getTextbox(page, 'Year').fill('1860');
  await getTextbox(page, 'Credit').fill('City archive');

  await pressButton(page, 'Save');

  await expect(page.getByText('The map has this alignment')).toBeVisible();
  const maps = await fetchJson<HistoricalMap[]>(api, '/historical-maps');
  expect(maps.map(({ title }) => title)).toContain(TITLE);
});

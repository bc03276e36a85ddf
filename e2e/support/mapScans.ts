import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { AdminHistoricalMap } from '@/types/admin';
import type { Schemas } from '@/types/api';

import { sendAsEditor, sendJson } from './accounts';
import { getTextbox, pressButton } from './controls';
import { createAuthorization } from './signIn';

const POINTS = [
  { x: 50, y: 50, lat: 50.1115, lon: 8.681 },
  { x: 250, y: 50, lat: 50.1115, lon: 8.6825 },
  { x: 250, y: 150, lat: 50.111, lon: 8.6825 },
];

export function createScanFile() {
  const png = new PNG({ width: 300, height: 200 });
  png.data.fill(200);
  return { name: 'plan.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Uploads and aligns a scan, requests its preview, and returns its ID. */
export async function createPreviewedScan(
  api: APIRequestContext,
  session: Schemas['Session'],
): Promise<string> {
  const [id, file] = [randomUUID(), createScanFile()];
  const multipart = { id, fileName: file.name, file };
  await expect(
    await api.post('/admin/map-scans', { multipart, ...createAuthorization(session.token) }),
  ).toBeOK();
  for (const point of POINTS) {
    await sendJson(api, session, 'PUT', `/admin/map-scans/${id}/points/${randomUUID()}`, point);
  }
  await sendJson(api, session, 'POST', `/admin/map-scans/${id}/preview`);
  return id;
}

/** Starts on a scan's preview. */
export async function publishPreview(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Continue to publish');
  await getTextbox(page, 'Title (English)').fill(title);
  await getTextbox(page, 'Year').fill('1860');
  await getTextbox(page, 'Credit').fill('City archive');
  await pressButton(page, 'Save');
  await page.getByText('The map has this alignment').waitFor();
}

/** Other specs expect the seed's map only. */
export async function hideUploadedMaps(api: APIRequestContext): Promise<void> {
  const maps = await sendAsEditor<AdminHistoricalMap[]>(api, 'GET', '/admin/historical-maps');
  for (const map of maps.filter(({ hasScan, isHidden }) => hasScan && !isHidden)) {
    const input = { ...map, isHidden: true, mutationId: randomUUID() };
    await sendAsEditor(api, 'PUT', `/admin/historical-maps/${map.id}`, input);
  }
}

import type { APIRequestContext } from '@playwright/test';
import { PNG } from 'pngjs';

import type { HistoricalMap } from '@/types/api';

import { fetchJson } from './support/api';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

// Areas of the 390 × 844 screen that no control covers, left and right of its centre line.
const LEFT_AREA = { x: 0, y: 200, width: 185, height: 200 };
const RIGHT_AREA = { ...LEFT_AREA, x: 205 };
const MIN_CHANNEL_DIFFERENCE = 4;

async function captureArea(device: Device, clip: typeof LEFT_AREA): Promise<Uint8Array> {
  await device.waitForMap();
  return PNG.sync.read(await device.page.screenshot({ clip })).data;
}

/** The share of pixels whose blue channel differs between two RGBA captures. */
function calculateChangedShare(before: Uint8Array, after: Uint8Array): number {
  const changedChannels = before.filter(
    (value, index) =>
      index % 4 === 2 && Math.abs(value - (after[index] ?? 0)) >= MIN_CHANNEL_DIFFERENCE,
  );
  return changedChannels.length / (before.length / 4);
}

async function fetchMapWithCameras(api: APIRequestContext) {
  const [historicalMap] = await fetchJson<HistoricalMap[]>(api, '/historical-maps');
  if (!historicalMap) throw new Error('GET /historical-maps is empty');
  const [west, south, east, north] = historicalMap.bounds;
  const lat = (south + north) / 2;
  return {
    title: historicalMap.title,
    insideCamera: { center: { lat, lon: (west + east) / 2 }, zoom: 16 },
    edgeCamera: { center: { lat, lon: west }, zoom: 15 },
    outsideCamera: { center: { lat, lon: west - 0.006 }, zoom: 16 },
  };
}

async function enableLayer({ page }: Device, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Historical maps' }).click();
  await page.getByRole('radio', { name: title }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function measureChange(device: Device, base: Uint8Array, area: typeof LEFT_AREA) {
  return calculateChangedShare(base, await captureArea(device, area));
}

test('a historical map is drawn up to its bounds and no further', async ({ openApp, api }) => {
  const { title, edgeCamera } = await fetchMapWithCameras(api);
  const device = await openApp('/', { location: 'denied', hasBaseMap: true });
  await device.panMapTo(edgeCamera);
  const baseBeyondEdge = await captureArea(device, LEFT_AREA);
  const baseWithinEdge = await captureArea(device, RIGHT_AREA);

  await enableLayer(device, title);
  await device.panMapTo(edgeCamera);

  await expect.poll(() => measureChange(device, baseWithinEdge, RIGHT_AREA)).toBeGreaterThan(0.6);
  await expect.poll(() => measureChange(device, baseBeyondEdge, LEFT_AREA)).toBeLessThan(0.01);
  await device.expectAccessible();
});

test('outside a historical map’s bounds, the base map is visible', async ({ openApp, api }) => {
  const { title, insideCamera, outsideCamera } = await fetchMapWithCameras(api);
  const device = await openApp('/', { location: 'denied', hasBaseMap: true });
  await device.panMapTo(outsideCamera);
  const baseOutside = await captureArea(device, RIGHT_AREA);
  await device.panMapTo(insideCamera);
  await enableLayer(device, title);

  await device.panMapTo(outsideCamera);

  await expect.poll(() => measureChange(device, baseOutside, RIGHT_AREA)).toBeLessThan(0.01);
  // The base map has streets, not one plain colour.
  expect(new Set(baseOutside).size).toBeGreaterThan(10);
});

test('a hint leads back to the area that a historical map covers', async ({ openApp, api }) => {
  const { title, outsideCamera } = await fetchMapWithCameras(api);
  const device = await openApp('/', { location: 'denied' });
  await enableLayer(device, title);
  await device.panMapTo(outsideCamera);

  await device.page.getByRole('button', { name: 'Go to the covered area' }).click();

  await expect(device.page.getByRole('slider', { name: /Opacity/ })).toBeVisible();
});

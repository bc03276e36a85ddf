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

test('check 11: a historical map is drawn inside its bounds only', async ({ openApp, api }) => {
  const [historicalMap] = await fetchJson<HistoricalMap[]>(api, '/historical-maps');
  if (!historicalMap) throw new Error('GET /historical-maps is empty');
  const [west, south, east, north] = historicalMap.bounds;
  const lat = (south + north) / 2;
  const insideCamera = { center: { lat, lon: (west + east) / 2 }, zoom: 16 };
  const edgeCamera = { center: { lat, lon: west }, zoom: 15 };
  const outsideCamera = { center: { lat, lon: west - 0.006 }, zoom: 16 };
  const device = await openApp('/', { location: 'denied' });
  const { page } = device;

  await device.panMapTo(outsideCamera);
  const baseOutside = await captureArea(device, RIGHT_AREA);
  await device.panMapTo(edgeCamera);
  const baseBeyondEdge = await captureArea(device, LEFT_AREA);
  const baseWithinEdge = await captureArea(device, RIGHT_AREA);
  await device.panMapTo(insideCamera);
  const baseInside = await captureArea(device, LEFT_AREA);
  const measureChange = async (base: Uint8Array, area: typeof LEFT_AREA) =>
    calculateChangedShare(base, await captureArea(device, area));

  await page.getByRole('button', { name: 'Historical maps' }).click();
  await page.getByRole('radio', { name: historicalMap.title }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => measureChange(baseInside, LEFT_AREA)).toBeGreaterThan(0.6);
  await device.expectAccessible();

  await device.panMapTo(edgeCamera);
  await expect.poll(() => measureChange(baseWithinEdge, RIGHT_AREA)).toBeGreaterThan(0.6);
  await expect.poll(() => measureChange(baseBeyondEdge, LEFT_AREA)).toBeLessThan(0.01);

  await device.panMapTo(outsideCamera);
  await expect.poll(() => measureChange(baseOutside, RIGHT_AREA)).toBeLessThan(0.01);
  // The base map is visible: it has streets, not one plain colour.
  expect(new Set(baseOutside).size).toBeGreaterThan(10);

  await page.getByRole('button', { name: 'Go to the covered area' }).click();
  await expect(page.getByRole('slider', { name: /Opacity/ })).toBeVisible();
});

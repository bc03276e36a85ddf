import type { City, PlaceListItem } from '@/types/api';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

import { fetchJson, fetchPlaceByTitle } from './support/api';
import { expect, test } from './support/fixtures';

test('Nearby lists the adjacent place first, with its distance', async ({ openApp, api }) => {
  const place = await fetchPlaceByTitle(api, /Klapperfeld/);
  const device = await openApp('/nearby', { location: offsetCoordinate(place, 30, 0) });

  const firstRow = device.page.getByRole('button', { name: /\d\sm$/ }).first();
  await expect(firstRow).toContainText(place.title);
  const distanceText = await firstRow.getByText(/^\d+\sm$/).innerText();
  expect(Math.abs(parseInt(distanceText, 10) - 30)).toBeLessThanOrEqual(10);
  await device.expectAccessible();
});

test('without permission, the map shows the city centre', async ({ openApp, api }) => {
  const city = await fetchJson<City>(api, '/city');
  const device = await openApp('/', { location: 'denied' });
  await device.waitForMap();

  const camera = await device.readCamera();

  expect(camera && calculateDistanceM(camera.center, city.center)).toBeLessThan(1);
});

test('without permission, Nearby has a prompt that opens the settings', async ({ openApp }) => {
  const device = await openApp('/nearby', { location: 'denied' });

  await device.page.getByRole('button', { name: 'Open settings' }).click();

  await expect(device.page.getByText(/Allow location access to list/)).toBeVisible();
  expect((await device.readSimulator()).settingsOpenCount).toBe(1);
});

test('deselecting 1848/49 removes its pins and keeps the others', async ({ openApp }) => {
  const device = await openApp('/', { location: 'denied' });
  const { page } = device;
  const revolutionMarkers = page.getByRole('button', { name: /, 1848\/49$/ });
  const otherMarkers = page.getByRole('button', { name: /, NS era$/ });
  await revolutionMarkers.first().waitFor();

  await page.getByRole('checkbox', { name: '1848/49' }).click();

  await expect(revolutionMarkers).toHaveCount(0);
  // A cluster's label names no topic while it holds places of both.
  await expect(page.getByRole('button', { name: /^\d+ places$/ })).toHaveCount(0);
  await expect(otherMarkers).not.toHaveCount(0);
});

test('a search leads through the preview card to the place', async ({ openApp, api }) => {
  const place = await fetchPlaceByTitle(api, /Kaisersaal/);
  const device = await openApp('/');
  const { page } = device;

  await page.getByRole('button', { name: 'Search places and addresses' }).click();
  await page.getByRole('textbox').fill('kaisersaal roemer');
  await page.getByRole('dialog').getByText(place.title).first().click();
  await device.expectAccessible();
  await page.getByRole('button', { name: 'Read the story' }).click();

  await expect(page).toHaveURL(`/places/${place.id}`);
});

test('places that share a coordinate open as a list', async ({ openApp, api }) => {
  const places = await fetchJson<PlaceListItem[]>(api, '/places');
  const sites = places.filter(({ kind }) => kind === 'site');
  const [first, ...others] =
    sites
      .map((place) => sites.filter((other) => calculateDistanceM(place, other) === 0))
      .find((group) => group.length > 1) ?? [];
  if (!first) throw new Error('GET /places has no two sites at one coordinate');
  const device = await openApp('/', { location: 'denied' });
  await device.panMapTo({ center: first, zoom: 21 });

  const clusters = device.page.getByRole('button', { name: /^\d+ places/ });
  await expect(clusters).toHaveCount(1);
  await clusters.click();

  for (const { title } of [first, ...others]) {
    await expect(device.page.getByRole('dialog').getByText(title, { exact: true })).toBeVisible();
  }
});

test('a warm start shows the pins while the server is unreachable', async ({ openApp }) => {
  const device = await openApp('/');
  const markers = device.page.getByRole('button', { name: /, 1848\/49$/ });
  await markers.first().waitFor();
  await device.waitForMap();

  await device.goOffline();
  await device.launch('/');

  await expect(markers).not.toHaveCount(0);
  await expect(device.page.getByText(/You are offline/)).toBeVisible();
});

test('a list mounts no further rows while a place covers it', async ({ openApp }) => {
  const { page } = await openApp('/nearby');
  const distances = page.getByText(/^\d+\sm$/);

  await distances.first().click();
  await page.getByRole('button', { name: 'Navigate' }).waitFor();

  // The seed data has more than 40 places in range, and a screen holds about ten rows.
  expect(await distances.count()).toBeLessThan(25);
});

import type { Place } from '@/types/api';

import { fetchJson, fetchPlaceByTitle } from './support/api';
import { expect, test } from './support/fixtures';

const FIRST_START = { hasSeenWelcome: false, hasMapConsent: false };

test('a visitor without the map finds a place by topic and hears it', async ({ openApp }) => {
  const device = await openApp('/topics', { preferences: FIRST_START });
  const { page } = device;
  await device.expectAccessible();
  await page.getByRole('button', { name: 'Continue without the map' }).click();

  const topicCard = page.getByRole('button', { name: /Revolution 1848/ });
  await expect(topicCard).toBeVisible();
  await device.expectAccessible();
  await topicCard.click();

  await page.getByLabel('Filter by name or street').fill('kaisersaal');
  await expect(page.getByRole('heading', { name: '1 place' })).toBeVisible();
  await device.expectAccessible();
  await page.getByRole('button', { name: /Kaisersaal/ }).click();

  await page.getByRole('button', { name: 'Listen' }).click();
  await expect.poll(async () => (await device.readSimulator()).spokenTexts).not.toEqual([]);
  await device.expectAccessible();
});

test('a picture opens at full screen with its credit', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /Paulskirche/);
  const { media } = await fetchJson<Place>(api, `/places/${id}`);
  const device = await openApp(`/places/${id}`, { theme: 'dark' });
  await device.page.getByRole('button', { name: 'Enlarge picture 1' }).click();

  const viewer = device.page.getByRole('dialog');
  await expect(viewer).toContainText(String(media[0]?.credit));
  await device.expectAccessible();
  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();
});

test('a failed picture loads after Retry', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /Kaisersaal/);
  const device = await openApp('/account');
  const { page } = device;
  await page.route('**/media/**', (route) => route.abort());
  await device.launch(`/places/${id}`);
  await expect(page.getByText('The picture could not be loaded.').first()).toBeVisible();

  await page.unroute('**/media/**');
  const imageResponse = page.waitForResponse('**/media/**');
  await page.getByRole('button', { name: 'Retry' }).first().click();
  expect((await imageResponse).ok()).toBe(true);
  await expect(page.getByRole('button', { name: 'Enlarge picture 1' })).toBeVisible();
});

test('the chosen language applies to content and survives a restart', async ({ openApp }) => {
  const device = await openApp('/account');
  const { page } = device;
  await page.getByRole('button', { name: /Language/ }).click();
  await device.expectAccessible();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Konto', exact: true })).toBeVisible();
  await device.expectAccessible();

  await device.launch('/topics');
  await expect(page.getByRole('button', { name: /Nationalsozialismus/ })).toBeVisible();
});

test('the privacy notice is reachable before consent and names Yandex', async ({ openApp }) => {
  const device = await openApp('/', { preferences: FIRST_START });
  const { page } = device;
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(page.getByRole('heading', { name: 'The map from Yandex' })).toBeVisible();
  await device.expectAccessible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Continue with the map' })).toBeVisible();
});

test('a clip plays after one tap', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /^Paulskirche$/);
  const { page } = await openApp(`/places/${id}`);

  await page.getByRole('button', { name: 'Play the clip' }).click();

  const readPositionSec = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(readPositionSec).toBeGreaterThan(0);
});

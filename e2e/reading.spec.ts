import type { Place } from '@/types/api';

import { fetchJson, fetchPlaceByTitle } from './support/api';
import { expect, test } from './support/fixtures';

const FIRST_START = { hasSeenWelcome: false, hasMapConsent: false };

test('a visitor who declines the map reaches the topics', async ({ openApp }) => {
  const device = await openApp('/topics', { preferences: FIRST_START });

  await device.page.getByRole('button', { name: 'Continue without the map' }).click();

  await expect(device.page.getByRole('button', { name: /Revolution 1848/ })).toBeVisible();
  await device.expectAccessible();
});

test('a topic’s filter narrows its places', async ({ openApp, api }) => {
  const { topicId } = await fetchPlaceByTitle(api, /Kaisersaal/);
  const device = await openApp(`/topics/${topicId}`);
  const { page } = device;

  await page.getByLabel('Filter by name or street').fill('kaisersaal');

  await expect(page.getByRole('heading', { name: '1 place' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Kaisersaal/ })).toBeVisible();
  await device.expectAccessible();
});

test('Listen reads a place aloud', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /Kaisersaal/);
  const device = await openApp(`/places/${id}`);

  await device.page.getByRole('button', { name: 'Listen' }).click();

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
});

test('Close leaves the full-screen picture', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /Paulskirche/);
  const { page } = await openApp(`/places/${id}`);
  await page.getByRole('button', { name: 'Enlarge picture 1' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a failed picture loads after Retry', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /Kaisersaal/);
  const device = await openApp('/account');
  const { page } = device;
  await page.route('**/media/**', (route) => route.abort());
  await device.launch(`/places/${id}`);
  await page.getByText('The picture could not be loaded.').first().waitFor();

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
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('heading', { name: 'Konto', exact: true }).waitFor();

  await device.launch('/topics');

  await expect(page.getByRole('button', { name: /Nationalsozialismus/ })).toBeVisible();
  await device.expectAccessible();
});

test('the privacy notice is reachable before consent and names Yandex', async ({ openApp }) => {
  const device = await openApp('/', { preferences: FIRST_START });
  const { page } = device;
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(page.getByRole('heading', { name: 'The map from Yandex' })).toBeVisible();
  await device.expectAccessible();
});

test('going back from the privacy notice returns to the consent', async ({ openApp }) => {
  const { page } = await openApp('/', { preferences: FIRST_START });
  await page.getByRole('link', { name: 'Privacy notice' }).click();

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

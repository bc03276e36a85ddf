import type { Schemas } from '@/types/api';

import type { Device } from './support/Device';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchTheatresTour } from './support/tours';

const readAudio = async (device: Device) => (await device.readSimulator()).audio;

test('a signed-out visitor saves places and walks them, offline after a restart', async ({
  api,
  openApp,
}) => {
  const places = (await fetchTheatresTour(api)).stops.slice(0, 3).map(({ place }) => place);
  const [firstPlace] = places;
  if (!firstPlace) throw new Error('The tour has no stop');
  const device = await openApp('/tours', { location: firstPlace });
  const { page } = device;
  for (const place of places) {
    await page.evaluate((placeId) => window.router.push(`/places/${placeId}`), place.id);
    await pressButton(page, `Save ${place.title}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, '3 saved places');
  await page.getByRole('switch', { name: 'Start where I am' }).click();
  await pressButton(page, 'Walk these');
  await page.getByRole('button', { name: 'Start walk' }).waitFor();
  await device.simulate({ position: null });
  await device.launch('/tours');
  await page.getByRole('button', { name: 'A walk to your saved places' }).click();
  await pressButton(page, 'Start walk');
  await pressButton(page, 'Minimise the tour');
  await page.getByText('Works without a connection').waitFor();

  await device.goOffline();
  await device.launch('/tours');
  await page.getByRole('button', { name: 'A walk to your saved places' }).click();
  await pressButton(page, 'Resume');
  await device.moveTo(firstPlace);

  await expect
    .poll(() => readAudio(device))
    .toMatchObject({
      title: firstPlace.title,
      state: 'playing',
      uri: expect.stringMatching(/^blob:/),
    });
});

test('a suggested walk fits the time, and its first stop starts on arrival', async ({
  openApp,
}) => {
  const device = await openApp('/tours');
  const { page } = device;
  const suggestion = page.waitForResponse(
    (response) =>
      response.url().endsWith('/walks/suggestions') && response.request().method() === 'POST',
  );
  await pressButton(page, '40 min');
  const { walk }: Schemas['WalkSuggestion'] = await (await suggestion).json();
  const firstStop = walk?.stops[0];
  if (!firstStop) throw new Error('POST /walks/suggestions returned no walk');
  await page.getByRole('heading', { name: '40 minutes from here' }).waitFor();
  await device.expectAccessible();

  await pressButton(page, 'Start walk');
  await device.moveTo(firstStop.place);

  await expect(
    page.getByRole('button', { name: `Stop 1 of ${walk.stopCount} · You are here` }),
  ).toBeVisible();
  expect(walk.durationMin).toBeLessThanOrEqual(40);
});

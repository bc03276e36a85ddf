import type { APIRequestContext } from '@playwright/test';

import { offsetCoordinate } from '@/utils/geometry';

import type { Device } from './support/Device';
import { expect, test, type OpenApp } from './support/fixtures';
import { fetchTheatresTour } from './support/tours';

async function startTour({ page }: Device) {
  await page.getByRole('button', { name: 'Start tour' }).click();
  await page.getByRole('button', { name: 'Stop 1 of 7' }).waitFor();
}

async function expectPlaying(device: Device, title: string) {
  await expect
    .poll(async () => (await device.readSimulator()).audio)
    .toMatchObject({ title, state: 'playing' });
}

async function arriveAtSecondStop(api: APIRequestContext, openApp: OpenApp) {
  const tour = await fetchTheatresTour(api);
  const device = await openApp(`/tours/${tour.id}`, { location: null });
  await startTour(device);
  await device.moveTo(offsetCoordinate(tour.stops[1]!.place, 0, 25));
  await device.page.getByRole('button', { name: 'Stop 2 of 7' }).waitFor();
  return { tour, device };
}

test('arriving within 30 m of stop 2 plays it', async ({ api, openApp }) => {
  const { device } = await arriveAtSecondStop(api, openApp);

  await expectPlaying(device, 'Paulskirche');
});

test('arriving within 30 m of stop 2 marks it visited', async ({ api, openApp }) => {
  const { device } = await arriveAtSecondStop(api, openApp);

  await device.page.getByRole('button', { name: 'All stops' }).click();

  const stopList = device.page.getByRole('dialog');
  await expect(stopList.getByRole('button', { name: /Paulskirche/ })).toContainText('Visited');
});

test('progress survives a restart', async ({ api, openApp }) => {
  const { tour, device } = await arriveAtSecondStop(api, openApp);

  await device.launch(`/tours/${tour.id}`);
  await device.page.getByRole('button', { name: 'Resume' }).click();

  await expect(device.page.getByRole('button', { name: 'Stop 2 of 7' })).toBeVisible();
});

test('without location, Next leads through the tour to its closing screen', async ({
  api,
  openApp,
}) => {
  const tour = await fetchTheatresTour(api);
  const device = await openApp(`/tours/${tour.id}`, { location: 'denied' });
  await startTour(device);
  await device.page.getByRole('button', { name: 'Play', exact: true }).click();

  for (const { place } of tour.stops.slice(1)) {
    await device.page.getByRole('button', { name: 'Next stop' }).click();
    await expectPlaying(device, place.title);
  }
  await device.page.getByRole('button', { name: 'Finish the tour' }).click();

  await expect(device.page.getByText('You have visited 7 of 7 stops.').last()).toBeVisible();
});

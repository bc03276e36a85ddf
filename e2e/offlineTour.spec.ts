import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { fetchTheatresTour } from './support/tours';

async function downloadAndGoOffline(device: Device) {
  await device.page.getByRole('button', { name: /Download for offline/ }).click();
  await device.page.getByRole('button', { name: 'Downloaded' }).waitFor();
  await device.goOffline();
}

const countLocalPictures = ({ page }: Device) =>
  page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );

test('a downloaded tour shows its text and pictures in airplane mode', async ({ api, openApp }) => {
  const tour = await fetchTheatresTour(api);
  const device = await openApp(`/tours/${tour.id}`);
  const { page } = device;
  await downloadAndGoOffline(device);

  await device.launch('/tours');
  await page.getByRole('button', { name: tour.title }).click();

  await expect(page.getByText(tour.description)).toBeVisible();
  await expect(page.getByRole('img', { name: /Sketch of the route/ })).toBeVisible();
  await expect.poll(() => countLocalPictures(device)).toBeGreaterThan(0);
  await device.expectAccessible();
});

test('in airplane mode, Navigate shows "Needs a connection"', async ({ api, openApp }) => {
  const tour = await fetchTheatresTour(api);
  const device = await openApp(`/tours/${tour.id}`);
  await downloadAndGoOffline(device);

  await device.page.getByRole('button', { name: /^Navigate/ }).click();

  await expect(device.page.getByText('Needs a connection')).toBeVisible();
});

test('a downloaded tour plays its recordings in airplane mode', async ({ api, openApp }) => {
  const tour = await fetchTheatresTour(api);
  const [, secondStop] = tour.stops;
  if (!secondStop) throw new Error(`Tour ${tour.id} has fewer than 2 stops`);
  const device = await openApp(`/tours/${tour.id}`, { location: secondStop.place });
  await downloadAndGoOffline(device);
  await device.launch(`/tours/${tour.id}`);

  await device.page.getByRole('button', { name: 'Start tour' }).click();

  await expect
    .poll(async () => (await device.readSimulator()).audio)
    .toMatchObject({
      title: secondStop.place.title,
      state: 'playing',
      uri: expect.stringMatching(/^blob:/),
    });
  await expect
    .poll(async () => (await device.readSimulator()).audio?.positionSec)
    .toBeGreaterThan(0);
});

test("a downloaded tour's places open offline without an earlier visit", async ({
  api,
  openApp,
}) => {
  const tour = await fetchTheatresTour(api);
  const place = tour.stops.find((stop) => stop.place.thumbnailUrl)?.place;
  if (!place) throw new Error(`Tour ${tour.id} has no place with a picture`);
  const device = await openApp(`/tours/${tour.id}`);
  await downloadAndGoOffline(device);

  await device.launch(`/places/${place.id}`);

  await expect(device.page.getByText(place.body.slice(0, 60)).first()).toBeVisible();
  await expect.poll(() => countLocalPictures(device)).toBeGreaterThan(0);
});

test('the downloads screen lists a download offline', async ({ api, openApp }) => {
  const tour = await fetchTheatresTour(api);
  const device = await openApp(`/tours/${tour.id}`);
  await downloadAndGoOffline(device);

  await device.launch('/account');
  await device.page.getByRole('button', { name: /Downloads/ }).click();

  await expect(device.page.getByRole('button', { name: `Remove ${tour.title}` })).toBeVisible();
  await device.expectAccessible();
});

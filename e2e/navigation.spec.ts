import type { Response } from '@playwright/test';

import type { Route } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { offsetCoordinate } from '@/utils/geometry';
import { calculateDistanceToPolylineM } from '@/utils/polyline';

import { fetchPlaceByTitle } from './support/api';
import { expect, test } from './support/fixtures';

const isRouteResponse = (response: Response) =>
  response.url().endsWith('/route') && response.request().method() === 'POST';

/** A position 50 m from the nearest part of `route`. */
function findOffRoutePosition({ polyline }: Route): Coordinate {
  const position = polyline
    .flatMap((point) => [offsetCoordinate(point, 50, 0), offsetCoordinate(point, -50, 0)])
    .find((candidate) => calculateDistanceToPolylineM(candidate, polyline) > 49);
  if (!position) throw new Error('No position lies 50 m east or west of the route');
  return position;
}

test('50 m off the route, a new route is fetched and the instructions update', async ({
  api,
  openApp,
}) => {
  const place = await fetchPlaceByTitle(api, /Hauptwache/);
  const device = await openApp(`/places/${place.id}`);
  const { page } = device;
  const firstResponse = page.waitForResponse(isRouteResponse);
  await page.getByRole('button', { name: 'Navigate' }).click();
  const firstRoute: Route = await (await firstResponse).json();
  const maneuverCard = page.getByRole('button', { name: /Then: / });
  await maneuverCard.getByText(firstRoute.steps[1]?.instruction ?? 'no step').waitFor();

  const secondResponse = page.waitForResponse(isRouteResponse);
  const offRoutePosition = findOffRoutePosition(firstRoute);
  await device.moveTo(offRoutePosition);
  const response = await secondResponse;
  const newRoute: Route = await response.json();

  expect(response.request().postDataJSON().points[0]).toEqual(offRoutePosition);
  expect(newRoute.steps).not.toEqual(firstRoute.steps);
  await expect(maneuverCard).toContainText(newRoute.steps[1]?.instruction ?? 'no step');
  await expect
    .poll(async () => (await device.readSimulator()).spokenTexts)
    .toContain(newRoute.steps[0]?.spokenInstruction);
});

test('arriving ends the navigation and its location updates', async ({ api, openApp }) => {
  const place = await fetchPlaceByTitle(api, /Hauptwache/);
  const device = await openApp(`/navigation?placeId=${place.id}`);
  await device.page.getByRole('button', { name: 'End' }).waitFor();

  await device.moveTo(place);

  await expect(device.page.getByText('You have arrived')).toBeVisible();
  await expect.poll(async () => (await device.readSimulator()).hasBackgroundUpdates).toBe(false);
  await device.expectAccessible();
});

test('the arrival card leads to the place', async ({ api, openApp }) => {
  const place = await fetchPlaceByTitle(api, /Hauptwache/);
  const device = await openApp(`/navigation?placeId=${place.id}`);
  await device.page.getByRole('button', { name: 'End' }).waitFor();
  await device.moveTo(place);

  await device.page.getByRole('button', { name: 'Read about this place' }).click();

  await expect(device.page).toHaveURL(`/places/${place.id}`);
});

import { act, screen } from 'expo-router/testing-library';

import { getStopImage } from '@/hooks/map/markerImages';
import type { TestServiceOptions } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { HAUPTWACHE, KAISERSAAL, PAULSKIRCHE, TOUR } from '@/test/fixtures';
import { getMapProps } from '@/test/mapView';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import { offsetCoordinate } from '@/utils/geometry';

async function startTour(options?: TestServiceOptions) {
  const app = await renderApp(`/tours/${TOUR.id}`, options);
  await pressButton(/Start tour/);
  return app;
}

test('an arrival shows the stop and the distance to the next one', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(PAULSKIRCHE));
  expect(screen.getByText('Stop 2 of 3 · You are here')).toBeOnTheScreen();
  expect(screen.getByText('Next · 200 m')).toBeOnTheScreen();
});

test('a queued stop that the visitor has passed is labelled as visited', async () => {
  const { adapters } = await startTour();
  for (const position of [KAISERSAAL, PAULSKIRCHE, offsetCoordinate(PAULSKIRCHE, 100, 0)]) {
    await act(() => adapters.location.emitFix(position));
  }
  expect(screen.getByText('Next · Visited')).toBeOnTheScreen();
});

test('the current marker of a remembrance tour is muted at an ordinary stop too', async () => {
  const tour = { ...TOUR, isSensitive: true };
  await startTour({ mockApi: (api) => api.onGet(`/tours/${TOUR.id}`).reply(200, tour) });
  const [marker] = getMapProps().markers;
  expect(marker?.image).toEqual(getStopImage(1, 'remembrance'));
});

test('without permission, Next visits and plays the next stop', async () => {
  const adapters = createFakeAdapters();
  adapters.location.state.permission = 'denied';
  await startTour({ adapters });
  await pressButton('Next stop');
  expect(screen.getByText('Stop 2 of 3 · Visited')).toBeOnTheScreen();
  expect(adapters.audio.playedTracks).toMatchObject([{ title: 'Paulskirche' }]);
});

test('with an approximate location, the notice asks for the precise one', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix({ ...KAISERSAAL, accuracyM: 2000 }));
  expect(screen.getByText(/Your location is only approximate/)).toBeOnTheScreen();
});

test('with an approximate location, Next visits the next stop', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix({ ...KAISERSAAL, accuracyM: 2000 }));
  await pressButton('Next stop');
  expect(screen.getByText('Stop 2 of 3 · Visited')).toBeOnTheScreen();
});

test('a running tour that was deleted ends with "Tour not found"', async () => {
  const { api, services } = await startTour();
  api.onGet(`/tours/${TOUR.id}`).reply(404, createErrorBody('tour_not_found'));
  await act(() => services.queryClient.invalidateQueries());
  expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
  expect(services.tourRun.store.getState().tour).toBeNull();
});

test("the mini player follows the owner's edit of the running tour", async () => {
  const { api, services } = await renderApp('/topics');
  api.onGet(`/tours/${TOUR.id}`).reply(200, { ...TOUR, stops: TOUR.stops.slice(1) });
  await act(() => services.tourRun.start(TOUR));
  expect(await screen.findByLabelText('Open the running tour: Paulskirche')).toBeOnTheScreen();
});

test('the forward button seeks 15 seconds', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(KAISERSAAL));
  await pressButton('Forward 15 seconds');
  expect(adapters.audio.getStatus().positionSec).toBe(15);
});

test('a failed track can be retried', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(KAISERSAAL));
  act(() => adapters.audio.emitStatus({ state: 'failed' }));
  await pressButton('Retry');
  expect(adapters.audio.playedTracks).toHaveLength(2);
});

test('the stop card opens the transcript', async () => {
  await startTour();
  await pressButton(/Read the transcript/);
  expect(screen.getByText('Transcript of Kaisersaal.')).toBeOnTheScreen();
});

test('finishing shows the closing screen', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(HAUPTWACHE));
  await pressButton(/Finish the tour/);
  expect(await screen.findByText(/You have visited 1 of 3 stops/)).toBeOnTheScreen();
});

test('a tour that was ended early offers Resume', async () => {
  await startTour();
  await pressButton('All stops');
  await pressButton('End the tour');
  expect(await screen.findByRole('button', { name: /Resume/ })).toBeOnTheScreen();
});

test('the mini player shows the running tour on another tab', async () => {
  const { services } = await renderApp('/topics');
  await act(() => services.tourRun.start(TOUR));
  expect(screen.getByLabelText('Open the running tour: Kaisersaal')).toBeOnTheScreen();
});

import { act, screen } from 'expo-router/testing-library';

import { getStopImage } from '@/hooks/map/markerImages';
import { IDLE_TIMEOUT_MS } from '@/services/location/createLocationTracker';
import { flushPromises, type TestServiceOptions } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import {
  createMedia,
  createTour,
  HAUPTWACHE,
  KAISERSAAL,
  PAULSKIRCHE,
  TOUR,
} from '@/test/fixtures';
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

test('a queued stop that the visitor has passed is labelled as waiting', async () => {
  const { adapters } = await startTour();
  for (const position of [KAISERSAAL, PAULSKIRCHE, offsetCoordinate(PAULSKIRCHE, 100, 0)]) {
    await act(() => adapters.location.emitFix(position));
  }
  expect(screen.getByText('Next · Waiting to play')).toBeOnTheScreen();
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

test('a running tour that was deleted can be finished', async () => {
  const { api, services } = await startTour();
  api.onGet(`/tours/${TOUR.id}`).reply(404, createErrorBody('tour_not_found'));
  await act(() => services.queryClient.invalidateQueries());

  await pressButton('Finish the tour');
  await pressButton('Finish anyway');

  expect(await screen.findByText(/You have visited 0 of 3 stops/)).toBeOnTheScreen();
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

test('a stop whose recording and speech both failed can be retried', async () => {
  const { adapters } = await startTour();
  adapters.audio.state.trackOutcomes.push('fails', 'fails');
  adapters.speech.state.engine = 'failing';
  await act(() => adapters.location.emitFix(KAISERSAAL).then(flushPromises));
  await pressButton('Retry');
  expect(adapters.audio.getStatus().state).toBe('playing');
});

test('with a weak signal, "I am here" plays the stop', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix({ ...KAISERSAAL, accuracyM: 65 }));
  expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  await pressButton('I am here');
  expect(adapters.audio.playedTracks).toMatchObject([{ title: 'Kaisersaal' }]);
});

test('without permission, reading each transcript and pressing Next visits every stop', async () => {
  const adapters = createFakeAdapters();
  adapters.location.state.permission = 'denied';
  await startTour({ adapters, preferences: { isAutoplayEnabled: false } });
  for (const buttonName of ['Next stop', 'Next stop', /Finish the tour/]) {
    await pressButton(/Read the transcript/);
    await pressButton('Close');
    await pressButton(buttonName);
  }
  expect(await screen.findByText(/You have visited 3 of 3 stops/)).toBeOnTheScreen();
});

test('an arrival leaves the open transcript in place', async () => {
  const { adapters } = await startTour();
  await pressButton(/Read the transcript/);
  await act(() => adapters.location.emitFix(PAULSKIRCHE));
  expect(screen.getByText('Transcript of Kaisersaal.')).toBeOnTheScreen();
});

test('the stop list marks a stop that was paused and left', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(KAISERSAAL));
  await pressButton('Pause');
  await act(() => adapters.location.emitFix(PAULSKIRCHE));
  act(() => adapters.audio.finishTrack());
  await pressButton('All stops');
  expect(screen.getByText(/not heard to the end/)).toBeOnTheScreen();
});

describe('a stop with a picture', () => {
  async function arriveAtPicture() {
    const media = [createMedia({ id: 'picture', caption: 'The hall' })];
    const tour = createTour([{ ...KAISERSAAL, media }, PAULSKIRCHE]);
    const app = await startTour({
      mockApi: (api) => api.onGet(`/tours/${TOUR.id}`).reply(200, tour),
    });
    await act(() => app.adapters.location.emitFix(KAISERSAAL));
    expect(screen.getByText('The hall')).toBeOnTheScreen();
    return app;
  }

  test('shows it until the narration ends', async () => {
    const { adapters } = await arriveAtPicture();
    act(() => adapters.audio.finishTrack());
    expect(screen.queryByText('The hall')).toBeNull();
  });

  test('can be switched to the map', async () => {
    await arriveAtPicture();
    await pressButton('Show the map');
    expect(screen.queryByText('The hall')).toBeNull();
  });
});

test('the stop card opens the transcript', async () => {
  await startTour();
  await pressButton(/Read the transcript/);
  expect(screen.getByText('Transcript of Kaisersaal.')).toBeOnTheScreen();
});

test('finishing with open stops asks first, and the closing screen marks them', async () => {
  const { adapters } = await startTour();
  await act(() => adapters.location.emitFix(HAUPTWACHE));
  await pressButton(/Finish the tour/);
  expect(screen.getByText(/2 stops are still open/)).toBeOnTheScreen();
  await pressButton('Finish anyway');
  expect(await screen.findByText(/You have visited 1 of 3 stops/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Missed/)).toHaveLength(2);
});

test('finishing asks first while the stop on the card waits to play', async () => {
  const { adapters } = await startTour();
  await act(adapters.audio.disconnectHeadphones);
  await act(() => adapters.location.emitFix(KAISERSAAL));
  await pressButton(/Finish the tour/);
  expect(screen.getByText(/3 stops are still open/)).toBeOnTheScreen();
});

test('starting again clears the progress only after a confirmation', async () => {
  const { adapters, services } = await renderApp(`/tours/${TOUR.id}`);
  await act(() => services.tourRun.start(TOUR));
  await act(() => adapters.location.emitFix(KAISERSAAL));
  const getVisitedStopIds = () => services.tourRun.store.getState().run?.progress.visitedStopIds;
  await pressButton('Start again');
  expect(getVisitedStopIds()).toEqual(['stop-1']);
  await pressButton('Clear and start again');
  expect(getVisitedStopIds()).toEqual([]);
});

test('a tour that was ended early offers Resume', async () => {
  await startTour();
  await pressButton('All stops');
  await pressButton('End the tour');
  expect(await screen.findByRole('button', { name: /Resume/ })).toBeOnTheScreen();
});

describe('the mini player', () => {
  async function startTourOnAnotherTab() {
    const { adapters, services } = await renderApp('/topics');
    await act(() => services.tourRun.start(TOUR));
    return adapters;
  }

  test('shows the running tour', async () => {
    await startTourOnAnotherTab();
    expect(screen.getByLabelText('Open the running tour: Kaisersaal')).toBeOnTheScreen();
  });

  test('names the stop that waits after a pause from outside the app', async () => {
    const { audio, location } = await startTourOnAnotherTab();
    await act(() => location.emitFix(KAISERSAAL));
    await act(audio.pauseExternally);
    await act(() => location.emitFix(PAULSKIRCHE));
    expect(screen.getByText('Stop 2 is waiting')).toBeOnTheScreen();
  });

  test('reports that GPS has stopped', async () => {
    const { location } = await startTourOnAnotherTab();
    for (const timestampMs of [Date.now(), Date.now() + IDLE_TIMEOUT_MS]) {
      await act(() => location.emitFix({ ...KAISERSAAL, timestampMs }));
    }
    expect(screen.getByText('GPS has stopped')).toBeOnTheScreen();
  });
});

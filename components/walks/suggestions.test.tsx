import { act, fireEvent, screen } from 'expo-router/testing-library';

import { WALK_START_IMAGE } from '@/hooks/map/markerImages';
import { settleQueries } from '@/test/connectivity';
import { deferReply } from '@/test/deferReply';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, HAUPTWACHE, KAISERSAAL, PAULSKIRCHE, SYNAGOGUE } from '@/test/fixtures';
import { getMapProps } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import { createWalkResponse, listWalkRequests, mockWalks, WALK_START } from '@/test/walkFixtures';

async function suggestWalk({ position = WALK_START, mockApi = mockWalks } = {}) {
  const app = await renderApp('/tours', { mockApi });
  await act(() => app.adapters.location.emitFix(position));
  await pressButton('40 min');
  await settleQueries();
  return app;
}

describe('A suggested walk', () => {
  test("starts at the visitor's position and opens on the tour screen", async () => {
    const { api } = await suggestWalk();

    expect(await screen.findByRole('heading', { name: '40 minutes from here' })).toBeOnTheScreen();
    expect(listWalkRequests(api)).toMatchObject([{ durationMin: 40, startPosition: WALK_START }]);
  });

  test('marks its start with the neutral pin, which also suits a remembrance walk', async () => {
    await suggestWalk();
    await screen.findByTestId('map');

    const marker = getMapProps().markers.find(({ id }) => id === 'start');
    expect(marker).toMatchObject({ ...WALK_START, image: WALK_START_IMAGE });
  });

  test('starts at a chosen point when location is denied', async () => {
    const adapters = createFakeAdapters();
    Object.assign(adapters.location.state, { permission: 'denied', promptAnswer: 'denied' });
    const { api } = await renderApp('/walks/new?durationMin=20', { adapters, mockApi: mockWalks });

    await pressButton(/The city centre/);

    expect(await screen.findByText('A walk of 20 minutes')).toBeOnTheScreen();
    expect(listWalkRequests(api)).toMatchObject([{ startPosition: CITY_CENTER }]);
  });

  test('never sends a position outside the city', async () => {
    const { api } = await suggestWalk({ position: { lat: 52.52, lon: 13.4 } });

    expect(await screen.findByText('You are outside the city.')).toBeOnTheScreen();
    expect(listWalkRequests(api)).toEqual([]);
  });

  test('offers the nearest area where too little is in reach', async () => {
    const nearestArea = { position: CITY_CENTER, distanceM: 2300, title: 'Römer', address: null };
    const { api } = await suggestWalk({
      mockApi: (mock) => mock.onPost('/walks/suggestions').reply(200, { walk: null, nearestArea }),
    });
    await screen.findByText(/around Römer, 2.3.km away/);
    mockWalks(api);

    await pressButton('Start there');

    await screen.findByRole('button', { name: /Start walk/ });
    expect(listWalkRequests(api).at(-1)).toMatchObject({ startPosition: CITY_CENTER });
  });

  test('uses the active filter', async () => {
    const preferences = { hiddenTopicIds: [SYNAGOGUE.topicId] };
    const path = '/walks/new?durationMin=20&start=choose';
    const { api } = await renderApp(path, { preferences, mockApi: mockWalks });

    await pressButton(/The city centre/);

    await screen.findByRole('button', { name: /Start walk/ });
    expect(listWalkRequests(api)).toMatchObject([{ filter: { topicIds: [KAISERSAAL.topicId] } }]);
  });

  test('offers to reset a filter that hides every place', async () => {
    const preferences = { hiddenTopicIds: [SYNAGOGUE.topicId, KAISERSAAL.topicId] };
    await renderApp('/walks/new?durationMin=20&start=choose', { preferences, mockApi: mockWalks });
    await pressButton(/The city centre/);

    await pressButton('Reset the filter');

    expect(await screen.findByRole('button', { name: /Start walk/ })).toBeOnTheScreen();
  });

  test('as a round trip, gives directions back to its start after the last stop', async () => {
    const { adapters, api } = await suggestWalk();
    const walk = { ...createWalkResponse([KAISERSAAL, PAULSKIRCHE], WALK_START), distanceM: 600 };
    api.onPost('/walks/suggestions').reply(200, { walk, nearestArea: null });
    fireEvent.press(await screen.findByRole('switch', { name: 'End where I start' }));
    await settleQueries();
    await pressButton(/Start walk/);
    await act(() => adapters.location.emitFix(KAISERSAAL));
    await act(() => adapters.location.emitFix(PAULSKIRCHE));

    await pressButton('Directions back');
    await settleQueries();

    const routeRequest = api.history.post.find(({ url }) => url === '/route');
    expect(JSON.parse(routeRequest?.data).points.at(-1)).toEqual(WALK_START);
  });

  test('"Another" names the places that were already suggested', async () => {
    const { api } = await suggestWalk();
    const walk = createWalkResponse([SYNAGOGUE, KAISERSAAL], WALK_START);
    api.onPost('/walks/suggestions').reply(200, { walk, nearestArea: null });

    await pressButton(/Another/);

    expect(await screen.findByText(SYNAGOGUE.title)).toBeOnTheScreen();
    expect(listWalkRequests(api).at(-1)).toMatchObject({
      previousPlaceIds: [KAISERSAAL.id, PAULSKIRCHE.id, HAUPTWACHE.id],
    });
  });

  test('"Another" says so when it finds no other place', async () => {
    await suggestWalk();

    await pressButton(/Another/);

    expect(await screen.findByText(/No other places are in reach/)).toBeOnTheScreen();
  });

  test('is suggested again as a round trip, so that it still fits the time', async () => {
    const { api } = await suggestWalk();

    fireEvent.press(await screen.findByRole('switch', { name: 'End where I start' }));
    await settleQueries();

    expect(listWalkRequests(api).at(-1)).toMatchObject({ durationMin: 40, isRoundTrip: true });
    expect(screen.getByRole('switch', { name: 'End where I start' })).toBeChecked();
  });

  test('keeps its order when a stop is removed, down to two stops', async () => {
    const { api } = await suggestWalk();

    await pressButton('Remove Paulskirche from the walk');
    await settleQueries();

    expect(listWalkRequests(api).at(-1)).toMatchObject({
      placeIds: [KAISERSAAL.id, HAUPTWACHE.id],
      keepsOrder: true,
    });
    expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull();
  });

  test('is unchanged after a failed edit', async () => {
    const { api } = await suggestWalk();
    api.onPost('/walks').networkError();

    await pressButton('Remove Paulskirche from the walk');
    await settleQueries();

    expect(screen.getByText('Paulskirche')).toBeOnTheScreen();
  });

  test('cannot be started while an edit is under way', async () => {
    const { api } = await suggestWalk();
    deferReply(api.onPost('/walks'));

    await pressButton('Remove Paulskirche from the walk');
    await settleQueries();

    expect(screen.getByRole('button', { name: /Start walk/ })).toBeDisabled();
  });

  test('is shared as its place IDs, without its start', async () => {
    const { adapters } = await suggestWalk();

    await pressButton('Share');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'A walk with Stadtspur: https://api.example.org/w?places=place-1,place-2,place-3',
    );
  });
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList, ScrollView } from 'react-native';

import { restartOffline, settleQueries } from '@/test/connectivity';
import { API_BASE_URL } from '@/test/createTestServices';
import { deferReply } from '@/test/deferReply';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { HAUPTWACHE, KAISERSAAL, PAULSKIRCHE } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import {
  createWalkResponse,
  listWalkRequests,
  mockWalks,
  SUGGESTED_PLACES,
  WALK_START,
} from '@/test/walkFixtures';

const LINK_PATH = '/w?places=place-1,place-2,place-3';
const MEDIA_URLS = createWalkResponse(SUGGESTED_PLACES).mediaUrls;

// The tour editor's dragging needs a native tag, which the mocked ScrollView lacks.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

describe('Saved places', () => {
  async function openSavedPlaces(placeIds: string[]) {
    const app = await renderApp('/saved-places', { mockApi: mockWalks });
    act(() => app.services.savedPlaceStore.setState({ placeIds }));
    await settleQueries();
    return app;
  }

  test('a bookmarked place is listed after a restart without a connection', async () => {
    const { adapters } = await renderApp(`/places/${PAULSKIRCHE.id}`);
    await pressButton('Save Paulskirche');
    await restartOffline('/tours', adapters);

    await pressButton(/1 saved place/);

    expect(await screen.findByText('Paulskirche')).toBeOnTheScreen();
  });

  test('a bookmark that could not be stored is reported', async () => {
    const { adapters } = await renderApp(`/places/${PAULSKIRCHE.id}`);
    jest.spyOn(adapters.keyValue, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await pressButton('Save Paulskirche');

    expect(await screen.findByText(/could not be stored/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved\./)).toBeNull();
  });

  test('the first row is not anchored, which would hide a newer bookmark above it', async () => {
    await openSavedPlaces([KAISERSAAL.id]);
    await screen.findByText(KAISERSAAL.title);

    expect(screen.UNSAFE_getByType(FlatList).props.maintainVisibleContentPosition).toEqual({
      disabled: true,
    });
  });

  test('one place cannot be walked, and unpublished ones do not count', async () => {
    await openSavedPlaces([KAISERSAAL.id, 'unpublished']);

    expect(await screen.findByRole('button', { name: /Walk these/ })).toBeDisabled();
  });

  test('"Walk these" asks for the shortest order and sends no position', async () => {
    const { api } = await openSavedPlaces([HAUPTWACHE.id, KAISERSAAL.id]);

    await pressButton(/Walk these/);

    await screen.findByRole('button', { name: /Start walk/ });
    expect(listWalkRequests(api)).toEqual([
      { placeIds: [HAUPTWACHE.id, KAISERSAAL.id], isRoundTrip: false, keepsOrder: false },
    ]);
  });

  test('a late walk does not replace the screen that the user has moved to', async () => {
    const { api, getPathname } = await openSavedPlaces([HAUPTWACHE.id, KAISERSAAL.id]);
    const sendReply = deferReply(api.onPost('/walks'));
    await pressButton(/Walk these/);
    act(() => router.push(`/places/${PAULSKIRCHE.id}`));

    await sendReply(200, createWalkResponse([HAUPTWACHE, KAISERSAAL]));
    await settleQueries();

    expect(getPathname()).toBe(`/places/${PAULSKIRCHE.id}`);
  });

  test('"Start where I am" waits for a position', async () => {
    const { adapters, api } = await openSavedPlaces([HAUPTWACHE.id, KAISERSAAL.id]);
    fireEvent.press(await screen.findByRole('switch', { name: 'Start where I am' }));
    await pressButton(/Walk these/);

    await act(() => adapters.location.emitFix(WALK_START));

    await screen.findByRole('button', { name: /Start walk/ });
    expect(listWalkRequests(api)).toMatchObject([{ startPosition: WALK_START }]);
  });
});

describe("A walk's link", () => {
  test('opens the places in its order, and counts those that are unpublished', async () => {
    const { api } = await renderApp('/w?places=place-3,gone,place-1', { mockApi: mockWalks });

    expect(await screen.findByText(/1 place is no longer published/)).toBeOnTheScreen();
    expect(listWalkRequests(api)).toMatchObject([
      { placeIds: ['place-3', 'gone', 'place-1'], keepsOrder: true },
    ]);
  });

  test('that is cut off says so', async () => {
    await renderApp('/w?places=pla', {
      mockApi: (api) => api.onPost('/walks').reply(400, createErrorBody('validation_failed')),
    });

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  });

  test("can be turned into the visitor's own tour", async () => {
    const { getPathname } = await renderAsRole('educator', LINK_PATH, mockWalks);

    await pressButton(/Make it my own tour/);

    expect(await screen.findByDisplayValue('A shared walk')).toBeOnTheScreen();
    expect(getPathname()).toMatch(/^\/my-tours\//);
  });
});

describe('A walk on the phone', () => {
  async function startWalk(availableUrls = MEDIA_URLS) {
    const adapters = createFakeAdapters();
    for (const url of availableUrls) adapters.files.archivesByUrl.set(API_BASE_URL + url, {});
    const app = await renderApp(LINK_PATH, { adapters, mockApi: mockWalks });
    await pressButton(/Start walk/);
    await settleQueries();
    return app;
  }

  test('is listed under Tours after a restart, before it is started', async () => {
    const { adapters } = await renderApp(LINK_PATH, { mockApi: mockWalks });
    await screen.findByRole('button', { name: /Start walk/ });

    await restartOffline('/tours', adapters);

    expect(screen.getByRole('button', { name: /A shared walk/ })).toBeOnTheScreen();
  });

  test('plays its recordings from the phone after a restart without a connection', async () => {
    const { adapters } = await startWalk();
    const { services } = await restartOffline('/tours', adapters);
    await pressButton(/A shared walk/);
    await pressButton(/Resume/);

    await act(() => adapters.location.emitFix(KAISERSAAL));

    expect(services.narration.store.getState().item?.audioUri).toMatch(/^file:.*walk-media/);
  });

  test('says when a file is missing, and fetches it on Retry', async () => {
    const { adapters } = await startWalk(MEDIA_URLS.slice(1));
    await screen.findByText(/not on this phone yet/);
    adapters.files.archivesByUrl.set(API_BASE_URL + MEDIA_URLS[0], {});

    await pressButton('Retry');
    await settleQueries();

    expect(screen.queryByText(/not on this phone yet/)).toBeNull();
  });

  test('is never requested from the server as a tour', async () => {
    const { api } = await startWalk();

    expect(api.history.get.filter(({ url }) => url?.includes('walk'))).toEqual([]);
  });

  test('stays while it is started, whereas a new walk replaces an unstarted one', async () => {
    const { services } = await startWalk();
    const [startedWalk] = services.walks.store.getState().walks;
    const createWalk = (title: string) =>
      services.walks.createFromPlaces({ ...startedWalk!.plan, title }, ['place-1', 'place-2']);

    await act(() => createWalk('Second'));
    await act(() => createWalk('Third'));

    const titles = services.walks.store.getState().walks.map(({ tour }) => tour.title);
    expect(titles).toEqual(['Third', 'A shared walk']);
  });

  test('loses a place that was withdrawn', async () => {
    const { services } = await startWalk();

    act(() => services.tourLibrary.revalidateToursAtPlace(PAULSKIRCHE.id));
    await settleQueries();

    const stops = services.tourRun.store.getState().run?.tour.stops;
    expect(stops?.map(({ place }) => place.id)).toEqual([KAISERSAAL.id, HAUPTWACHE.id]);
  });

  test('leaves no file and no progress when it is deleted', async () => {
    const { adapters, services } = await startWalk();
    await pressButton('Minimise the tour');
    await act(services.tourRun.stop);

    await pressButton(/Delete this walk/);
    await pressButton('Delete');
    await settleQueries();

    expect(await adapters.files.listDirectory('walk-media')).toEqual([]);
    expect(services.tourRun.progressStore.getState().progressByTourId).toEqual({});
  });
});

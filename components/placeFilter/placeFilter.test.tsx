import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, PAULSKIRCHE, KAISERSAAL, REVOLUTION_TOPIC } from '@/test/fixtures';
import { getMapProps } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import type { TestServiceOptions } from '@/test/createTestServices';
import { createPreferencesStore } from '@/store/preferencesStore';

const STORY = {
  ...PAULSKIRCHE,
  features: {
    readingTimeMin: 3,
    imageCount: 2,
    hasAudio: true,
    hasVideo: false,
    hasEasyLanguage: false,
  },
};

const renderPlaces = (path: string, options?: TestServiceOptions) =>
  renderApp(path, {
    ...options,
    mockApi: (api) => void api.onGet('/places').reply(200, [KAISERSAAL, STORY]),
  });

const listMarkerIds = () => getMapProps().markers.map(({ id }) => id);

async function requireStory(): Promise<void> {
  await pressButton('Filter');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'A story · 1' }));
  await pressButton('Show 1 place');
}

it('narrows the pins', async () => {
  await renderPlaces('/');
  await requireStory();
  expect(listMarkerIds()).toEqual([STORY.id]);
});

it('shows that it is active', async () => {
  await renderPlaces('/');
  await requireStory();
  expect(screen.getByRole('button', { name: 'Filter, 1 active' })).toBeOnTheScreen();
});

it('applies the map’s filter to Nearby', async () => {
  const { adapters } = await renderPlaces('/');
  await requireStory();
  await act(async () => router.navigate('/nearby'));
  await act(() => adapters.location.emitFix(CITY_CENTER));
  expect(await screen.findByText(/^1 place within/)).toBeOnTheScreen();
});

it('survives a restart', async () => {
  const adapters = createFakeAdapters();
  await renderPlaces('/', { adapters });
  await requireStory();
  const store = createPreferencesStore(adapters.keyValue);
  await store.hydration;
  expect(store.getState().requiredFeatures).toEqual(['story']);
});

it('offers a reset when nothing matches', async () => {
  await renderPlaces('/', { preferences: { hiddenTopicIds: [REVOLUTION_TOPIC.id] } });
  await pressButton('Reset the filter');
  expect(listMarkerIds()).toHaveLength(2);
});

it('says in a row what the place offers', async () => {
  await renderPlaces(`/topics/${REVOLUTION_TOPIC.id}`);
  expect(await screen.findByLabelText(/^3\smin read, 2 pictures, Audio$/)).toBeOnTheScreen();
});

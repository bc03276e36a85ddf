import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, createPlace, NATIONAL_SOCIALISM_TOPIC } from '@/test/fixtures';
import { getMapProps, panMapTo } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import type { TestServiceOptions } from '@/test/createTestServices';
import type { Place, SearchHit } from '@/types/api';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

const CHURCH = createPlace({
  id: 'church',
  title: 'Church',
  ...offsetCoordinate(CITY_CENTER, 0, 200),
});
const MEMORIAL = createPlace({
  id: 'memorial',
  title: 'Memorial',
  topicId: NATIONAL_SOCIALISM_TOPIC.id,
  category: 'persecuted',
  ...offsetCoordinate(CITY_CENTER, 0, -200),
});
const ADDRESS_HIT: SearchHit = {
  kind: 'address',
  title: 'Berliner Straße 27',
  subtitle: null,
  placeId: null,
  ...CITY_CENTER,
};
const CHURCH_HIT: SearchHit = {
  ...ADDRESS_HIT,
  kind: 'place',
  title: CHURCH.title,
  placeId: CHURCH.id,
};
const MAINZ = { lat: 49.99, lon: 8.27 };

async function renderMap({
  places = [CHURCH, MEMORIAL],
  path = '/',
  ...options
}: TestServiceOptions & { places?: Place[]; path?: string } = {}) {
  const app = await renderApp(path, {
    ...options,
    mockApi(api) {
      api.onGet('/places').reply(200, places);
      for (const place of places) api.onGet(`/places/${place.id}`).reply(200, place);
      api
        .onGet('/search')
        .reply(({ params }) => [200, params.q === 'ber' ? [ADDRESS_HIT, CHURCH_HIT] : []]);
    },
  });
  return {
    ...app,
    getLastCenter: () =>
      app.adapters.map.moveCamera.mock.lastCall?.[0].center ?? getMapProps().initialCamera.center,
  };
}

async function searchFor(text: string): Promise<void> {
  await pressButton(/^Search places/);
  fireEvent.changeText(screen.getByPlaceholderText(/^Search places/), text);
}

describe('pins', () => {
  it('opens a preview card that leads to the place', async () => {
    const { getPathname } = await renderMap();
    await pressButton('Church, 1848/49');
    expect(await screen.findByText(CHURCH.summary)).toBeOnTheScreen();
    await pressButton('Read the story');
    expect(getPathname()).toBe('/places/church');
  });

  it('closes the preview card on Android’s back button', async () => {
    const { adapters } = await renderMap();
    await pressButton('Church, 1848/49');
    act(() => adapters.system.pressBackButton());
    expect(screen.queryByRole('heading', { name: 'Church' })).toBeNull();
  });

  it('draws a selected persecution site without the gold ring', async () => {
    await renderMap();
    await pressButton('Memorial, NS era');
    const marker = getMapProps().markers.find(({ id }) => id === MEMORIAL.id);
    expect(marker?.image).toEqual({ uri: NATIONAL_SOCIALISM_TOPIC.markers.selectedSensitivePin });
  });

  it('removes the pins of a deselected topic, the selected one included', async () => {
    await renderMap();
    await pressButton('Church, 1848/49');
    fireEvent.press(screen.getByRole('checkbox', { name: '1848/49' }));
    expect(getMapProps().markers.map(({ id }) => id)).toEqual([MEMORIAL.id]);
  });

  it('lists five places that share a coordinate', async () => {
    await renderMap({
      places: [1, 2, 3, 4, 5].map((id) => createPlace({ id: `${id}`, title: `Resident ${id}` })),
    });
    await pressButton('5 places, 1848/49');
    expect(screen.getAllByText(/^Resident \d$/)).toHaveLength(5);
  });

  it('draws the cluster of a selected place beside its pin', async () => {
    const places = [1, 2].map((id) => createPlace({ id: `${id}`, title: `Resident ${id}` }));
    await renderMap({ places, path: '/?placeId=1' });
    await screen.findByRole('heading', { name: 'Resident 1' });
    panMapTo({ center: CITY_CENTER, zoom: 18 });
    const cluster = getMapProps().markers.find(({ id }) => id.startsWith('cluster'));
    // 42 points at this zoom and latitude.
    expect(calculateDistanceM(cluster ?? CITY_CENTER, CITY_CENTER)).toBeCloseTo(16, 0);
  });

  it('selects the place of a link', async () => {
    await renderMap({ path: '/?placeId=memorial' });
    expect(await screen.findByRole('heading', { name: 'Memorial' })).toBeOnTheScreen();
  });

  it('passes a tap on the user’s dot to the pin underneath', async () => {
    const { adapters } = await renderMap();
    await screen.findByTestId('map');
    await act(() => adapters.location.emitFix(CHURCH));
    await pressButton('Your position');
    expect(screen.getByRole('heading', { name: 'Church' })).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('centres on the user after Near me', async () => {
    const { adapters, getLastCenter } = await renderMap();
    await screen.findByTestId('map');
    panMapTo({ center: CITY_CENTER, zoom: 13 });
    await pressButton('Near me');
    await act(() => adapters.location.emitFix(MEMORIAL));
    expect(calculateDistanceM(getLastCenter(), MEMORIAL)).toBeLessThan(60);
  });

  it('leaves the camera alone when the first fix arrives after a pan', async () => {
    const { adapters } = await renderMap();
    await screen.findByTestId('map');
    panMapTo({ center: CITY_CENTER, zoom: 13 });
    await act(() => adapters.location.emitFix(MEMORIAL));
    expect(adapters.map.moveCamera).not.toHaveBeenCalled();
  });

  it('shows a visitor outside the city the centre with the reason', async () => {
    const { adapters, getLastCenter } = await renderMap();
    await screen.findByTestId('map');
    await act(() => adapters.location.emitFix(MAINZ));
    expect(screen.getByText(/outside Frankfurt am Main/)).toBeOnTheScreen();
    expect(calculateDistanceM(getLastCenter(), CITY_CENTER)).toBeLessThan(120);
  });

  it('offers the settings when Near me is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.location.state.permission = 'denied';
    await renderMap({ adapters });
    await pressButton('Near me');
    await pressButton('Open settings');
    expect(adapters.location.openSettings).toHaveBeenCalled();
  });
});

describe('search', () => {
  it('marks a found address on the map', async () => {
    await renderMap();
    await searchFor('ber');
    await pressButton(/Berliner Straße 27/);
    expect(getMapProps().markers).toContainEqual(
      expect.objectContaining({ accessibilityLabel: ADDRESS_HIT.title, ...CITY_CENTER }),
    );
  });

  it('shows an empty state when nothing matches', async () => {
    await renderMap();
    await searchFor('xyz');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { adapters } = await renderMap();
    act(() => adapters.connectivity.emit(false));
    await searchFor('ber');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('opens a found place directly when the map is switched off', async () => {
    const { getPathname } = await renderMap({ preferences: { hasMapConsent: false } });
    await searchFor('ber');
    await pressButton(/Church/);
    expect(getPathname()).toBe('/places/church');
  });
});

describe('without a map or places', () => {
  it('contacts the provider only after consent', async () => {
    const { adapters } = await renderMap({ preferences: { hasMapConsent: false } });
    expect(adapters.map.initialize).not.toHaveBeenCalled();
    await pressButton('Agree and show the map');
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  it('reports that the MapKit key is missing', async () => {
    const adapters = createFakeAdapters();
    adapters.map.initialize.mockResolvedValue('missing-key');
    await renderMap({ adapters });
    expect(await screen.findByText(/without a Yandex MapKit key/)).toBeOnTheScreen();
  });

  it('loads the places on Retry after a failure', async () => {
    const { api } = await renderApp('/', {
      mockApi: (mock) => void mock.onGet('/places').networkError(),
    });
    await screen.findByText('The places could not be loaded');
    api.onGet('/places').reply(200, [CHURCH]);
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Church, 1848/49' })).toBeOnTheScreen();
  });
});

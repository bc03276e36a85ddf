import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPreferencesStore, type Preferences } from '@/store/preferencesStore';
import { API_BASE_URL, flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, PLACES } from '@/test/fixtures';
import { getMapProps, panMapTo } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import type { HistoricalMap } from '@/types/api';
import { isInsideBounds } from '@/utils/geometry';

const PLAN: HistoricalMap = {
  id: 'plan',
  title: 'City plan',
  year: 1770,
  credit: 'Example archive',
  thumbnailUrl: '/plan/thumbnail.jpg',
  tileUrlTemplate: '/plan/{z}/{x}/{y}.png',
  bounds: [8.67, 50.1, 8.7, 50.12],
  minZoom: 10,
  maxZoom: 17,
};
const TILE_URL = `${API_BASE_URL}${PLAN.tileUrlTemplate}`;
const OUTSIDE_CAMERA = { center: { lat: 50.16, lon: 8.6 }, zoom: 16 };

function renderWithPlan(path: string, preferences: Partial<Preferences> = {}) {
  return renderApp(path, {
    preferences,
    mockApi: (api) => void api.onGet('/historical-maps').reply(200, [PLAN]),
  });
}

async function renderActiveLayer() {
  const app = await renderWithPlan('/', { historicalMapId: PLAN.id });
  await screen.findByText('1770 · City plan');
  return app;
}

it('draws the picked map at 70%', async () => {
  await renderWithPlan('/');
  await pressButton('Historical maps');
  fireEvent.press(await screen.findByRole('radio', { name: /City plan/ }));
  expect(getMapProps().tileOverlay?.urlTemplate).toBe(`${TILE_URL}?opacity=70`);
});

it('does not carry an opacity of 0% over to a picked map', async () => {
  const { services } = await renderWithPlan('/');
  act(() => services.preferencesStore.setState({ historicalMapOpacity: 0 }));
  await pressButton('Historical maps');
  fireEvent.press(await screen.findByRole('radio', { name: /City plan/ }));
  expect(getMapProps().tileOverlay?.urlTemplate).toBe(`${TILE_URL}?opacity=70`);
});

it('does not carry an opacity of 0% over a restart', async () => {
  const adapters = createFakeAdapters();
  const previousStore = createPreferencesStore(adapters.keyValue);
  await previousStore.hydration;
  previousStore.setState({ historicalMapOpacity: 0 });
  await flushPromises();

  const store = createPreferencesStore(adapters.keyValue);
  await store.hydration;

  expect(store.getState().historicalMapOpacity).toBe(70);
});

it('changes the opacity with the step buttons', async () => {
  await renderActiveLayer();
  await pressButton('More opaque');
  expect(getMapProps().tileOverlay?.urlTemplate).toBe(`${TILE_URL}?opacity=80`);
});

it('keeps the layer past its last zoom level', async () => {
  await renderActiveLayer();
  panMapTo({ center: CITY_CENTER, zoom: 20 });
  expect(getMapProps().tileOverlay?.maxZoom).toBeGreaterThanOrEqual(20);
});

it('draws no layer outside its bounds', async () => {
  await renderActiveLayer();
  panMapTo(OUTSIDE_CAMERA);
  expect(getMapProps().tileOverlay).toBeNull();
});

it('leads back to the covered area', async () => {
  const { adapters } = await renderActiveLayer();
  panMapTo(OUTSIDE_CAMERA);
  await pressButton('Go to the covered area');
  const center = adapters.map.moveCamera.mock.lastCall?.[0].center ?? OUTSIDE_CAMERA.center;
  expect(isInsideBounds(center, PLAN.bounds)).toBe(true);
});

it('ignores a remembered map that the server no longer lists', async () => {
  await renderWithPlan('/', { historicalMapId: 'removed' });
  await screen.findByTestId('map');
  expect(getMapProps().tileOverlay).toBeNull();
});

it('opens from a place', async () => {
  await renderWithPlan(`/places/${PLACES[0]?.id}`);
  await pressButton('See it on: City plan (1770)');
  await screen.findByTestId('map');
  expect(getMapProps().tileOverlay?.urlTemplate).toBe(`${TILE_URL}?opacity=70`);
});

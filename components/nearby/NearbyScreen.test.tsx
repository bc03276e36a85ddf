import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createFakeAdapters, type FakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, createPlace, REVOLUTION_TOPIC } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';
import { offsetCoordinate } from '@/utils/geometry';

const PLACES = [1400, 300, 80].map((northM) =>
  createPlace({
    id: `${northM}`,
    title: `Site ${northM}`,
    ...offsetCoordinate(CITY_CENTER, 0, northM),
  }),
);

const listTitles = () => screen.getAllByText(/^Site/).map(({ props }) => props.children);

async function renderNearby(state: Partial<FakeAdapters['location']['state']> = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.location.state, state);
  const app = await renderApp('/nearby', {
    adapters,
    mockApi: (api) => void api.onGet('/places').reply(200, PLACES),
  });
  const moveNorth = (northM: number) =>
    act(() => adapters.location.emitFix(offsetCoordinate(CITY_CENTER, 0, northM)));
  return { ...app, moveNorth };
}

it('lists the places within 1 km, nearest first', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(0);
  await screen.findByText('Site 80');
  expect(listTitles()).toEqual(['Site 80', 'Site 300']);
});

it('reorders only after more than 25 m of movement', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(180);
  await screen.findByText('Site 80');
  await moveNorth(200);
  expect(listTitles()).toEqual(['Site 80', 'Site 300']);
  await moveNorth(210);
  expect(listTitles()).toEqual(['Site 300', 'Site 80']);
});

it('has the right distance after a shorter movement', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(0);
  await moveNorth(20);
  expect(await screen.findByText('60 m')).toBeOnTheScreen();
});

it('says when the fix is approximate', async () => {
  const { adapters } = await renderNearby();
  await act(() => adapters.location.emitFix({ ...CITY_CENTER, accuracyM: 400 }));
  expect(await screen.findByText(/position is approximate/)).toBeOnTheScreen();
});

it('says when no fix has arrived for minutes', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(0);
  await screen.findByText('Site 80');
  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));
  expect(screen.getByText(/some minutes ago/)).toBeOnTheScreen();
});

it('does not update behind another tab, and catches up on return', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(0);
  await screen.findByText('80 m');
  await act(async () => router.navigate('/'));
  await screen.findByRole('button', { name: 'Your position' });
  await moveNorth(30);
  expect(screen.getByText('80 m', { includeHiddenElements: true })).toBeTruthy();
  await act(async () => router.navigate('/nearby'));
  expect(await screen.findByText('50 m')).toBeOnTheScreen();
});

it('loads the topics of its rows after they have failed once', async () => {
  const { api, adapters } = await renderApp('/nearby', {
    mockApi(mock) {
      mock.onGet('/places').reply(200, PLACES);
      mock.onGet('/topics').networkError();
    },
  });
  await screen.findByText('Finding your position');
  api.onGet('/topics').reply(200, [REVOLUTION_TOPIC]);
  await act(() => adapters.location.emitFix(CITY_CENTER));
  expect(await screen.findAllByText(/^1848\/49 · /)).toHaveLength(2);
});

it('offers the radius that reaches the nearest place', async () => {
  const { moveNorth } = await renderNearby();
  await moveNorth(-1200);
  await pressButton(/^Widen to 1.5\skm/);
  expect(await screen.findByText('Site 80')).toBeOnTheScreen();
});

it('asks for permission, then waits for a fix', async () => {
  await renderNearby({ permission: 'undetermined' });
  await pressButton('Allow location access');
  expect(screen.getByText('Finding your position')).toBeOnTheScreen();
});

it('opens the settings when permission is denied', async () => {
  const { adapters } = await renderNearby({ permission: 'denied' });
  await pressButton('Open settings');
  expect(adapters.location.openSettings).toHaveBeenCalled();
});

it('reports that location services are off', async () => {
  await renderNearby({ hasServicesEnabled: false });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { WEAK_SIGNAL_DELAY_MS } from '@/hooks/location/useIsSignalWeak';
import { flushPromises, type TestServiceOptions } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { CITY_CENTER, HAUPTWACHE, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import { getPosition, ROUTE } from '@/test/routeFixtures';

const NAVIGATION_PATH = `/navigation?placeId=${HAUPTWACHE.id}`;

async function renderNavigation(options: TestServiceOptions = {}) {
  const app = await renderApp(NAVIGATION_PATH, {
    mockApi: (api) => api.onPost('/route').reply(200, ROUTE),
    ...options,
  });
  const moveTo = (eastM: number, northM: number) =>
    act(async () => {
      await app.adapters.location.emitFix(getPosition(eastM, northM));
      await flushPromises();
    });
  await screen.findByText('Finding your position');
  await moveTo(0, 0);
  return { ...app, moveTo };
}

it('shows the next two maneuvers and what is left of the walk', async () => {
  const { moveTo } = await renderNavigation();
  await moveTo(40, 0);

  expect(screen.getByText('60 m')).toBeOnTheScreen();
  expect(screen.getByText('Turn left onto Neue Kräme')).toBeOnTheScreen();
  expect(screen.getByText('Then: Turn left onto Zeil')).toBeOnTheScreen();
  expect(screen.getByText('7 min · 560 m')).toBeOnTheScreen();
});

it('stops following after a pan until Recentre is pressed', async () => {
  const { adapters, moveTo } = await renderNavigation();
  await moveTo(40, 0);
  fireEvent(screen.getByTestId('map'), 'cameraChange', { center: CITY_CENTER, zoom: 15 }, true);
  adapters.map.moveCamera.mockClear();
  await moveTo(50, 0);
  expect(adapters.map.moveCamera).not.toHaveBeenCalled();

  await pressButton('Recentre');
  expect(adapters.map.moveCamera.mock.lastCall?.[0].center.lon).toBe(getPosition(50, 0).lon);
});

it('keeps the screen awake and GPS on until End is pressed', async () => {
  const { adapters } = await renderNavigation();
  expect(adapters.system.setKeepAwake).toHaveBeenLastCalledWith(true);

  await pressButton('End');
  expect(adapters.system.setKeepAwake).toHaveBeenLastCalledWith(false);
  expect(adapters.location.state.isUpdatingInBackground).toBe(false);
});

it('stops the voice when it is muted', async () => {
  const { adapters } = await renderNavigation();
  await pressButton('Mute spoken directions');

  expect(adapters.speech.isSpeaking()).toBe(false);
});

it('leads from the arrival card to the place', async () => {
  const { getPathname, moveTo } = await renderNavigation();
  await moveTo(10, 400);
  await pressButton('Read about this place');

  expect(getPathname()).toBe(`/places/${HAUPTWACHE.id}`);
});

it('lists the steps when the user declined the map', async () => {
  await renderNavigation({ preferences: { hasMapConsent: false } });

  expect(screen.getByText('Turn left onto Zeil')).toBeOnTheScreen();
});

it.each([
  [400, 'outside_covered_area', 'You are too far from the city'],
  [422, 'no_street_nearby', 'No street nearby'],
  [422, 'no_route', 'No walking route found'],
] as const)('explains the error %i %s', async (status, code, expectedTitle) => {
  await renderNavigation({
    mockApi: (api) => api.onPost('/route').reply(status, createErrorBody(code)),
  });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  const { api } = await renderNavigation({ mockApi: (mock) => mock.onPost('/route').timeout() });
  expect(screen.getByText(/server is not answering/)).toBeOnTheScreen();

  api.onPost('/route').reply(200, ROUTE);
  await pressButton('Retry');
  expect(screen.getByText('Walk east on Braubachstraße')).toBeOnTheScreen();
});

it('leads to the settings when location is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.location.state.permission = 'denied';
  await renderApp(NAVIGATION_PATH, { adapters });
  await pressButton('Open settings');

  expect(screen.getByText('Directions need your location')).toBeOnTheScreen();
  expect(adapters.location.openSettings).toHaveBeenCalled();
});

describe('a weak signal', () => {
  const WEAK_SIGNAL_TEXT = /Weak GPS signal/;

  async function renderWithWeakSignal() {
    const app = await renderNavigation();
    await act(async () => {
      await app.adapters.location.emitFix({ ...getPosition(20, 0), accuracyM: 65 });
      jest.advanceTimersByTime(WEAK_SIGNAL_DELAY_MS);
    });
    return app;
  }

  it('is reported when no accurate fix arrives', async () => {
    await renderWithWeakSignal();

    expect(screen.getByText(WEAK_SIGNAL_TEXT)).toBeOnTheScreen();
  });

  it('is no longer reported after an accurate fix', async () => {
    const { moveTo } = await renderWithWeakSignal();
    await moveTo(40, 0);

    expect(screen.queryByText(WEAK_SIGNAL_TEXT)).toBeNull();
  });
});

it("pauses a running tour's audio", async () => {
  const { services } = await renderNavigation();
  await act(() => services.tourRun.start(TOUR));
  await pressButton('Play');
  await pressButton('Pause');

  expect(services.narration.store.getState().status).toBe('paused');
});

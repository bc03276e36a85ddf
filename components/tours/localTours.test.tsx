import type MockAdapter from 'axios-mock-adapter';
import { act, screen } from 'expo-router/testing-library';

import { restartOffline, settleQueries } from '@/test/connectivity';
import { createServicesWithDownload } from '@/test/downloadFixtures';
import { REVOLUTION_TOPIC, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp, typeText } from '@/test/renderApp';

const TOUR_PATH = `/tours/${TOUR.id}`;
const TOUR_CARD = { name: new RegExp(TOUR.title) };

describe('after a newer revision of a downloaded tour was seen', () => {
  const EDITED_TOUR = {
    ...TOUR,
    description: 'Meet at the fountain',
    revision: TOUR.revision + 1,
    contentRevision: 'revision-2',
  };

  async function viewEditedTour() {
    const { adapters } = await createServicesWithDownload();
    await renderApp(`/topics/${REVOLUTION_TOPIC.id}`, { adapters });
    await settleQueries();
    screen.unmount();
    await renderApp(TOUR_PATH, {
      adapters,
      mockApi: (api) => api.onGet(TOUR_PATH).reply(200, EDITED_TOUR),
    });
    return adapters;
  }

  test('its text shows offline', async () => {
    await restartOffline(TOUR_PATH, await viewEditedTour());

    expect(screen.getByText(EDITED_TOUR.description)).toBeOnTheScreen();
  });

  test.each(['/tours', '/downloads', `/topics/${REVOLUTION_TOPIC.id}`])(
    '%s offers the update offline',
    async (path) => {
      await restartOffline(path, await viewEditedTour());

      expect(await screen.findByText('Update available')).toBeOnTheScreen();
    },
  );
});

describe('after a listed tour was answered "not found"', () => {
  async function withdrawTour() {
    const { adapters } = await createServicesWithDownload();
    const { api, services } = await renderApp('/tours', { adapters });
    await act(() => services.tourRun.start(TOUR));
    await act(() => services.tourRun.stop());
    await settleQueries();
    api.onGet('/tours').networkError();
    api.onGet(TOUR_PATH).reply(404, createErrorBody('tour_not_found'));
    await act(() => services.queryClient.invalidateQueries());
    return adapters;
  }

  test('the cached list omits it', async () => {
    await restartOffline('/tours', await withdrawTour());

    expect(screen.getByText('No tours yet')).toBeOnTheScreen();
  });

  test('it does not open offline', async () => {
    await restartOffline(TOUR_PATH, await withdrawTour());

    expect(screen.getByText('Tour not found')).toBeOnTheScreen();
  });

  test('it is listed with its progress when it returns', async () => {
    const adapters = await withdrawTour();
    screen.unmount();

    await renderApp('/tours', { adapters });

    expect(await screen.findByRole('button', TOUR_CARD)).toHaveTextContent(/In progress/);
  });
});

describe('a code-only tour', () => {
  const CODE_TOUR = { ...TOUR, id: 'code-tour', title: 'Class 9b', curated: false, code: '4GF9KF' };

  function mockApi(api: MockAdapter): void {
    api.onGet('/tours/code/4GF9KF').reply(200, CODE_TOUR);
    api.onGet('/tours/code-tour').reply(200, CODE_TOUR);
  }

  async function startByCode() {
    const { adapters } = await renderApp('/tours', { mockApi });
    await typeText('Tour code', '4GF9KF');
    await pressButton(/Start tour/);
    return adapters;
  }

  test.each(['https://stadtspur.example.org/t/4GF9KF', 'Code: 4GF9KF'])(
    'opens from the pasted text "%s"',
    async (text) => {
      const { getPathname } = await renderApp('/tours', { mockApi });

      await typeText('Tour code', text);

      await screen.findByRole('button', { name: /Start tour/ });
      expect(getPathname()).toBe('/tours/code-tour');
    },
  );

  test('can be resumed from Tours after a restart without a connection', async () => {
    await restartOffline('/tours', await startByCode());

    await pressButton(/Class 9b/);

    expect(await screen.findByRole('button', { name: /Resume/ })).toBeOnTheScreen();
  });

  test('opens by its code without a connection', async () => {
    const { getPathname } = await restartOffline('/tours', await startByCode());

    await typeText('Tour code', '4GF9KF');

    expect(getPathname()).toBe('/tours/code-tour');
  });
});

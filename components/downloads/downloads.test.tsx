import type MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { failEveryRequest, settleQueries } from '@/test/connectivity';
import { flushPromises } from '@/test/createTestServices';
import { createServicesWithDownload, serveBundle } from '@/test/downloadFixtures';
import { PAULSKIRCHE, REVOLUTION_TOPIC, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import { getPosition } from '@/test/routeFixtures';

const TOUR_PATH = `/tours/${TOUR.id}`;

function hangEveryRequest(api: MockAdapter) {
  api.resetHandlers();
  api.onAny().reply(() => new Promise(() => {}));
}

/** A cold start with TOUR downloaded and nothing in the query cache. */
async function renderWithDownload(path: string, mockApi?: (api: MockAdapter) => void) {
  const { adapters } = await createServicesWithDownload();
  return renderApp(path, { adapters, mockApi });
}

async function renderOfflineTour() {
  const app = await renderWithDownload(TOUR_PATH, failEveryRequest);
  await act(async () => {
    app.adapters.connectivity.emit(false);
    await flushPromises();
  });
  return app;
}

describe('downloading', () => {
  it('shows the size first and Downloaded afterwards', async () => {
    const { adapters } = await renderApp(TOUR_PATH);
    serveBundle(adapters);
    await pressButton('Download for offline, 2.5 MB');

    expect(screen.getByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const { adapters } = await renderApp(TOUR_PATH);
    adapters.files.getFreeBytes.mockResolvedValue(0);
    await pressButton(/Download for offline/);

    expect(await screen.findByText(/not enough space/)).toBeOnTheScreen();
  });
});

describe('with every request failing', () => {
  it.each([
    ['/tours', TOUR.title],
    [TOUR_PATH, TOUR.description],
    [`/places/${PAULSKIRCHE.id}`, PAULSKIRCHE.body],
    ['/topics', REVOLUTION_TOPIC.title],
  ])('%s opens from the download', async (path, expectedText) => {
    await renderWithDownload(path, failEveryRequest);

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });

  it('gives the direction and distance to the next stop', async () => {
    const { adapters } = await renderOfflineTour();
    await act(() => adapters.location.emitFix(getPosition(-100, -100)));

    expect(screen.getByText('140 m north-east')).toBeOnTheScreen();
  });

  it('shows the cached map only on request', async () => {
    await renderOfflineTour();
    expect(screen.queryByTestId('map')).toBeNull();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Show map' }));
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  it('reports that Navigate needs a connection', async () => {
    const { getPathname } = await renderOfflineTour();
    await pressButton(/^Navigate/);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(getPathname()).toBe(TOUR_PATH);
  });
});

describe('connectivity', () => {
  it('does not treat an unknown network state as offline', async () => {
    const { adapters } = await renderApp(TOUR_PATH);
    act(() => adapters.connectivity.emit(null));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  it('shows a downloaded tour while requests hang', async () => {
    await renderWithDownload(TOUR_PATH, hangEveryRequest);

    expect(screen.getByText(TOUR.description)).toBeOnTheScreen();
  });

  it('shows a place that was opened before while requests hang', async () => {
    const placePath = `/places/${PAULSKIRCHE.id}`;
    const { adapters } = await renderApp(placePath);
    await screen.findByText(PAULSKIRCHE.body);
    await settleQueries();
    screen.unmount();
    await renderApp(placePath, { adapters, mockApi: hangEveryRequest });

    expect(await screen.findByText(PAULSKIRCHE.body)).toBeOnTheScreen();
  });
});

describe('revalidation', () => {
  it('shows "Tour not found" and removes the download of a deleted tour', async () => {
    const { adapters } = await renderWithDownload(TOUR_PATH, (api) =>
      api.onGet(TOUR_PATH).reply(404, createErrorBody('tour_not_found')),
    );

    expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
    expect(await adapters.files.listDirectory('downloads')).toEqual([]);
  });

  it('offers Update for a changed tour', async () => {
    const changedTour = { ...TOUR, contentRevision: 'revision-2' };
    const { adapters } = await renderWithDownload('/downloads', (api) =>
      api.onGet(TOUR_PATH).reply(200, changedTour),
    );
    await screen.findByText('Update available');
    serveBundle(adapters, changedTour);
    await pressButton(/Update download/);

    expect(screen.queryByText('Update available')).toBeNull();
  });
});

it('removes a download after a confirmation', async () => {
  await renderWithDownload('/downloads');
  expect(screen.getByText('1 tour · 2.5 MB')).toBeOnTheScreen();
  await pressButton(`Remove ${TOUR.title}`);
  await pressButton('Remove');

  expect(screen.getByText('Take a tour with you')).toBeOnTheScreen();
});

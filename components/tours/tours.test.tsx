import { act, screen } from 'expo-router/testing-library';

import { createFakeAdapters } from '@/test/fakeAdapters';
import { HAUPTWACHE, KAISERSAAL, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';

describe('Tours', () => {
  test('a card shows duration, distance and stop count', async () => {
    await renderApp('/tours');
    const card = await screen.findByRole('button', { name: /Theatres of the revolution/ });
    expect(card).toHaveTextContent(/45 min.*400 m.*3 stops/);
  });

  test('tours are sorted by the distance to their starts', async () => {
    const items = [KAISERSAAL, HAUPTWACHE].map(({ id, title, lat, lon }) => ({
      ...TOUR,
      id,
      title,
      startPosition: { lat, lon },
    }));
    const { adapters } = await renderApp('/tours', {
      mockApi: (api) => api.onGet('/tours').reply(200, { items, nextCursor: null }),
    });

    await act(() => adapters.location.emitFix(HAUPTWACHE));

    const cards = await screen.findAllByRole('button', { name: /from you/ });
    expect(cards[0]).toHaveTextContent(/Hauptwache/);
    expect(cards[1]).toHaveTextContent(/Starts 400.m from you.*Kaisersaal/);
  });

  test('tours in the other language are listed under their own heading', async () => {
    const adapters = createFakeAdapters();
    adapters.system.getLanguageCodes.mockReturnValue(['de']);
    await renderApp('/tours', { adapters });
    expect(await screen.findByText('Auf Englisch')).toBeOnTheScreen();
  });

  test('an empty list shows the empty state', async () => {
    await renderApp('/tours', {
      mockApi: (api) => api.onGet('/tours').reply(200, { items: [], nextCursor: null }),
    });
    expect(await screen.findByText('No tours yet')).toBeOnTheScreen();
  });
});

describe('Tour detail', () => {
  test('the map numbers the stops in order', async () => {
    await renderApp(`/tours/${TOUR.id}`);
    expect(await screen.findByLabelText('Stop 2: Paulskirche')).toBeOnTheScreen();
  });

  test('a deleted tour shows "Tour not found"', async () => {
    await renderApp('/tours/deleted', {
      mockApi: (api) => api.onGet('/tours/deleted').reply(404, createErrorBody('tour_not_found')),
    });
    expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
  });

  test('starting a second tour asks first', async () => {
    const { services } = await renderApp(`/tours/${TOUR.id}`);
    await act(() => services.tourRun.start({ ...TOUR, id: 'tour-2', title: 'Other tour' }));
    await pressButton(/Start tour/);
    expect(screen.getByText(/“Other tour” is still running/)).toBeOnTheScreen();
  });
});

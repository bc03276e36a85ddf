import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deferReply } from '@/test/deferReply';
import { createAuthoredTour, createFakeTourServer } from '@/test/fakeTourServer';
import { TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp, typeText } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const EDUCATOR_TOUR = { ...TOUR, curated: false, code: 'K7M2QX' };

describe('Tour code', () => {
  test('" k7m 2qx " opens the same tour as K7M2QX', async () => {
    const { getPathname } = await renderApp('/tours', {
      mockApi: (api) => api.onGet('/tours/code/K7M2QX').reply(200, EDUCATOR_TOUR),
    });

    fireEvent.changeText(await screen.findByLabelText('Tour code'), ' k7m 2qx ');

    await screen.findByRole('button', { name: /Start tour/ });
    expect(getPathname()).toBe(`/tours/${TOUR.id}`);
  });

  test('a late response does not replace the screen that the pupil has moved to', async () => {
    const { api, getPathname } = await renderApp('/tours');
    const sendReply = deferReply(api.onGet('/tours/code/K7M2QX'));
    await typeText('Tour code', 'K7M2QX');
    act(() => router.push('/saved-places'));

    await sendReply(200, EDUCATOR_TOUR);

    expect(getPathname()).toBe('/saved-places');
  });

  test('a link with an unknown code shows "Tour not found"', async () => {
    await renderApp('/tours/code/AAAAAA', {
      mockApi: (api) =>
        api.onGet('/tours/code/AAAAAA').reply(404, createErrorBody('tour_not_found')),
    });

    expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
  });
});

describe("Tour detail of an educator's tour", () => {
  function renderDetail(ownTourId: string) {
    const server = createFakeTourServer([createAuthoredTour({ id: ownTourId })]);
    return renderSignedIn(`/tours/${TOUR.id}`, createUser(), {
      mockApi(api) {
        server.mockApi(api);
        api.onGet(`/tours/${TOUR.id}`).reply(200, EDUCATOR_TOUR);
      },
    });
  }

  test('offers Edit to its owner', async () => {
    await renderDetail(TOUR.id);

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('offers another educator Share, and no Edit', async () => {
    const { adapters } = await renderDetail('another-tour');

    await pressButton('Share');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('/t/K7M2QX'));
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

import type MockAdapter from 'axios-mock-adapter';
import { act, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { restartOffline, settleQueries } from '@/test/connectivity';
import { serveBundle } from '@/test/downloadFixtures';
import { createAuthoredTour, createFakeTourServer, PUBLISHED_FIELDS } from '@/test/fakeTourServer';
import { TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp, typeText } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const USER = createUser();
const OWN_TOUR = {
  ...TOUR,
  id: 'own-tour',
  description: 'Notes for 9b',
  curated: false,
  code: '4GF9KF',
};
const OWN_TOUR_PATH = `/tours/${OWN_TOUR.id}`;
const DELETED_BODY = createErrorBody('unauthenticated', { isAccountDeleted: true });
const CONFIRMATION = 'Your account has been deleted';

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

/** A phone on which the user has opened and downloaded OWN_TOUR. */
async function downloadOwnTour() {
  const server = createFakeTourServer([createAuthoredTour({ id: OWN_TOUR.id })]);
  const app = await renderSignedIn(OWN_TOUR_PATH, USER, {
    mockApi(api) {
      server.mockApi(api);
      api.onGet(OWN_TOUR_PATH).reply(200, OWN_TOUR);
    },
  });
  serveBundle(app.adapters, OWN_TOUR);
  await pressButton(/Download for offline/);
  await settleQueries();
  const readFiles = () => [...app.adapters.files.contents.values()].join();
  return { ...app, readFiles };
}

function mockDeletedAccount(api: MockAdapter): void {
  api.onGet('/me').reply(401, DELETED_BODY);
  api.onGet(OWN_TOUR_PATH).reply(404, createErrorBody('tour_not_found'));
}

describe('deleting the account on this phone', () => {
  async function deleteBeforeDisconnect() {
    const app = await downloadOwnTour();
    app.api.resetHandlers();
    app.api.onDelete('/me').reply(202).onAny().networkError();
    await act(() => app.services.account.deleteAccount());
    await settleQueries();
    return app;
  }

  test("leaves the own tour's text in no file", async () => {
    const { readFiles } = await deleteBeforeDisconnect();

    expect(readFiles()).not.toContain(OWN_TOUR.description);
  });

  test('keeps the next user from opening the own tour', async () => {
    await restartOffline(OWN_TOUR_PATH, (await deleteBeforeDisconnect()).adapters);

    expect(screen.getByText('Tour not found')).toBeOnTheScreen();
  });

  test('is confirmed once when only the answer was lost', async () => {
    const { api } = await renderSignedIn('/delete-account', USER);
    api.onDelete('/me').timeout();
    mockDeletedAccount(api);

    await pressButton('Delete for good');

    expect(await screen.findAllByText(CONFIRMATION)).toHaveLength(1);
  });
});

test('a save that reveals the deletion promises no later attempt', async () => {
  const tour = createAuthoredTour(PUBLISHED_FIELDS);
  const { mockApi } = createFakeTourServer([tour]);
  const { api } = await renderSignedIn(`/my-tours/${tour.id}`, USER, { mockApi });
  await typeText('Title', 'Year 10');
  api.resetHandlers();
  api.onAny().reply(401, DELETED_BODY);

  await pressButton('Save');

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  expect(screen.queryByText(/Please try again|Kept on this phone/)).toBeNull();
});

describe('at the next start', () => {
  async function restartWith(mockApi: (api: MockAdapter) => void) {
    const { adapters, readFiles } = await downloadOwnTour();
    screen.unmount();
    const { services } = await renderApp('/topics', { adapters, mockApi });
    await settleQueries();
    return { readFiles, services };
  }

  test('a deletion on another device is confirmed', async () => {
    await restartWith(mockDeletedAccount);

    expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test("a deletion on another device erases the account's data", async () => {
    const { readFiles, services } = await restartWith(mockDeletedAccount);

    expect(services.session.store.getState().user).toBeNull();
    expect(readFiles()).not.toContain(OWN_TOUR.id);
  });

  test("an ordinary 401 keeps the account's data", async () => {
    const { readFiles, services } = await restartWith((api) =>
      api.onGet('/me').reply(401, createErrorBody('unauthenticated')),
    );

    expect(services.session.store.getState()).toEqual({ user: USER, isExpired: true });
    expect(readFiles()).toContain(OWN_TOUR.description);
  });
});

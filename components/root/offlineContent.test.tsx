import { act, screen } from 'expo-router/testing-library';

import { failEveryRequest, restartOffline, settleQueries } from '@/test/connectivity';
import { createServicesWithDownload } from '@/test/downloadFixtures';
import { KAISERSAAL, PAULSKIRCHE, REVOLUTION_TOPIC } from '@/test/fixtures';
import { createErrorBody, mockPublicContent } from '@/test/mockPublicContent';
import { PERSON } from '@/test/personFixtures';
import { pressButton, renderApp } from '@/test/renderApp';

const PLACE_PATH = `/places/${PAULSKIRCHE.id}`;
const TOPIC_PATH = `/topics/${REVOLUTION_TOPIC.id}`;

type App = Awaited<ReturnType<typeof renderApp>>;

function restoreServer({ api }: App): void {
  api.resetHandlers();
  mockPublicContent(api);
}

async function connect(app: App): Promise<void> {
  restoreServer(app);
  act(() => app.adapters.connectivity.emit(true));
  await settleQueries();
}

test('content loads on connecting after a start without a connection', async () => {
  const { adapters } = await renderApp('/topics', { mockApi: failEveryRequest });
  const app = await restartOffline('/topics', adapters);

  await connect(app);

  expect(screen.getAllByText(REVOLUTION_TOPIC.title)[0]).toBeOnTheScreen();
});

test('content loads by itself once an unreachable server answers', async () => {
  restoreServer(await renderApp(PLACE_PATH, { mockApi: failEveryRequest }));
  await settleQueries();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(PAULSKIRCHE.body)).toBeOnTheScreen();
});

test("a place's newer text shows offline in place of its downloaded one", async () => {
  const { adapters } = await createServicesWithDownload();
  const editedPlace = { ...PAULSKIRCHE, body: 'A corrected text.' };
  await renderApp(PLACE_PATH, {
    adapters,
    mockApi: (api) => api.onGet(PLACE_PATH).reply(200, editedPlace),
  });

  await restartOffline(PLACE_PATH, adapters);

  expect(screen.getByText(editedPlace.body)).toBeOnTheScreen();
});

describe('after a change of language without a connection', () => {
  const LABEL = /Inhalte sind auf Englisch/;

  async function changeLanguageOffline(path: string) {
    const app = await restartOffline(path, (await renderApp(path)).adapters);
    act(() => app.services.preferencesStore.setState({ language: 'de' }));
    await settleQueries();
    return app;
  }

  test.each([
    ['/topics', REVOLUTION_TOPIC.title],
    [PLACE_PATH, PAULSKIRCHE.body],
  ])('%s shows the cached content with a label', async (path, expectedText) => {
    await changeLanguageOffline(path);

    expect(screen.getByText(LABEL)).toBeOnTheScreen();
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test('the map has a label', async () => {
    await changeLanguageOffline('/');

    expect(screen.getByText(LABEL)).toBeOnTheScreen();
  });

  test('the label disappears on connecting', async () => {
    await connect(await changeLanguageOffline('/topics'));

    expect(screen.queryByText(LABEL)).toBeNull();
  });
});

describe('after a place was answered "not found"', () => {
  async function openMissingPlace(code: 'place_not_found' | 'not_found' = 'place_not_found') {
    const { adapters } = await createServicesWithDownload();
    await renderApp(TOPIC_PATH, { adapters });
    await settleQueries();
    screen.unmount();
    await renderApp(PLACE_PATH, {
      adapters,
      mockApi(api) {
        api.onGet('/places').networkError();
        api.onGet(PLACE_PATH).reply(404, createErrorBody(code));
      },
    });
    return adapters;
  }

  test('the cached list omits it', async () => {
    await restartOffline(TOPIC_PATH, await openMissingPlace());

    expect(screen.getByText(KAISERSAAL.title)).toBeOnTheScreen();
    expect(screen.queryByText(PAULSKIRCHE.title)).toBeNull();
  });

  test('it does not open offline, although a download holds it', async () => {
    await restartOffline(PLACE_PATH, await openMissingPlace());

    expect(screen.getByText(/not found/i)).toBeOnTheScreen();
  });

  test('it is listed again when the server lists it', async () => {
    await connect(await restartOffline(TOPIC_PATH, await openMissingPlace()));

    expect(screen.getByText(PAULSKIRCHE.title)).toBeOnTheScreen();
  });

  test('it still opens when the 404 had another code', async () => {
    await restartOffline(PLACE_PATH, await openMissingPlace('not_found'));

    expect(screen.getByText(PAULSKIRCHE.body)).toBeOnTheScreen();
  });
});

test("a withdrawn person is not listed on a neighbour's cached page", async () => {
  const personPath = `/places/${PERSON.id}`;
  const { adapters } = await renderApp(personPath, {
    mockApi(api) {
      api.onGet(personPath).replyOnce(200, PERSON).onGet(personPath).networkError();
      api.onGet('/places/person-2').reply(404, createErrorBody('place_not_found'));
    },
  });
  await settleQueries();
  await pressButton(/Bernd Beispiel/);
  await settleQueries();

  await restartOffline(personPath, adapters);

  expect(screen.getByRole('heading', { name: 'Anna Beispiel' })).toBeOnTheScreen();
  expect(screen.queryByText(/Bernd Beispiel/)).toBeNull();
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, ScrollView } from 'react-native';

import { flushPromises } from '@/test/createTestServices';
import { deferReply } from '@/test/deferReply';
import {
  createAuthoredStop,
  createAuthoredTour,
  createFakeTourServer,
  PUBLISHED_FIELDS,
} from '@/test/fakeTourServer';
import { TOUR } from '@/test/fixtures';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { AuthoredTour } from '@/types/tourAuthoring';

const TOUR_ID = createAuthoredTour().id;
const EDITOR_PATH = `/my-tours/${TOUR_ID}`;
const HIDDEN_STOP = createAuthoredStop({ id: 'hidden-stop', placeId: 'rejected-place' });

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

async function renderWithTour(path: string, tourFields: Partial<AuthoredTour> = {}) {
  const server = createFakeTourServer([createAuthoredTour(tourFields)]);
  return { server, ...(await renderSignedIn(path, createUser(), { mockApi: server.mockApi })) };
}

const typeTitle = async (title: string) =>
  fireEvent.changeText(await screen.findByLabelText('Title'), title);

describe('Tour editor', () => {
  test('publishing requires a choice of who can find the tour', async () => {
    const { server } = await renderWithTour(EDITOR_PATH);

    await pressButton(/^Publish$/);
    await pressButton('Publish now');

    expect(screen.getByText('Choose who can find the tour.')).toBeOnTheScreen();
    expect(server.tours.get(TOUR_ID)?.status).toBe('draft');
  });

  test('a title that is too short shows its error, and is not sent', async () => {
    const { api } = await renderWithTour(EDITOR_PATH);
    await typeTitle('ab');

    await pressButton('Save draft');

    expect(screen.getByText('Use 3 to 120 characters.')).toBeOnTheScreen();
    expect(api.history.put).toHaveLength(0);
  });

  test('leaving the app sends an edit without waiting for the autosave', async () => {
    const { mock } = jest.mocked(AppState.addEventListener);
    const earlierCallCount = mock.calls.length;
    const { server } = await renderWithTour(EDITOR_PATH);
    await typeTitle('Year 10');

    await act(async () => {
      mock.calls.slice(earlierCallCount).forEach(([, listener]) => listener('background'));
      await flushPromises();
    });

    expect(server.tours.get(TOUR_ID)?.title).toBe('Year 10');
  });

  test('signing out reports that unsaved edits stay on the phone', async () => {
    await renderWithTour(EDITOR_PATH, PUBLISHED_FIELDS);
    await typeTitle('Year 10');
    act(() => router.replace('/account'));

    await pressButton('Sign out');

    expect(await screen.findByText(/unsaved tour changes stay on this phone/)).toBeOnTheScreen();
  });

  test('a hidden stop is shown with a warning, and a save keeps it', async () => {
    const stops = [...createAuthoredTour().stops, HIDDEN_STOP];
    const { server } = await renderWithTour(EDITOR_PATH, { ...PUBLISHED_FIELDS, stops });
    await typeTitle('Year 10');

    await pressButton('Save');

    expect(screen.getByText(/One stop is hidden/)).toBeOnTheScreen();
    expect(server.tours.get(TOUR_ID)).toMatchObject({ title: 'Year 10', stops });
  });

  test('"Keep both" moves the local version of a conflict into a new tour', async () => {
    const { server } = await renderWithTour(EDITOR_PATH);
    await typeTitle('From the phone');
    server.updateTour(TOUR_ID, { title: 'From the tablet' });
    await pressButton('Save draft');

    await pressButton('Keep both as separate tours');

    expect([...server.tours.values()].map(({ title }) => title)).toEqual([
      'From the tablet',
      'From the phone',
    ]);
  });

  test('edits to a tour that was deleted elsewhere can be saved as a new tour', async () => {
    const { server } = await renderWithTour(EDITOR_PATH);
    await typeTitle('Rescued');
    server.tours.clear();
    await pressButton('Save draft');

    await pressButton('Save as a new tour');

    expect([...server.tours.values()]).toMatchObject([{ title: 'Rescued' }]);
  });

  test('"Use as a starting point" opens a copy of the tour', async () => {
    await renderWithTour(`/tours/${TOUR.id}`);

    await pressButton(/Use as a starting point/);

    expect(await screen.findByDisplayValue(TOUR.title)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '3 stops' })).toBeOnTheScreen();
  });
});

describe('My tours', () => {
  test('warns of a hidden stop', async () => {
    await renderWithTour('/my-tours', { stops: [HIDDEN_STOP] });

    expect(await screen.findByText(/One stop is hidden/)).toBeOnTheScreen();
  });

  test('offers Retry when the first load fails', async () => {
    await renderSignedIn('/my-tours', createUser(), {
      mockApi: (api) => api.onGet('/me/tours').networkError(),
    });

    expect(await screen.findByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  });
});

describe('Shortest order', () => {
  const listStopTitles = () =>
    screen.getAllByText(/^(Kaisersaal|Paulskirche|Hauptwache)$/).map(({ props }) => props.children);

  async function requestOrder() {
    const { api } = await renderWithTour(EDITOR_PATH);
    const sendReply = deferReply(api.onPost('/tours/stop-order'));
    await pressButton(/Shortest order/);
    return (indexes: number[]) => sendReply(200, { indexes });
  }

  test('reorders the stops', async () => {
    const sendOrder = await requestOrder();

    await sendOrder([1, 0, 2]);

    await screen.findByText(/now in the shortest order/);
    expect(listStopTitles()).toEqual(['Paulskirche', 'Kaisersaal', 'Hauptwache']);
  });

  test('Undo restores the previous order', async () => {
    const sendOrder = await requestOrder();
    await sendOrder([1, 0, 2]);

    await pressButton('Undo');

    expect(listStopTitles()).toEqual(['Kaisersaal', 'Paulskirche', 'Hauptwache']);
  });

  test('says when the order is already the shortest', async () => {
    const sendOrder = await requestOrder();

    await sendOrder([0, 1, 2]);

    expect(await screen.findByText(/already in the shortest order/)).toBeOnTheScreen();
  });
});

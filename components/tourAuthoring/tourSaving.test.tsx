import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { flushPromises } from '@/test/createTestServices';
import { deferReply } from '@/test/deferReply';
import {
  createAuthoredStop,
  createAuthoredTour,
  createFakeTourServer,
  PUBLISHED_FIELDS,
} from '@/test/fakeTourServer';
import { KAISERSAAL, TOUR } from '@/test/fixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { AuthoredTour } from '@/types/tourAuthoring';

const TOUR_ID = createAuthoredTour().id;
const EDITOR_PATH = `/my-tours/${TOUR_ID}`;

// The mocked ScrollView has no native tag, which dragging needs for its automatic scrolling.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

async function renderEditor(tourFields: Partial<AuthoredTour> = {}, path = EDITOR_PATH) {
  const server = createFakeTourServer([createAuthoredTour(tourFields)]);
  const environment = await renderSignedIn(path, createUser(), { mockApi: server.mockApi });
  return { ...environment, server, getServerTour: () => server.tours.get(TOUR_ID) };
}

/** Presses a sheet's button whose label also appears on the screen below. */
async function pressSheetButton(name: string | RegExp): Promise<void> {
  const sheet = screen.UNSAFE_getByProps({ visible: true, transparent: true });
  fireEvent.press(within(sheet).getByRole('button', { name }));
  await act(flushPromises);
}

async function publishWithCode(): Promise<void> {
  await pressButton(/^Publish$/);
  fireEvent.press(screen.getByRole('radio', { name: /Only with the code/ }));
  await pressButton('Publish now');
}

describe('publishing', () => {
  test('from an outdated editor shows the conflict screen instead', async () => {
    const { getServerTour, server } = await renderEditor();
    await screen.findByLabelText('Title');
    server.updateTour(TOUR_ID, { title: 'From the tablet' });

    await publishWithCode();

    expect(screen.getByRole('button', { name: 'Keep the other version' })).toBeOnTheScreen();
    expect(getServerTour()?.status).toBe('draft');
  });

  test("includes this device's unsent edit", async () => {
    const { getServerTour } = await renderEditor();
    await typeText('Title', 'Year 10');

    await publishWithCode();

    expect(getServerTour()).toMatchObject({ status: 'published', title: 'Year 10' });
  });

  test('is not a side effect of changing the listing of a withdrawn tour', async () => {
    const { getServerTour, server } = await renderEditor(PUBLISHED_FIELDS);
    await pressButton(/Who can find it/);
    server.updateTour(TOUR_ID, { status: 'draft' });
    fireEvent.press(screen.getByRole('radio', { name: /Listed for everyone/ }));

    await pressSheetButton('Save');

    expect(await screen.findByText(/was unpublished in the meantime/)).toBeOnTheScreen();
    expect(getServerTour()?.status).toBe('draft');
  });

  test('succeeds after the author has confirmed the newer status', async () => {
    const { getServerTour, server } = await renderEditor();
    await screen.findByLabelText('Title');
    server.updateTour(TOUR_ID, { status: 'draft' });
    await publishWithCode();
    await pressButton('Back to the tour');

    await publishWithCode();

    expect(getServerTour()?.status).toBe('published');
  });

  test('explains the limit of listed tours', async () => {
    const { api } = await renderEditor();
    await pressButton(/^Publish$/);
    fireEvent.press(screen.getByRole('radio', { name: /Listed for everyone/ }));
    api.resetHandlers();
    api
      .onPost(/\/publish$/)
      .reply(422, { code: 'listed_tour_limit_reached', details: { limit: 10 } });

    await pressButton('Publish now');

    expect(await screen.findByText(/An account can list 10 tours/)).toBeOnTheScreen();
  });

  test('cannot be cancelled once it is sent', async () => {
    const { api } = await renderEditor();
    api.resetHandlers();
    deferReply(api.onPost(/\/publish$/));

    await publishWithCode();

    expect(await screen.findByRole('button', { name: 'Cancel', disabled: true })).toBeOnTheScreen();
  });
});

test('the conflict screen reports that the other version is unpublished', async () => {
  const { server } = await renderEditor(PUBLISHED_FIELDS);
  await typeText('Title', 'Year 10');
  server.updateTour(TOUR_ID, { title: 'From the tablet', status: 'draft' });

  await pressButton('Save');

  expect(await screen.findByText(/was unpublished on another device/)).toBeOnTheScreen();
});

describe('Save without a change', () => {
  test.each([
    ['a takedown', { status: 'draft', takedownReason: 'Spam' }, /has taken this tour down/],
    ['unpublishing elsewhere', { status: 'draft' }, /was unpublished on another device/],
    ['an edit elsewhere', { title: 'From the tablet' }, /You now see that version/],
    ['no other change', {}, 'Tour saved'],
  ] as const)('reports %s', async (_name, fields, expectedMessage) => {
    const { server } = await renderEditor(PUBLISHED_FIELDS);
    await screen.findByLabelText('Title');
    server.updateTour(TOUR_ID, fields);

    await pressButton('Save');

    expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
  });

  test('reports a deletion', async () => {
    const { server } = await renderEditor(PUBLISHED_FIELDS);
    await screen.findByLabelText('Title');
    server.tours.clear();

    await pressButton('Save');

    expect(await screen.findByText(/Not saved: this tour was deleted/)).toBeOnTheScreen();
  });
});

describe('"Use as a starting point"', () => {
  async function openCopy() {
    const environment = await renderEditor({}, `/tours/${TOUR.id}`);
    await pressButton(/Use as a starting point/);
    await screen.findByDisplayValue(TOUR.title);
    return environment;
  }

  test('saves nothing when it is closed unedited', async () => {
    const { api } = await openCopy();

    await pressButton('Close');

    expect(api.history.put).toEqual([]);
  });

  test('saves the unedited copy on request', async () => {
    const { server } = await openCopy();

    await pressButton('Save draft');

    expect([...server.tours.values()].at(-1)?.title).toBe(TOUR.title);
  });
});

test('Undo does not repeat a stop that discarding has brought back', async () => {
  const stops = createAuthoredTour().stops.map((stop) => ({ ...stop, note: 'Look up.' }));
  await renderEditor({ ...PUBLISHED_FIELDS, stops });
  await pressButton(/Kaisersaal/);
  await pressButton('Remove stop');
  await pressButton('Discard changes');
  await pressSheetButton('Discard changes');

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.getByRole('heading', { name: '3 stops' })).toBeOnTheScreen();
});

test('Unpublish warns that it saves pending edits', async () => {
  await renderEditor(PUBLISHED_FIELDS);
  await typeText('Title', 'Year 10');

  await pressButton('Unpublish');

  expect(screen.getByText(/Your unsaved changes are then saved too/)).toBeOnTheScreen();
});

test('the editor shows that an unanswered request has unpublished the tour', async () => {
  const { api, server } = await renderEditor(PUBLISHED_FIELDS);
  await pressButton('Unpublish');
  api.onPost(/\/unpublish$/).reply(() => {
    server.updateTour(TOUR_ID, { status: 'draft' });
    return [504, 'Gateway Timeout'];
  });

  await pressSheetButton('Unpublish');

  expect(await screen.findByText(/may have gone through/)).toBeOnTheScreen();
  await pressSheetButton('Close');
  expect(await screen.findByRole('button', { name: /^Publish$/ })).toBeOnTheScreen();
});

describe('a search for a place that is already a stop', () => {
  async function selectFirstStop(): Promise<void> {
    const { api } = await renderEditor();
    api
      .onGet('/search')
      .reply(200, [{ ...KAISERSAAL, kind: 'place', subtitle: null, placeId: KAISERSAAL.id }]);
    await pressButton('Search');
    fireEvent.changeText(screen.getByPlaceholderText(/Search/), 'Kaisersaal');
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /Kaisersaal/ }).length).toBe(2),
    );
    await pressSheetButton(/Kaisersaal/);
  }

  test('warns instead of adding it', async () => {
    await selectFirstStop();

    expect(screen.getByText(/is already stop 1/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '3 stops' })).toBeOnTheScreen();
  });

  test('adds it on request', async () => {
    await selectFirstStop();

    await pressButton('Visit again');

    expect(screen.getByRole('heading', { name: '4 stops' })).toBeOnTheScreen();
  });
});

test.each([EDITOR_PATH, `${EDITOR_PATH}/code`, '/my-tours'])(
  '%s warns that a tour with only hidden stops cannot be opened',
  async (path) => {
    const stops = [createAuthoredStop({ id: 'hidden-stop', placeId: 'archived-place' })];

    await renderEditor({ ...PUBLISHED_FIELDS, stops }, path);

    expect(await screen.findByText(/Nobody can open this tour/)).toBeOnTheScreen();
  },
);

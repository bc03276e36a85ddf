import { fireEvent, screen } from 'expo-router/testing-library';

import { createPlace, KAISERSAAL, REVOLUTION_TOPIC, SYNAGOGUE, TOUR } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';

const TOPIC_PATH = `/topics/${REVOLUTION_TOPIC.id}`;
const CLUB = createPlace({ id: 'club', title: 'Café Milani', category: 'political-clubs' });

async function renderTopic() {
  await renderApp(TOPIC_PATH, {
    mockApi: (api) => api.onGet('/places').reply(200, [KAISERSAAL, CLUB, SYNAGOGUE]),
  });
  await screen.findByText(KAISERSAAL.title);
}

describe('Topics', () => {
  test('a card opens its topic', async () => {
    const { getPathname } = await renderApp('/topics');
    await pressButton(/3 places · 1 tour/);
    expect(getPathname()).toBe(TOPIC_PATH);
  });

  test('an empty list says so', async () => {
    await renderApp('/topics', { mockApi: (api) => api.onGet('/topics').reply(200, []) });
    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
  });
});

describe('Topic', () => {
  test('places of other topics are not listed', async () => {
    await renderTopic();
    expect(screen.queryByText(SYNAGOGUE.title)).toBeNull();
  });

  test('only curated tours are linked', async () => {
    const educatorTour = { ...TOUR, id: 'tour-2', title: 'Class 9b', curated: false };
    await renderApp(TOPIC_PATH, {
      mockApi: (api) =>
        api.onGet('/tours').reply(200, { items: [TOUR, educatorTour], nextCursor: null }),
    });
    expect(await screen.findByText(TOUR.title)).toBeOnTheScreen();
    expect(screen.queryByText(educatorTour.title)).toBeNull();
  });

  test('a category chip narrows the list', async () => {
    await renderTopic();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Political clubs' }));
    expect(screen.getByText(CLUB.title)).toBeOnTheScreen();
    expect(screen.queryByText(KAISERSAAL.title)).toBeNull();
  });

  test('a filter without matches can be reset', async () => {
    await renderTopic();
    fireEvent.changeText(screen.getByLabelText('Filter by name or street'), 'xyz');
    await pressButton('Show all places');
    expect(screen.getByText(KAISERSAAL.title)).toBeOnTheScreen();
  });

  test('an unknown topic says so', async () => {
    await renderApp('/topics/unknown');
    expect(await screen.findByText('Topic not found')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { settleQueries } from '@/test/connectivity';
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

  test('an open period reads "since"', async () => {
    const topic = { ...REVOLUTION_TOPIC, periodStart: 1945, periodEnd: null };
    await renderApp('/topics', { mockApi: (api) => api.onGet('/topics').reply(200, [topic]) });
    expect(await screen.findByText('since 1945')).toBeOnTheScreen();
  });

  test('an empty list shows the empty state', async () => {
    await renderApp('/topics', { mockApi: (api) => api.onGet('/topics').reply(200, []) });
    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
  });
});

describe('Recently added', () => {
  function renderAddition(placeIds: string[], publishedAt = new Date().toISOString()) {
    const addition = { publishedAt, tour: null, placeIds, topicIds: [] };
    return renderApp('/topics', {
      mockApi: (api) => api.onGet('/recent-additions').reply(200, [addition]),
    });
  }

  test('a single place opens', async () => {
    const { getPathname } = await renderAddition([KAISERSAAL.id]);
    await pressButton(/Kaisersaal/);
    expect(getPathname()).toBe(`/places/${KAISERSAAL.id}`);
  });

  test('an import lists its places', async () => {
    await renderAddition([KAISERSAAL.id, SYNAGOGUE.id]);
    await pressButton(/2 new places/);
    expect(screen.getByText(SYNAGOGUE.title)).toBeOnTheScreen();
  });

  test('going back from a place of an import returns to its list', async () => {
    await renderAddition([KAISERSAAL.id, SYNAGOGUE.id]);
    await pressButton(/2 new places/);
    await pressButton(KAISERSAAL.title);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: SYNAGOGUE.title })).toBeOnTheScreen();
  });

  test('an import counts only the places that are still published', async () => {
    await renderAddition([KAISERSAAL.id, SYNAGOGUE.id, 'archived-place']);
    expect(await screen.findByText('2 new places')).toBeOnTheScreen();
  });

  test('an old cached entry is left out', async () => {
    await renderAddition([KAISERSAAL.id], '2020-01-01T00:00:00Z');
    await settleQueries();
    expect(screen.queryByText('Recently added')).toBeNull();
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

  test('an unknown topic shows "Topic not found"', async () => {
    await renderApp('/topics/unknown');
    expect(await screen.findByText('Topic not found')).toBeOnTheScreen();
  });
});

test('the introduction is in easy language when that is the default', async () => {
  const topic = { ...REVOLUTION_TOPIC, easyLanguageIntro: 'Das war im Jahr 1848.' };
  await renderApp(TOPIC_PATH, {
    preferences: { isEasyLanguagePreferred: true },
    mockApi: (api) => api.onGet('/topics').reply(200, [topic]),
  });
  expect(await screen.findByText(topic.easyLanguageIntro)).toBeOnTheScreen();
});

import type MockAdapter from 'axios-mock-adapter';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { create } from 'zustand';

import { CITY_CENTER, createPlace } from '@/test/fixtures';
import { getMapProps, panMapTo } from '@/test/mapView';
import { pressButton, renderApp } from '@/test/renderApp';
import type { Place, SearchHit } from '@/types/api';
import type { PlaceFilter } from '@/types/placeFilter';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

// `act` flushes every transition, whereas on a phone a response can arrive before one.
const mockUseCanMount = create(() => true);
jest.mock('@/hooks/useDeferredMount', () => ({ useDeferredMount: () => mockUseCanMount() }));

beforeEach(() => mockUseCanMount.setState(true));

const PEOPLE = ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((initial, index) =>
  createPlace({
    id: `person-${initial}`,
    title: `${initial}. Muster`,
    kind: 'person',
    birthYear: 1874,
    deathYear: 1942,
    address: `Musterweg ${index + 1}`,
    ...offsetCoordinate(CITY_CENTER, 0, 1300 - index * 200),
  }),
);
const CHURCH = createPlace({
  id: 'church',
  title: 'Church',
  ...offsetCoordinate(CITY_CENTER, 0, 50),
});

const toHit = ({ id, title, address, lat, lon }: Place): SearchHit => ({
  kind: 'place',
  placeId: id,
  title,
  subtitle: address,
  lat,
  lon,
});
const PERSON_HITS = PEOPLE.map(toHit);
const HITS_BY_TEXT: Record<string, SearchHit[]> = {
  muster: PERSON_HITS.slice(0, 6),
  gabler: PERSON_HITS.slice(0, 1).map((hit) => ({ ...hit, birthName: 'Gabler' })),
  organ: [{ ...toHit(CHURCH), passage: { before: '… its ', match: 'organ', after: ' was built' } }],
  'church lane 1': [{ ...toHit(CHURCH), kind: 'address', title: 'Church Lane 1', placeId: null }],
  'zeil 10': [{ kind: 'address', title: 'Zeil 10', subtitle: null, placeId: null, ...CITY_CENTER }],
};

interface SearchOptions {
  hasMapConsent?: boolean;
  requiredFeatures?: PlaceFilter['requiredFeatures'];
  mockSearch?(api: MockAdapter): void;
}

async function searchFor(
  text: string,
  { hasMapConsent = true, requiredFeatures = [], mockSearch }: SearchOptions = {},
) {
  const app = await renderApp('/', {
    preferences: { hasMapConsent, requiredFeatures },
    mockApi(api) {
      const places = [...PEOPLE, CHURCH];
      api.onGet('/places').reply(200, places);
      for (const place of places) api.onGet(`/places/${place.id}`).reply(200, place);
      // Any other text is never answered.
      api.onGet('/search').reply(({ params }) => {
        const hits = HITS_BY_TEXT[params.q];
        return hits ? [200, hits] : new Promise(() => undefined);
      });
      api
        .onGet('/search/places')
        .reply(({ params }) => [
          200,
          params.cursor
            ? { totalCount: 7, items: PERSON_HITS.slice(6), nextCursor: null }
            : { totalCount: 7, items: PERSON_HITS.slice(0, 6), nextCursor: 'next' },
        ]);
      api.onGet('/search/place-ids').reply(200, ['person-A', 'person-G']);
      mockSearch?.(api);
    },
  });
  await pressButton(/^Search places/);
  replaceSearchText(text);
  return app;
}

const replaceSearchText = (text: string) =>
  fireEvent.changeText(screen.getByPlaceholderText(/^Search places/), text);
const listMarkerIds = () => getMapProps().markers.map(({ id }) => id);

describe('a hit', () => {
  it('shows a person’s birth name and years', async () => {
    await searchFor('gabler');
    expect(await screen.findByText('A. Muster, birth name Gabler')).toBeOnTheScreen();
    expect(screen.getByText('1874–1942 · Musterweg 1')).toBeOnTheScreen();
  });

  it('quotes the passage that matches', async () => {
    await searchFor('organ');
    expect(await screen.findByText('“… its organ was built”')).toBeOnTheScreen();
  });

  it('is withheld while the next search is under way', async () => {
    await searchFor('organ');
    await screen.findByRole('button', { name: /organ was built/ });
    replaceSearchText('organist');
    expect(await screen.findByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /organ was built/ })).toBeNull();
  });
});

describe('with more matches than it shows', () => {
  it('gives their total', async () => {
    await searchFor('muster');
    expect(await screen.findByText('7 people and places')).toBeOnTheScreen();
  });

  it('claims no total that it could not load', async () => {
    await searchFor('muster', { mockSearch: (api) => api.onGet('/search/places').reply(500) });
    expect(await screen.findByText('People and places')).toBeOnTheScreen();
  });

  it('lists all of them, page by page', async () => {
    await searchFor('muster');
    await pressButton('Show all 7');
    fireEvent(await screen.findByText('F. Muster'), 'endReached');
    expect(await screen.findByText('G. Muster')).toBeOnTheScreen();
  });

  it('shows an error that arrives before their list has mounted', async () => {
    await searchFor('muster', { mockSearch: (api) => api.onGet('/search/places').reply(500) });
    act(() => mockUseCanMount.setState(false));
    await pressButton('Show all');
    await act(() => jest.advanceTimersByTimeAsync(0));
    act(() => mockUseCanMount.setState(true));
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('draws only them on the map', async () => {
    await searchFor('muster');
    await pressButton('On the map');
    await screen.findByRole('button', { name: 'End search' });
    expect(listMarkerIds()).not.toContain(CHURCH.id);
    expect(listMarkerIds()).toContain('person-G');
  });

  it('draws them although the filter excludes them', async () => {
    await searchFor('muster', { requiredFeatures: ['pictures'] });
    await pressButton('On the map');
    await screen.findByRole('button', { name: 'End search' });
    expect(listMarkerIds()).toContain('person-G');
  });

  it('draws the other places again when the search ends', async () => {
    await searchFor('muster');
    await pressButton('On the map');
    await screen.findByRole('button', { name: 'End search' });
    const shownMarkerCount = listMarkerIds().length;
    await pressButton('End search');
    expect(listMarkerIds().length).toBeGreaterThan(shownMarkerCount);
  });

  it('stays open and says so when the map’s places cannot be loaded', async () => {
    await searchFor('muster', { mockSearch: (api) => api.onGet('/search/place-ids').reply(500) });
    await pressButton('On the map');
    expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
  });
});

describe('going back from a hit', () => {
  it('returns to the same list from the bar', async () => {
    await searchFor('muster');
    await pressButton('Show all 7');
    await pressButton(/Musterweg 6/);
    await pressButton('Back to the results for muster');
    expect(await screen.findByRole('button', { name: 'Back to the results' })).toBeOnTheScreen();
  });

  it('returns to the results on Android’s back button', async () => {
    const { adapters } = await searchFor('muster');
    await pressButton(/Musterweg 2/);
    act(() => void adapters.system.pressBackButton());
    expect(await screen.findByText('7 people and places')).toBeOnTheScreen();
  });

  it('returns to the results from a place’s page without the map', async () => {
    await searchFor('muster', { hasMapConsent: false });
    await pressButton(/B\. Muster/);
    expect(screen.queryByText('7 people and places')).toBeNull();
    act(() => router.back());
    expect(await screen.findByText('7 people and places')).toBeOnTheScreen();
  });
});

test('the pin of an address does not cover the place that lies there', async () => {
  await searchFor('church lane 1');
  await pressButton('Church Lane 1');
  panMapTo({ center: CHURCH, zoom: 18 });

  const churchMarker = getMapProps().markers.find(({ id }) => id === CHURCH.id);
  expect(calculateDistanceM(churchMarker!, CHURCH)).toBeGreaterThan(10);
});

test('without the map, an address leads to the places within 1 km, nearest first', async () => {
  await searchFor('zeil 10', { hasMapConsent: false });
  await pressButton(/Zeil 10/);
  const titles = await screen.findAllByText(/^(Church|.\. Muster)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Church',
    ...['G', 'F', 'E', 'D', 'C'].map((initial) => `${initial}. Muster`),
  ]);
});

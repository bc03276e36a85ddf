import { CITY_CENTER, createPlace } from '@/test/fixtures';
import type { PlaceListItem } from '@/types/api';
import { EMPTY_FILTER } from '@/types/placeFilter';

import { displaceMapItems } from './displaceMapItems';
import { calculateDistanceM, isInsideBounds, offsetCoordinate } from './geometry';
import { calculateViewport } from './mapViewport';
import {
  createClusterIndexCache,
  expandCluster,
  getClusterLabel,
  selectMapItems,
  type MapItem,
} from './placeClusters';

const MAX_COUNT = 150;

function createPlaceAt(id: number, eastM: number, northM = 0, topicId = 'first'): PlaceListItem {
  return createPlace({
    id: `place-${id}`,
    title: `Place ${id}`,
    topicId,
    ...offsetCoordinate(CITY_CENTER, eastM, northM),
  });
}

function createViewport(zoom: number) {
  return calculateViewport({ center: CITY_CENTER, zoom }, { width: 430, height: 932 });
}

const hideTopics = (...hiddenTopicIds: string[]) => ({ ...EMPTY_FILTER, hiddenTopicIds });

function selectItems(places: PlaceListItem[], zoom: number, hiddenTopicIds: string[] = []) {
  const index = createClusterIndexCache(places)(hideTopics(...hiddenTopicIds));
  return { index, items: selectMapItems(index, createViewport(zoom), MAX_COUNT) };
}

function expandOnlyCluster(places: PlaceListItem[], zoom: number) {
  const {
    index,
    items: [item],
  } = selectItems(places, zoom);
  if (item?.kind !== 'cluster') throw new Error(`expected a cluster at zoom ${zoom}`);
  return expandCluster(index, item.clusterId);
}

const countPlaces = (items: MapItem[]) =>
  items.reduce((sum, item) => sum + (item.kind === 'cluster' ? item.placeCount : 1), 0);

describe('selectMapItems', () => {
  const gridPlaces = Array.from({ length: 10_000 }, (_, id) =>
    createPlaceAt(id, ((id % 100) - 50) * 18, (Math.floor(id / 100) - 50) * 18),
  );
  const gridIndex = createClusterIndexCache(gridPlaces)(EMPTY_FILTER);

  it.each([3, 10, 13, 14, 15, 16, 17, 17.9, 18, 21])(
    'stays within the limit on a dense grid at zoom %d',
    (zoom) => {
      expect(selectMapItems(gridIndex, createViewport(zoom), MAX_COUNT).length).toBeLessThanOrEqual(
        MAX_COUNT,
      );
    },
  );

  it('clusters more coarsely instead of dropping places', () => {
    const viewport = createViewport(14);
    expect(gridPlaces.every((place) => isInsideBounds(place, viewport.bounds))).toBe(true);
    const items = selectMapItems(gridIndex, viewport, 5);
    expect(items.length).toBeLessThanOrEqual(5);
    expect(countPlaces(items)).toBe(gridPlaces.length);
  });

  it('keeps two pins apart while they do not touch', () => {
    const { items } = selectItems([createPlaceAt(1, 0), createPlaceAt(2, 50)], 16);
    expect(items).toMatchObject([{ kind: 'pin' }, { kind: 'pin' }]);
  });

  it('counts every person of an address in a cluster', () => {
    const people = [1, 2].map((id) => ({ ...createPlaceAt(id, 0), addressGroupId: 'place-1' }));
    expect(selectItems([...people, createPlaceAt(3, 5)], 16).items).toMatchObject([
      { placeCount: 3 },
    ]);
  });

  it('leaves out places far from the viewport', () => {
    const places = [createPlaceAt(1, 0), createPlaceAt(2, 3000)];
    expect(selectItems(places, 16).items).toMatchObject([{ group: [places[0]] }]);
  });

  it('leaves out the places of hidden topics', () => {
    const places = [createPlaceAt(1, 0), createPlaceAt(2, 5, 0, 'second')];
    expect(selectItems(places, 16, ['first']).items).toMatchObject([{ group: [places[1]] }]);
  });

  it.each([
    ['first', 'first'],
    ['second', null],
  ])('gives a cluster of the topics first and %s the topic %s', (topicId, expectedTopicId) => {
    const { items } = selectItems([createPlaceAt(1, 0), createPlaceAt(2, 5, 0, topicId)], 16);
    expect(items).toMatchObject([{ placeCount: 2, topicId: expectedTopicId }]);
  });
});

describe('expandCluster', () => {
  it.each([12, 21])('lists five places at one coordinate at zoom %d', (zoom) => {
    const places = [1, 2, 3, 4, 5].map((id) => createPlaceAt(id, 0));
    expect(expandOnlyCluster(places, zoom)).toEqual({ places: expect.arrayContaining(places) });
  });

  it('gives the zoom at which separate places split', () => {
    expect(expandOnlyCluster([createPlaceAt(1, 0), createPlaceAt(2, 30)], 14)).toEqual({
      zoom: 17,
    });
  });
});

describe('createClusterIndexCache', () => {
  it('builds one index per filter, whatever the order of its topics', () => {
    const getClusterIndex = createClusterIndexCache([createPlaceAt(1, 0)]);
    expect(getClusterIndex(hideTopics('a', 'b'))).toBe(getClusterIndex(hideTopics('b', 'a')));
    expect(getClusterIndex(hideTopics('a'))).not.toBe(getClusterIndex(hideTopics('b')));
  });
});

it.each([
  [2, '2'],
  [9, '9'],
  [10, '10+'],
  [24, '10+'],
  [25, '25+'],
  [2728, '500+'],
])('labels a cluster of %d places %s', (placeCount, expectedLabel) => {
  expect(getClusterLabel(placeCount)).toBe(expectedLabel);
});

test('two items that a selected pin pushes in one direction do not cover each other', () => {
  // At zoom 18, a point is 0.38 m.
  const items = [createPlaceAt(1, 2), createPlaceAt(2, 12)].map((place): MapItem => ({
    kind: 'pin',
    group: [place],
    lat: place.lat,
    lon: place.lon,
  }));

  const [first, second] = displaceMapItems(items, CITY_CENTER, 18);

  expect(calculateDistanceM(first!, second!)).toBeGreaterThan(11);
});

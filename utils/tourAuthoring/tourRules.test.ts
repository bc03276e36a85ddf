import { createAuthoredTour } from '@/test/fakeTourServer';
import { CITY, CITY_CENTER, TOUR } from '@/test/fixtures';
import { offsetCoordinate } from '@/utils/geometry';
import { moveItem } from '@/utils/moveItem';

import { copyPublishedTour, createStop, toTourContent } from './tourContent';
import { selectOfflineFigures } from './tourFigures';
import { findMissedDurationLimit, findTourProblem } from './validateTour';

const tour = createAuthoredTour();
const content = toTourContent(tour);

test.each([
  ['save-draft', { stops: [] }, 0, null],
  ['save-draft', { title: '🏛a' }, 0, 'invalidFields'],
  ['save-published', {}, 1, null],
  ['save-published', {}, 2, 'tooFewStops'],
  ['publish', {}, 1, 'hiddenStops'],
  ['publish', {}, 0, null],
] as const)(
  '%s with %j and %i hidden stops has the problem %s',
  (action, fields, hiddenStopCount, expected) => {
    const editedContent = Object.assign({ ...content }, fields);

    expect(findTourProblem(action, editedContent, hiddenStopCount, CITY.limits)).toBe(expected);
  },
);

test.each([
  [29, 30],
  [30, null],
  [60, null],
  [61, 60],
])('a curated tour of %i minutes misses the limit %s', (durationMin, expected) => {
  expect(findMissedDurationLimit(durationMin, CITY.limits)).toBe(expected);
});

test.each([
  [0, 2, [1, 2, 0]],
  [0, -1, [0, 1, 2]],
  [2, 3, [0, 1, 2]],
])('moving the stop at %i to %i gives the order %j', (fromIndex, toIndex, expectedIndexes) => {
  expect(moveItem(content.stops, fromIndex, toIndex)).toEqual(
    expectedIndexes.map((index) => content.stops[index]),
  );
});

test('offline, changed stops get an estimate that allows for detours', () => {
  const stops = [0, 1000].map((northM) =>
    createStop(`stop-${northM}`, {
      id: 'place',
      title: 'Place',
      ...offsetCoordinate(CITY_CENTER, 0, northM),
    }),
  );

  const figures = selectOfflineFigures(stops, tour, CITY);

  expect(figures.distanceM).toBeCloseTo(1350, -1);
  expect(figures).toMatchObject({ durationMin: 18 + 2 * 5, isEstimate: true });
});

test("offline, unchanged stops keep the server's figures", () => {
  expect(selectOfflineFigures(content.stops, tour, CITY)).toMatchObject({
    distanceM: 610,
    isEstimate: false,
  });
});

test('a copy of a tour has its places under new stop IDs, and no audio', () => {
  const { stops } = copyPublishedTour(TOUR, () => 'new-id');

  expect(stops).toMatchObject(
    TOUR.stops.map(({ place }) => ({ id: 'new-id', placeId: place.id, audio: null })),
  );
});

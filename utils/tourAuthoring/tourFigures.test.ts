import { createAuthoredTour } from '@/test/fakeTourServer';
import { CITY, CITY_CENTER } from '@/test/fixtures';
import { offsetCoordinate } from '@/utils/geometry';

import { createStop, toTourContent } from './tourContent';
import { selectOfflineFigures } from './tourFigures';

const tour = createAuthoredTour();
const content = toTourContent(tour);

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

import { TOUR } from '@/test/fixtures';

import { copyPublishedTour } from './tourContent';

test('a copy of a tour has its places under new stop IDs, and no audio', () => {
  const { stops } = copyPublishedTour(TOUR, () => 'new-id');

  expect(stops).toMatchObject(
    TOUR.stops.map(({ place }) => ({ id: 'new-id', placeId: place.id, audio: null })),
  );
});

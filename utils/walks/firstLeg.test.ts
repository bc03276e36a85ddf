import { createFix } from '@/test/fakeAdapters/location';
import { createPlace, KAISERSAAL, PAULSKIRCHE } from '@/test/fixtures';
import { createWalkResponse, WALK_START } from '@/test/walkFixtures';
import type { RouteStep } from '@/types/api';
import { findArrivedStop } from '@/utils/tourRun/arrivalPolicy';
import { advanceGuidance, createLegGuidance } from '@/utils/tourRun/legGuidance';
import { createTourProgress } from '@/utils/tourRun/tourProgress';

import { toWalk } from './walkContent';

const PLACE_AT_START = createPlace({ id: 'place-at-start', title: 'Last stop', ...WALK_START });
const { tour } = toWalk(
  'walk-1',
  { title: '', startPosition: WALK_START, isRoundTrip: true, keepsOrder: false, suggestion: null },
  createWalkResponse([KAISERSAAL, PAULSKIRCHE, PLACE_AT_START], WALK_START),
);

test("a round trip's last stop does not play at the start", () => {
  const progress = createTourProgress(tour, '2027-01-10T10:00:00Z');

  expect(findArrivedStop(tour, progress, createFix(WALK_START))).toBeUndefined();
});

test('the leg from the start to the first stop has spoken turns', () => {
  const createStep = (maneuver: RouteStep['maneuver'], polylineIndex: number): RouteStep => ({
    maneuver,
    polylineIndex,
    distanceM: 150,
    streetName: null,
    instruction: maneuver,
    spokenInstruction: `Spoken ${maneuver}`,
  });
  const stop = { ...tour.stops[0]!, legSteps: [createStep('depart', 0), createStep('arrive', 1)] };
  const guidance = createLegGuidance({ ...tour, stops: [stop] }, stop, undefined);

  const { direction } = advanceGuidance(guidance, stop, WALK_START, true);

  expect(direction?.instruction).toBe('Spoken depart');
});

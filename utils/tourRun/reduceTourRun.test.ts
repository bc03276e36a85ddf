import { createFix } from '@/test/fakeAdapters/location';
import { CITY_CENTER, PAULSKIRCHE, TOUR } from '@/test/fixtures';
import { getPosition } from '@/test/routeFixtures';
import { createTourAt } from '@/test/startTourRun';
import type { Tour, TourStop } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { offsetCoordinate } from '@/utils/geometry';

import { reduceTourRun } from './reduceTourRun';
import { createTourProgress, findCurrentStop, findTargetStop } from './tourProgress';
import { createTourRun, IDLE_PLAYBACK } from './tourRun';

const ENVIRONMENT = {
  nowMs: 0,
  playback: IDLE_PLAYBACK,
  isAutoplayEnabled: false,
  isCallActive: false,
  isManual: false,
  canSpeakDirections: false,
};

function applyFixes(
  tour: Tour,
  fixes: (Coordinate & Partial<LocationFix>)[],
  startStop?: TourStop,
) {
  let run = createTourRun(tour, createTourProgress(tour, '2027-01-01T10:00:00Z', startStop), 0);
  for (const fix of fixes) {
    run = reduceTourRun(run, { type: 'fixReceived', fix: createFix(fix) }, ENVIRONMENT).run;
  }
  return run.progress;
}

test('a fix 31 m from a stop does not visit it', () => {
  expect(applyFixes(TOUR, [offsetCoordinate(PAULSKIRCHE, 31, 0)]).visitedStopIds).toEqual([]);
});

test('a fix 10 m from a stop with an accuracy of 150 m does not visit it', () => {
  const fix = { ...offsetCoordinate(PAULSKIRCHE, 10, 0), accuracyM: 150 };
  expect(applyFixes(TOUR, [fix]).visitedStopIds).toEqual([]);
});

test('a fix at the route point visits a place that is 80 m from the path', () => {
  const routePoint = offsetCoordinate(PAULSKIRCHE, 80, 0);
  const stops = TOUR.stops.map((stop) => (stop.id === 'stop-2' ? { ...stop, routePoint } : stop));
  expect(applyFixes({ ...TOUR, stops }, [routePoint]).visitedStopIds).toEqual(['stop-2']);
});

describe('a loop whose last stop is 10 m from the first', () => {
  const loop = createTourAt([0, 0], [0, 300], [300, 300], [10, 0]);

  test('standing at the start visits only stop 1', () => {
    const fixes = [getPosition(0, 0), getPosition(8, 0), getPosition(35, 0)];
    expect(applyFixes(loop, fixes).visitedStopIds).toEqual(['stop-1']);
  });

  test('walking the loop visits the last stop last', () => {
    const fixes = loop.stops.map((stop) => stop.place);
    expect(applyFixes(loop, fixes).visitedStopIds).toEqual(loop.stops.map((stop) => stop.id));
  });
});

test('a later stop beside the current leg is deferred', () => {
  const tour = createTourAt([0, 0], [0, 400], [200, 400], [20, 200]);
  const progress = applyFixes(tour, [getPosition(0, 0), getPosition(0, 200)]);
  expect(progress.visitedStopIds).toEqual(['stop-1']);
});

test('adjacent stops are queued in tour order when the later one is nearer', () => {
  const tour = createTourAt([0, 0], [0, 300], [0, 285]);
  const fixes = [getPosition(0, 0), getPosition(0, 260), getPosition(0, 280)];
  expect(applyFixes(tour, fixes).visitedStopIds).toEqual(['stop-1', 'stop-2', 'stop-3']);
});

test('the target moves past a skipped stop', () => {
  expect(findTargetStop(TOUR, applyFixes(TOUR, [PAULSKIRCHE]))?.id).toBe('stop-3');
});

describe('following the target', () => {
  /** The stop numbers that a visitor reaches who first walks to `startNumbers`. */
  function followTargets(tour: Tour, startNumbers: number[]): number[] {
    const stops = startNumbers.map((number) => tour.stops[number - 1]!);
    const findNextStop = () =>
      findTargetStop(
        tour,
        applyFixes(
          tour,
          stops.map(({ place }) => place),
        ),
      );
    for (let stop = findNextStop(); stop; stop = findNextStop()) stops.push(stop);
    return stops.map((stop) => tour.stops.indexOf(stop) + 1);
  }

  const line = createTourAt([0, 0], [0, 200], [0, 400], [0, 600], [0, 800]);

  test.each([
    { startNumbers: [5], expected: [5, 4, 3, 2, 1] },
    { startNumbers: [3], expected: [3, 4, 5, 2, 1] },
    { startNumbers: [4, 3], expected: [4, 3, 2, 1, 5] },
    { startNumbers: [1, 3], expected: [1, 3, 4, 5, 2] },
  ])('after $startNumbers leads through $expected', ({ startNumbers, expected }) => {
    expect(followTargets(line, startNumbers)).toEqual(expected);
  });

  test('from the middle of a ring goes round', () => {
    const ring = createTourAt([0, 0], [0, 200], [200, 300], [300, 100], [150, 0]);
    expect(followTargets(ring, [3])).toEqual([3, 4, 5, 1, 2]);
  });
});

test('the first unvisited stop replaces a current stop that was removed', () => {
  const progress = { ...applyFixes(TOUR, [CITY_CENTER]), currentStopId: 'removed-stop' };
  expect(findCurrentStop(TOUR, progress)?.id).toBe('stop-2');
});

test('a tour that starts at stop 3 ignores the stops on the way there, and then goes round', () => {
  const places = TOUR.stops.map(({ place }) => place);

  const progress = applyFixes(TOUR, [...places, ...places], TOUR.stops[2]);

  expect(progress.visitedStopIds).toEqual(['stop-3', 'stop-1', 'stop-2']);
});

import { createRoute, getPosition, NEW_ROUTE, ROUTE } from '@/test/routeFixtures';
import type { Route } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import { calculateGuidance } from './guidance';
import { createNavigation, reduceNavigation, type Navigation } from './reduceNavigation';

const DESTINATION = getPosition(0, 400);

function moveTo(navigation: Navigation, position: Coordinate, accuracyM = 5, timestampMs = 0) {
  const fix = { ...position, accuracyM, timestampMs };
  return reduceNavigation(navigation, { type: 'fixReceived', fix });
}

function startNavigation(
  route: Route = ROUTE,
  destination = DESTINATION,
  origin = getPosition(0, 0),
) {
  const navigation = moveTo(createNavigation(destination), origin);
  return reduceNavigation(navigation, { type: 'routeReceived', route });
}

function getGuidance({ route, progressM }: Navigation) {
  if (!route) throw new Error('navigation.route is null');
  return calculateGuidance(route, progressM);
}

describe('the first route', () => {
  it('is requested from an indoor fix', () => {
    const navigation = moveTo(createNavigation(DESTINATION), getPosition(0, 0), 80);
    expect(navigation.requestOrigin).toEqual(getPosition(0, 0));
  });

  it('is not requested from an approximate location', () => {
    expect(moveTo(createNavigation(DESTINATION), getPosition(0, 0), 3000).requestOrigin).toBeNull();
  });

  it('is not needed at the destination', () => {
    const navigation = moveTo(createNavigation(DESTINATION), getPosition(0, 380));
    expect(navigation).toMatchObject({ hasArrived: true, requestOrigin: null });
  });
});

describe('guidance', () => {
  it('shows the departure at the start', () => {
    expect(getGuidance(startNavigation()).step?.maneuver).toBe('depart');
  });

  it('shows the next maneuver, its distance and the maneuver after it', () => {
    const guidance = getGuidance(moveTo(startNavigation(), getPosition(40, 3)));

    expect(guidance.step?.instruction).toBe('Turn left onto Neue Kräme');
    expect(guidance.maneuverDistanceM).toBeCloseTo(60, 0);
    expect(guidance.followingStep?.instruction).toBe('Turn left onto Zeil');
  });

  it('halves the time left at half of the distance', () => {
    const guidance = getGuidance(moveTo(startNavigation(), getPosition(100, 200)));
    expect(guidance.remainingDurationMin).toBeCloseTo(ROUTE.durationMin / 2, 1);
  });

  it('marks a maneuver as due within 30 m, and keeps the mark when a fix jumps back', () => {
    const distant = moveTo(startNavigation(), getPosition(65, 0));
    const near = moveTo(distant, getPosition(75, 0));
    const jumpedBack = moveTo(near, getPosition(60, 0));

    expect([distant, near, jumpedBack].map((state) => state.announcedStepIndex)).toEqual([0, 1, 1]);
  });
});

describe('out and back along one street, 400 m each way', () => {
  const route = createRoute([
    [getPosition(0, 0), 'depart', 'Walk north'],
    [getPosition(0, 400), 'u-turn', 'Turn around'],
    [getPosition(0, 0), 'arrive', 'Arrive'],
  ]);
  const simulateWalk = (northingsM: number[]) =>
    northingsM.reduce(
      (navigation, northM) => moveTo(navigation, getPosition(0, northM)),
      startNavigation(route, getPosition(0, 0), getPosition(0, -35)),
    );

  it('has 700 m left after 100 m', () => {
    expect(getGuidance(simulateWalk([0, 50, 100])).remainingDistanceM).toBeCloseTo(700, 0);
  });

  it('has 100 m left at the same point on the way back', () => {
    expect(getGuidance(simulateWalk([100, 250, 400, 250, 100])).remainingDistanceM).toBeCloseTo(
      100,
      0,
    );
  });

  it('arrives only after the way back', () => {
    expect(simulateWalk([0]).hasArrived).toBe(false);
    expect(simulateWalk([0, 200, 400, 200, 10]).hasArrived).toBe(true);
  });
});

describe('leaving the route', () => {
  it.each([
    [39, 5, false],
    [41, 5, true],
    [50, 80, false],
  ])('%i m off with an accuracy of %i m requests a route: %s', (offsetM, accuracyM, expected) => {
    const navigation = moveTo(startNavigation(), getPosition(100 + offsetM, 200), accuracyM);
    expect(navigation.requestOrigin !== null).toBe(expected);
  });

  it('does not count the walk from a park to the first street', () => {
    const navigation = startNavigation(ROUTE, DESTINATION, getPosition(0, -200));
    expect(moveTo(navigation, getPosition(5, -120)).requestOrigin).toBeNull();
  });

  it('restarts the progress on the new route', () => {
    const offRoute = moveTo(
      moveTo(startNavigation(), getPosition(100, 200)),
      getPosition(150, 200),
    );
    const rerouted = reduceNavigation(offRoute, { type: 'routeReceived', route: NEW_ROUTE });

    expect(getGuidance(rerouted).remainingDistanceM).toBeCloseTo(350, 0);
  });

  it('clears a failed request once the user is back on the route', () => {
    const offRoute = moveTo(startNavigation(), getPosition(150, 200));
    const failed = reduceNavigation(offRoute, { type: 'routeFailed', error: new Error('timeout') });

    expect(moveTo(failed, getPosition(100, 200)).error).toBeNull();
  });
});

describe('arrival', () => {
  it('counts within 30 m of the end of the route when the place lies off the path', () => {
    const navigation = startNavigation(ROUTE, getPosition(0, 480));
    expect(moveTo(navigation, getPosition(25, 400)).hasArrived).toBe(true);
  });

  it('ignores an inaccurate fix', () => {
    expect(moveTo(startNavigation(), DESTINATION, 150).hasArrived).toBe(false);
  });
});

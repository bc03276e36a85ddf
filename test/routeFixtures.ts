import type { Route, RouteStep } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

import { CITY_CENTER } from './fixtures';

/** A position in metres east and north of the city centre. */
export const getPosition = (eastM: number, northM: number) =>
  offsetCoordinate(CITY_CENTER, eastM, northM);

type Waypoint = [position: Coordinate, maneuver: RouteStep['maneuver'], instruction: string];

/** A route with one step at each waypoint. */
export function createRoute(waypoints: Waypoint[]): Route {
  const polyline = waypoints.map(([position]) => position);
  const steps = waypoints.map(([position, maneuver, instruction], index) => ({
    instruction,
    spokenInstruction: `Spoken: ${instruction}`,
    maneuver,
    streetName: null,
    distanceM: Math.round(calculateDistanceM(position, polyline[index + 1] ?? position)),
    polylineIndex: index,
  }));
  const distanceM = steps.reduce((sum, step) => sum + step.distanceM, 0);
  return {
    polyline,
    steps,
    distanceM,
    durationMin: Math.ceil(distanceM / 75),
    legs: [{ distanceM, polylineIndex: 0, isStraightLine: false }],
  };
}

/** From the centre to the HAUPTWACHE fixture, around the east side of a block: 600 m. */
export const ROUTE = createRoute([
  [getPosition(0, 0), 'depart', 'Walk east on Braubachstraße'],
  [getPosition(100, 0), 'left', 'Turn left onto Neue Kräme'],
  [getPosition(100, 400), 'left', 'Turn left onto Zeil'],
  [getPosition(0, 400), 'arrive', 'You have reached your destination'],
]);

/** To the same destination, from 50 m east of ROUTE's second step. */
export const NEW_ROUTE = createRoute([
  [getPosition(150, 200), 'depart', 'Walk north on Hasengasse'],
  [getPosition(150, 400), 'left', 'Turn left onto Zeil'],
  [getPosition(0, 400), 'arrive', 'You have reached your destination'],
]);

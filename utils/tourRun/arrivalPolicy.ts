import type { Tour, TourStop } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateDistanceM, isAccurateFix } from '@/utils/geometry';
import { calculateDistanceToPolylineM } from '@/utils/polyline';

import { findTargetStop, isStopVisited, type TourProgress } from './tourProgress';

export const ARRIVAL_RADIUS_M = 30;

/** A fix this close to the current leg means that the visitor is following it. */
const LEG_TOLERANCE_M = 40;

/** Some places lie more than ARRIVAL_RADIUS_M from any path, so the route point counts too. */
export function isAtStop(position: Coordinate, stop: TourStop): boolean {
  return [stop.place, stop.routePoint].some(
    (point) => calculateDistanceM(position, point) <= ARRIVAL_RADIUS_M,
  );
}

function getLegPolyline(tour: Tour, stop: TourStop): Coordinate[] {
  const previousStop = tour.stops[tour.stops.indexOf(stop) - 1] ?? stop;
  return [...tour.polyline.slice(previousStop.polylineIndex, stop.polylineIndex + 1), stop.place];
}

/**
 * A route can pass a later stop on its way to the target, as a loop does at its start. Such a
 * stop is deferred until its turn. Anywhere else, the visitor has skipped ahead and it counts.
 */
function isDeferred(tour: Tour, stop: TourStop, targetStop: TourStop, fix: LocationFix): boolean {
  if (tour.stops.indexOf(stop) <= tour.stops.indexOf(targetStop)) return false;
  const leg = getLegPolyline(tour, targetStop);
  return (
    calculateDistanceToPolylineM(fix, leg) <= LEG_TOLERANCE_M ||
    calculateDistanceToPolylineM(stop.place, leg) <= ARRIVAL_RADIUS_M
  );
}

/** The first unvisited stop, in tour order, that `fix` reaches. */
export function findArrivedStop(
  tour: Tour,
  progress: TourProgress,
  fix: LocationFix,
): TourStop | undefined {
  if (!isAccurateFix(fix)) return undefined;
  const targetStop = findTargetStop(tour, progress);
  return tour.stops.find(
    (stop) =>
      !isStopVisited(progress, stop) &&
      isAtStop(fix, stop) &&
      !(targetStop && isDeferred(tour, stop, targetStop, fix)),
  );
}

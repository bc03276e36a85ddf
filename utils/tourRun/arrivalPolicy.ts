import type { Tour, TourStop } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateDistanceM, isAccurateFix } from '@/utils/geometry';
import { calculateDistanceToPolylineM } from '@/utils/polyline';

import { findTargetStop, isStopVisited, listVisitedStops, type TourProgress } from './tourProgress';

export const ARRIVAL_RADIUS_M = 30;

/** A fix this close to the current leg means that the visitor is following it. */
export const LEG_TOLERANCE_M = 40;

/** Some places lie more than ARRIVAL_RADIUS_M from any path, so the route point counts too. */
export function isAtStop(position: Coordinate, stop: TourStop): boolean {
  return [stop.place, stop.routePoint].some(
    (point) => calculateDistanceM(position, point) <= ARRIVAL_RADIUS_M,
  );
}

/** The stored route between `stop` and the stop before it in `direction`, which is 1 or -1. */
function getLegPolyline(tour: Tour, stop: TourStop, direction: number): Coordinate[] {
  const originStop = tour.stops[tour.stops.indexOf(stop) - direction];
  // A walk's first leg begins at the polyline's first point.
  const indexes = [
    originStop?.polylineIndex ?? (direction > 0 ? 0 : stop.polylineIndex),
    stop.polylineIndex,
  ];
  const points = tour.polyline.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  return direction > 0 ? [...points, stop.place] : [stop.place, ...points];
}

/**
 * A route can pass a stop that lies beyond the target, as a loop does at its start. Such a stop is
 * deferred until its turn. Anywhere else, the visitor has skipped ahead and it counts.
 */
function isDeferred(tour: Tour, progress: TourProgress, stop: TourStop, fix: LocationFix): boolean {
  const targetStop = findTargetStop(tour, progress);
  if (!targetStop) return false;
  // A group that was sent to a later stop passes others on its way, such as the class's meeting point.
  if (progress.isCircular && progress.visitedStopIds.length === 0) return true;
  const targetIndex = tour.stops.indexOf(targetStop);
  const latestStop = listVisitedStops(tour, progress).at(-1);
  const direction = latestStop && tour.stops.indexOf(latestStop) > targetIndex ? -1 : 1;
  if (Math.sign(tour.stops.indexOf(stop) - targetIndex) !== direction) return false;
  const leg = getLegPolyline(tour, targetStop, direction);
  return (
    calculateDistanceToPolylineM(fix, leg) <= LEG_TOLERANCE_M ||
    calculateDistanceToPolylineM(stop.place, leg) <= ARRIVAL_RADIUS_M
  );
}

/** An unvisited stop that `fix` reaches: the target, or else the first in tour order. */
export function findArrivedStop(
  tour: Tour,
  progress: TourProgress,
  fix: LocationFix,
): TourStop | undefined {
  if (!isAccurateFix(fix)) return undefined;
  const stops = tour.stops.filter((stop) => !isStopVisited(progress, stop) && isAtStop(fix, stop));
  if (stops.length === 0) return undefined;
  const targetStop = findTargetStop(tour, progress);
  return (
    stops.find((stop) => stop === targetStop) ??
    stops.find((stop) => !isDeferred(tour, progress, stop, fix))
  );
}

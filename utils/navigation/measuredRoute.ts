import type { Route } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import { calculateDistanceToPolylineM, projectOntoSegment } from '@/utils/polyline';

/**
 * Costs per metre along the route, relative to a metre beside it. Where a route passes one point
 * twice, they select the pass nearest to the previous progress, and prefer walking forward.
 */
const FORWARD_COST = 0.2;
const BACKWARD_COST = 0.4;

export interface MeasuredRoute extends Route {
  /** Where the user stood when the route was requested. It can be far from the first street. */
  origin: Coordinate;
  /** The distance along the route to each polyline point. */
  offsetsM: number[];
  lengthM: number;
}

export function measureRoute(route: Route, origin: Coordinate): MeasuredRoute {
  let lengthM = 0;
  const offsetsM = route.polyline.map((point, index) => {
    lengthM += calculateDistanceM(route.polyline[index - 1] ?? point, point);
    return lengthM;
  });
  return { ...route, origin, offsetsM, lengthM };
}

/** The distance along the route that best explains `position`. */
export function matchProgressM(
  { polyline, offsetsM }: MeasuredRoute,
  position: Coordinate,
  previousProgressM: number,
): number {
  let bestMatch = { progressM: previousProgressM, cost: Infinity };
  polyline.forEach((start, index) => {
    const { coordinate } = projectOntoSegment(position, start, polyline[index + 1] ?? start);
    const progressM = (offsetsM[index] ?? 0) + calculateDistanceM(start, coordinate);
    const advanceM = progressM - previousProgressM;
    const advanceCost = advanceM >= 0 ? advanceM * FORWARD_COST : -advanceM * BACKWARD_COST;
    const cost = calculateDistanceM(position, coordinate) + advanceCost;
    if (cost < bestMatch.cost) bestMatch = { progressM, cost };
  });
  return bestMatch.progressM;
}

/** Counts the way from the origin to the first street as part of the route. */
export function calculateDeviationM(route: MeasuredRoute, position: Coordinate): number {
  return calculateDistanceToPolylineM(position, [route.origin, ...route.polyline]);
}

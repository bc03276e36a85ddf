import { getDistance } from 'geolib';

import type { TaskOptions } from '../boundedQueue.js';
import type { Coordinate } from '../http/schemas.js';
import { createSeededRandom } from '../seededRandom.js';
import type { RoutingEngine } from './engine.js';
import { ignoreUnroutable } from './tourRoute.js';

const RESTART_COUNT = 100;

export interface OrderOptions {
  /** Point 0 stays first. */
  hasFixedStart: boolean;
  /** The way back to the first point counts too. */
  isRoundTrip: boolean;
}

/** Must be symmetric. */
export type GetDistanceM = (fromIndex: number, toIndex: number) => number;

/** Takes undefined for the missing neighbour at an open end. */
type GetEdgeLengthM = (fromIndex?: number, toIndex?: number) => number;

const countFixedPoints = ({ hasFixedStart, isRoundTrip }: OrderOptions) =>
  hasFixedStart || isRoundTrip ? 1 : 0;

/** Reverses sections of `order` for as long as that shortens it (2-opt). */
function applyTwoOpt(order: number[], getEdgeLengthM: GetEdgeLengthM, options: OrderOptions): void {
  const endIndex = options.isRoundTrip ? order[0] : undefined;
  for (let isImproved = true; isImproved;) {
    isImproved = false;
    for (let first = countFixedPoints(options); first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        const [previous, next] = [order[first - 1], order[last + 1] ?? endIndex];
        const currentM = getEdgeLengthM(previous, order[first]) + getEdgeLengthM(order[last], next);
        const reversedM =
          getEdgeLengthM(previous, order[last]) + getEdgeLengthM(order[first], next);
        if (reversedM >= currentM) continue;
        order.splice(first, last - first + 1, ...order.slice(first, last + 1).reverse());
        isImproved = true;
      }
    }
  }
}

/** Returns the indexes of `pointCount` points in the shortest order found, never a longer one. */
export function findShortestOrder(
  pointCount: number,
  getDistanceM: GetDistanceM,
  options: OrderOptions,
): number[] {
  const getEdgeLengthM: GetEdgeLengthM = (from, to) =>
    from === undefined || to === undefined ? 0 : getDistanceM(from, to);
  const calculateLengthM = (order: number[]) =>
    order.reduce((sum, point, index) => sum + getEdgeLengthM(order[index - 1], point), 0) +
    (options.isRoundTrip ? getEdgeLengthM(order.at(-1), order[0]) : 0);

  const givenOrder = Array.from({ length: pointCount }, (_value, index) => index);
  const fixedCount = countFixedPoints(options);
  const getRandom = createSeededRandom(pointCount);
  let bestOrder = givenOrder;
  for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
    const order = givenOrder
      .map((point) => ({ point, sortKey: point < fixedCount ? -1 : getRandom() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ point }) => point);
    applyTwoOpt(order, getEdgeLengthM, options);
    if (calculateLengthM(order) < calculateLengthM(bestOrder)) bestOrder = order;
  }
  return bestOrder;
}

/** Orders `points` by walking distance, and by the straight line where there is no route. */
export async function findShortestWalkingOrder(
  routingEngine: RoutingEngine,
  points: Coordinate[],
  options: OrderOptions & TaskOptions,
): Promise<number[]> {
  if (points.length <= 2) return points.map((_point, index) => index);
  const walkingDistancesM = await routingEngine
    .findDistancesM(points, options)
    .catch(ignoreUnroutable);
  const distancesM = points.map((origin, from) =>
    points.map(
      (destination, to) => walkingDistancesM?.[from]?.[to] ?? getDistance(origin, destination),
    ),
  );
  const getDistanceM: GetDistanceM = (from, to) =>
    ((distancesM[from]?.[to] ?? 0) + (distancesM[to]?.[from] ?? 0)) / 2;
  return findShortestOrder(points.length, getDistanceM, options);
}

import { getDistance } from 'geolib';

import type { Coordinate } from '../http/schemas.js';
import { METERS_PER_MINUTE, MINUTES_PER_STOP } from '../limits.js';
import { findShortestOrder } from '../routing/shortestOrder.js';
import type { WalkPlace } from './walkPlaces.js';
import { routeWalk, type RoutedWalk, type WalkOptions } from './walkRoute.js';

/** The typical ratio of a route to the straight line. */
export const DETOUR_FACTOR = 1.3;
// Closer stops would be reached at the same moment.
const MIN_STOP_SPACING_M = 40;
const MAX_REFILL_COUNT = 12;
const UNROUTABLE_DISTANCE_M = 1e6;
// MINUTES_PER_STOP as a walking distance.
const STOP_COST_M = MINUTES_PER_STOP * METERS_PER_MINUTE;

export interface SelectionOptions extends WalkOptions {
  startPosition: Coordinate;
  durationMin: number;
}

/** Estimates each leg from the straight line, until it has been routed. */
function createLegEstimator() {
  const distancesM = new Map<Coordinate, Map<Coordinate, number>>();

  function recordDistance(from: Coordinate, to: Coordinate, distanceM: number): number {
    distancesM.set(from, (distancesM.get(from) ?? new Map()).set(to, distanceM));
    distancesM.set(to, (distancesM.get(to) ?? new Map()).set(from, distanceM));
    return distanceM;
  }

  /** 0 without one of the ends, as after the last stop of a one-way walk. */
  function estimateDistanceM(from?: Coordinate, to?: Coordinate): number {
    if (!from || !to) return 0;
    return (
      distancesM.get(from)?.get(to) ??
      recordDistance(from, to, Math.round(getDistance(from, to) * DETOUR_FACTOR))
    );
  }

  return { recordDistance, estimateDistanceM };
}

/**
 * Fills `durationMin` with the candidates that have the most weight for their time. Each round
 * routes the choice, and then drops a stop or uses the time left. Returns null if no stop fits.
 */
export async function selectStops(
  candidates: WalkPlace[],
  options: SelectionOptions,
  requiredStops: WalkPlace[],
): Promise<RoutedWalk | null> {
  const { startPosition, isRoundTrip, durationMin } = options;
  const { recordDistance, estimateDistanceM } = createLegEstimator();
  const isOptional = (place: WalkPlace) => requiredStops.every(({ id }) => id !== place.id);
  const unusedCandidates = new Set(candidates.filter(isOptional));
  let stops = requiredStops;

  const listPoints = () => [startPosition, ...stops, ...(isRoundTrip ? [startPosition] : [])];

  /** The time, in metres, that `place` takes between `previous` and `next`. */
  const estimateCostM = (place: WalkPlace, previous?: Coordinate, next?: Coordinate) =>
    STOP_COST_M +
    Math.max(
      0,
      estimateDistanceM(previous, place) +
        estimateDistanceM(place, next) -
        estimateDistanceM(previous, next),
    );

  function findBestInsertion() {
    const points = listPoints();
    const walkedM = points.reduce(
      (sum, point, index) => sum + estimateDistanceM(points[index - 1], point),
      0,
    );
    const remainingM = durationMin * METERS_PER_MINUTE - stops.length * STOP_COST_M - walkedM;
    let best: { place: WalkPlace; index: number; score: number } | undefined;
    for (const place of unusedCandidates) {
      const isTooClose = (stop: WalkPlace) => estimateDistanceM(stop, place) < MIN_STOP_SPACING_M;
      if (stops.some(isTooClose)) continue;
      for (let index = 0; index <= stops.length; index++) {
        const costM = estimateCostM(place, points[index], points[index + 1]);
        const score = place.weight / costM;
        if (costM <= remainingM && score > (best?.score ?? 0)) best = { place, index, score };
      }
    }
    return best;
  }

  /** Returns whether a stop was added. */
  function insertStops(): boolean {
    const previousCount = stops.length;
    for (let best = findBestInsertion(); best; best = findBestInsertion()) {
      stops = stops.toSpliced(best.index, 0, best.place);
      unusedCandidates.delete(best.place);
    }
    return stops.length > previousCount;
  }

  function reorderStops(): void {
    const points = [startPosition, ...stops];
    const getDistanceM = (from: number, to: number) => estimateDistanceM(points[from], points[to]);
    const order = findShortestOrder(points.length, getDistanceM, {
      hasFixedStart: true,
      isRoundTrip,
    });
    stops = order.flatMap((pointIndex) => stops[pointIndex - 1] ?? []);
  }

  /** Returns false if only required stops are left. */
  function removeLowestScoringStop(): boolean {
    const points = listPoints();
    const [lowestScoring] = stops
      .map((place, index) => ({
        place,
        score: place.weight / estimateCostM(place, points[index], points[index + 2]),
      }))
      .filter(({ place }) => isOptional(place))
      .sort((first, second) => first.score - second.score);
    stops = stops.filter((place) => place !== lowestScoring?.place);
    return lowestScoring !== undefined;
  }

  async function routeStops() {
    const walk = await routeWalk(stops, options);
    const points = listPoints();
    for (const [index, { distanceM, isStraightLine }] of walk.route.legs.entries()) {
      const [from, to] = points.slice(index, index + 2);
      if (from && to) recordDistance(from, to, isStraightLine ? UNROUTABLE_DISTANCE_M : distanceM);
    }
    const isWalkable = walk.route.legs.every((leg) => !leg.isStraightLine);
    return isWalkable && walk.durationMin <= durationMin ? walk : null;
  }

  insertStops();
  reorderStops();
  insertStops();
  let bestWalk: RoutedWalk | null = null;
  for (let roundIndex = 0; stops.length > 0; roundIndex++) {
    const walk = await routeStops();
    if (walk && walk.places.length >= (bestWalk?.places.length ?? 0)) bestWalk = walk;
    if (!walk && !removeLowestScoringStop()) break;
    const isRefilled = roundIndex < MAX_REFILL_COUNT && insertStops();
    if (walk && !isRefilled) break;
  }
  return bestWalk;
}

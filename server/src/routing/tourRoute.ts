import { getDistance } from 'geolib';

import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import type { LegOptions, RoutingEngine } from './engine.js';
import type { Route, RouteLeg, RouteStep } from './schemas.js';

export interface TourRouteOptions extends LegOptions {
  language: Language;
}

export interface TourRoute {
  polyline: Coordinate[];
  distanceM: number;
  /** `legs[index]` leads from stop `index` to the next. */
  legs: (RouteLeg & { steps: RouteStep[] })[];
  /** Per stop, its point on the street network, or its own position if no route reaches it. */
  routePoints: Coordinate[];
  /** True when a leg is straight only because the routing graph was missing. */
  isProvisional: boolean;
}

type WalkedLeg = Pick<Route, 'polyline' | 'distanceM' | 'steps'>;

/** Returns null for an error that concerns the points or the graph, and rethrows any other. */
export function ignoreUnroutable(error: unknown): null {
  const codes = ['no_street_nearby', 'no_route', 'routing_unavailable'];
  if (error instanceof ApiError && codes.includes(error.code)) return null;
  throw error;
}

/**
 * Routes each leg on its own, so that a stop without a street costs only its own two legs. One leg
 * is queued at a time, so that concurrent tours take turns.
 */
async function findWalkedLegs(
  routingEngine: RoutingEngine,
  stops: Coordinate[],
  options: TourRouteOptions,
) {
  const walkedLegs: (WalkedLeg | null)[] = [];
  let isProvisional = false;
  for (const [index, stop] of stops.entries()) {
    const nextStop = stops[index + 1];
    if (!nextStop) break;
    const previousEnd = walkedLegs.at(-1)?.polyline.at(-1);
    const walkedLeg = await routingEngine
      .findLeg([previousEnd ?? stop, nextStop], { ...options, isContinuation: !!previousEnd })
      .catch((error: unknown) => {
        isProvisional ||= error instanceof ApiError && error.code === 'routing_unavailable';
        return ignoreUnroutable(error);
      });
    walkedLegs.push(walkedLeg);
  }
  return { walkedLegs, isProvisional };
}

export async function computeTourRoute(
  routingEngine: RoutingEngine,
  points: Coordinate[],
  options: TourRouteOptions,
): Promise<TourRoute> {
  const stops = points.map(({ lat, lon }) => ({ lat, lon }));
  const { walkedLegs, isProvisional } = await findWalkedLegs(routingEngine, stops, options);
  const routePoints = stops.map(
    (stop, index) =>
      walkedLegs[index]?.polyline[0] ?? walkedLegs[index - 1]?.polyline.at(-1) ?? stop,
  );

  const route: TourRoute = { polyline: [], distanceM: 0, legs: [], routePoints, isProvisional };
  for (const [index, walkedLeg] of walkedLegs.entries()) {
    const { polyline, distanceM, steps } =
      walkedLeg ?? createStraightLeg(routePoints.slice(index, index + 2));
    route.polyline.pop();
    const polylineIndex = route.polyline.length;
    route.legs.push({
      distanceM,
      polylineIndex,
      isStraightLine: !walkedLeg,
      steps: steps.map((step) => ({ ...step, polylineIndex: polylineIndex + step.polylineIndex })),
    });
    route.polyline.push(...polyline);
    route.distanceM += distanceM;
  }
  return route;
}

function createStraightLeg(ends: Coordinate[]): WalkedLeg {
  const [start, end] = ends;
  return { polyline: ends, distanceM: start && end ? getDistance(start, end) : 0, steps: [] };
}

import { getDistance } from 'geolib';

import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import type { RoutingEngine } from './engine.js';
import type { RouteLeg, RouteStep } from './schemas.js';

export interface TourRoute {
  polyline: Coordinate[];
  distanceM: number;
  /** `legs[index]` leads from stop `index` to the next. */
  legs: (RouteLeg & { steps: RouteStep[] })[];
  /** Per stop, its point on the street network, or its own position if no route reaches it. */
  routePoints: Coordinate[];
}

interface WalkedLeg {
  polyline: Coordinate[];
  distanceM: number;
  steps: RouteStep[];
}

/** Routes each leg on its own, so that a stop without a street costs only its own two legs. */
export async function computeTourRoute(
  routingEngine: RoutingEngine,
  points: Coordinate[],
  language: Language,
): Promise<TourRoute> {
  const stops = points.map(({ lat, lon }) => ({ lat, lon }));
  const walkedLegs = await Promise.all(
    stops
      .slice(1)
      .map((_, index) => findWalkedLeg(routingEngine, stops.slice(index, index + 2), language)),
  );
  const routePoints = stops.map(
    (stop, index) =>
      walkedLegs[index - 1]?.polyline.at(-1) ?? walkedLegs[index]?.polyline[0] ?? stop,
  );

  const route: TourRoute = { polyline: [], distanceM: 0, legs: [], routePoints };
  for (const [index, walkedLeg] of walkedLegs.entries()) {
    const { polyline, distanceM, steps } =
      walkedLeg ?? createStraightLeg(routePoints.slice(index, index + 2));
    route.polyline.pop();
    route.legs.push({
      distanceM,
      polylineIndex: route.polyline.length,
      isStraightLine: !walkedLeg,
      steps: steps.map((step) => ({
        ...step,
        polylineIndex: route.polyline.length + step.polylineIndex,
      })),
    });
    route.polyline.push(...polyline);
    route.distanceM += distanceM;
  }
  return route;
}

async function findWalkedLeg(routingEngine: RoutingEngine, ends: Coordinate[], language: Language) {
  try {
    return await routingEngine.findRoute(ends, { language });
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

function createStraightLeg(ends: Coordinate[]): WalkedLeg {
  const [start, end] = ends;
  return { polyline: ends, distanceM: start && end ? getDistance(start, end) : 0, steps: [] };
}

import { getDistance } from 'geolib';

import { ApiError } from '../http/errors.js';
import type { Coordinate } from '../http/schemas.js';
import type { RoutingEngine } from './engine.js';
import type { RouteLeg } from './schemas.js';

export interface TourRoute {
  polyline: Coordinate[];
  distanceM: number;
  /** `legs[index]` leads from stop `index` to the next. */
  legs: RouteLeg[];
  /** Per stop, its point on the street network, or its own position if no route reaches it. */
  routePoints: Coordinate[];
}

interface WalkedLeg {
  polyline: Coordinate[];
  distanceM: number;
}

/** Routes each leg on its own, so that a stop without a street costs only its own two legs. */
export async function computeTourRoute(
  routingEngine: RoutingEngine,
  points: Coordinate[],
): Promise<TourRoute> {
  const stops = points.map(({ lat, lon }) => ({ lat, lon }));
  const walkedLegs = await Promise.all(
    stops.slice(1).map((_, index) => findWalkedLeg(routingEngine, stops.slice(index, index + 2))),
  );
  const routePoints = stops.map(
    (stop, index) =>
      walkedLegs[index - 1]?.polyline.at(-1) ?? walkedLegs[index]?.polyline[0] ?? stop,
  );

  const route: TourRoute = { polyline: [], distanceM: 0, legs: [], routePoints };
  for (const [index, walkedLeg] of walkedLegs.entries()) {
    const { polyline, distanceM } =
      walkedLeg ?? createStraightLeg(routePoints.slice(index, index + 2));
    route.polyline.pop();
    route.legs.push({
      distanceM,
      polylineIndex: route.polyline.length,
      isStraightLine: !walkedLeg,
    });
    route.polyline.push(...polyline);
    route.distanceM += distanceM;
  }
  return route;
}

async function findWalkedLeg(routingEngine: RoutingEngine, ends: Coordinate[]) {
  try {
    return await routingEngine.findRoute(ends);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

function createStraightLeg(ends: Coordinate[]): WalkedLeg {
  const [start, end] = ends;
  return { polyline: ends, distanceM: start && end ? getDistance(start, end) : 0 };
}

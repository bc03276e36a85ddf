import { ApiError } from '../http/errors.js';
import type { Coordinate } from '../http/schemas.js';
import type { RoutingEngine } from '../routing/engine.js';
import { computeTourRoute, type TourRoute, type TourRouteOptions } from '../routing/tourRoute.js';
import { calculateTourDurationMin } from '../tours/walkingRoute.js';
import type { WalkPlace } from './walkPlaces.js';

export interface WalkOptions extends TourRouteOptions {
  routingEngine: RoutingEngine;
  startPosition?: Coordinate;
  isRoundTrip: boolean;
}

export interface RoutedWalk {
  places: WalkPlace[];
  /** Leads through the start position if there is one, the places, and back on a round trip. */
  route: TourRoute;
  durationMin: number;
}

/** False for a position in a forest or outside the street data, from which no leg is routed. */
export async function hasStreetNearby(position: Coordinate, options: WalkOptions) {
  const { route } = await routeWalk([], { ...options, startPosition: position, isRoundTrip: true });
  return route.legs.every(({ isStraightLine }) => !isStraightLine);
}

export async function routeWalk(
  places: WalkPlace[],
  { routingEngine, startPosition, isRoundTrip, language, signal, legCache }: WalkOptions,
): Promise<RoutedWalk> {
  const points = startPosition ? [startPosition, ...places] : places;
  const route = await computeTourRoute(
    routingEngine,
    isRoundTrip ? [...points, ...points.slice(0, 1)] : points,
    { language, signal, legCache },
  );
  // Unlike a tour, a walk is never rerouted, so the phone would keep the straight lines.
  if (route.isProvisional)
    throw new ApiError('routing_unavailable', 'The routing graph is missing');
  return { places, route, durationMin: calculateTourDurationMin(route.distanceM, places.length) };
}

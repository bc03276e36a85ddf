import type { Route } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateDistanceM, isAccurateFix } from '@/utils/geometry';
import { ARRIVAL_RADIUS_M } from '@/utils/tourRun/arrivalPolicy';

import { ANNOUNCEMENT_DISTANCE_M, calculateGuidance } from './guidance';
import {
  calculateDeviationM,
  matchProgressM,
  measureRoute,
  type MeasuredRoute,
} from './measuredRoute';

const OFF_ROUTE_DISTANCE_M = 40;
export const MIN_REROUTE_INTERVAL_MS = 10_000;

/** An indoor fix is good enough for the first route, which a better fix corrects later. */
const MAX_ORIGIN_ACCURACY_M = 150;

export interface Navigation {
  destination: Coordinate;
  route: MeasuredRoute | null;
  progressM: number;
  /** Set while a route from this position is required or in flight. */
  requestOrigin: Coordinate | null;
  /** The failure of the latest request, until a route arrives or the user is back on the route. */
  error: Error | null;
  lastRerouteMs: number | null;
  /** The latest step of `route` that is due to be spoken. */
  announcedStepIndex: number;
  hasArrived: boolean;
}

export type NavigationEvent =
  | { type: 'fixReceived'; fix: LocationFix }
  | { type: 'routeReceived'; route: Route }
  | { type: 'routeFailed'; error: Error };

export function createNavigation({ lat, lon }: Coordinate): Navigation {
  return {
    destination: { lat, lon },
    route: null,
    progressM: 0,
    requestOrigin: null,
    error: null,
    lastRerouteMs: null,
    announcedStepIndex: 0,
    hasArrived: false,
  };
}

function detectArrival({ destination, route, progressM }: Navigation, fix: LocationFix): boolean {
  const isNear = (point: Coordinate | undefined, radiusM = ARRIVAL_RADIUS_M) =>
    point !== undefined && calculateDistanceM(fix, point) <= radiusM;
  if (!route) return isNear(destination);
  // A route that ends beside its start is not complete before the user has walked it.
  const isAtStart = isNear(route.polyline[0]) && route.lengthM - progressM > 2 * ARRIVAL_RADIUS_M;
  return !isAtStart && (isNear(destination) || isNear(route.polyline.at(-1)));
}

function requestFirstRoute(navigation: Navigation, fix: LocationFix): Navigation {
  const canRequest = !navigation.requestOrigin && !navigation.error;
  if (!canRequest || fix.accuracyM > MAX_ORIGIN_ACCURACY_M) return navigation;
  return { ...navigation, requestOrigin: { lat: fix.lat, lon: fix.lon } };
}

/** Uses the fix's timestamp, because Android pauses timers while the screen is locked. */
function requestReroute(navigation: Navigation, fix: LocationFix): Navigation {
  const elapsedMs = fix.timestampMs - (navigation.lastRerouteMs ?? -Infinity);
  if (navigation.requestOrigin || elapsedMs < MIN_REROUTE_INTERVAL_MS) return navigation;
  const requestOrigin = { lat: fix.lat, lon: fix.lon };
  return { ...navigation, requestOrigin, lastRerouteMs: fix.timestampMs };
}

function followRoute(navigation: Navigation, route: MeasuredRoute, fix: LocationFix): Navigation {
  if (calculateDeviationM(route, fix) > OFF_ROUTE_DISTANCE_M)
    return requestReroute(navigation, fix);

  const progressM = matchProgressM(route, fix, navigation.progressM);
  const { step, stepIndex, maneuverDistanceM } = calculateGuidance(route, progressM);
  const isDue = maneuverDistanceM <= ANNOUNCEMENT_DISTANCE_M && step?.maneuver !== 'arrive';
  const announcedStepIndex = Math.max(navigation.announcedStepIndex, isDue ? stepIndex : 0);
  return { ...navigation, progressM, announcedStepIndex, error: null };
}

function applyFix(navigation: Navigation, fix: LocationFix): Navigation {
  const { route } = navigation;
  if (!isAccurateFix(fix)) return route ? navigation : requestFirstRoute(navigation, fix);

  const updated = route ? followRoute(navigation, route, fix) : requestFirstRoute(navigation, fix);
  if (!detectArrival(updated, fix)) return updated;
  return { ...updated, hasArrived: true, requestOrigin: null, error: null };
}

export function reduceNavigation(navigation: Navigation, event: NavigationEvent): Navigation {
  if (navigation.hasArrived) return navigation;
  switch (event.type) {
    case 'fixReceived':
      return applyFix(navigation, event.fix);
    case 'routeReceived':
      if (!navigation.requestOrigin) return navigation;
      return {
        ...createNavigation(navigation.destination),
        route: measureRoute(event.route, navigation.requestOrigin),
        lastRerouteMs: navigation.lastRerouteMs,
      };
    case 'routeFailed':
      return { ...navigation, requestOrigin: null, error: event.error };
  }
}

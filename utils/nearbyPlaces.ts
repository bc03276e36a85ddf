import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import { calculateDistanceM } from './geometry';

export const MIN_RADIUS_M = 500;
export const MAX_RADIUS_M = 5000;
export const RADIUS_STEP_M = 500;

interface NearbyPlace {
  place: PlaceListItem;
  distanceM: number;
}

/** The places within `radiusM` of `origin`, nearest first. */
export function findNearbyPlaces(
  places: PlaceListItem[],
  origin: Coordinate,
  radiusM: number,
): PlaceListItem[] {
  const nearbyPlaces: NearbyPlace[] = [];
  for (const place of places) {
    const distanceM = calculateDistanceM(origin, place);
    if (distanceM <= radiusM) nearbyPlaces.push({ place, distanceM });
  }
  nearbyPlaces.sort((first, second) => first.distanceM - second.distanceM);
  return nearbyPlaces.map(({ place }) => place);
}

/** Infinity when `places` is empty. */
export function findNearestDistanceM(places: PlaceListItem[], origin: Coordinate): number {
  return places.reduce(
    (minM, place) => Math.min(minM, calculateDistanceM(origin, place)),
    Infinity,
  );
}

/** The smallest selectable radius that reaches `distanceM`, or null if none does. */
export function selectCoveringRadiusM(distanceM: number): number | null {
  const radiusM = Math.ceil(distanceM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return radiusM <= MAX_RADIUS_M ? radiusM : null;
}

import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import type { AddressGroup } from './addressGroups';
import { calculateDistanceM } from './geometry';

export const MIN_RADIUS_M = 500;
export const MAX_RADIUS_M = 5000;
export const RADIUS_STEP_M = 500;

export interface NearbyAddress {
  /** The nearest of `group`. */
  place: PlaceListItem;
  group: AddressGroup;
  distanceM: number;
}

/** The groups whose nearest place is within `radiusM` of `origin`, nearest first. */
export function findNearbyAddresses(
  groups: AddressGroup[],
  origin: Coordinate,
  radiusM: number,
): NearbyAddress[] {
  const addresses: NearbyAddress[] = [];
  for (const group of groups) {
    let place = group[0];
    let distanceM = Infinity;
    for (const member of group) {
      const memberDistanceM = calculateDistanceM(origin, member);
      if (memberDistanceM < distanceM) {
        place = member;
        distanceM = memberDistanceM;
      }
    }
    if (distanceM <= radiusM) addresses.push({ place, group, distanceM });
  }
  return addresses.sort((first, second) => first.distanceM - second.distanceM);
}

/** As `findNearbyAddresses`, but each place stands alone. */
export function findNearbyPlaces(places: PlaceListItem[], origin: Coordinate, radiusM: number) {
  const groups = places.map((place): AddressGroup => [place]);
  return findNearbyAddresses(groups, origin, radiusM);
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

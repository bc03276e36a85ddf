import type { Tour } from '@/types/api';

import { listPlaceIds } from './walkContent';

/** Holds the ordered place IDs and nothing else, because a walk's start may be someone's home. */
export const getWalkPath = (tour: Tour) => `/w?places=${listPlaceIds(tour).join(',')}`;

/** The router passes an array when the `places` parameter is repeated. */
export function parseLinkPlaceIds(places: string | string[] = []): string[] {
  const placeIds = [places].flat().flatMap((list) => list.split(','));
  return placeIds.map((placeId) => placeId.trim()).filter(Boolean);
}

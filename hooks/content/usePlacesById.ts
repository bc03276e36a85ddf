import type { PlaceListItem } from '@/types/api';

import { usePlaces } from './usePlaces';

const NO_PLACES: PlaceListItem[] = [];
const lookupsByList = new WeakMap<PlaceListItem[], Map<string, PlaceListItem>>();

function getLookup(places: PlaceListItem[]): Map<string, PlaceListItem> {
  const lookup = lookupsByList.get(places) ?? new Map(places.map((place) => [place.id, place]));
  lookupsByList.set(places, lookup);
  return lookup;
}

/** The published places by ID, empty until they load. All callers share one map. */
export function usePlacesById(): ReadonlyMap<string, PlaceListItem> {
  // Search results mount during typing, which a revalidation of the whole list would interrupt.
  return getLookup(usePlaces({ refetchOnMount: false }).data ?? NO_PLACES);
}

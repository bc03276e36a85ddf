import { useMemo } from 'react';

import { fetchPlace, fetchPlaceList, type PlaceList } from '@/services/api/content';
import type { PlaceListItem } from '@/types/api';
import { findDownloadedPlace } from '@/utils/downloadedContent';
import { createPlaceFilter, type PlaceFilter } from '@/utils/filterPlaces';

import { useDownloads } from '../downloads/useDownloads';
import { useLanguage } from '../useLanguage';
import { usePublicQuery } from './usePublicQuery';

const selectPlaces = ({ places }: PlaceList) => places;

export function usePlaces(options?: { refetchOnMount: boolean }) {
  return usePublicQuery(['places'], fetchPlaceList, {
    ...options,
    select: selectPlaces,
    // The ETag identifies an unchanged list, without a comparison of every place.
    structuralSharing: false,
  });
}

export function usePlace(placeId: string) {
  const manifests = useDownloads().map(({ manifest }) => manifest);
  const language = useLanguage();
  return usePublicQuery(['place', placeId], (client) => fetchPlace(client, placeId), {
    initialData: () => findDownloadedPlace(manifests, placeId, language),
  });
}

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

/** The topic's places that match `filter`, those with a picture first. */
export function useTopicPlaces(topicId: string, filter: PlaceFilter) {
  const query = usePlaces();
  const topicPlaces = useMemo(
    () =>
      (query.data ?? [])
        .filter((place) => place.topicId === topicId)
        .sort((first, second) => Number(!first.thumbnailUrl) - Number(!second.thumbnailUrl)),
    [query.data, topicId],
  );
  const filterPlaces = useMemo(() => createPlaceFilter(topicPlaces), [topicPlaces]);
  const places = useMemo(() => filterPlaces(filter), [filterPlaces, filter]);
  return { query, places };
}

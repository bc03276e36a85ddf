import { useCallback, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { fetchPlace, fetchPlaceList, type PlaceList } from '@/services/api/content';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import type { Place, PlaceListItem } from '@/types/api';
import { LANGUAGES } from '@/types/language';
import { createPlaceFilter, type PlaceFilter } from '@/utils/filterPlaces';
import { selectNewestPlace } from '@/utils/offlineContent';
import { omitWithdrawn } from '@/utils/omitWithdrawn';

import { useContentSource } from '../topicPreview/useTopicPreview';
import { useLanguage } from '../useLanguage';
import { usePreviewableQuery } from './usePublicQuery';
import { useTourCopies } from './useTours';
import { useWithdrawnIds } from './useWithdrawnIds';

export function usePlaces(options?: { refetchOnMount: boolean }) {
  const { withdrawals } = useServices();
  const { isPreview } = useContentSource();
  const withdrawnIds = useWithdrawnIds();
  const select = useCallback(
    ({ places }: PlaceList) => omitWithdrawn(places, withdrawnIds),
    [withdrawnIds],
  );
  return usePreviewableQuery(
    ['places'],
    async (client, cachedList?: PlaceList) => {
      const list = await fetchPlaceList(client, cachedList);
      if (!isPreview) withdrawals.reinstate(list.places);
      return list;
    },
    // The ETag identifies an unchanged list, without a comparison of every place.
    { ...options, select, structuralSharing: false },
  );
}

/** The newest text of the place, from the server, the cache or a tour on the phone. */
export function usePlace(placeId: string) {
  const { contentCache, tourLibrary, withdrawals } = useServices();
  const language = useLanguage();
  const copies = useTourCopies();
  const { isPreview } = useContentSource();
  const withdrawnIds = useWithdrawnIds();

  function removeCopies() {
    tourLibrary.revalidateToursAtPlace(placeId);
    const keys = LANGUAGES.map((item) => [...PUBLIC_QUERY_KEY, item, 'place', placeId]);
    return Promise.allSettled(keys.map(contentCache.removeEntries));
  }

  const { data, dataUpdatedAt, error, refetch } = usePreviewableQuery(
    ['place', placeId],
    (client) =>
      isPreview
        ? fetchPlace(client, placeId)
        : withdrawals.revalidateItem({
            id: placeId,
            notFoundCode: 'place_not_found',
            fetchItem: () => fetchPlace(client, placeId),
            onWithdrawn: removeCopies,
          }),
  );
  const place = useMemo((): Place | undefined => {
    if (withdrawnIds.includes(placeId)) return undefined;
    const cached = data && { place: data, receivedAtMs: dataUpdatedAt };
    const newest = selectNewestPlace({ placeId, language, cached, copies });
    if (!newest) return undefined;
    return {
      ...newest,
      tours: omitWithdrawn(newest.tours, withdrawnIds),
      sameAddressPlaces: omitWithdrawn(newest.sameAddressPlaces, withdrawnIds),
    };
  }, [copies, data, dataUpdatedAt, language, placeId, withdrawnIds]);
  return { data: place, error, refetch };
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

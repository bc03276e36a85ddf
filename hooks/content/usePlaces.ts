import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { fetchPlaceList, type PlaceList } from '@/services/api/content';
import type { PlaceListItem } from '@/types/api';
import { omitWithdrawn } from '@/utils/omitWithdrawn';

import { useContentSource } from '../topicPreview/useTopicPreview';
import { usePreviewableQuery } from './usePublicQuery';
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

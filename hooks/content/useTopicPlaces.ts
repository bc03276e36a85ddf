import { useMemo } from 'react';

import { createPlaceFilter, type PlaceFilter } from '@/utils/filterPlaces';

import { usePlaces } from './usePlaces';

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

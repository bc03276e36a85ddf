import { useMemo } from 'react';

import { createTopicSearch, type TopicSearch } from '@/utils/topics/topicSearch';

import { usePlaces } from '../content/usePlaces';

/** The topic's places that match `filter`, those with a picture first. */
export function useTopicPlaces(topicId: string, filter: TopicSearch) {
  const query = usePlaces();
  const topicPlaces = useMemo(
    () =>
      (query.data ?? [])
        .filter((place) => place.topicId === topicId)
        .sort((first, second) => Number(!first.thumbnailUrl) - Number(!second.thumbnailUrl)),
    [query.data, topicId],
  );
  const searchPlaces = useMemo(() => createTopicSearch(topicPlaces), [topicPlaces]);
  const places = useMemo(() => searchPlaces(filter), [searchPlaces, filter]);
  return { query, places };
}

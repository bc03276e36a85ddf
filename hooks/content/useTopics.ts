import { use, useCallback, useEffect, useMemo } from 'react';

import { TopicsContext } from '@/context/TopicsContext';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import { fetchTopics } from '@/services/api/content';
import type { Category, PlaceListItem, Topic } from '@/types/api';
import { listDownloadedTopics } from '@/utils/offlineContent';

import { usePreviewableQuery } from './usePublicQuery';

/** Falls back to the downloaded tours' topics when neither the cache nor the server has answered. */
export function useTopics() {
  const query = usePreviewableQuery(['topics'], fetchTopics);
  const downloads = useDownloads();
  const downloadedTopics = useMemo(
    () => listDownloadedTopics(downloads.map(({ manifest }) => manifest)),
    [downloads],
  );
  // `error` is cleared during each retry, while `errorUpdateCount` is not.
  const needsFallback = !query.data && downloadedTopics.length > 0 && query.errorUpdateCount > 0;
  return needsFallback ? { ...query, data: downloadedTopics } : query;
}

export function useTopic(topicId: string | null): Topic | undefined {
  return useTopics().data?.find((topic) => topic.id === topicId);
}

export interface PlaceCategory {
  topic: Topic | undefined;
  categoryName: string | undefined;
  isSensitive: boolean;
  /** The category's own symbol, if it has one. */
  icon: Category['icon'];
  /** The category's pins, or else the topic's. */
  markers: Category['markers'];
}

type CategoryReference = Pick<PlaceListItem, 'topicId' | 'category'>;

export function useCategoryLookup(): (place: CategoryReference) => PlaceCategory {
  const { topics, loadTopics } = use(TopicsContext);
  // The places can load on a retry after the topics have failed.
  useEffect(() => {
    if (!topics) loadTopics();
  }, [topics, loadTopics]);

  return useCallback(
    (place) => {
      const topic = topics?.find(({ id }) => id === place.topicId);
      const category = topic?.categories.find(({ key }) => key === place.category);
      return {
        topic,
        categoryName: category?.name,
        isSensitive: category?.isSensitive ?? false,
        icon: category?.icon,
        markers: category?.markers ?? topic?.markers,
      };
    },
    [topics],
  );
}

import { use, useCallback, useEffect } from 'react';

import { TopicsContext } from '@/context/TopicsContext';
import type { PlaceListItem, Topic } from '@/types/api';

export interface PlaceCategory {
  topic: Topic | undefined;
  categoryName: string | undefined;
  isSensitive: boolean;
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
      return { topic, categoryName: category?.name, isSensitive: category?.isSensitive ?? false };
    },
    [topics],
  );
}

import { useCallback } from 'react';

import type { PlaceListItem, Topic } from '@/types/api';

import { useTopics } from './useTopics';

export interface PlaceCategory {
  topic: Topic | undefined;
  categoryName: string | undefined;
  isSensitive: boolean;
}

type CategoryReference = Pick<PlaceListItem, 'topicId' | 'category'>;

export function useCategoryLookup(): (place: CategoryReference) => PlaceCategory {
  const topics = useTopics().data;
  return useCallback(
    (place) => {
      const topic = topics?.find(({ id }) => id === place.topicId);
      const category = topic?.categories.find(({ key }) => key === place.category);
      return { topic, categoryName: category?.name, isSensitive: category?.isSensitive ?? false };
    },
    [topics],
  );
}

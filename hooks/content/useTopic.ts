import type { Topic } from '@/types/api';

import { useTopics } from './useTopics';

export function useTopic(topicId: string | null): Topic | undefined {
  return useTopics().data?.find((topic) => topic.id === topicId);
}

import { createContext } from 'react';

import type { Topic } from '@/types/api';

interface TopicsContextValue {
  topics: Topic[] | undefined;
  loadTopics(): void;
}

export const TopicsContext = createContext<TopicsContextValue>({
  topics: undefined,
  loadTopics() {},
});

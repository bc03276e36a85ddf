import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

/** True if the map hides all of `topicIds`. The caller re-renders only when that changes. */
export function useAreTopicsHidden(topicIds: string[]): boolean {
  return useStore(useServices().preferencesStore, ({ hiddenTopicIds }) =>
    topicIds.every((topicId) => hiddenTopicIds.includes(topicId)),
  );
}

import { createStore } from 'zustand';

import { hasRole } from '@/utils/roles';

import type { CoreServices } from '../createCoreServices';
import { PRIVATE_QUERY_KEY, PUBLIC_QUERY_KEY } from '../queryOptions';

export const PREVIEW_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'topic-preview'] as const;

/** Shows an editor the app as if one draft topic were published. Nothing of it is persisted. */
export function createTopicPreviewService({ queryClient, session }: CoreServices) {
  const store = createStore<{ topicId: string | null }>(() => ({ topicId: null }));

  function endPreview(): void {
    if (store.getState().topicId === null) return;
    store.setState({ topicId: null });
    queryClient.removeQueries({ queryKey: PREVIEW_QUERY_KEY });
    // The topic may have been published meanwhile.
    void queryClient.invalidateQueries({ queryKey: PUBLIC_QUERY_KEY });
  }

  session.store.subscribe(({ user, isExpired }) => {
    if (isExpired || !hasRole(user, 'editor')) endPreview();
  });

  return { store, endPreview, startPreview: (topicId: string) => store.setState({ topicId }) };
}

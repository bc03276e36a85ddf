import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { ContentReader } from '@/services/api/client';
import { createPreviewReader, fetchPreviewTours } from '@/services/api/topicPreview';
import { PREVIEW_QUERY_KEY } from '@/services/topicPreview/createTopicPreviewService';

export function usePreviewTopicId(): string | null {
  return useStore(useServices().topicPreview.store, ({ topicId }) => topicId);
}

interface ContentSource {
  reader: ContentReader;
  isPreview: boolean;
  /** Starts the key of each query that uses `reader`. It is private during a preview. */
  keyPrefix: string[];
}

export function useContentSource(): ContentSource {
  const { apiClient } = useServices();
  const topicId = usePreviewTopicId();
  if (topicId === null) return { reader: apiClient, isPreview: false, keyPrefix: [] };
  return {
    reader: createPreviewReader(apiClient, topicId),
    isPreview: true,
    keyPrefix: [...PREVIEW_QUERY_KEY, topicId],
  };
}

/** The previewed topic's tours. They bypass the tour library, which stores tours on the phone. */
export function usePreviewTours() {
  const { reader, isPreview, keyPrefix } = useContentSource();
  return useQuery({
    queryKey: [...keyPrefix, 'preview-tours'],
    queryFn: () => fetchPreviewTours(reader),
    enabled: isPreview,
    staleTime: 0,
  });
}

import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { usePreviewTopicId } from '@/hooks/topicPreview/useTopicPreview';

const NO_IDS: string[] = [];

/** The tours and places that cached lists may still hold, although the server no longer does. */
export function useWithdrawnIds(): string[] {
  const ids = useStore(useServices().withdrawals.store, ({ withdrawnIds }) => withdrawnIds);
  // A preview shows places and tours that visitors cannot get.
  return usePreviewTopicId() === null ? ids : NO_IDS;
}

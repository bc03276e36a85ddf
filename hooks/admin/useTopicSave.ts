import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { saveTopic } from '@/services/api/admin';
import { uploadMediaItem } from '@/services/uploadMediaItem';
import type { MediaItem } from '@/types/forms';
import { toTopicInput, type TopicValues } from '@/utils/admin/topicForm';
import { toMediaDescription } from '@/utils/forms/formValues';

import type { SaveValues } from './useRevisionedSave';

/** Uploads a new cover once, however often the save is retried, and then saves the topic. */
export function useTopicSave(topicId: string): SaveValues<TopicValues> {
  const services = useServices();
  const mediaIdsByKey = useRef(new Map<string, string>());

  async function uploadCover(item: MediaItem) {
    const id = mediaIdsByKey.current.get(item.key) ?? (await uploadMediaItem(services, item));
    mediaIdsByKey.current.set(item.key, id);
    return { id, ...toMediaDescription(item) };
  }

  return async (values, mutationId) => {
    const [coverItem] = values.cover;
    const cover = coverItem ? await uploadCover(coverItem) : null;
    return saveTopic(services.apiClient, topicId, { ...toTopicInput(values), cover, mutationId });
  };
}

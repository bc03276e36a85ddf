import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { fetchAdminTopic, saveTopic } from '@/services/api/admin';
import { uploadMediaItem } from '@/services/uploadMediaItem';
import type { MediaItem } from '@/types/forms';
import { toTopicInput, toTopicVersion, type TopicValues } from '@/utils/admin/topicForm';

import type { RecordEndpoint } from './useRevisionedSave';

/** Its `save` uploads a new cover once, however often it is retried. */
export function useTopicEndpoint(topicId: string): RecordEndpoint<TopicValues> {
  const services = useServices();
  const mediaIdsByKey = useRef(new Map<string, string>());

  async function uploadCover(item: MediaItem): Promise<MediaItem> {
    const id = mediaIdsByKey.current.get(item.key) ?? (await uploadMediaItem(services, item));
    mediaIdsByKey.current.set(item.key, id);
    return { ...item, key: id };
  }

  return {
    async save(values, metadata) {
      const cover = await Promise.all(values.cover.map(uploadCover));
      return saveTopic(services.apiClient, topicId, toTopicInput({ ...values, cover }, metadata));
    },
    fetchStored: async () => toTopicVersion(await fetchAdminTopic(services.apiClient, topicId)),
  };
}

import type { Tour } from '@/types/api';

import type { ApiClient, ContentReader } from './client';

export function createPreviewReader(client: ApiClient, topicId: string): ContentReader {
  return { get: (url, config) => client.get(`/admin/topics/${topicId}/preview${url}`, config) };
}

export async function fetchPreviewTours(previewReader: ContentReader): Promise<Tour[]> {
  return (await previewReader.get<Tour[]>('/tours')).data;
}

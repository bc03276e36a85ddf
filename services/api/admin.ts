import type { AdminHistoricalMap, AdminTopic } from '@/types/admin';
import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchAdminTopics(client: ApiClient): Promise<AdminTopic[]> {
  return (await client.get<AdminTopic[]>('/admin/topics')).data;
}

export async function saveTopic(
  client: ApiClient,
  id: string,
  input: Schemas['AdminTopicInput'],
): Promise<AdminTopic> {
  return (await client.put<AdminTopic>(`/admin/topics/${encodeURIComponent(id)}`, input)).data;
}

export async function reorderTopics(client: ApiClient, topicIds: string[]): Promise<AdminTopic[]> {
  return (await client.put<AdminTopic[]>('/admin/topic-order', { topicIds })).data;
}

export async function fetchAdminHistoricalMaps(client: ApiClient): Promise<AdminHistoricalMap[]> {
  return (await client.get<AdminHistoricalMap[]>('/admin/historical-maps')).data;
}

export async function saveHistoricalMap(
  client: ApiClient,
  id: string,
  input: Schemas['HistoricalMapInput'],
): Promise<AdminHistoricalMap> {
  const url = `/admin/historical-maps/${encodeURIComponent(id)}`;
  return (await client.put<AdminHistoricalMap>(url, input)).data;
}

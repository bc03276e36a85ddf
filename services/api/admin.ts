import type { AdminHistoricalMap, AdminTopic } from '@/types/admin';
import type { Schemas } from '@/types/api';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';

function getRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found', `The list has no record with the id ${id}`, 404);
  return item;
}

export async function fetchAdminTopics(client: ApiClient): Promise<AdminTopic[]> {
  return (await client.get<AdminTopic[]>('/admin/topics')).data;
}

export async function fetchAdminTopic(client: ApiClient, id: string): Promise<AdminTopic> {
  return getRecord(await fetchAdminTopics(client), id);
}

export async function saveTopic(
  client: ApiClient,
  id: string,
  input: Schemas['AdminTopicInput'],
): Promise<AdminTopic> {
  return (await client.put<AdminTopic>(`/admin/topics/${encodeURIComponent(id)}`, input)).data;
}

export async function deleteTopic(client: ApiClient, id: string): Promise<void> {
  await client.delete(`/admin/topics/${encodeURIComponent(id)}`);
}

export async function reorderTopics(client: ApiClient, topicIds: string[]): Promise<AdminTopic[]> {
  return (await client.put<AdminTopic[]>('/admin/topic-order', { topicIds })).data;
}

export async function fetchAdminHistoricalMaps(client: ApiClient): Promise<AdminHistoricalMap[]> {
  return (await client.get<AdminHistoricalMap[]>('/admin/historical-maps')).data;
}

export async function fetchAdminHistoricalMap(
  client: ApiClient,
  id: string,
): Promise<AdminHistoricalMap> {
  return getRecord(await fetchAdminHistoricalMaps(client), id);
}

export async function saveHistoricalMap(
  client: ApiClient,
  id: string,
  input: Schemas['HistoricalMapInput'],
): Promise<AdminHistoricalMap> {
  const url = `/admin/historical-maps/${encodeURIComponent(id)}`;
  return (await client.put<AdminHistoricalMap>(url, input)).data;
}

import type { SearchHit } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchSearchHits(
  client: ApiClient,
  text: string,
  signal: AbortSignal,
): Promise<SearchHit[]> {
  return (await client.get<SearchHit[]>('/search', { params: { q: text }, signal })).data;
}

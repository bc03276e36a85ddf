import type { Schemas, SearchHit } from '@/types/api';

import type { ContentReader } from './client';

export async function fetchSearchHits(
  client: ContentReader,
  text: string,
  signal: AbortSignal,
): Promise<SearchHit[]> {
  return (await client.get<SearchHit[]>('/search', { params: { q: text }, signal })).data;
}

export async function fetchPlaceSearchPage(
  client: ContentReader,
  params: { q: string; cursor?: string | null },
  signal: AbortSignal,
): Promise<Schemas['PlaceSearchPage']> {
  return (await client.get<Schemas['PlaceSearchPage']>('/search/places', { params, signal })).data;
}

export async function fetchMatchingPlaceIds(
  client: ContentReader,
  text: string,
): Promise<string[]> {
  return (await client.get<string[]>('/search/place-ids', { params: { q: text } })).data;
}

import { HttpStatusCode } from 'axios';

import type { City, Place, PlaceListItem, RecentAddition, Topic } from '@/types/api';

import type { ApiClient, ContentReader } from './client';

export async function fetchCity(client: ApiClient): Promise<City> {
  return (await client.get<City>('/city')).data;
}

export async function fetchTopics(client: ContentReader): Promise<Topic[]> {
  return (await client.get<Topic[]>('/topics')).data;
}

export async function fetchRecentAdditions(client: ApiClient): Promise<RecentAddition[]> {
  return (await client.get<RecentAddition[]>('/recent-additions')).data;
}

export interface PlaceList {
  etag: string | undefined;
  places: PlaceListItem[];
}

/** Returns `cachedList` itself while it is current, so that nothing is parsed or derived again. */
export async function fetchPlaceList(
  client: ContentReader,
  cachedList?: PlaceList,
): Promise<PlaceList> {
  const { data, headers, status } = await client.get<PlaceListItem[]>('/places', {
    headers: { 'If-None-Match': cachedList?.etag },
    validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  const etag: string | undefined = headers.etag;
  // An HTTP cache on the phone can turn the 304 into a 200 with the same ETag.
  const isCurrent = status === HttpStatusCode.NotModified || (etag && etag === cachedList?.etag);
  return cachedList && isCurrent ? cachedList : { etag, places: data };
}

export async function fetchPlace(client: ContentReader, placeId: string): Promise<Place> {
  return (await client.get<Place>(`/places/${encodeURIComponent(placeId)}`)).data;
}

import type { City, Place, PlaceListItem, Topic } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchCity(client: ApiClient): Promise<City> {
  return (await client.get<City>('/city')).data;
}

export async function fetchTopics(client: ApiClient): Promise<Topic[]> {
  return (await client.get<Topic[]>('/topics')).data;
}

export async function fetchPlaces(client: ApiClient): Promise<PlaceListItem[]> {
  return (await client.get<PlaceListItem[]>('/places')).data;
}

export async function fetchPlace(client: ApiClient, placeId: string): Promise<Place> {
  return (await client.get<Place>(`/places/${encodeURIComponent(placeId)}`)).data;
}

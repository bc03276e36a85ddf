import type { Schemas, Tour } from '@/types/api';
import type { AuthoredTour, TourScope } from '@/types/tourAuthoring';

import type { ApiClient } from './client';

export interface TourReference {
  id: string;
  scope: TourScope;
}

const READ_PATHS = { own: '/me/tours', curated: '/admin/tours' };
const WRITE_PATHS = { own: '/tours', curated: '/admin/tours' };

const getWritePath = ({ id, scope }: TourReference) => `${WRITE_PATHS[scope]}/${id}`;

export async function fetchAuthoredTours(
  client: ApiClient,
  scope: TourScope,
): Promise<AuthoredTour[]> {
  return (await client.get<AuthoredTour[]>(READ_PATHS[scope])).data;
}

export async function fetchAuthoredTour(
  client: ApiClient,
  { id, scope }: TourReference,
): Promise<AuthoredTour> {
  return (await client.get<AuthoredTour>(`${READ_PATHS[scope]}/${id}`)).data;
}

export async function saveTour(
  client: ApiClient,
  tour: TourReference,
  input: Schemas['OwnTourInput'] | Schemas['CuratedTourInput'],
): Promise<AuthoredTour> {
  return (await client.put<AuthoredTour>(getWritePath(tour), input)).data;
}

/** A curated tour is always listed, and takes no `isListed`. */
export async function publishTour(
  client: ApiClient,
  tour: TourReference,
  input: Partial<Schemas['PublishInput']>,
): Promise<AuthoredTour> {
  return (await client.post<AuthoredTour>(`${getWritePath(tour)}/publish`, input)).data;
}

export async function unpublishTour(client: ApiClient, tour: TourReference): Promise<AuthoredTour> {
  return (await client.post<AuthoredTour>(`${getWritePath(tour)}/unpublish`)).data;
}

export async function deleteTour(client: ApiClient, tour: TourReference): Promise<void> {
  await client.delete(getWritePath(tour));
}

export async function fetchRoutePreview(
  client: ApiClient,
  input: Schemas['TourRoutePreviewInput'],
  signal: AbortSignal,
): Promise<Schemas['TourRoutePreview']> {
  return (
    await client.post<Schemas['TourRoutePreview']>('/tours/route-preview', input, {
      signal,
      isWrite: false,
    })
  ).data;
}

export async function fetchTourByCode(client: ApiClient, code: string): Promise<Tour> {
  return (await client.get<Tour>(`/tours/code/${encodeURIComponent(code)}`)).data;
}

import type { Tour, TourPage } from '@/types/api';
import type { Language } from '@/types/language';

import type { ApiClient } from './client';

export interface TourFilter {
  language?: Language;
  topicId?: string;
}

export async function fetchTourPage(
  client: ApiClient,
  params: TourFilter & { cursor?: string },
): Promise<TourPage> {
  return (await client.get<TourPage>('/tours', { params })).data;
}

export async function fetchTour(client: ApiClient, tourId: string): Promise<Tour> {
  return (await client.get<Tour>(`/tours/${encodeURIComponent(tourId)}`)).data;
}

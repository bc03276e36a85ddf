import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Tour, TourPage } from '@/types/api';
import type { AuthoredTour } from '@/types/tourAuthoring';

import { fetchJson, fetchPlaceByTitle } from './api';
import { createAuthorization } from './signIn';

const STOP_TITLES = [/^Paulskirche$/, /^Katharinenkirche$/, /^Kaisersaal/];

interface StopTexts {
  note?: string;
  question?: string;
}

export async function saveTour(
  api: APIRequestContext,
  token: string,
  tour: Pick<AuthoredTour, 'id' | 'revision'> & Record<string, unknown>,
): Promise<AuthoredTour> {
  const data = { ...tour, mutationId: randomUUID() };
  const response = await api.put(`/tours/${tour.id}`, { data, ...createAuthorization(token) });
  await expect(response).toBeOK();
  return response.json();
}

/** Three stops: Paulskirche, Katharinenkirche and Kaisersaal. */
export async function createDraftTour(
  api: APIRequestContext,
  token: string,
  title: string,
  stopTexts: StopTexts[] = [],
): Promise<AuthoredTour> {
  const places = await Promise.all(STOP_TITLES.map((pattern) => fetchPlaceByTitle(api, pattern)));
  const stops = places.map((place, index) => ({
    id: randomUUID(),
    placeId: place.id,
    ...stopTexts[index],
  }));
  return saveTour(api, token, { id: randomUUID(), revision: 0, title, language: 'en', stops });
}

export async function createPublishedTour(
  api: APIRequestContext,
  token: string,
  title: string,
  stopTexts?: StopTexts[],
): Promise<AuthoredTour & { code: string }> {
  const { id } = await createDraftTour(api, token, title, stopTexts);
  const response = await api.post(`/tours/${id}/publish`, {
    data: { isListed: false },
    ...createAuthorization(token),
  });
  await expect(response).toBeOK();
  return response.json();
}

export async function fetchOwnTours(
  api: APIRequestContext,
  token: string,
): Promise<AuthoredTour[]> {
  return (await api.get('/me/tours', createAuthorization(token))).json();
}

/** The seed data's curated tour of seven stops, in English. */
export async function fetchTheatresTour(api: APIRequestContext): Promise<Tour> {
  const { items } = await fetchJson<TourPage>(api, '/tours?language=en');
  const summary = items.find(({ title }) => title === 'Theatres of the revolution');
  return fetchJson<Tour>(api, `/tours/${summary?.id}`);
}

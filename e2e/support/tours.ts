import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import type { AuthoredTour } from '@/types/tourAuthoring';

import { fetchPlaceByTitle } from './api';
import { createAuthorization } from './signIn';

const STOP_TITLES = [/^Paulskirche$/, /^Katharinenkirche$/, /^Kaisersaal/];

async function saveTour(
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
): Promise<AuthoredTour> {
  const places = await Promise.all(STOP_TITLES.map((pattern) => fetchPlaceByTitle(api, pattern)));
  const stops = places.map((place) => ({ id: randomUUID(), placeId: place.id }));
  return saveTour(api, token, { id: randomUUID(), revision: 0, title, language: 'en', stops });
}

export async function createPublishedTour(
  api: APIRequestContext,
  token: string,
  title: string,
): Promise<AuthoredTour & { code: string }> {
  const { id } = await createDraftTour(api, token, title);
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

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Starts in the tour editor. */
export async function addStopBySearch(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Search');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(title);
  await sheet.getByText(title, { exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Starts on the Tours tab. */
export function enterTourCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Tour code' }).fill(code);
}

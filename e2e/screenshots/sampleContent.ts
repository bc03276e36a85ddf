import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { HistoricalMap, PlaceListItem, Schemas, Topic, Tour, TourPage } from '@/types/api';
import type { Language } from '@/types/language';
import { offsetCoordinate } from '@/utils/geometry';

import { sendJson } from '../support/accounts';
import { fetchJson, fetchPlaceByTitle, fetchSession } from '../support/api';
import { createAuthorization, createEmail } from '../support/signIn';
import { createDraftTour, createPublishedTour } from '../support/tours';

export type SampleContent = Awaited<ReturnType<typeof createSampleContent>>;
export type AccountName = keyof SampleContent['sessions'];

function findLast<Item>(items: Item[], name: string, predicate: (item: Item) => unknown): Item {
  const item = items.findLast(predicate);
  if (!item) throw new Error(`The server has no ${name}`);
  return item;
}

async function fetchPublicContent(api: APIRequestContext, language: Language) {
  const topics = await fetchJson<Topic[]>(api, '/topics');
  const places = await fetchJson<PlaceListItem[]>(api, '/places');
  const maps = await fetchJson<HistoricalMap[]>(api, '/historical-maps');
  const { items } = await fetchJson<TourPage>(api, `/tours?language=${language}`);
  const tours = await Promise.all(
    items
      .filter((tour) => tour.curated && tour.language === language)
      .map(({ id }) => fetchJson<Tour>(api, `/tours/${id}`)),
  );
  const place = await fetchPlaceByTitle(api, /^Paulskirche$/);
  const isSensitive = ({ topicId, category }: PlaceListItem) =>
    topics
      .find(({ id }) => id === topicId)
      ?.categories.some(({ key, isSensitive }) => isSensitive && key === category);

  return {
    place,
    sensitivePlace: findLast(places, 'sensitive place', isSensitive),
    placeWithoutPicture: findLast(places, 'place without a picture', (item) => !item.thumbnailUrl),
    person: findLast(places, 'person in an address group', (item) => item.addressGroupId),
    placeWithPair: await fetchPlaceByTitle(api, /^Hauptwache$/),
    historicalMap: findLast(maps, 'historical map', () => true),
    tour: findLast(
      tours,
      `tour through ${place.title}`,
      ({ stops }) => stops[1]?.place.id === place.id,
    ),
    sensitiveTour: findLast(tours, 'sensitive tour', (tour) => tour.isSensitive),
  };
}

/** Retries, because another worker's request for `email` replaces the mailed code. */
async function fetchSharedSession(api: APIRequestContext, email: string) {
  let session!: Schemas['Session'];
  await expect(async () => {
    session = await fetchSession(api, email);
  }).toPass({ timeout: 20_000 });
  return session;
}

async function createSessions(api: APIRequestContext) {
  const editor = await fetchSharedSession(api, 'editor@example.org');
  const email = createEmail();
  await sendJson(api, editor, 'POST', '/admin/people/grant', { email, role: 'contributor' });
  const contributor = await fetchSession(api, email);
  contributor.user = await sendJson(api, contributor, 'PATCH', '/me', { displayName: 'Sam Roth' });
  return { editor, contributor, educator: await fetchSharedSession(api, 'educator@example.org') };
}

/** Picks published content, and creates tours, proposals and a report under a new account. */
export async function createSampleContent(api: APIRequestContext, language: Language) {
  const publicContent = await fetchPublicContent(api, language);
  const sessions = await createSessions(api);
  const { contributor, editor } = sessions;
  const { place } = publicContent;

  const createProposal = (title: string, offsetM: number) =>
    sendJson<Schemas['Proposal']>(api, contributor, 'PUT', `/proposals/${randomUUID()}`, {
      ...offsetCoordinate(place, offsetM, 0),
      title,
      body: 'A sample text, which stands for the history of the proposed place.',
      language: 'en',
      topicId: place.topicId,
      category: place.category,
      periodStart: 1848,
      revision: 0,
      mutationId: randomUUID(),
    });
  const pendingProposal = await createProposal('Sample print shop', 20);
  await createProposal('Sample reading room', 200);
  const rejectedProposal = await createProposal('Sample toll house', 400);
  await sendJson(api, editor, 'POST', `/proposals/${rejectedProposal.id}/reject`, {
    revision: rejectedProposal.revision,
    reason: 'Please name a source.',
  });

  const draftTour = await createDraftTour(
    api,
    contributor.token,
    'Year 9: the road to a constitution',
  );
  const ownTour = await createPublishedTour(api, contributor.token, 'Year 10: a parliament meets', [
    { question: 'Who was allowed to vote in 1848, and who was not?' },
    { note: 'Meet at the main door.', question: 'What has changed here?' },
    { question: 'Who met here, and what did they decide?' },
  ]);
  const report = { category: 'personal_data', comment: 'A note names a pupil.' };
  await expect(await api.post(`/tours/${ownTour.id}/reports`, { data: report })).toBeOK();
  const correction = { text: 'The second paragraph names no source.', email: 'reader@example.org' };
  const correctionsUrl = `/places/${publicContent.place.id}/corrections`;
  await expect(await api.post(correctionsUrl, { data: correction })).toBeOK();

  return { ...publicContent, sessions, pendingProposal, rejectedProposal, draftTour, ownTour };
}

/** Deleting the account deletes its tours, but would leave its proposals in the review queue. */
export async function deleteSampleContent(api: APIRequestContext, { sessions }: SampleContent) {
  const authorization = createAuthorization(sessions.contributor.token);
  const proposals = await sendJson<{ id: string }[]>(
    api,
    sessions.contributor,
    'GET',
    '/me/proposals',
  );
  for (const { id } of proposals) {
    await expect(await api.delete(`/proposals/${id}`, authorization)).toBeOK();
  }
  await expect(await api.delete('/me', authorization)).toBeOK();
}

import type MockAdapter from 'axios-mock-adapter';

import type { Schemas } from '@/types/api';
import type { AuthoredTour } from '@/types/tourAuthoring';

import { HAUPTWACHE, KAISERSAAL, PAULSKIRCHE, PLACES } from './fixtures';
import { createErrorBody } from './mockPublicContent';

type StopInput = Schemas['OwnTourInput']['stops'][number];

export function createAuthoredStop({
  id,
  placeId,
  note,
  question,
}: StopInput): Schemas['AuthoredStop'] {
  const place = PLACES.find((candidate) => candidate.id === placeId);
  return {
    id,
    placeId,
    isHidden: !place,
    title: place?.title ?? null,
    position: place ? { lat: place.lat, lon: place.lon } : null,
    note: note || null,
    question: question || null,
    audio: null,
    transcript: null,
    isStraightLeg: false,
  };
}

export function createAuthoredTour(overrides: Partial<AuthoredTour> = {}): AuthoredTour {
  return {
    id: 'own-tour',
    title: 'Year 9',
    description: '',
    language: 'en',
    curated: false,
    topicId: null,
    durationMin: 23,
    distanceM: 610,
    revision: 1,
    status: 'draft',
    isListed: false,
    code: null,
    takedownReason: null,
    updatedAt: '2026-03-02T10:00:00.000Z',
    stops: [KAISERSAAL, PAULSKIRCHE, HAUPTWACHE].map(({ id }) =>
      createAuthoredStop({ id: `stop-at-${id}`, placeId: id }),
    ),
    ...overrides,
  };
}

export const PUBLISHED_FIELDS = { status: 'published', code: 'K7M2QX' } as const;

/** An educator's tours in memory, with the API's rules for revisions and retries. */
export function createFakeTourServer(initialTours: AuthoredTour[] = []) {
  const tours = new Map(initialTours.map((tour) => [tour.id, tour]));
  const state = { lastMutationId: '', losesResponses: false };
  const getTourId = (url = '') => url.match(/tours\/([^/]+)/)?.[1] ?? '';

  /** Changes a tour as another device would. */
  function updateTour(id: string, fields: Partial<AuthoredTour>): AuthoredTour {
    const stored = tours.get(id) ?? createAuthoredTour({ id, revision: 0 });
    const tour = { ...stored, ...fields, revision: stored.revision + 1 };
    tours.set(id, tour);
    state.lastMutationId = '';
    return tour;
  }

  function saveTour(
    id: string,
    { revision, mutationId, stops, description, ...fields }: Schemas['OwnTourInput'],
  ): [number, unknown] {
    const stored = tours.get(id);
    if (mutationId === state.lastMutationId) return [200, stored];
    if (!stored && revision > 0) return [404, createErrorBody('tour_not_found')];
    if (stored && stored.revision !== revision) return [409, createErrorBody('revision_conflict')];
    const tour = updateTour(id, {
      ...fields,
      ...(description !== undefined && { description: description ?? '' }),
      stops: stops.map(createAuthoredStop),
    });
    state.lastMutationId = mutationId;
    return [200, tour];
  }

  function publishTour(
    id: string,
    { isListed, revision }: Schemas['PublishInput'],
  ): [number, unknown] {
    if (tours.get(id)?.revision !== revision) return [409, createErrorBody('revision_conflict')];
    return [200, updateTour(id, { ...PUBLISHED_FIELDS, isListed })];
  }

  function mockApi(api: MockAdapter): void {
    api.onGet('/me/tours').reply(() => [200, [...tours.values()]]);
    api.onGet(/^\/me\/tours\/.+/).reply(({ url }) => {
      const tour = tours.get(getTourId(url));
      return tour ? [200, tour] : [404, createErrorBody('tour_not_found')];
    });
    api.onPut(/^\/tours\//).reply(({ url, data }) => {
      const response = saveTour(getTourId(url), JSON.parse(data));
      return state.losesResponses ? [504, 'Gateway Timeout'] : response;
    });
    api
      .onPost(/\/publish$/)
      .reply(({ url, data }) => publishTour(getTourId(url), JSON.parse(data)));
    api
      .onPost(/\/unpublish$/)
      .reply(({ url }) => [200, updateTour(getTourId(url), { status: 'draft' })]);
    api.onDelete(/^\/tours\//).reply(({ url }) => [tours.delete(getTourId(url)) ? 204 : 404]);
  }

  return { tours, state, mockApi, updateTour };
}

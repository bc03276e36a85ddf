import type MockAdapter from 'axios-mock-adapter';

import type { Schemas } from '@/types/api';

import { CITY, PLACES, TOPICS, toPlaceListItem, TOUR } from './fixtures';

export function createErrorBody(code: Schemas['ErrorCode'], details?: unknown) {
  return { code, message: `Test error ${code}.`, details };
}

export function mockPublicContent(api: MockAdapter): void {
  api.onGet('/city').reply(200, CITY);
  api.onGet('/topics').reply(200, TOPICS);
  api.onGet('/places').reply(200, PLACES.map(toPlaceListItem));
  api.onGet('/recent-additions').reply(200, []);
  api.onGet('/historical-maps').reply(200, []);
  api.onGet(`/tours/${TOUR.id}`).reply(200, TOUR);
  api.onGet('/tours').reply(({ params }) => {
    const { language = TOUR.language, topicId = TOUR.topicId } = params ?? {};
    const isMatch = language === TOUR.language && topicId === TOUR.topicId;
    return [200, { items: isMatch ? [TOUR] : [], nextCursor: null }];
  });
  for (const place of PLACES) api.onGet(`/places/${place.id}`).reply(200, place);
}

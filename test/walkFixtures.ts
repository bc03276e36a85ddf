import type MockAdapter from 'axios-mock-adapter';

import type { Place, Schemas } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { offsetCoordinate } from '@/utils/geometry';

import { CITY_CENTER, createTour, HAUPTWACHE, KAISERSAAL, PAULSKIRCHE, PLACES } from './fixtures';

/** 150 m west of the first fixture place. */
export const WALK_START = offsetCoordinate(CITY_CENTER, -150, 0);
export const SUGGESTED_PLACES = [KAISERSAAL, PAULSKIRCHE, HAUPTWACHE];

export function createWalkResponse(places: Place[], start?: Coordinate): Schemas['Walk'] {
  const tour = createTour(places);
  const { language, durationMin, stopCount, audioDurationSec, coverUrl, isSensitive } = tour;
  const firstLegM = start ? 150 : 0;
  const stops = tour.stops.map((stop, index) => ({
    ...stop,
    id: stop.place.id,
    polylineIndex: index + (start ? 1 : 0),
    legDistanceM: index === 0 ? firstLegM : stop.legDistanceM,
  }));
  return {
    ...{ language, durationMin, stopCount, audioDurationSec, coverUrl, isSensitive, stops },
    distanceM: tour.distanceM + firstLegM,
    polyline: start ? [start, ...tour.polyline] : tour.polyline,
    returnLeg: null,
    topics: [],
    mediaUrls: stops.flatMap(({ audio }) => audio?.url ?? []),
    mediaBytes: 1000,
    unavailablePlaceIds: [],
  };
}

/** Routes the known places in the requested order, and always suggests SUGGESTED_PLACES. */
export function mockWalks(api: MockAdapter): void {
  api.onPost('/walks').reply(({ data }) => {
    const { placeIds, startPosition }: Schemas['WalkRequest'] = JSON.parse(data);
    const places = placeIds.flatMap((id) => PLACES.find((place) => place.id === id) ?? []);
    const unavailablePlaceIds = placeIds.filter((id) => !places.some((place) => place.id === id));
    return [200, { ...createWalkResponse(places, startPosition), unavailablePlaceIds }];
  });
  api.onPost('/walks/suggestions').reply(({ data }) => {
    const { startPosition }: Schemas['WalkSuggestionRequest'] = JSON.parse(data);
    return [200, { walk: createWalkResponse(SUGGESTED_PLACES, startPosition), nearestArea: null }];
  });
}

export function listWalkRequests(api: MockAdapter): Record<string, unknown>[] {
  return api.history.post
    .filter(({ url }) => url?.startsWith('/walks'))
    .map(({ data }) => JSON.parse(data));
}

import { LRUCache } from 'lru-cache';
import type pg from 'pg';

import { queryRow, queryRows } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { listPublishedPlaces } from '../places/queries.js';
import type { PlaceListItem } from '../places/schemas.js';
import { listMuseumTracks, type MuseumTrack } from '../tours/queries.js';
import type { WalkFilter } from './schemas.js';

/** A published place, with what the choice of stops depends on. */
export interface WalkPlace extends PlaceListItem {
  track: MuseumTrack | undefined;
  isSensitive: boolean;
  /** Its topic has a sensitive category. */
  hasSensitiveTopic: boolean;
  /** From 1, by how much there is to hear and see. */
  weight: number;
}

type Feature = NonNullable<WalkFilter['features']>[number];

const FEATURE_PREDICATES: Record<Feature, (place: PlaceListItem) => boolean> = {
  story: ({ features }) => Boolean(features?.readingTimeMin),
  pictures: ({ features }) => Boolean(features?.imageCount),
  audioOrVideo: ({ features }) => Boolean(features?.hasAudio || features?.hasVideo),
  easyLanguage: ({ features }) => Boolean(features?.hasEasyLanguage),
};

/** The length of a story does not count, since the longest are often about the perpetrators. */
function calculateWeight(place: PlaceListItem, hasTrack: boolean): number {
  const { story, pictures } = FEATURE_PREDICATES;
  const hasRecording = hasTrack || Boolean(place.features?.hasAudio);
  return 1 + Number(story(place)) + Number(pictures(place)) + Number(hasRecording);
}

async function loadWalkPlaces(pool: pg.Pool, language: Language): Promise<WalkPlace[]> {
  const places = await listPublishedPlaces(pool, language);
  const tracks = await listMuseumTracks(pool, language);
  const trackByPlaceId = new Map(tracks.map(({ placeId, ...track }) => [placeId, track]));
  const sensitiveCategories = await queryRows<{ topicId: string; key: string }>(
    pool,
    'SELECT topic_id AS "topicId", key FROM categories WHERE is_sensitive',
  );
  return places.map((place) => {
    const categories = sensitiveCategories.filter(({ topicId }) => topicId === place.topicId);
    return {
      ...place,
      track: trackByPlaceId.get(place.id),
      isSensitive: categories.some(({ key }) => key === place.category),
      hasSensitiveTopic: categories.length > 0,
      weight: calculateWeight(place, trackByPlaceId.has(place.id)),
    };
  });
}

const cache = new LRUCache<string, WalkPlace[], () => Promise<WalkPlace[]>>({
  max: 2,
  fetchMethod: (_key, _staleValue, { context: load }) => load(),
  ignoreFetchAbort: true,
});

/** Returns every published place, from memory for as long as the content version lasts. */
export async function listWalkPlaces(pool: pg.Pool, language: Language): Promise<WalkPlace[]> {
  const { version } = await queryRow<{ version: string }>(
    pool,
    'SELECT version FROM content_version',
  );
  return cache.forceFetch(`${version} ${language}`, {
    context: () => loadWalkPlaces(pool, language),
  });
}

export function matchesFilter(
  place: WalkPlace,
  { topicIds = [], categories = [], features = [] }: WalkFilter,
): boolean {
  const topicCategories = categories.filter(({ topicId }) => topicId === place.topicId);
  return (
    (topicIds.length === 0 || topicIds.includes(place.topicId)) &&
    (topicCategories.length === 0 || topicCategories.some(({ key }) => key === place.category)) &&
    features.every((feature) => FEATURE_PREDICATES[feature](place))
  );
}

export const getStopKey = (place: WalkPlace) => place.addressGroupId ?? place.id;

/** An address of remembered people is one stop, at the person with the greatest weight. */
export function mergeAddressGroups(places: WalkPlace[]): WalkPlace[] {
  const placeByStopKey = new Map<string, WalkPlace>();
  for (const place of places) {
    const otherWeight = placeByStopKey.get(getStopKey(place))?.weight ?? 0;
    if (place.weight > otherWeight) placeByStopKey.set(getStopKey(place), place);
  }
  return [...placeByStopKey.values()];
}

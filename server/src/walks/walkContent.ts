import { collectOfflineContent } from '../bundles/content.js';
import type { Queryable } from '../database/queries.js';
import { findPlaceContents } from '../places/queries.js';
import type { TourStop } from '../tours/schemas.js';
import { getStopRoute } from '../tours/walkingRoute.js';
import type { Walk } from './schemas.js';
import type { RoutedWalk, WalkOptions } from './walkRoute.js';

/** Adds the content that the app needs to run the walk as a tour, also offline. */
export async function loadWalkContent(
  database: Queryable,
  { places, route, durationMin }: RoutedWalk,
  { language, startPosition, isRoundTrip }: WalkOptions,
): Promise<Walk> {
  const contentById = await findPlaceContents(
    database,
    places.map(({ id }) => id),
    language,
  );
  const stops = places.flatMap(({ id, lat, lon, track }, placeIndex): TourStop[] => {
    const place = contentById.get(id);
    if (!place) return [];
    const pointIndex = placeIndex + (startPosition ? 1 : 0);
    return [
      {
        id,
        place,
        note: null,
        audio: track?.audio ?? null,
        transcript: track?.transcript ?? null,
        routePoint: route.routePoints[pointIndex] ?? { lat, lon },
        ...getStopRoute(route, pointIndex),
      },
    ];
  });
  const { topics, files, mediaBytes } = await collectOfflineContent(database, {
    language,
    topicId: null,
    stops,
  });
  const images = stops.flatMap(({ place }) => place.media).filter(({ kind }) => kind === 'image');
  const returnLeg = isRoundTrip ? route.legs.at(-1) : undefined;

  return {
    language,
    durationMin,
    distanceM: route.distanceM,
    stopCount: stops.length,
    audioDurationSec: stops.reduce((sum, { audio }) => sum + (audio?.durationSec ?? 0), 0),
    coverUrl: images[0]?.url ?? null,
    isSensitive: stops.some(({ place }) => place.isSensitive),
    polyline: route.polyline,
    stops,
    returnLeg: returnLeg ?? null,
    topics,
    mediaUrls: Object.keys(files),
    mediaBytes,
    unavailablePlaceIds: [],
  };
}

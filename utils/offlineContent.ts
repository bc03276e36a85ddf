import type { Place, Schemas, Topic, Tour } from '@/types/api';
import type { TourCopy } from '@/types/tours';

type Manifest = Schemas['TourBundleManifest'];

function toPlaceTour(tour: Tour, stopIndex: number): Schemas['PlaceTour'] {
  const { id, title, language, durationMin, distanceM, stopCount } = tour;
  return { id, title, language, durationMin, distanceM, stopCount, stopNumber: stopIndex + 1 };
}

interface PlaceSources {
  placeId: string;
  language: Tour['language'];
  cached: { place: Place; receivedAtMs: number } | undefined;
  copies: TourCopy[];
}

/**
 * Chooses between the place's own response and its content within the tours on the phone: first by
 * `language`, then by age. As on the server, a place links to curated tours only.
 */
export function selectNewestPlace({
  placeId,
  language,
  cached,
  copies,
}: PlaceSources): Place | undefined {
  const visits = copies
    .flatMap(({ tour, receivedAtMs }) => {
      const stopIndex = tour.stops.findIndex((stop) => stop.place.id === placeId);
      const stop = tour.stops[stopIndex];
      return stop ? [{ tour, stopIndex, receivedAtMs, place: stop.place }] : [];
    })
    .sort((first, second) => second.receivedAtMs - first.receivedAtMs);
  const localVisit = visits.find(({ place }) => place.contentLanguage === language);
  if (cached) {
    const isOutdated = localVisit && localVisit.receivedAtMs > cached.receivedAtMs;
    return isOutdated ? { ...cached.place, ...localVisit.place } : cached.place;
  }
  const visit = localVisit ?? visits[0];
  const tours = visits
    .filter(({ tour }) => tour.curated)
    .map(({ tour, stopIndex }) => toPlaceTour(tour, stopIndex));
  return visit && { ...visit.place, tours };
}

export function listDownloadedTopics(manifests: Manifest[]): Topic[] {
  const topics = manifests.flatMap((manifest) => manifest.topics);
  return [...new Map(topics.map((topic) => [topic.id, topic])).values()];
}

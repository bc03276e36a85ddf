import type { Place, Schemas, Topic, Tour } from '@/types/api';

type Manifest = Schemas['TourBundleManifest'];

function toPlaceTour(tour: Tour, stopIndex: number): Schemas['PlaceTour'] {
  const { id, title, language, durationMin, distanceM, stopCount } = tour;
  return { id, title, language, durationMin, distanceM, stopCount, stopNumber: stopIndex + 1 };
}

/** Prefers the copy in `language`. As on the server, a place links to curated tours only. */
export function findDownloadedPlace(
  manifests: Manifest[],
  placeId: string,
  language: Tour['language'],
): Place | undefined {
  const visits = manifests.flatMap(({ tour }) => {
    const stopIndex = tour.stops.findIndex((stop) => stop.place.id === placeId);
    const stop = tour.stops[stopIndex];
    return stop ? [{ tour, stopIndex, place: stop.place }] : [];
  });
  const visit = visits.find(({ place }) => place.contentLanguage === language) ?? visits[0];
  const tours = visits
    .filter(({ tour }) => tour.curated)
    .map(({ tour, stopIndex }) => toPlaceTour(tour, stopIndex));
  return visit && { ...visit.place, tours };
}

export function listDownloadedTopics(manifests: Manifest[]): Topic[] {
  const topics = manifests.flatMap((manifest) => manifest.topics);
  return [...new Map(topics.map((topic) => [topic.id, topic])).values()];
}

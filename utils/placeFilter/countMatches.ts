import type { PlaceListItem } from '@/types/api';
import { PLACE_FEATURES, type PlaceFeature, type PlaceFilter } from '@/types/placeFilter';

import { hasFeature, isCategoryShown } from './matchFilter';

export interface MatchCounts {
  total: number;
  /** The matches that remain if this feature is required too. */
  byFeature: Record<PlaceFeature, number>;
  /** By topic ID and category key: the places with the required features, shown or not. */
  byCategory: Map<string, Map<string, number>>;
}

export function countMatches(places: PlaceListItem[], filter: PlaceFilter): MatchCounts {
  const counts: MatchCounts = {
    total: 0,
    byFeature: { story: 0, pictures: 0, audioOrVideo: 0, easyLanguage: 0 },
    byCategory: new Map(),
  };
  for (const place of places) {
    if (!filter.requiredFeatures.every((feature) => hasFeature(place, feature))) continue;
    const topicCounts = counts.byCategory.get(place.topicId) ?? new Map<string, number>();
    topicCounts.set(place.category, (topicCounts.get(place.category) ?? 0) + 1);
    counts.byCategory.set(place.topicId, topicCounts);

    if (!isCategoryShown(filter, place.topicId, place.category)) continue;
    counts.total += 1;
    if (!place.features) continue;
    for (const feature of PLACE_FEATURES) {
      if (hasFeature(place, feature)) counts.byFeature[feature] += 1;
    }
  }
  return counts;
}

import type { PlaceListItem, Schemas, Topic } from '@/types/api';
import type { PlaceFeature, PlaceFilter } from '@/types/placeFilter';

const FEATURE_PREDICATES: Record<PlaceFeature, (features: Schemas['PlaceFeatures']) => boolean> = {
  story: ({ readingTimeMin }) => readingTimeMin !== null,
  pictures: ({ imageCount }) => imageCount > 0,
  audioOrVideo: ({ hasAudio, hasVideo }) => hasAudio || hasVideo,
  easyLanguage: ({ hasEasyLanguage }) => hasEasyLanguage,
};

export function hasFeature({ features }: PlaceListItem, feature: PlaceFeature): boolean {
  return features ? FEATURE_PREDICATES[feature](features) : false;
}

export function isCategoryShown(filter: PlaceFilter, topicId: string, key: string): boolean {
  return (
    !filter.hiddenTopicIds.includes(topicId) &&
    !filter.hiddenCategories.some((hidden) => hidden.key === key && hidden.topicId === topicId)
  );
}

export function matchesFilter(place: PlaceListItem, filter: PlaceFilter): boolean {
  return (
    isCategoryShown(filter, place.topicId, place.category) &&
    filter.requiredFeatures.every((feature) => hasFeature(place, feature))
  );
}

export function listShownCategoryKeys(filter: PlaceFilter, topic: Topic): string[] {
  return topic.categories
    .map(({ key }) => key)
    .filter((key) => isCategoryShown(filter, topic.id, key));
}

/** Required features plus restricted topics. Exclusions of withdrawn topics do not count. */
export function countRestrictions(filter: PlaceFilter, topics: Topic[]): number {
  const restrictedTopics = topics.filter(
    (topic) => listShownCategoryKeys(filter, topic).length < topic.categories.length,
  );
  return filter.requiredFeatures.length + restrictedTopics.length;
}

/** Null if `filter` hides every topic, which the API's inclusion lists cannot express. */
export function toWalkFilter(filter: PlaceFilter, topics: Topic[]): Schemas['WalkFilter'] | null {
  const categories = topics.flatMap((topic) =>
    listShownCategoryKeys(filter, topic).map((key) => ({ topicId: topic.id, key })),
  );
  if (topics.length > 0 && categories.length === 0) return null;
  const topicIds = [...new Set(categories.map(({ topicId }) => topicId))];
  return { topicIds, categories, features: filter.requiredFeatures };
}

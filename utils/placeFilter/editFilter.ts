import type { Topic } from '@/types/api';
import type { PlaceFeature, PlaceFilter } from '@/types/placeFilter';

import { listShownCategoryKeys } from './matchFilter';

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Shows exactly the categories `keys` of `topic`. With none, the topic itself is hidden. */
export function showCategories(filter: PlaceFilter, topic: Topic, keys: string[]): PlaceFilter {
  const hiddenTopicIds = filter.hiddenTopicIds.filter((id) => id !== topic.id);
  const hiddenCategories = filter.hiddenCategories.filter(({ topicId }) => topicId !== topic.id);
  if (keys.length === 0) {
    hiddenTopicIds.push(topic.id);
  } else {
    for (const { key } of topic.categories) {
      if (!keys.includes(key)) hiddenCategories.push({ topicId: topic.id, key });
    }
  }
  return { ...filter, hiddenTopicIds, hiddenCategories };
}

export function toggleCategory(filter: PlaceFilter, topic: Topic, key: string): PlaceFilter {
  return showCategories(filter, topic, toggleItem(listShownCategoryKeys(filter, topic), key));
}

/** A topic that is hidden and shown again keeps its choice of categories. */
export function toggleTopic(filter: PlaceFilter, topic: Topic): PlaceFilter {
  const toggled = { ...filter, hiddenTopicIds: toggleItem(filter.hiddenTopicIds, topic.id) };
  const staysEmpty = [filter, toggled].every(
    (candidate) => listShownCategoryKeys(candidate, topic).length === 0,
  );
  // The museum can remove the only category that was shown.
  const allKeys = topic.categories.map(({ key }) => key);
  return staysEmpty ? showCategories(filter, topic, allKeys) : toggled;
}

export function toggleFeature(filter: PlaceFilter, feature: PlaceFeature): PlaceFilter {
  return { ...filter, requiredFeatures: toggleItem(filter.requiredFeatures, feature) };
}

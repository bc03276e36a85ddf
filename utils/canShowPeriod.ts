import type { PlaceListItem, Topic } from '@/types/api';

/**
 * A period beside a name reads as a lifespan. In a topic with places of remembrance, sites bear
 * names too ("Memorial plaque for …"), so no title of such a topic is shown with its period.
 */
export function canShowPeriod(
  place: Pick<PlaceListItem, 'kind'> & { isSensitive?: boolean },
  topic: Topic | undefined,
): boolean {
  const isRemembranceTopic = topic?.categories.some(({ isSensitive }) => isSensitive);
  return place.kind !== 'person' && !place.isSensitive && !isRemembranceTopic;
}

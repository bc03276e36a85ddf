import { Overline } from '@/components/ui/Overline';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import type { PlaceListItem } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

interface PlaceOverlineProps {
  place: Pick<PlaceListItem, 'topicId' | 'category'>;
  /** Replaces the topic's short title. */
  prefix?: string;
}

export function PlaceOverline({ place, prefix }: PlaceOverlineProps) {
  const { topic, categoryName, isSensitive } = useCategoryLookup()(place);
  return (
    <Overline dotColor={topic?.color} color={isSensitive ? 'remembrance' : 'textSecondary'}>
      {joinLabels(prefix ?? topic?.shortTitle, categoryName)}
    </Overline>
  );
}

import { Overline } from '@/components/ui/Overline';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem } from '@/types/api';
import { canShowPeriod } from '@/utils/canShowPeriod';
import { joinLabels } from '@/utils/joinLabels';

interface PlaceOverlineProps {
  place: Pick<PlaceListItem, 'topicId' | 'category' | 'kind' | 'periodStart' | 'periodEnd'>;
  /** Replaces the topic's short title, where `canShowPeriod` allows it. */
  showsPeriod?: boolean;
}

export function PlaceOverline({ place, showsPeriod }: PlaceOverlineProps) {
  const { topic, categoryName, isSensitive } = useCategoryLookup()(place);
  const { formatPeriod } = useFormatters();
  const prefix =
    showsPeriod && canShowPeriod(place, topic)
      ? formatPeriod(place.periodStart, place.periodEnd)
      : topic?.shortTitle;
  return (
    <Overline dotColor={topic?.color} color={isSensitive ? 'remembrance' : 'textSecondary'}>
      {joinLabels(prefix, categoryName)}
    </Overline>
  );
}

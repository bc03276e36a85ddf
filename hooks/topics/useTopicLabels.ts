import { useTranslation } from 'react-i18next';

import type { Topic } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { useFormatters } from '../useFormatters';
import { usePlaceCountLabel } from './usePlaceCountLabel';

export function useTopicLabels({ placeCount, tourCount, periodStart, periodEnd }: Topic) {
  const { t } = useTranslation();
  const { formatTopicPeriod } = useFormatters();
  const placeCountLabel = usePlaceCountLabel(placeCount);
  return {
    counts: joinLabels(
      placeCountLabel,
      tourCount > 0 ? t('topics.tourCount', { count: tourCount }) : null,
    ),
    period: formatTopicPeriod(periodStart, periodEnd),
  };
}

import { useTranslation } from 'react-i18next';

import type { Topic } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

import { useFormatters } from '../useFormatters';

export function useTopicLabels({ placeCount, tourCount, periodStart, periodEnd }: Topic) {
  const { t } = useTranslation();
  const { formatNumber, formatTopicPeriod } = useFormatters();
  return {
    counts: joinLabels(
      t('topics.placeCount', { count: placeCount, formattedCount: formatNumber(placeCount) }),
      tourCount > 0 ? t('topics.tourCount', { count: tourCount }) : null,
    ),
    period: formatTopicPeriod(periodStart, periodEnd),
  };
}

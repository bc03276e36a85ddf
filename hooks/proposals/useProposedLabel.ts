import { useTranslation } from 'react-i18next';

import { countDaysSince } from '@/utils/countDaysSince';

import { useFormatters } from '../useFormatters';

const MAX_RELATIVE_DAYS = 14;

export function useProposedLabel(submittedAt: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dayCount = countDaysSince(submittedAt);
  if (dayCount === 0) return t('proposals.proposedToday');
  if (dayCount === 1) return t('proposals.proposedYesterday');
  return dayCount <= MAX_RELATIVE_DAYS
    ? t('proposals.proposedDaysAgo', { dayCount })
    : t('proposals.proposedOn', { date: formatDate(submittedAt) });
}

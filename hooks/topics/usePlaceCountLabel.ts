import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

export function usePlaceCountLabel(count: number): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return t('topics.placeCount', { count, formattedCount: formatNumber(count) });
}

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

export function useRadiusFormatter(): (radiusM: number) => string {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  return (radiusM) => t('nearby.kilometres', { value: formatDecimal(radiusM / 1000) });
}

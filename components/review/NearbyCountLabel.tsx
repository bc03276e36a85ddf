import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';

export function NearbyCountLabel({ placeCount }: { placeCount: number }) {
  const { t } = useTranslation();
  if (placeCount === 0) {
    return <IconLabel icon="checkmark-circle-outline" label={t('review.noNearbyPlaces')} />;
  }
  return (
    <IconLabel
      icon="information-circle-outline"
      color="accentText"
      label={t('review.nearbyPlaces', { count: placeCount })}
    />
  );
}

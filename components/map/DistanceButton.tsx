import { useTranslation } from 'react-i18next';

import { NavigateButton } from '@/components/navigation/NavigateButton';
import { useLocationFix } from '@/hooks/location/useLocationFix';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';

const UPDATE_DISTANCE_M = 5;

/** Navigate, labelled with the distance once there is a fix. Only this re-renders on a fix. */
export function DistanceButton({ place }: { place: PlaceListItem }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const fix = useLocationFix(UPDATE_DISTANCE_M);
  if (!fix) return <NavigateButton place={place} variant="secondary" />;
  const distance = formatDistance(calculateDistanceM(fix, place));
  return (
    <NavigateButton
      place={place}
      variant="secondary"
      label={distance}
      aria-label={t('map.navigate', { distance })}
    />
  );
}

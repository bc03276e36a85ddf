import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui/StatusView';
import { useRadiusFormatter } from '@/hooks/nearby/useRadiusFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { findNearestDistanceM, selectCoveringRadiusM } from '@/utils/nearbyPlaces';

interface NothingInRangeProps {
  places: PlaceListItem[];
  origin: Coordinate;
  radiusM: number;
}

export function NothingInRange({ places, origin, radiusM }: NothingInRangeProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const formatRadius = useRadiusFormatter();
  const setPreferences = useSetPreferences();
  const nearestDistanceM = findNearestDistanceM(places, origin);
  const coveringRadiusM = selectCoveringRadiusM(nearestDistanceM);

  return (
    <StatusView
      icon="compass-outline"
      title={t('nearby.emptyTitle', { radius: formatRadius(radiusM) })}
      message={
        places.length > 0
          ? t('nearby.emptyMessage', { distance: formatDistance(nearestDistanceM) })
          : t('map.noPlaces')
      }
      action={
        coveringRadiusM === null
          ? undefined
          : {
              label: t('nearby.widenRadius', { radius: formatRadius(coveringRadiusM) }),
              onPress: () => setPreferences({ nearbyRadiusM: coveringRadiusM }),
            }
      }
      secondaryAction={{
        label: t('nearby.browseTopics'),
        onPress: () => router.navigate('/topics'),
      }}
    />
  );
}

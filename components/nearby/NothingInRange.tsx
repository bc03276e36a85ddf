import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui/StatusView';
import { useRadiusFormatter } from '@/hooks/nearby/useRadiusFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetPreferences } from '@/hooks/usePreferences';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { EMPTY_FILTER } from '@/types/placeFilter';
import { findNearestDistanceM, selectCoveringRadiusM } from '@/utils/nearbyPlaces';

interface NothingInRangeProps {
  /** Those that match the filter. */
  places: PlaceListItem[];
  isFiltered: boolean;
  origin: Coordinate;
  radiusM: number;
}

export function NothingInRange({ places, isFiltered, origin, radiusM }: NothingInRangeProps) {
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
          ? t(isFiltered ? 'nearby.emptyFilteredMessage' : 'nearby.emptyMessage', {
              distance: formatDistance(nearestDistanceM),
            })
          : t(isFiltered ? 'placeFilter.noMatch' : 'map.noPlaces')
      }
      action={
        coveringRadiusM === null
          ? undefined
          : {
              label: t('nearby.widenRadius', { radius: formatRadius(coveringRadiusM) }),
              onPress: () => setPreferences({ nearbyRadiusM: coveringRadiusM }),
            }
      }
      secondaryAction={
        isFiltered
          ? { label: t('placeFilter.resetFilter'), onPress: () => setPreferences(EMPTY_FILTER) }
          : {
              label: t('nearby.browseTopics'),
              onPress: () => router.navigate('/topics'),
            }
      }
    />
  );
}

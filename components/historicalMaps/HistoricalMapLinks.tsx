import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useHistoricalMaps } from '@/hooks/map/useHistoricalMaps';
import type { PlaceListItem } from '@/types/api';
import { isInsideBounds } from '@/utils/geometry';

/** One button for each historical map that covers `place`. */
export function HistoricalMapLinks({
  place,
}: {
  place: Pick<PlaceListItem, 'id' | 'lat' | 'lon'>;
}) {
  const { t } = useTranslation();
  const historicalMaps = useHistoricalMaps().data ?? [];
  return historicalMaps
    .filter(({ bounds }) => isInsideBounds(place, bounds))
    .map(({ id, year }) => (
      <Button
        key={id}
        variant="secondary"
        icon="layers-outline"
        label={t('historicalMaps.seePlace', { year })}
        onPress={() =>
          router.dismissTo({ pathname: '/', params: { placeId: place.id, historicalMapId: id } })
        }
      />
    ));
}

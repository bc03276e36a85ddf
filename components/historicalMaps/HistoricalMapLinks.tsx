import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useHistoricalMaps } from '@/hooks/historicalMaps/useHistoricalMaps';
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
  const coveringMaps = historicalMaps.filter(({ bounds }) => isInsideBounds(place, bounds));
  const areYearsUnique = new Set(coveringMaps.map(({ year }) => year)).size === coveringMaps.length;
  const labelKey = areYearsUnique ? 'historicalMaps.seePlace' : 'historicalMaps.seePlaceByTitle';

  return coveringMaps.map(({ id, year, title }) => (
    <Button
      key={id}
      variant="secondary"
      icon="layers-outline"
      label={t(labelKey, { year, title })}
      onPress={() =>
        router.dismissTo({ pathname: '/', params: { placeId: place.id, historicalMapId: id } })
      }
    />
  ));
}

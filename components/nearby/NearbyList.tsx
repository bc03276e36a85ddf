import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/TabScreen';
import { useRadiusFormatter } from '@/hooks/nearby/useRadiusFormatter';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreferences';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { findNearbyPlaces } from '@/utils/nearbyPlaces';

import { NearbyRow } from './NearbyRow';
import { NothingInRange } from './NothingInRange';
import { RadiusSlider } from './RadiusSlider';

/** A re-sorted list must show the nearest place first, not follow the row that was on top. */
const FIXED_SCROLL_POSITION = { disabled: true };

/** About two rows. Each movement of the user updates and measures every mounted row. */
const DRAW_DISTANCE = 200;

const renderRow = ({ item }: { item: PlaceListItem }) => <NearbyRow place={item} />;
const getRowKey = ({ id }: PlaceListItem) => id;

interface NearbyListProps {
  places: PlaceListItem[];
  origin: Coordinate;
}

export const NearbyList = memo(function NearbyList({ places, origin }: NearbyListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatRadius = useRadiusFormatter();
  const contentStyle = useContentStyle();
  // The slider stays responsive while a long list is sorted.
  const radiusM = useDeferredValue(usePreference('nearbyRadiusM'));
  const nearbyPlaces = useMemo(
    () => findNearbyPlaces(places, origin, radiusM),
    [places, origin, radiusM],
  );
  const summary = t('nearby.summary', {
    count: nearbyPlaces.length,
    placeCount: formatNumber(nearbyPlaces.length),
    radius: formatRadius(radiusM),
  });

  return (
    <TabScreen isScrollable={false} overline={summary} title={t('nearby.title')}>
      <RadiusSlider />
      <FlashList
        data={nearbyPlaces}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getRowKey}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={<NothingInRange places={places} origin={origin} radiusM={radiusM} />}
      />
    </TabScreen>
  );
});

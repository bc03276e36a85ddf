import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterButton } from '@/components/placeFilter/FilterButton';
import { DeferredList } from '@/components/ui/DeferredList';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { TabScreen } from '@/components/ui/TabScreen';
import { useRadiusFormatter } from '@/hooks/nearby/useRadiusFormatter';
import { usePlaceFilter } from '@/hooks/placeFilter/usePlaceFilter';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreferences';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { groupByAddress } from '@/utils/addressGroups';
import { findNearbyAddresses, type NearbyAddress } from '@/utils/nearbyPlaces';
import { matchesFilter } from '@/utils/placeFilter/matchFilter';

import { FixNotice } from './FixNotice';
import { NearbyRow } from './NearbyRow';
import { NothingInRange } from './NothingInRange';
import { RadiusSlider } from './RadiusSlider';

/** A re-sorted list must show the nearest place first, not follow the row that was on top. */
const FIXED_SCROLL_POSITION = { disabled: true };

const renderRow = ({ item }: { item: NearbyAddress }) => (
  <NearbyRow place={item.place} group={item.group} />
);
const getRowKey = ({ group }: NearbyAddress) => group[0].id;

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
  const filter = useDeferredValue(usePlaceFilter());
  const matches = useMemo(
    () => places.filter((place) => matchesFilter(place, filter)),
    [places, filter],
  );
  const groups = useMemo(() => groupByAddress(matches), [matches]);
  const addresses = useMemo(
    () => findNearbyAddresses(groups, origin, radiusM),
    [groups, origin, radiusM],
  );
  const count = addresses.reduce((sum, { group }) => sum + group.length, 0);
  const summary = t('nearby.summary', {
    count,
    placeCount: formatNumber(count),
    radius: formatRadius(radiusM),
  });

  return (
    <TabScreen
      isScrollable={false}
      overline={summary}
      title={t('nearby.title')}
      right={<FilterButton />}
    >
      <DeferredMount>
        <RadiusSlider />
        <DeferredList
          data={addresses}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={<FixNotice />}
          ListEmptyComponent={
            <NothingInRange
              places={matches}
              isFiltered={matches.length < places.length}
              origin={origin}
              radiusM={radiusM}
            />
          }
        />
      </DeferredMount>
    </TabScreen>
  );
});

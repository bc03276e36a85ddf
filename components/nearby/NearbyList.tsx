import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Slider } from '@/components/ui/Slider';
import { TabScreen } from '@/components/ui/TabScreen';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { SCREEN_PADDING } from '@/config/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import {
  findNearbyPlaces,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
  type NearbyPlace,
} from '@/utils/nearbyPlaces';

import { NearbyRow, OriginContext } from './NearbyRow';
import { NothingInRange } from './NothingInRange';

const renderRow = ({ item }: { item: NearbyPlace }) => <NearbyRow place={item.place} />;
const getRowKey = ({ place }: NearbyPlace) => place.id;

export function NearbyList({ places, origin }: { places: PlaceListItem[]; origin: Coordinate }) {
  const { t } = useTranslation();
  const { formatDecimal, formatNumber } = useFormatters();
  const contentStyle = useContentStyle();
  const radiusM = usePreference('nearbyRadiusM');
  const setPreferences = useSetPreferences();
  // The slider stays responsive while a long list is sorted.
  const listRadiusM = useDeferredValue(radiusM);
  const nearbyPlaces = useMemo(
    () => findNearbyPlaces(places, origin, listRadiusM),
    [places, origin, listRadiusM],
  );

  const formatRadius = (valueM: number) =>
    t('nearby.kilometres', { value: formatDecimal(valueM / 1000) });
  const summary = t('nearby.summary', {
    count: nearbyPlaces.length,
    placeCount: formatNumber(nearbyPlaces.length),
    radius: formatRadius(listRadiusM),
  });

  return (
    <TabScreen isScrollable={false} overline={summary} title={t('nearby.title')}>
      <View style={styles.radius}>
        <Slider
          label={t('nearby.radius')}
          valueText={formatRadius(radiusM)}
          value={radiusM}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          minimumLabel={formatRadius(MIN_RADIUS_M)}
          maximumLabel={formatRadius(MAX_RADIUS_M)}
          onValueChange={(nearbyRadiusM) => setPreferences({ nearbyRadiusM })}
        />
        <Divider />
      </View>
      <OriginContext value={origin}>
        <FlashList
          data={nearbyPlaces}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          // A re-sorted list must show the nearest place first, not follow the row that was on top.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          ListEmptyComponent={
            <NothingInRange
              places={places}
              origin={origin}
              radiusM={listRadiusM}
              formatRadius={formatRadius}
            />
          }
        />
      </OriginContext>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ radius: { paddingHorizontal: SCREEN_PADDING } });

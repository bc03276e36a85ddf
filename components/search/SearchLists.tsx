import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { QueryView, type QueryViewProps } from '@/components/ui/QueryView';
import { RestorableList } from '@/components/ui/RestorableList';
import { StatusView } from '@/components/ui/StatusView';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { usePlaces, usePlacesById } from '@/hooks/content/usePlaces';
import { usePlaceMatches } from '@/hooks/search/useSearchQueries';
import type { SearchSession } from '@/hooks/search/useSearchSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem, SearchHit } from '@/types/api';
import { findNearbyPlaces } from '@/utils/nearbyPlaces';

import { MatchActions } from './MatchActions';
import { getHitKey, SearchHitRow } from './SearchHitRow';

const NEAR_RADIUS_M = 1000;

type ListedHit = SearchHit & { distanceM?: number };

interface SearchListProps {
  search: SearchSession;
  onSelect(hit: SearchHit): void;
}

const renderPadded = (state: ReactNode) => <View style={styles.list}>{state}</View>;

interface ListFrameProps<Data> extends Pick<QueryViewProps<Data>, 'query' | 'children'> {
  title: string;
  search: SearchSession;
}

function ListFrame<Data>({ title, search, query, children }: ListFrameProps<Data>) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="arrow-back"
          label={t('search.backToResults')}
          onPress={() => search.setList(null)}
        />
        <Overline role="heading" style={styles.expanded}>
          {title}
        </Overline>
      </View>
      <View style={styles.expanded}>
        <QueryView query={query} renderFrame={renderPadded}>
          {(data) => <DeferredMount>{children(data)}</DeferredMount>}
        </QueryView>
      </View>
    </>
  );
}

function HitList({
  search,
  onSelect,
  ...listProps
}: SearchListProps & Omit<FlashListProps<ListedHit>, 'renderItem'>) {
  const placesById = usePlacesById();
  const renderHit = useCallback<ListRenderItem<ListedHit>>(
    ({ item }) => (
      <SearchHitRow
        hit={item}
        place={placesById.get(item.placeId ?? '')}
        distanceM={item.distanceM}
        onPress={onSelect}
      />
    ),
    [placesById, onSelect],
  );
  return (
    <RestorableList
      {...listProps}
      getScrollIndex={() => search.store.getState().scrollIndex}
      onScrollIndexChange={search.setScrollIndex}
      keyExtractor={getHitKey}
      renderItem={renderHit}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

export function AllMatchesList({
  text,
  onShowOnMap,
  ...listProps
}: SearchListProps & { text: string; onShowOnMap?(placeIds: string[]): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A refresh of the loaded pages would hold back the next one.
  const query = usePlaceMatches(text, { refetchOnMount: false });
  const count = query.data?.totalCount;
  const title =
    count === undefined
      ? t('search.places')
      : t('search.placeCount', { count, formattedCount: formatNumber(count) });
  return (
    <ListFrame title={title} search={listProps.search} query={query}>
      {({ hits }) => (
        <HitList
          {...listProps}
          {...getPagingProps(query)}
          data={hits}
          ListHeaderComponent={<MatchActions text={text} onShowOnMap={onShowOnMap} />}
        />
      )}
    </ListFrame>
  );
}

function listHitsNear(origin: SearchHit, places: PlaceListItem[]): ListedHit[] {
  return findNearbyPlaces(places, origin, NEAR_RADIUS_M).map(({ place, distanceM }) => ({
    kind: 'place',
    placeId: place.id,
    title: place.title,
    subtitle: place.address,
    lat: place.lat,
    lon: place.lon,
    distanceM,
  }));
}

export function NearAddressList({ origin, ...listProps }: SearchListProps & { origin: SearchHit }) {
  const { t } = useTranslation();
  const query = usePlaces({ refetchOnMount: false });
  const values = { name: origin.title, distance: useFormatters().formatDistance(NEAR_RADIUS_M) };
  return (
    <ListFrame title={t('search.near', values)} search={listProps.search} query={query}>
      {(places) => (
        <HitList
          {...listProps}
          data={listHitsNear(origin, places)}
          ListEmptyComponent={
            <StatusView
              icon="location-outline"
              title={t('search.nearEmptyTitle')}
              message={t('search.nearEmpty')}
            />
          }
        />
      )}
    </ListFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SCREEN_PADDING - SPACING.xs,
    paddingRight: SCREEN_PADDING,
  },
  expanded: { flex: 1 },
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
});

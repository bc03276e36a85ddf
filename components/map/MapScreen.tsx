import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/placeFilter/FilterButton';
import { SearchBar } from '@/components/search/SearchBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/config/theme';
import { usePlacesById } from '@/hooks/content/usePlaces';
import { SEARCH_PIN_IMAGE } from '@/hooks/map/markerImages';
import { useMapLink } from '@/hooks/map/useMapLink';
import { useMapStatus } from '@/hooks/map/useMapStatus';
import { useNearMe } from '@/hooks/map/useNearMe';
import { useSearchSession, useSearchState } from '@/hooks/search/useSearchSession';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { PlaceListItem, SearchHit } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import type { PlaceFilter } from '@/types/placeFilter';
import { matchesFilter } from '@/utils/placeFilter/matchFilter';

import { AddressPreviewCard } from './AddressPreviewCard';
import { BackButtonHandler } from './BackButtonHandler';
import type { CityMapHandle } from './CityMap';
import { FilteredPlacesMap } from './FilteredPlacesMap';
import { MapNotice } from './MapNotice';
import { PlacePreviewCard } from './PlacePreviewCard';
import { TopicFilter } from './TopicFilter';

const SELECTION_ZOOM = 18;
/** The search bar and the topic chips. */
const HEADER_HEIGHT = 116;

interface Selection {
  placeId: string | null;
  /** The hit that led here. It is shown when it is not in the place list, as an address is. */
  hit?: SearchHit;
}

export function MapScreen() {
  const { t } = useTranslation();
  const mapRef = useRef<CityMapHandle>(null);
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const { status } = useMapStatus();
  const hasMap = status === 'ready' || status === 'loading';
  const placesById = usePlacesById();
  const nearMe = useNearMe(mapRef);
  const search = useSearchSession();
  const shownPlaceIds = useSearchState(search, 'shownPlaceIds');
  const [selection, setSelection] = useState<Selection | null>(null);

  const place = placesById.get(selection?.placeId ?? '');
  const hit = place ? undefined : selection?.hit;
  const selectedPlaces = useMemo(() => (place ? [place] : []), [place]);
  const hitMarkers = useMemo(
    () =>
      hit
        ? [
            {
              id: 'search-hit',
              lat: hit.lat,
              lon: hit.lon,
              image: SEARCH_PIN_IMAGE,
              accessibilityLabel: hit.title,
              zIndex: 3,
            },
          ]
        : [],
    [hit],
  );

  function select(nextSelection: Selection | null): void {
    nearMe.cancel();
    setSelection(nextSelection);
  }

  function selectAndCenter(nextSelection: Selection, target: Coordinate, zoom?: number): void {
    select(nextSelection);
    mapRef.current?.centerOn(target, zoom);
  }

  function handleSearchHit(selectedHit: SearchHit): void {
    const { placeId } = selectedHit;
    if (placeId && !(hasMap && placesById.has(placeId))) {
      router.push(`/places/${placeId}`);
      return;
    }
    search.hide();
    selectAndCenter({ placeId, hit: selectedHit }, selectedHit, SELECTION_ZOOM);
  }

  function showSearchMatches(places: PlaceListItem[]): void {
    select(null);
    mapRef.current?.fitTo(places);
  }

  /** Closes the card, and returns to the search results if they led to what the map shows. */
  function goBack(): void {
    if (!selection || selection.hit) search.open();
    select(null);
  }

  function handleFilterChange(filter: PlaceFilter): void {
    search.clear();
    if (place && !matchesFilter(place, filter)) select(null);
  }

  useMapLink((linked) => selectAndCenter({ placeId: linked.id }, linked, SELECTION_ZOOM));

  return (
    <Screen isFullBleed>
      {(place ?? hit ?? shownPlaceIds) && <BackButtonHandler onPress={goBack} />}
      <FilteredPlacesMap
        ref={mapRef}
        showsUser
        hasHistoricalLayer
        insets={{ top: topInset + HEADER_HEIGHT, bottom: bottomInset }}
        shownPlaceIds={shownPlaceIds}
        selectedPlaces={selectedPlaces}
        hitPosition={hit}
        markers={hitMarkers}
        controls={
          <IconButton
            icon="locate"
            variant="floating"
            label={t('map.nearMe')}
            onPress={() => void nearMe.locate()}
          />
        }
        card={
          place ? (
            <PlacePreviewCard place={place} onClose={() => select(null)} />
          ) : (
            hit && <AddressPreviewCard hit={hit} onClose={() => select(null)} />
          )
        }
        onPlacePress={(pressed) => selectAndCenter({ placeId: pressed.id }, pressed)}
        onMapPress={() => select(null)}
        onViewportChange={(_viewport, isGesture) => isGesture && nearMe.cancel()}
      />
      <View style={[styles.header, { top: topInset + SPACING.sm }]}>
        <View style={[styles.inset, styles.searchRow]}>
          <View style={styles.search}>
            <SearchBar
              search={search}
              hasMap={hasMap}
              onSelect={handleSearchHit}
              onShowOnMap={showSearchMatches}
            />
          </View>
          {hasMap && <FilterButton onChange={handleFilterChange} />}
        </View>
        {hasMap && (
          <>
            <TopicFilter onChange={handleFilterChange} />
            <View style={styles.inset}>
              <MapNotice nearMeNotice={nearMe.notice} />
            </View>
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  inset: { marginHorizontal: SPACING.lg },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});

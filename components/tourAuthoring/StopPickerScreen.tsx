import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CityMapHandle } from '@/components/map/CityMap';
import { FilteredPlacesMap } from '@/components/map/FilteredPlacesMap';
import { PlaceListSheet } from '@/components/map/PlaceListSheet';
import { PlacePreviewCard } from '@/components/map/PlacePreviewCard';
import { FilterButton } from '@/components/placeFilter/FilterButton';
import { SearchBar } from '@/components/search/SearchBar';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/config/theme';
import { usePlacesById } from '@/hooks/content/usePlaces';
import { useMapStatus } from '@/hooks/map/useMapStatus';
import { useSearchSession, useSearchState } from '@/hooks/search/useSearchSession';
import { useDraftMapLayers } from '@/hooks/tourAuthoring/useDraftMapLayers';
import { useTourEdits, type EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourFigures } from '@/hooks/tourAuthoring/useTourFigures';
import { useGoBack } from '@/hooks/useGoBack';
import type { PlaceListItem, SearchHit } from '@/types/api';
import type { TourScope } from '@/types/tourAuthoring';
import { isOneAddress } from '@/utils/addressGroups';
import { calculateDistanceM } from '@/utils/geometry';

import { EditedTourView } from './EditedTourView';
import { StopPickerActions } from './StopPickerActions';
import { TourFiguresRow } from './TourFiguresRow';
import { getEditorPath } from './tourPaths';

const SEARCH_HIT_ZOOM = 17.5;
const COVERED_RADIUS_M = 10;
const HEADER_HEIGHT = 68;

function StopPicker({ editedTour }: { editedTour: EditedTour }) {
  const { t } = useTranslation();
  const { stops } = editedTour.content;
  const editorPath = getEditorPath(editedTour.scope, editedTour.id);
  const goBack = useGoBack(editorPath);
  const topInset = useSafeAreaInsets().top;
  const mapRef = useRef<CityMapHandle>(null);
  const edits = useTourEdits(editedTour);
  const { figures, polyline } = useTourFigures(editedTour);
  const layers = useDraftMapLayers(stops, polyline);
  const hasMap = useMapStatus().status === 'ready';
  // Fitted once: the camera must not move while stops are added.
  const [initialPoints] = useState(() => [
    ...stops.flatMap((stop) => stop.position ?? []),
    ...(polyline ?? []),
  ]);
  const search = useSearchSession();
  const shownPlaceIds = useSearchState(search, 'shownPlaceIds');
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [listedPlaces, setListedPlaces] = useState<PlaceListItem[] | null>(null);
  const placesById = usePlacesById();
  const place = placesById.get(selectedPlaceId ?? '');
  const selectedPlaces = useMemo(() => (place ? [place] : []), [place]);
  const clearSelection = () => setSelectedPlaceId(null);

  function selectPlace(pressedPlace: PlaceListItem): void {
    setListedPlaces(null);
    setSelectedPlaceId(pressedPlace.id);
    mapRef.current?.centerOn(pressedPlace);
  }

  /** A stop's number covers the pins of the other places at its position or address. */
  function handleStopPress(stopId: string): void {
    const stopPlace = placesById.get(stops.find(({ id }) => id === stopId)?.placeId ?? '');
    if (!stopPlace) return;
    const coveredPlaces = [...placesById.values()].filter(
      (other) =>
        calculateDistanceM(other, stopPlace) <= COVERED_RADIUS_M ||
        isOneAddress([stopPlace, other]),
    );
    if (coveredPlaces.length > 1) setListedPlaces(coveredPlaces);
    else selectPlace(stopPlace);
  }

  function handleSearchHit(hit: SearchHit): void {
    search.hide();
    if (!hasMap && hit.placeId) return edits.addStop({ ...hit, id: hit.placeId });
    setSelectedPlaceId(hit.placeId);
    mapRef.current?.centerOn(hit, SEARCH_HIT_ZOOM);
  }

  function showSearchMatches(places: PlaceListItem[]): void {
    clearSelection();
    mapRef.current?.fitTo(places);
  }

  return (
    <Screen isFullBleed>
      <FilteredPlacesMap
        {...layers}
        ref={mapRef}
        showsUser
        fitPoints={initialPoints.length > 0 ? initialPoints : undefined}
        insets={{ top: topInset + HEADER_HEIGHT }}
        shownPlaceIds={shownPlaceIds}
        selectedPlaces={selectedPlaces}
        card={
          place && (
            <PlacePreviewCard
              place={place}
              actions={
                <StopPickerActions
                  editedTour={editedTour}
                  edits={edits}
                  place={place}
                  onDone={clearSelection}
                />
              }
              onClose={clearSelection}
            />
          )
        }
        onPlacePress={selectPlace}
        onMarkerPress={handleStopPress}
        onMapPress={clearSelection}
      />
      <View style={[styles.header, { top: topInset + SPACING.sm }]}>
        <BackButton fallbackHref={editorPath} />
        <View style={styles.expanded}>
          <SearchBar
            search={search}
            hasMap={hasMap}
            onSelect={handleSearchHit}
            onShowOnMap={showSearchMatches}
          />
        </View>
        {hasMap && <FilterButton onChange={search.clear} />}
      </View>
      <ActionBar>
        <View style={styles.summary}>
          {stops.length === 0 ? (
            <AppText variant="secondary">{t('tourAuthoring.picker.hint')}</AppText>
          ) : (
            <Overline>{t('tours.stopCount', { count: stops.length })}</Overline>
          )}
          <TourFiguresRow figures={figures} />
        </View>
        <Button
          variant={place ? 'secondary' : 'primary'}
          label={t('common.done')}
          style={styles.done}
          onPress={goBack}
        />
      </ActionBar>
      {listedPlaces && (
        <PlaceListSheet
          places={listedPlaces}
          onPlacePress={selectPlace}
          onClose={() => setListedPlaces(null)}
        />
      )}
    </Screen>
  );
}

export function StopPickerScreen({ scope }: { scope: TourScope }) {
  return (
    <EditedTourView scope={scope}>
      {(editedTour) => <StopPicker editedTour={editedTour} />}
    </EditedTourView>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  expanded: { flex: 1 },
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
  done: { alignSelf: 'center', minWidth: 112 },
});

import { useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapMarker, MapPolyline } from '@/adapters/mapTypes';
import { RouteSketch } from '@/components/downloads/RouteSketch';
import { CityMap } from '@/components/map/CityMap';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { getStopImage, WALK_START_IMAGE, type StopAppearance } from '@/hooks/map/markerImages';
import { useRouteColors } from '@/hooks/map/useRouteColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePreference } from '@/hooks/usePreferences';
import type { Tour, TourStop } from '@/types/api';
import { getStopState, type StopState } from '@/utils/tourRun/tourProgress';

interface TourMapProps extends Omit<ComponentProps<typeof CityMap>, 'markers' | 'polylines'> {
  tour: Tour;
  currentStopId?: string;
  visitedStopIds?: string[];
}

function getStopAppearance(tour: Tour, stop: TourStop, state: StopState): StopAppearance {
  const isSensitive = tour.isSensitive || stop.place.isSensitive;
  return state === 'current' && isSensitive ? 'remembrance' : state;
}

/** The leg to each stop that has one, and the leg that completes a round trip. */
function listLegs({ polyline, stops }: Tour) {
  const legs = stops.map((stop, index) => ({
    id: stop.id,
    points: polyline.slice(stops[index - 1]?.polylineIndex, stop.polylineIndex + 1),
    isDashed: stop.isStraightLeg,
  }));
  const returnLeg = {
    id: 'return',
    points: polyline.slice(stops.at(-1)?.polylineIndex ?? Infinity),
    isDashed: false,
  };
  return [...legs, returnLeg].filter(({ points }) => points.length > 1);
}

function TourRouteMap({ tour, currentStopId, visitedStopIds, ...mapProps }: TourMapProps) {
  const { t } = useTranslation();
  const { color, outlineColor } = useRouteColors();

  const markers = useMemo(() => {
    const stopMarkers = tour.stops.map((stop, index): MapMarker => ({
      id: stop.id,
      lat: stop.place.lat,
      lon: stop.place.lon,
      image: getStopImage(
        index + 1,
        getStopAppearance(tour, stop, getStopState(stop.id, currentStopId, visitedStopIds)),
      ),
      accessibilityLabel: t('tours.stopLabel', { number: index + 1, title: stop.place.title }),
      zIndex: stop.id === currentStopId ? 2 : 1,
    }));
    const [start] = tour.polyline;
    // Only a walk begins before its first stop.
    if (!start || !tour.stops[0]?.legDistanceM) return stopMarkers;
    const accessibilityLabel = t('tours.firstStop');
    return [
      { ...start, id: 'start', image: WALK_START_IMAGE, accessibilityLabel, zIndex: 0 },
      ...stopMarkers,
    ];
  }, [tour, currentStopId, visitedStopIds, t]);

  const polylines = useMemo(
    () => listLegs(tour).map((leg): MapPolyline => ({ ...leg, color, outlineColor })),
    [tour, color, outlineColor],
  );

  const routePoints = useMemo(
    () => [...tour.polyline, ...tour.stops.map((stop) => stop.place)],
    [tour],
  );

  return (
    <CityMap
      showsUser
      fitPoints={routePoints}
      markers={markers}
      polylines={polylines}
      {...mapProps}
    />
  );
}

/** Beside large text it is only an icon, which leaves the sketch's directions their width. */
function MapSwitch({ isSelected, onPress }: { isSelected: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const props = { icon: 'map-outline', label: t('downloads.showMap'), onPress } as const;
  return useHasLargeText() ? (
    <IconButton
      {...props}
      role="checkbox"
      aria-checked={isSelected}
      variant={isSelected ? 'accent' : 'floating'}
    />
  ) : (
    <Chip {...props} isFloating isSelected={isSelected} />
  );
}

/**
 * A tour's route and numbered stops. A marker's ID is its stop's ID. Offline it starts as a
 * sketch, because the map provider cannot say whether it has cached tiles.
 */
export function TourMap(props: TourMapProps) {
  const isOffline = useIsOffline();
  const hasMapConsent = usePreference('hasMapConsent');
  const [showsCachedMap, setShowsCachedMap] = useState(false);
  const { tour, currentStopId, visitedStopIds, insets } = props;

  const mapSwitch = isOffline && hasMapConsent && (
    <MapSwitch isSelected={showsCachedMap} onPress={() => setShowsCachedMap(!showsCachedMap)} />
  );
  const sketch = (
    <RouteSketch
      tour={tour}
      currentStopId={currentStopId}
      visitedStopIds={visitedStopIds}
      insets={insets}
      control={mapSwitch}
    />
  );
  if (isOffline && !showsCachedMap) return sketch;
  if (!mapSwitch) return <TourRouteMap fallback={sketch} {...props} />;

  const bottomInset = insets?.bottom ?? 0;
  return (
    <>
      <TourRouteMap {...props} insets={{ ...insets, bottom: bottomInset + MIN_TOUCH_SIZE }} />
      <View style={{ position: 'absolute', right: SPACING.lg, bottom: bottomInset + SPACING.sm }}>
        {mapSwitch}
      </View>
    </>
  );
}

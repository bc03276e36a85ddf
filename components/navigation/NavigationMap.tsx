import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CityMap, type CityMapHandle } from '@/components/map/CityMap';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { getPinImage } from '@/hooks/map/markerImages';
import { useRouteColors } from '@/hooks/map/useRouteColors';
import type { Destination } from '@/types/navigation';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import type { MapInsets } from '@/utils/mapViewport';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { MuteButton } from './MuteButton';
import { StepList } from './StepList';

const FOLLOW_ZOOM = 17.5;
/** The map shows the whole route until the user is this far from its origin. */
const OVERVIEW_DISTANCE_M = 20;
const CONTROL_CLEARANCE_RATIO = 0.22;

type CameraMode = 'overview' | 'following' | 'free';

interface NavigationMapProps {
  place: Destination;
  route: MeasuredRoute;
  insets: MapInsets;
}

/** Extends `points` to the east, where the round buttons would cover an end of the route. */
function addControlClearance(points: Coordinate[]): Coordinate[] {
  const lons = points.map(({ lon }) => lon);
  const east = Math.max(...lons);
  const lon = east + (east - Math.min(...lons)) * CONTROL_CLEARANCE_RATIO;
  return [...points, ...points.slice(0, 1).map(({ lat }) => ({ lat, lon }))];
}

export function NavigationMap({ place, route, insets }: NavigationMapProps) {
  const { t } = useTranslation();
  const locationStore = useServices().location.store;
  const { color, outlineColor } = useRouteColors();
  const getCategory = useCategoryLookup();
  const pinImages = place.id === null ? undefined : getCategory(place).markers;
  const mapRef = useRef<CityMapHandle>(null);
  const [cameraMode, setCameraMode] = useState<CameraMode>('overview');
  const [{ origin, overviewPoints }] = useState({
    origin: route.origin,
    overviewPoints: addControlClearance([route.origin, ...route.polyline, place]),
  });

  // Subscribes directly, so that a fix moves the camera without a render.
  useEffect(() => {
    function followFix() {
      const { fix } = locationStore.getState();
      if (!fix) return;
      if (cameraMode === 'following') mapRef.current?.centerOn(fix, FOLLOW_ZOOM);
      if (cameraMode === 'overview' && calculateDistanceM(origin, fix) > OVERVIEW_DISTANCE_M) {
        setCameraMode('following');
      }
    }
    followFix();
    return locationStore.subscribe(followFix);
  }, [cameraMode, locationStore, origin]);

  const markers = useMemo(() => {
    const { lat, lon, title, isSensitive } = place;
    const image = getPinImage({ markers: pinImages, isSensitive }, true);
    return [{ id: place.id ?? 'start', lat, lon, image, accessibilityLabel: title }];
  }, [place, pinImages]);

  const polylines = useMemo(() => {
    const { polyline } = route;
    const style = { color, outlineColor };
    return [
      { ...style, id: 'start', points: [route.origin, ...polyline.slice(0, 1)], isDashed: true },
      { ...style, id: 'end', points: [...polyline.slice(-1), place], isDashed: true },
      { ...style, id: 'route', points: polyline },
    ];
  }, [route, place, color, outlineColor]);

  return (
    <CityMap
      ref={mapRef}
      showsUser
      fitPoints={overviewPoints}
      insets={insets}
      markers={markers}
      polylines={polylines}
      onViewportChange={(_viewport, isGesture) => isGesture && setCameraMode('free')}
      controls={
        <>
          {cameraMode !== 'following' && (
            <IconButton
              variant="floating"
              icon="locate"
              label={t('navigation.recenter')}
              onPress={() => setCameraMode('following')}
            />
          )}
          <MuteButton />
        </>
      }
      fallback={
        <View style={[styles.fallback, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.steps}>
            <StepList route={route} />
          </ScrollView>
          <View style={styles.fallbackControls}>
            <MuteButton />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, flexDirection: 'row' },
  steps: { padding: SCREEN_PADDING, paddingRight: SPACING.md },
  fallbackControls: {
    justifyContent: 'flex-end',
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

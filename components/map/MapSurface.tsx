import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapViewProps } from '@/adapters/mapTypes';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useLocationFix, useLocationWatch } from '@/hooks/location/useLocation';
import { USER_DOT_IMAGE } from '@/hooks/map/markerImages';
import type { Camera } from '@/types/geo';
import { findNearestOnScreen } from '@/utils/mapViewport';

const USER_MARKER_ID = 'user';
const USER_Z_INDEX = 10;
const USER_DOT_SIZE = 44;
const MIN_DOT_MOVEMENT_M = 1;

interface MapSurfaceProps extends Omit<MapViewProps, 'isDark' | 'initialCamera'> {
  camera: Camera;
}

/** Memoised, because `useLocationFix` renders its caller on every change of focus. */
export const MapSurface = memo(function MapSurface({ camera, ...props }: MapSurfaceProps) {
  const { View } = useServices().adapters.map;
  const { scheme } = useTheme();
  const [initialCamera] = useState(camera);
  return <View {...props} initialCamera={initialCamera} isDark={scheme === 'dark'} />;
});

/** A component of its own, so that a GPS fix re-renders nothing above the map view. */
export function MapSurfaceWithUser({ markers, onMarkerPress, ...props }: MapSurfaceProps) {
  const { t } = useTranslation();
  const fix = useLocationFix(MIN_DOT_MOVEMENT_M);
  const { zoom } = props.camera;
  useLocationWatch();

  const allMarkers = useMemo(() => {
    if (!fix) return markers;
    const userMarker = {
      id: USER_MARKER_ID,
      lat: fix.lat,
      lon: fix.lon,
      image: USER_DOT_IMAGE,
      accessibilityLabel: t('map.yourPosition'),
      zIndex: USER_Z_INDEX,
    };
    return [userMarker, ...markers];
  }, [fix, markers, t]);

  /** The dot lies above the pins, so a tap on it goes to the pin underneath. */
  const handleMarkerPress = useCallback(
    (markerId: string) => {
      if (markerId !== USER_MARKER_ID || !fix) return onMarkerPress?.(markerId);
      const coveredMarker = findNearestOnScreen(markers, fix, { zoom, maxDistance: USER_DOT_SIZE });
      if (coveredMarker) onMarkerPress?.(coveredMarker.id);
    },
    [fix, markers, zoom, onMarkerPress],
  );

  return <MapSurface {...props} markers={allMarkers} onMarkerPress={handleMarkerPress} />;
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapViewProps } from '@/adapters/mapTypes';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useLocationFix } from '@/hooks/location/useLocationFix';
import { useLocationWatch } from '@/hooks/location/useLocationWatch';

import { USER_DOT_IMAGE } from './markerImages';

const USER_MARKER_ID = 'user';
const MIN_DOT_MOVEMENT_M = 1;

type MapSurfaceProps = Omit<MapViewProps, 'isDark'>;

export function MapSurface(props: MapSurfaceProps) {
  const { View } = useServices().adapters.map;
  const { scheme } = useTheme();
  const [initialCamera] = useState(props.initialCamera);
  return <View {...props} initialCamera={initialCamera} isDark={scheme === 'dark'} />;
}

/** A component of its own, so that a GPS fix re-renders nothing above the map view. */
export function MapSurfaceWithUser({ markers, onMarkerPress, ...props }: MapSurfaceProps) {
  const { t } = useTranslation();
  const fix = useLocationFix(MIN_DOT_MOVEMENT_M);
  useLocationWatch();

  const allMarkers = useMemo(() => {
    if (!fix) return markers;
    const userMarker = {
      id: USER_MARKER_ID,
      lat: fix.lat,
      lon: fix.lon,
      image: USER_DOT_IMAGE,
      accessibilityLabel: t('map.yourPosition'),
      // Below the pins, so that the dot never takes a tap meant for the place one stands at.
      zIndex: 0,
    };
    return [userMarker, ...markers];
  }, [fix, markers, t]);

  return (
    <MapSurface
      {...props}
      markers={allMarkers}
      onMarkerPress={(markerId) => markerId !== USER_MARKER_ID && onMarkerPress?.(markerId)}
    />
  );
}

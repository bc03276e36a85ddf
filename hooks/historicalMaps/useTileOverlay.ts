import { useMemo } from 'react';

import type { MapTileOverlay } from '@/adapters/mapTypes';
import { useServices } from '@/context/ServicesContext';
import type { HistoricalMap } from '@/types/api';

import { usePreference } from '../usePreferences';

/** The server enlarges a map's last level up to this zoom, because MapKit does not. */
const MAX_TILE_ZOOM = 23;

export function useTileOverlay(historicalMap: HistoricalMap | undefined): MapTileOverlay | null {
  const { resolveUrl } = useServices();
  const opacity = usePreference('historicalMapOpacity');
  return useMemo(() => {
    if (!historicalMap || opacity === 0) return null;
    return {
      urlTemplate: `${resolveUrl(historicalMap.tileUrlTemplate)}?opacity=${opacity}`,
      minZoom: historicalMap.minZoom,
      maxZoom: MAX_TILE_ZOOM,
    };
  }, [historicalMap, opacity, resolveUrl]);
}

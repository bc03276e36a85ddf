import { useMemo } from 'react';

import type { MapTileOverlay } from '@/adapters/mapTypes';
import { useServices } from '@/context/ServicesContext';
import type { HistoricalMap } from '@/types/api';
import { createTileOverlay } from '@/utils/historicalLayer';

import { usePreference } from '../usePreferences';

export function useTileOverlay(historicalMap: HistoricalMap | undefined): MapTileOverlay | null {
  const { resolveUrl } = useServices();
  const opacity = usePreference('historicalMapOpacity');
  return useMemo(() => {
    if (!historicalMap) return null;
    const { tileUrlTemplate, minZoom } = historicalMap;
    return createTileOverlay(resolveUrl(tileUrlTemplate), minZoom, opacity);
  }, [historicalMap, opacity, resolveUrl]);
}

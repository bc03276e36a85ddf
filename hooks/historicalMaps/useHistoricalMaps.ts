import { fetchHistoricalMaps } from '@/services/api/historicalMaps';
import type { HistoricalMap } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import { usePublicQuery } from '../content/usePublicQuery';
import { usePreference } from '../usePreferences';

export function useHistoricalMaps(isEnabled = true) {
  return usePublicQuery(['historical-maps'], (client) => fetchHistoricalMaps(client), {
    enabled: isEnabled,
  });
}

export function useCoveringMaps({ lat, lon }: Coordinate) {
  return usePublicQuery(['historical-maps', `${lat},${lon}`], (client) =>
    fetchHistoricalMaps(client, { lat, lon }),
  );
}

/** The remembered choice, as long as the server still lists that map. */
export function useSelectedHistoricalMap(isEnabled = true): HistoricalMap | undefined {
  const selectedId = usePreference('historicalMapId');
  const historicalMaps = useHistoricalMaps(isEnabled).data;
  return isEnabled ? historicalMaps?.find(({ id }) => id === selectedId) : undefined;
}

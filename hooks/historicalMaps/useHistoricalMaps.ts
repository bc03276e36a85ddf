import { fetchHistoricalMaps } from '@/services/api/historicalMaps';
import type { HistoricalMap } from '@/types/api';

import { usePublicQuery } from '../content/usePublicQuery';
import { usePreference } from '../usePreferences';

export function useHistoricalMaps(isEnabled = true) {
  return usePublicQuery(['historical-maps'], fetchHistoricalMaps, { enabled: isEnabled });
}

/** The remembered choice, as long as the server still lists that map. */
export function useSelectedHistoricalMap(isEnabled = true): HistoricalMap | undefined {
  const selectedId = usePreference('historicalMapId');
  const historicalMaps = useHistoricalMaps(isEnabled).data;
  return isEnabled ? historicalMaps?.find(({ id }) => id === selectedId) : undefined;
}

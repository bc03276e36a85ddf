import type { HistoricalMap } from '@/types/api';
import type { Coordinate } from '@/types/geo';

import type { ApiClient } from './client';

/** With `position`, only the maps that draw it. */
export async function fetchHistoricalMaps(
  client: ApiClient,
  position?: Coordinate,
): Promise<HistoricalMap[]> {
  return (await client.get<HistoricalMap[]>('/historical-maps', { params: position })).data;
}

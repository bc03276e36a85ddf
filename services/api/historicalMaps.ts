import type { HistoricalMap } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchHistoricalMaps(client: ApiClient): Promise<HistoricalMap[]> {
  return (await client.get<HistoricalMap[]>('/historical-maps')).data;
}

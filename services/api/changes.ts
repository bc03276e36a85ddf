import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchChangePage(
  client: ApiClient,
  cursor?: string,
): Promise<Schemas['ChangePage']> {
  return (await client.get<Schemas['ChangePage']>('/admin/changes', { params: { cursor } })).data;
}

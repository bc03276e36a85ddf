import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchOverview(client: ApiClient): Promise<Schemas['Overview']> {
  return (await client.get<Schemas['Overview']>('/admin/overview')).data;
}

export async function setDigestEnabled(client: ApiClient, isDigestEnabled: boolean): Promise<void> {
  await client.put('/me/digest', { isDigestEnabled });
}

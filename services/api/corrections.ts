import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function suggestCorrection(
  client: ApiClient,
  placeId: string,
  input: Schemas['CorrectionInput'],
): Promise<void> {
  await client.post(`/places/${placeId}/corrections`, input);
}

export async function fetchCorrectionPage(
  client: ApiClient,
  cursor?: string,
): Promise<Schemas['CorrectionPage']> {
  const params = { cursor };
  return (await client.get<Schemas['CorrectionPage']>('/admin/corrections', { params })).data;
}

export async function deleteCorrection(client: ApiClient, correctionId: string): Promise<void> {
  await client.delete(`/admin/corrections/${correctionId}`);
}

import type { PlaceGap } from '@/types/admin';
import type { Schemas } from '@/types/api';
import type { EditablePlace, PlaceStatus } from '@/types/placeEditing';

import type { ApiClient } from './client';

export interface EditablePlaceFilter {
  q?: string;
  status?: PlaceStatus;
  topicId?: string;
  gap?: PlaceGap;
}

const toPlaceUrl = (placeId: string) => `/admin/places/${encodeURIComponent(placeId)}`;

export async function fetchEditablePlacePage(
  client: ApiClient,
  params: EditablePlaceFilter & { cursor?: string },
  signal?: AbortSignal,
): Promise<Schemas['EditablePlacePage']> {
  return (await client.get<Schemas['EditablePlacePage']>('/admin/places', { params, signal })).data;
}

export async function fetchEditablePlace(
  client: ApiClient,
  placeId: string,
): Promise<EditablePlace> {
  return (await client.get<EditablePlace>(toPlaceUrl(placeId))).data;
}

export async function savePlace(
  client: ApiClient,
  placeId: string,
  input: Schemas['PlaceInput'],
): Promise<EditablePlace> {
  return (await client.put<EditablePlace>(toPlaceUrl(placeId), input)).data;
}

export async function setPlaceArchived(
  client: ApiClient,
  placeId: string,
  isArchived: boolean,
): Promise<EditablePlace> {
  const url = `${toPlaceUrl(placeId)}/${isArchived ? 'archive' : 'restore'}`;
  return (await client.post<EditablePlace>(url)).data;
}

export async function confirmPlacePosition(
  client: ApiClient,
  placeId: string,
): Promise<EditablePlace> {
  return (await client.post<EditablePlace>(`${toPlaceUrl(placeId)}/confirm-position`)).data;
}

export async function fetchPlaceQrCode(client: ApiClient, placeId: string): Promise<Uint8Array> {
  const url = `${toPlaceUrl(placeId)}/qr-code`;
  return new Uint8Array((await client.get<ArrayBuffer>(url, { responseType: 'arraybuffer' })).data);
}

import type { UploadAdapter } from '@/adapters/types';
import type { MapScan, MapScanPointInput } from '@/types/mapScans';

import type { ApiClient } from './client';
import { postFile, type FileUpload } from './postFile';

const SCANS_URL = '/admin/map-scans';
const MAX_FILE_NAME_LENGTH = 255;

const toScanUrl = (scanId: string) => `${SCANS_URL}/${encodeURIComponent(scanId)}`;

export async function fetchMapScans(client: ApiClient): Promise<MapScan[]> {
  return (await client.get<MapScan[]>(SCANS_URL)).data;
}

export async function fetchMapScan(client: ApiClient, scanId: string): Promise<MapScan> {
  return (await client.get<MapScan>(toScanUrl(scanId))).data;
}

export function uploadMapScan(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  { id, ...upload }: FileUpload & { id: string },
): Promise<MapScan> {
  const fields = { id, fileName: upload.file.name.slice(0, MAX_FILE_NAME_LENGTH) };
  return postFile(client, uploadAdapter, SCANS_URL, { ...upload, fields });
}

export async function deleteMapScan(client: ApiClient, scanId: string): Promise<void> {
  await client.delete(toScanUrl(scanId));
}

export async function saveScanPoint(
  client: ApiClient,
  scanId: string,
  { id, ...input }: MapScanPointInput & { id: string },
): Promise<MapScan> {
  return (await client.put<MapScan>(`${toScanUrl(scanId)}/points/${id}`, input)).data;
}

export async function deleteScanPoint(
  client: ApiClient,
  scanId: string,
  pointId: string,
): Promise<MapScan> {
  return (await client.delete<MapScan>(`${toScanUrl(scanId)}/points/${pointId}`)).data;
}

export async function requestScanPreview(client: ApiClient, scanId: string): Promise<MapScan> {
  return (await client.post<MapScan>(`${toScanUrl(scanId)}/preview`)).data;
}

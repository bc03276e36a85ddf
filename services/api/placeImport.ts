import type { PickedFile, UploadAdapter } from '@/adapters/types';
import type { ImportRefusal, ImportReport } from '@/types/admin';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';

// Covers 20 MB on a slow connection and 50,000 rows on a busy server.
const SPREADSHEET_TIMEOUT_MS = 10 * 60 * 1000;

/** The options are form fields. An empty one is not sent. */
export interface ImportRequest {
  file: PickedFile;
  topic: string;
  category: string;
  periodStart: string;
  periodEnd: string;
  overwrite: boolean;
  dryRun: boolean;
}

export async function importPlaces(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  { file, ...options }: ImportRequest,
): Promise<ImportReport> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(options)) {
    const text = String(value).trim();
    if (text !== '') formData.append(name, text);
  }
  await uploadAdapter.appendFile(formData, 'file', file);
  const response = await client.post<ImportReport>('/admin/place-imports', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: SPREADSHEET_TIMEOUT_MS,
  });
  return response.data;
}

export async function fetchPlaceExport(client: ApiClient): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>('/admin/place-export', {
    responseType: 'arraybuffer',
    timeout: SPREADSHEET_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

/** Why the server refused the file as a whole, if that is what `error` reports. */
export function findImportRefusal(error: unknown): ImportRefusal | undefined {
  return error instanceof ApiError ? error.details?.importRefusal : undefined;
}

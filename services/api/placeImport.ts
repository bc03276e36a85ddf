import type { PickedFile, UploadAdapter } from '@/adapters/types';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/config/api';
import type { ImportFileErrorDetails, ImportReport } from '@/types/admin';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { postFile } from './postFile';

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

export function importPlaces(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  { file, ...fields }: ImportRequest,
): Promise<ImportReport> {
  return postFile(client, uploadAdapter, '/admin/place-imports', { file, fields });
}

export async function fetchPlaceExport(client: ApiClient): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>('/admin/place-export', {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

/** Why the server refused the file as a whole, if that is what `error` reports. */
export function findImportFileError(error: unknown): ImportFileErrorDetails | undefined {
  return error instanceof ApiError ? error.details?.importRefusal : undefined;
}

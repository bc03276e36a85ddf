import type { PickedFile, UploadAdapter } from '@/adapters/types';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/config/api';

import type { ApiClient } from './client';

export interface FileUpload {
  file: PickedFile;
  /** Further form fields. A blank one is not sent. */
  fields?: Record<string, string | boolean>;
  /** Receives a value from 0 to 1. */
  onProgress?(progress: number): void;
}

export async function postFile<Data>(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  url: string,
  { file, fields = {}, onProgress }: FileUpload,
  { isWrite = true } = {},
): Promise<Data> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    const text = String(value).trim();
    if (text !== '') formData.append(name, text);
  }
  await uploadAdapter.appendFile(formData, 'file', file);
  const response = await client.post<Data>(url, formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    isWrite,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}

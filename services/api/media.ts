import type { PickedFile, UploadAdapter } from '@/adapters/types';
import type { Media } from '@/types/api';

import type { ApiClient } from './client';

// The client's default timeout is too short for a clip on a slow connection.
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

export interface MediaUpload {
  file: PickedFile;
  /** In the app's language. */
  caption?: string;
  credit?: string;
  year?: number | null;
  /** Receives a value from 0 to 1. */
  onProgress?(progress: number): void;
}

export async function uploadMedia(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  { file, onProgress, ...description }: MediaUpload,
): Promise<Media> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(description)) {
    if (value) formData.append(name, String(value));
  }
  await uploadAdapter.appendFile(formData, 'file', file);
  const response = await client.post<Media>('/media', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}

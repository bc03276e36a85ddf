import type { UploadAdapter } from '@/adapters/types';
import type { Media } from '@/types/api';

import type { ApiClient } from './client';
import { postFile, type FileUpload } from './postFile';

export function uploadMedia(
  client: ApiClient,
  uploadAdapter: UploadAdapter,
  upload: FileUpload,
): Promise<Media> {
  // No screen shows the file until a later request attaches it.
  return postFile(client, uploadAdapter, '/media', upload, { isWrite: false });
}

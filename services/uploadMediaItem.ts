import type { FileAdapter, PickedFile } from '@/adapters/types';
import type { MediaItem } from '@/types/forms';

import { uploadMedia } from './api/media';
import type { CoreServices } from './createCoreServices';

export function resolveItemFile(files: FileAdapter, item: MediaItem): PickedFile | null {
  if (!item.file || !item.storedPath) return item.file;
  return { ...item.file, uri: files.resolveUri(item.storedPath) };
}

/** Returns the item's media ID, after uploading it if it is not on the server. */
export async function uploadMediaItem(
  { adapters, apiClient }: Pick<CoreServices, 'adapters' | 'apiClient'>,
  item: MediaItem,
  onProgress?: (progress: number) => void,
): Promise<string> {
  const file = resolveItemFile(adapters.files, item);
  if (!file) return item.key;
  return (await uploadMedia(apiClient, adapters.upload, { file, onProgress })).id;
}

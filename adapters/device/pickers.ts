import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { PickedFile, PickerAdapter } from '../types';

// Keeps a 48-megapixel photograph under the server's size limit.
const MAX_IMAGE_EDGE_PX = 4096;
const JPEG_QUALITY = 0.85;

/** iOS returns HEIC, which the server refuses. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_IMAGE_EDGE_PX) {
    const longEdge = asset.width >= asset.height ? 'width' : 'height';
    context.resize({ [longEdge]: MAX_IMAGE_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  const { name, size } = new File(uri);
  return { uri, name, mimeType: 'image/jpeg', sizeBytes: size };
}

export const pickerAdapter: PickerAdapter = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    const files: PickedFile[] = [];
    // Sequential, to hold one decoded bitmap at a time. Some Android pickers ignore selectionLimit.
    for (const asset of (assets ?? []).slice(0, maxCount)) files.push(await convertToJpeg(asset));
    return files;
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
};

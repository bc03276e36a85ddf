import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { PickedFile, PickerAdapter } from '../types';

// Each `maxEdgePx` keeps a photograph under the server's size limit.
const JPEG_OUTPUT = { format: SaveFormat.JPEG, mimeType: 'image/jpeg', maxEdgePx: 4096 };
const PNG_OUTPUT = { format: SaveFormat.PNG, mimeType: 'image/png', maxEdgePx: 1920 };
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/gif', 'image/webp'];
const JPEG_QUALITY = 0.85;

/** iOS returns HEIC, which the server refuses. JPEG would turn transparent pixels black. */
async function convertImage(asset: ImagePickerAsset): Promise<PickedFile> {
  const { format, mimeType, maxEdgePx } = TYPES_WITH_TRANSPARENCY.includes(asset.mimeType ?? '')
    ? PNG_OUTPUT
    : JPEG_OUTPUT;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxEdgePx) {
    const longEdge = asset.width >= asset.height ? 'width' : 'height';
    context.resize({ [longEdge]: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();

  const { name, size } = new File(uri);
  return { uri, name, mimeType, sizeBytes: size };
}

export const pickerAdapter: PickerAdapter = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map((asset) => ({
      name: asset.fileName ?? new File(asset.uri).name,
      convert: () => convertImage(asset),
    }));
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

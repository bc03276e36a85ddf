import { randomUUID } from 'node:crypto';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../storage/files.js';
import { renderImageVariants } from './images.js';
import { inspectMediaFile } from './inspect.js';
import type { MediaKind } from './schemas.js';

export interface StoredMediaFiles {
  kind: MediaKind;
  fileName: string;
  thumbnailFileName: string | null;
  byteCount: number;
  width: number | null;
  height: number | null;
  durationSec: number | null;
}

export function getMediaDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'media');
}

/** Validates the file at `sourcePath`, and stores it under names that cannot be guessed. */
export async function storeMediaFiles(
  storageDirectory: string,
  sourcePath: string,
  allowedKinds: MediaKind[],
): Promise<StoredMediaFiles> {
  const { kind, extension, durationSec, byteCount } = await inspectMediaFile(
    sourcePath,
    allowedKinds,
  );

  async function storeFile(write: (temporaryPath: string) => Promise<void>) {
    const fileName = `${randomUUID()}.${extension}`;
    const destinationPath = path.join(getMediaDirectory(storageDirectory), fileName);
    await writeFileAtomically(storageDirectory, destinationPath, write);
    return fileName;
  }

  if (kind !== 'image') {
    const fileName = await storeFile((temporaryPath) => copyFile(sourcePath, temporaryPath));
    return {
      kind,
      fileName,
      thumbnailFileName: null,
      byteCount,
      width: null,
      height: null,
      durationSec,
    };
  }
  const { image, thumbnail, width, height } = await renderImageVariants(sourcePath);
  return {
    kind,
    fileName: await storeFile((temporaryPath) => writeFile(temporaryPath, image)),
    thumbnailFileName: await storeFile((temporaryPath) => writeFile(temporaryPath, thumbnail)),
    byteCount: image.length + thumbnail.length,
    width,
    height,
    durationSec,
  };
}

import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeFileAtomically } from '../storage/files.js';
import { renderImageVariants } from './images.js';
import { inspectMediaFile } from './inspect.js';
import { remuxRecording } from './recordings.js';
import type { MediaKind } from './schemas.js';

interface MediaFile {
  /** Random, so that the URL cannot be guessed. */
  name: string;
  write: (temporaryPath: string) => Promise<void>;
}

interface PreparedMedia {
  kind: MediaKind;
  /** The file, followed by its thumbnail if it has one. */
  files: MediaFile[];
  durationSec: number | null;
  width?: number;
  height?: number;
}

export function getMediaDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'media');
}

/** Validates the file at `sourcePath`, and describes the files to store for it. */
export async function prepareMedia(
  sourcePath: string,
  allowedKinds: MediaKind[],
): Promise<PreparedMedia> {
  const { extension, ...format } = await inspectMediaFile(sourcePath, allowedKinds);
  const createFile = (write: MediaFile['write']) => ({
    name: `${randomUUID()}.${extension}`,
    write,
  });

  if (format.kind !== 'image') {
    return {
      ...format,
      files: [createFile((temporaryPath) => remuxRecording(sourcePath, temporaryPath, extension))],
    };
  }
  const { image, thumbnail, width, height } = await renderImageVariants(sourcePath);
  const files = [image, thumbnail].map((bytes) =>
    createFile((temporaryPath) => writeFile(temporaryPath, bytes)),
  );
  return { ...format, files, width, height };
}

/** Returns the size of all `files` together, in bytes. */
export async function storeMediaFiles(
  storageDirectory: string,
  files: MediaFile[],
): Promise<number> {
  let byteCount = 0;
  for (const { name, write } of files) {
    const destinationPath = path.join(getMediaDirectory(storageDirectory), name);
    await writeFileAtomically(storageDirectory, destinationPath, write);
    byteCount += (await stat(destinationPath)).size;
  }
  return byteCount;
}

import * as v from 'valibot';

import type { FileAdapter } from '@/adapters/types';
import { BUNDLE_FORMAT, type BundleManifest } from '@/store/downloadStore';
import { ignoreError } from '@/utils/ignoreError';

export const DOWNLOADS_DIRECTORY = 'downloads';

const MANIFEST_FILE_NAME = 'tour.json';
const VersionSchema = v.looseObject({ formatVersion: v.number() });

export class DownloadError extends Error {
  constructor(
    readonly reason: 'storage-full' | 'unsupported-format' | 'incomplete',
    message: string,
  ) {
    super(message);
    this.name = 'DownloadError';
  }
}

/** Rejects unless `directoryPath` holds a supported manifest and every file that it lists. */
export async function readBundle(
  files: FileAdapter,
  directoryPath: string,
): Promise<BundleManifest> {
  const text = await files.readText(`${directoryPath}/${MANIFEST_FILE_NAME}`);
  if (text === null) {
    throw new DownloadError('incomplete', `${directoryPath} has no ${MANIFEST_FILE_NAME}`);
  }

  const data = v.parse(VersionSchema, JSON.parse(text));
  if (data.formatVersion > BUNDLE_FORMAT.version) {
    throw new DownloadError(
      'unsupported-format',
      `formatVersion ${data.formatVersion} is above ${BUNDLE_FORMAT.version}`,
    );
  }
  const manifest = BUNDLE_FORMAT.decode(data, data.formatVersion, ignoreError);

  const fileNames = await files.listDirectory(directoryPath);
  const missingName = Object.values(manifest.files).find((name) => !fileNames.includes(name));
  if (missingName) throw new DownloadError('incomplete', `${directoryPath} has no ${missingName}`);
  return manifest;
}

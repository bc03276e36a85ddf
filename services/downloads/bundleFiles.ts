import type { FileAdapter } from '@/adapters/types';
import type { BundleManifest } from '@/store/downloadStore';

export const DOWNLOADS_DIRECTORY = 'downloads';

const MANIFEST_FILE_NAME = 'tour.json';
const SUPPORTED_FORMAT_VERSION: BundleManifest['formatVersion'] = 1;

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

  const manifest: BundleManifest = JSON.parse(text);
  if (manifest.formatVersion !== SUPPORTED_FORMAT_VERSION) {
    throw new DownloadError(
      'unsupported-format',
      `formatVersion ${manifest.formatVersion} is not ${SUPPORTED_FORMAT_VERSION}`,
    );
  }

  const fileNames = await files.listDirectory(directoryPath);
  const missingName = Object.values(manifest.files).find((name) => !fileNames.includes(name));
  if (missingName) throw new DownloadError('incomplete', `${directoryPath} has no ${missingName}`);
  return manifest;
}

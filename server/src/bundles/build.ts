import { createReadStream, createWriteStream, type ReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { createBoundedQueue } from '../boundedQueue.js';
import type { AppContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction } from '../database/queries.js';
import { getMediaDirectory } from '../media/storage.js';
import { isExistingPath, writeFileAtomically } from '../storage/files.js';
import { deleteSupersededBundles, enforceBundleDiskLimits } from './diskUsage.js';
import type { TourBundleManifest } from './schemas.js';
import { getBundlePath } from './storage.js';

const MANIFEST_FILE_NAME = 'tour.json';

const enqueueBuild = createBoundedQueue({ name: 'bundle', concurrency: 2, maxWaitingCount: 1000 });

async function writeZip(outputPath: string, manifest: TourBundleManifest, mediaDirectory: string) {
  const zip = new ZipFile();
  const output = createWriteStream(outputPath);
  const failOutput = (error: Error) => output.destroy(error);
  let input: ReadStream | undefined;
  zip.on('error', failOutput);
  zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_FILE_NAME);
  for (const fileName of Object.values(manifest.files)) {
    // JPEG and audio are compressed already.
    zip.addReadStreamLazy(fileName, { compress: false }, (provideStream) => {
      input = createReadStream(path.join(mediaDirectory, fileName)).on('error', failOutput);
      provideStream(null, input);
    });
  }
  zip.end();
  // yazl leaves its current input open when the output fails, as on a full disk.
  await pipeline(zip.outputStream, output).finally(() => input?.destroy());
}

async function buildBundle({ config, pool }: AppContext, manifest: TourBundleManifest) {
  const { storageDirectory } = config;
  const bundlePath = getBundlePath(storageDirectory, manifest);
  const isBuilt = await runInTransaction(pool, async (transaction) => {
    await acquireAdvisoryLock(transaction, `bundle ${manifest.tour.id}`);
    // An earlier task, or another instance, may have built it in the meantime.
    if (await isExistingPath(bundlePath)) return false;
    await writeFileAtomically(storageDirectory, bundlePath, (temporaryPath) =>
      writeZip(temporaryPath, manifest, getMediaDirectory(storageDirectory)),
    );
    await deleteSupersededBundles(bundlePath);
    return true;
  });
  if (isBuilt) await enforceBundleDiskLimits(storageDirectory);
  return bundlePath;
}

/** Returns the path of the tour's current zip, which is built once per content revision. */
export async function ensureBundle(
  context: AppContext,
  tourId: string,
  signal: AbortSignal,
): Promise<string> {
  const getManifest = () => context.manifestCache.getManifest(tourId);
  const bundlePath = getBundlePath(context.config.storageDirectory, await getManifest());
  if (await isExistingPath(bundlePath)) return bundlePath;
  // The manifest is read again, so that no revision is built that was replaced during the wait.
  return enqueueBuild(async () => buildBundle(context, await getManifest()), { signal });
}

import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import type { ServiceContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction } from '../database/queries.js';
import { getMediaDirectory } from '../media/storage.js';
import { isExistingPath, writeFileAtomically } from '../storage/files.js';
import type { TourBundleManifest } from './schemas.js';
import { getBundlePath } from './storage.js';

const MANIFEST_FILE_NAME = 'tour.json';

/** Requests in this process share one build, instead of each holding a connection for the lock. */
const buildsByPath = new Map<string, Promise<void>>();

async function writeZip(outputPath: string, manifest: TourBundleManifest, mediaDirectory: string) {
  const zip = new ZipFile();
  const output = createWriteStream(outputPath);
  zip.on('error', (error: Error) => output.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_FILE_NAME);
  for (const fileName of Object.values(manifest.files)) {
    // JPEG and audio are compressed already.
    zip.addFile(path.join(mediaDirectory, fileName), fileName, { compress: false });
  }
  zip.end();
  await pipeline(zip.outputStream, output);
}

function buildBundle(
  { config, pool }: ServiceContext,
  manifest: TourBundleManifest,
  bundlePath: string,
) {
  return runInTransaction(pool, async (transaction) => {
    await acquireAdvisoryLock(transaction, `bundle ${manifest.tour.contentRevision}`);
    // Another instance may have built it while this one waited for the lock.
    if (await isExistingPath(bundlePath)) return;
    await writeFileAtomically(config.storageDirectory, bundlePath, (temporaryPath) =>
      writeZip(temporaryPath, manifest, getMediaDirectory(config.storageDirectory)),
    );
  });
}

/** Returns the path of the manifest's zip, which is built once per content revision. */
export async function ensureBundle(
  context: ServiceContext,
  manifest: TourBundleManifest,
): Promise<string> {
  const bundlePath = getBundlePath(context.config.storageDirectory, manifest);
  if (await isExistingPath(bundlePath)) return bundlePath;

  if (!buildsByPath.has(bundlePath)) {
    const build = buildBundle(context, manifest, bundlePath);
    buildsByPath.set(
      bundlePath,
      build.finally(() => buildsByPath.delete(bundlePath)),
    );
  }
  await buildsByPath.get(bundlePath);
  return bundlePath;
}

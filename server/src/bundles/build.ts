import { createReadStream, createWriteStream, type ReadStream } from 'node:fs';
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

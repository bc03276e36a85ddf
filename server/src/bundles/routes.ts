import path from 'node:path';

import { createDisconnectSignal } from '../http/disconnectSignal.js';
import { sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { ensureBundle } from './build.js';
import { enqueueDownload } from './downloadQueue.js';

const getTourBundle = defineOperation({
  operationId: 'getTourBundle',
  summary: 'Get a zip of `tour.json` (a TourBundleManifest), pictures and audio for offline use',
  method: 'get',
  path: '/tours/{id}/bundle',
  access: 'public',
  params: idParamsSchema,
  responseContentType: 'application/zip',
  async handle({ params, response }, context) {
    const signal = createDisconnectSignal(response);
    async function sendBundle() {
      const { dir, base } = path.parse(await ensureBundle(context, params.id, signal));
      await sendStoredFile(response, dir, base, 'no-cache');
    }
    await enqueueDownload(sendBundle, signal).catch((error: NodeJS.ErrnoException) => {
      // A newer revision or the disk limit can delete the file before it is opened.
      if (error.code === 'ENOENT' && !response.headersSent) return sendBundle();
      throw error;
    });
  },
});

export const bundleOperations = [getTourBundle];

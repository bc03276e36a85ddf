import path from 'node:path';

import { sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { ensureBundle } from './build.js';

const getTourBundle = defineOperation({
  operationId: 'getTourBundle',
  summary: 'Get a zip of `tour.json` (a TourBundleManifest), pictures and audio for offline use',
  method: 'get',
  path: '/tours/{id}/bundle',
  access: 'public',
  params: idParamsSchema,
  responseContentType: 'application/zip',
  async handle({ params, response }, context) {
    const manifest = await context.manifestCache.getManifest(params.id);
    const bundlePath = await ensureBundle(context, manifest);
    await sendStoredFile(response, path.dirname(bundlePath), path.basename(bundlePath), 'no-cache');
  },
});

export const bundleOperations = [getTourBundle];

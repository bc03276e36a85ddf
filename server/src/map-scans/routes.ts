import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { PRIVATE_CACHE_CONTROL, sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { receiveUpload } from '../http/upload.js';
import { LIMITS } from '../limits.js';
import { deleteScan } from './deleteScan.js';
import { deletePoint, savePoint } from './points.js';
import { requestPreview } from './preview.js';
import { getScan, hasImageKey, listScans } from './queries.js';
import { schedulePreviewRenders } from './renderPreview.js';
import {
  mapScanSchema,
  pointInputSchema,
  pointParamsSchema,
  scanImageParamsSchema,
  scanUploadSchema,
} from './schemas.js';
import { getScanDirectory, REDUCED_FILE_NAME } from './storage.js';
import { storeScan } from './storeScan.js';

export const mapScanOperations = [
  defineOperation({
    operationId: 'listMapScans',
    summary: 'List the uploaded scans of historical maps, newest first',
    method: 'get',
    path: '/admin/map-scans',
    access: 'editor',
    response: z.array(mapScanSchema),
    handle: (_input, { pool }) => listScans(pool),
  }),

  defineOperation({
    operationId: 'uploadMapScan',
    summary: 'Upload the scan of a historical map as JPEG, PNG or TIFF',
    method: 'post',
    path: '/admin/map-scans',
    access: 'editor',
    body: scanUploadSchema,
    bodyContentType: 'multipart/form-data',
    response: mapScanSchema,
    status: 201,
    readBody: (request, response, { config: { storageDirectory } }) =>
      receiveUpload(request, response, { storageDirectory, maxBytes: LIMITS.mapScanMaxBytes }),
    handle: ({ body }, context) => storeScan(context, body),
  }),

  defineOperation({
    operationId: 'getMapScan',
    summary: 'Get a scan with its points and the progress of its preview',
    method: 'get',
    path: '/admin/map-scans/{id}',
    access: 'editor',
    params: idParamsSchema,
    response: mapScanSchema,
    async handle({ params }, context) {
      const scan = await getScan(context.pool, params.id);
      // An editor is waiting, so an interrupted render must not wait for the next maintenance.
      if (scan.preview?.status === 'rendering') schedulePreviewRenders(context);
      return scan;
    },
  }),

  defineOperation({
    operationId: 'deleteMapScan',
    summary: 'Delete a scan that was never published',
    method: 'delete',
    path: '/admin/map-scans/{id}',
    access: 'editor',
    params: idParamsSchema,
    handle: ({ params }, context) => deleteScan(context, params.id),
  }),

  defineOperation({
    operationId: 'saveMapScanPoint',
    summary: 'Add or move a pair of a pixel and a position',
    method: 'put',
    path: '/admin/map-scans/{id}/points/{pointId}',
    access: 'editor',
    params: pointParamsSchema,
    body: pointInputSchema,
    response: mapScanSchema,
    handle: ({ params, body }, context) => savePoint(context, params, body),
  }),

  defineOperation({
    operationId: 'deleteMapScanPoint',
    summary: 'Remove a point',
    method: 'delete',
    path: '/admin/map-scans/{id}/points/{pointId}',
    access: 'editor',
    params: pointParamsSchema,
    response: mapScanSchema,
    handle: ({ params }, context) => deletePoint(context, params),
  }),

  defineOperation({
    operationId: 'requestMapScanPreview',
    summary: 'Start warping the scan by its current points',
    method: 'post',
    path: '/admin/map-scans/{id}/preview',
    access: 'editor',
    params: idParamsSchema,
    response: mapScanSchema,
    status: 202,
    handle: ({ params }, context) => requestPreview(context, params.id),
  }),

  defineOperation({
    operationId: 'getMapScanImage',
    summary: 'Get a reduced image of a scan, by its unguessable URL',
    method: 'get',
    path: '/map-scans/{id}/{imageKey}/reduced.jpg',
    access: 'public',
    params: scanImageParamsSchema,
    responseContentType: 'image/jpeg',
    async handle({ params: { id, imageKey }, response }, { config, pool }) {
      if (!(await hasImageKey(pool, id, imageKey))) {
        throw new ApiError('not_found', 'No map scan has this id and imageKey');
      }
      const directory = getScanDirectory(config.storageDirectory, id);
      await sendStoredFile(response, directory, REDUCED_FILE_NAME, PRIVATE_CACHE_CONTROL);
    },
  }),
];

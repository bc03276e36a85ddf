import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { IMMUTABLE_CACHE_CONTROL, PRIVATE_CACHE_CONTROL, sendStoredFile } from '../http/files.js';
import { defineOperation } from '../http/operation.js';
import { adminHistoricalMapOperations } from './adminRoutes.js';
import { listCoveringMapIds } from './coverage.js';
import { listHistoricalMaps } from './queries.js';
import { getTile } from './renderTile.js';
import {
  historicalMapQuerySchema,
  historicalMapSchema,
  tileParamsSchema,
  tileQuerySchema,
  tileSetParamsSchema,
} from './schemas.js';
import { getTileSetDirectory, THUMBNAIL_FILE_NAME } from './storage.js';

const OPACITY_STEP_PERCENT = 10;

export const historicalMapOperations = [
  defineOperation({
    operationId: 'listHistoricalMaps',
    summary: 'List the historical maps, oldest first, or only those that draw lat and lon',
    method: 'get',
    path: '/historical-maps',
    access: 'public',
    query: historicalMapQuerySchema,
    response: z.array(historicalMapSchema),
    isCached: true,
    async handle({ language, query: { lat, lon } }, context) {
      const historicalMaps = await listHistoricalMaps(context.pool, language);
      if (lat === undefined || lon === undefined) return historicalMaps;
      const mapIds = await listCoveringMapIds(context, { lat, lon });
      return historicalMaps.filter(({ id }) => mapIds.includes(id));
    },
  }),

  defineOperation({
    operationId: 'getHistoricalMapThumbnail',
    summary: 'Get the thumbnail of a historical map',
    method: 'get',
    path: '/historical-maps/{id}/{version}/thumbnail.jpg',
    access: 'public',
    params: tileSetParamsSchema,
    responseContentType: 'image/jpeg',
    async handle({ params, response }, { config, tileSetReader }) {
      if (!(await tileSetReader.findPublished(params))) {
        throw new ApiError('not_found', 'No published historical map has this id and version');
      }
      const directory = getTileSetDirectory(config.storageDirectory, params);
      await sendStoredFile(response, directory, THUMBNAIL_FILE_NAME, IMMUTABLE_CACHE_CONTROL);
    },
  }),

  defineOperation({
    operationId: 'getHistoricalMapTile',
    summary: 'Get an XYZ tile, transparent outside the bounds of its map',
    method: 'get',
    path: '/historical-maps/{id}/{version}/{z}/{x}/{y}.png',
    access: 'public',
    params: tileParamsSchema,
    query: tileQuerySchema,
    responseContentType: 'image/png',
    async handle({ params, query, response }, context) {
      const opacityPercent =
        Math.round(query.opacity / OPACITY_STEP_PERCENT) * OPACITY_STEP_PERCENT;
      const { png, isPublished } = await getTile(context, { ...params, opacityPercent });
      response.setHeader(
        'Cache-Control',
        isPublished ? IMMUTABLE_CACHE_CONTROL : PRIVATE_CACHE_CONTROL,
      );
      response.setHeader('Content-Type', 'image/png');
      response.end(png);
    },
  }),

  ...adminHistoricalMapOperations,
];

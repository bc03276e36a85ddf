import { z } from 'zod';

import { runInTransaction } from '../database/queries.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { listAdminHistoricalMaps, saveHistoricalMap } from './adminQueries.js';
import { adminHistoricalMapSchema, historicalMapInputSchema } from './adminSchemas.js';
import { embedHiddenThumbnail } from './hiddenThumbnail.js';

export const adminHistoricalMapOperations = [
  defineOperation({
    operationId: 'listAdminHistoricalMaps',
    summary: 'List all historical maps in both languages, hidden ones included',
    method: 'get',
    path: '/admin/historical-maps',
    access: 'editor',
    response: z.array(adminHistoricalMapSchema),
    async handle(_input, context) {
      const maps = await listAdminHistoricalMaps(context.pool);
      return Promise.all(maps.map((map) => embedHiddenThumbnail(context, map)));
    },
  }),

  defineOperation({
    operationId: 'saveHistoricalMap',
    summary: 'Describe, hide or show a historical map, or publish a scan’s preview as one',
    method: 'put',
    path: '/admin/historical-maps/{id}',
    access: 'editor',
    params: idParamsSchema,
    body: historicalMapInputSchema,
    response: adminHistoricalMapSchema,
    async handle({ params, body, mergeBody, user }, context) {
      const map = await runInTransaction(context.pool, (transaction) =>
        saveHistoricalMap(transaction, { id: params.id, body, mergeBody, actorId: user.id }),
      );
      return embedHiddenThumbnail(context, map);
    },
  }),
];

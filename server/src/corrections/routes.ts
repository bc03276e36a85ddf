import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { idParamsSchema } from '../http/schemas.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { REPORT_LIMIT } from '../tour-reports/service.js';
import { deleteCorrection, insertCorrection, listCorrections } from './queries.js';
import {
  correctionInputSchema,
  correctionListQuerySchema,
  correctionPageSchema,
} from './schemas.js';

export const CORRECTION_LIMIT: RateLimit = { ...REPORT_LIMIT, name: 'corrections' };

export const correctionOperations = [
  defineOperation({
    operationId: 'suggestCorrection',
    summary: 'Send the editors a correction of a published place, without an account',
    method: 'post',
    path: '/places/{id}/corrections',
    access: 'public',
    params: idParamsSchema,
    body: correctionInputSchema,
    async handle({ params, body, request }, { pool }) {
      await consumeRateLimit(pool, CORRECTION_LIMIT, getClientAddress(request));
      const isStored = await insertCorrection(pool, params.id, body);
      if (!isStored) throw createPlaceNotFoundError(params.id);
    },
  }),
  defineOperation({
    operationId: 'listCorrections',
    summary: 'List the open corrections, oldest first',
    method: 'get',
    path: '/admin/corrections',
    access: 'editor',
    query: correctionListQuerySchema,
    response: correctionPageSchema,
    handle: ({ query, language }, { pool }) => listCorrections(pool, query.cursor, language),
  }),
  defineOperation({
    operationId: 'deleteCorrection',
    summary: 'Mark a correction as done, which deletes its text and address',
    method: 'delete',
    path: '/admin/corrections/{id}',
    access: 'editor',
    params: idParamsSchema,
    handle: ({ params }, { pool }) => deleteCorrection(pool, params.id),
  }),
];

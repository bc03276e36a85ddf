import { z } from 'zod';

import { runOnConnection } from '../database/queries.js';
import { defineOperation } from '../http/operation.js';
import { searchHitSchema, searchQuerySchema } from './schemas.js';
import { searchCity } from './service.js';

export const searchOperations = [
  defineOperation({
    operationId: 'search',
    summary: 'Find published places, streets and addresses, best match first',
    method: 'get',
    path: '/search',
    access: 'public',
    query: searchQuerySchema,
    response: z.array(searchHitSchema),
    handle: ({ query, language }, { pool }) =>
      runOnConnection(pool, (connection) => searchCity(connection, query.q, language)),
  }),
];

import { defineOperation } from '../http/operation.js';
import { listChanges } from './queries.js';
import { changeListQuerySchema, changePageSchema } from './schemas.js';

const getChanges = defineOperation({
  operationId: 'listChanges',
  summary: 'List who changed what, newest first',
  method: 'get',
  path: '/admin/changes',
  access: 'editor',
  query: changeListQuerySchema,
  response: changePageSchema,
  handle: ({ query, language }, { pool }) => listChanges(pool, query, language),
});

export const changeOperations = [getChanges];

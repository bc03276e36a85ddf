import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { listManagedUsers } from './queries.js';
import { roleAssignmentSchema, userListQuerySchema, userSchema } from './schemas.js';
import { assignRole, removePublishingBan, revokeRole } from './service.js';

const listUsers = defineOperation({
  operationId: 'listUsers',
  summary: 'List contributors, editors and the accounts that are banned from publishing',
  method: 'get',
  path: '/admin/people',
  access: 'editor',
  query: userListQuerySchema,
  response: z.array(userSchema),
  handle: ({ query }, { pool }) => listManagedUsers(pool, query.includeFormer === 'true'),
});

const createRoleAssignment = defineOperation({
  operationId: 'grantRole',
  summary: 'Grant a role by email, and create the account if there is none',
  method: 'post',
  path: '/admin/people/grant',
  access: 'editor',
  body: roleAssignmentSchema,
  response: userSchema,
  handle: ({ body, user }, { pool }) => assignRole(pool, user.id, body),
});

const deleteRoleAssignment = defineOperation({
  operationId: 'revokeRole',
  summary: 'Revoke a role by email, unless no editor would remain',
  method: 'post',
  path: '/admin/people/revoke',
  access: 'editor',
  body: roleAssignmentSchema,
  response: userSchema,
  handle: ({ body, user }, { pool }) => revokeRole(pool, user.id, body),
});

const deletePublishingBan = defineOperation({
  operationId: 'removePublishingBan',
  summary: 'Allow an account to publish tours again',
  method: 'delete',
  path: '/admin/people/{id}/publishing-bar',
  access: 'editor',
  params: idParamsSchema,
  handle: ({ params, user }, { pool }) => removePublishingBan(pool, user.id, params.id),
});

export const userOperations = [
  listUsers,
  createRoleAssignment,
  deleteRoleAssignment,
  deletePublishingBan,
];

import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { userSchema } from '../users/schemas.js';
import { listManagedUsers } from './queries.js';
import { peopleQuerySchema, roleAssignmentSchema } from './schemas.js';
import { assignRole, liftPublishingBar, revokeRole } from './service.js';

const listPeople = defineOperation({
  operationId: 'listPeople',
  summary: 'List contributors, editors and the accounts that are barred from publishing',
  method: 'get',
  path: '/admin/people',
  access: 'editor',
  query: peopleQuerySchema,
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

const deletePublishingBar = defineOperation({
  operationId: 'liftPublishingBar',
  summary: 'Allow an account to publish tours again',
  method: 'delete',
  path: '/admin/people/{id}/publishing-bar',
  access: 'editor',
  params: idParamsSchema,
  handle: ({ params, user }, { pool }) => liftPublishingBar(pool, user.id, params.id),
});

export const peopleOperations = [
  listPeople,
  createRoleAssignment,
  deleteRoleAssignment,
  deletePublishingBar,
];

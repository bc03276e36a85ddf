import { defineOperation } from '../http/operation.js';
import { userSchema } from '../users/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { updateDisplayName } from './queries.js';
import { accountExportSchema, profileUpdateSchema } from './schemas.js';

const getMe = defineOperation({
  operationId: 'getMe',
  summary: 'Get the signed-in user with their current roles',
  method: 'get',
  path: '/me',
  access: 'signed-in',
  response: userSchema,
  handle: ({ user }) => user,
});

const updateMe = defineOperation({
  operationId: 'updateMe',
  summary: 'Change the display name',
  method: 'patch',
  path: '/me',
  access: 'signed-in',
  body: profileUpdateSchema,
  response: userSchema,
  handle: ({ body, user }, { pool }) => updateDisplayName(pool, user.id, body.displayName),
});

const deleteMe = defineOperation({
  operationId: 'deleteMe',
  summary: 'Delete the account with its sessions and tours, and anonymise its contributions',
  method: 'delete',
  path: '/me',
  access: 'signed-in',
  status: 202,
  handle: ({ user }, context) => deleteAccount(context, user.email),
});

const exportMe = defineOperation({
  operationId: 'exportMe',
  summary: 'Get everything that is stored about the account',
  method: 'get',
  path: '/me/export',
  access: 'signed-in',
  response: accountExportSchema,
  handle: ({ user }, context) => exportAccount(context, user),
});

export const accountOperations = [getMe, updateMe, deleteMe, exportMe];

import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { assertNotLastEditor } from './lastEditor.js';
import { clearPublishingBan, grantRole, lockUserByEmail, removeRole } from './queries.js';
import type { RoleAssignment, User } from './schemas.js';

function recordUserChange(
  transaction: pg.PoolClient,
  actorId: string | null,
  action: NewChange['action'],
  userId: string,
) {
  return recordChange(transaction, { actorId, action, subjectType: 'user', subjectId: userId });
}

/** `actorId` is null for the command line. */
export function assignRole(
  pool: pg.Pool,
  actorId: string | null,
  { email, role }: RoleAssignment,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const existingUser = await lockUserByEmail(transaction, email);
    if (existingUser?.roles.includes(role)) return existingUser;
    const user = await grantRole(transaction, email, role);
    await recordUserChange(transaction, actorId, `${role}_granted`, user.id);
    return user;
  });
}

export function revokeRole(
  pool: pg.Pool,
  actorId: string,
  { email, role }: RoleAssignment,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    if (role === 'editor') await assertNotLastEditor(transaction, email);
    const existingUser = await lockUserByEmail(transaction, email);
    if (!existingUser) throw new ApiError('user_not_found', 'No account has this email');
    if (!existingUser.roles.includes(role)) return existingUser;

    const user = await removeRole(transaction, existingUser.id, role);
    await recordUserChange(transaction, actorId, `${role}_revoked`, user.id);
    return user;
  });
}

export function removePublishingBan(pool: pg.Pool, actorId: string, userId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    if (await clearPublishingBan(transaction, userId)) {
      await recordUserChange(transaction, actorId, 'publishing_bar_lifted', userId);
    }
  });
}

import type pg from 'pg';

import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../database/queries.js';
import { createDeletedAccountError } from './errors.js';
import type { Role, User } from './schemas.js';

/** The select list that turns a row of `users` into a User. */
export const USER_COLUMNS = `
  users.id, users.email, users.display_name AS "displayName", users.roles,
  users.is_publishing_barred AS "isPublishingBarred", users.created_at AS "createdAt"`;

/** Adds `role`, and creates the account if `email` has none. Every account is an educator. */
export function grantRole(database: Queryable, email: string, role: Role): Promise<User> {
  return queryRow<User>(
    database,
    `INSERT INTO users (email, roles) VALUES ($1, array_remove('{educator}', $2::text) || $2::text)
     ON CONFLICT (email) DO UPDATE
     SET roles = CASE WHEN $2 = ANY(users.roles) THEN users.roles ELSE users.roles || $2::text END
     RETURNING ${USER_COLUMNS}`,
    [email, role],
  );
}

/** Serialises the writes of one account. Call it before any other lock, as account deletion does. */
export async function lockUser(transaction: pg.PoolClient, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(
    transaction,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!user) throw createDeletedAccountError();
  return user;
}

/** Other educators are left out: editors have no need for their addresses. */
export function listManagedUsers(database: Queryable, includeFormer: boolean): Promise<User[]> {
  return queryRows<User>(
    database,
    `SELECT ${USER_COLUMNS} FROM users
     WHERE roles && '{contributor,editor}' OR is_publishing_barred
       OR ($1 AND id IN (SELECT subject_id FROM changes WHERE subject_type = 'user'))
     ORDER BY email`,
    [includeFormer],
  );
}

export function lockUserByEmail(transaction: Queryable, email: string): Promise<User | null> {
  return queryOptionalRow<User>(
    transaction,
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 FOR NO KEY UPDATE`,
    [email],
  );
}

export function removeRole(database: Queryable, userId: string, role: Role): Promise<User> {
  return queryRow<User>(
    database,
    `UPDATE users SET roles = array_remove(roles, $2) WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, role],
  );
}

/** Returns false when the account was not banned. */
export async function clearPublishingBan(database: Queryable, userId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'UPDATE users SET is_publishing_barred = false WHERE id = $1 AND is_publishing_barred',
    [userId],
  );
  return rowCount > 0;
}

import type pg from 'pg';

import { queryOptionalRow, queryRow, type Queryable } from '../database/queries.js';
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

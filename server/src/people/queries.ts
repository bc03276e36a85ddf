import {
  execute,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../database/queries.js';
import { USER_COLUMNS } from '../users/queries.js';
import type { Role, User } from '../users/schemas.js';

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

/** Returns false when the account was not barred. */
export async function clearPublishingBar(database: Queryable, userId: string): Promise<boolean> {
  const rowCount = await execute(
    database,
    'UPDATE users SET is_publishing_barred = false WHERE id = $1 AND is_publishing_barred',
    [userId],
  );
  return rowCount > 0;
}

import type pg from 'pg';

import { acquireAdvisoryLock, queryExists } from '../database/queries.js';
import { ApiError } from '../http/errors.js';

/** Call it before the account of `email` loses the editor role or is deleted, and before locking it. */
export async function assertNotLastEditor(
  transaction: pg.PoolClient,
  email: string,
): Promise<void> {
  // Without the lock, two editors who leave at once would each still count the other.
  await acquireAdvisoryLock(transaction, 'role_revocation');
  const isLastEditor = await queryExists(
    transaction,
    `SELECT FROM users WHERE 'editor' = ANY(roles) HAVING bool_and(email = $1)`,
    [email],
  );
  if (!isLastEditor) return;
  throw new ApiError('last_editor', 'The only editor must first grant the role to another account');
}

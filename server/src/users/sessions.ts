import { createHash, randomBytes } from 'node:crypto';

import { executeStatement, queryOptionalRow, type Queryable } from '../database/queries.js';
import { createDeletedAccountError } from './errors.js';
import { USER_COLUMNS } from './queries.js';
import type { User } from './schemas.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 30;

const hashToken = (token: string) => createHash('sha256').update(token).digest();

/** Returns the bearer token, of which only a hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executeStatement(
    database,
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashToken(token), userId, SESSION_LIFETIME_DAYS],
  );
  return token;
}

function findUserByToken(database: Queryable, token: string): Promise<User | null> {
  return queryOptionalRow<User>(
    database,
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1 AND sessions.expires_at > now()`,
    [hashToken(token)],
  );
}

/** Null for an unknown or expired token. Rejects when the token's account has been deleted. */
export async function authenticateToken(database: Queryable, token: string): Promise<User | null> {
  const user = await findUserByToken(database, token);
  if (user) return user;
  const unlinkedSession = await queryOptionalRow(
    database,
    'SELECT FROM sessions WHERE token_hash = $1 AND user_id IS NULL AND expires_at > now()',
    [hashToken(token)],
  );
  if (unlinkedSession) throw createDeletedAccountError();
  return null;
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE token_hash = $1', [
    hashToken(token),
  ]);
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE expires_at <= now()');
}

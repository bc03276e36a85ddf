import { createHash } from 'node:crypto';

import { executeStatement, queryOptionalRow, type Queryable } from '../database/queries.js';
import { CODE_LIFETIME_MIN, type CodePurpose } from './schemas.js';

export const MAX_ATTEMPTS_PER_CODE = 5;

export interface HashedCode {
  salt: Buffer;
  codeHash: Buffer;
}

const hashEmail = (email: string) => createHash('sha256').update(email).digest();

export async function replaceEmailCode(
  database: Queryable,
  email: string,
  purpose: CodePurpose,
  { salt, codeHash }: HashedCode,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO email_codes (email_hash, purpose, salt, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (email_hash, purpose) DO UPDATE
     SET salt = $3, code_hash = $4, expires_at = excluded.expires_at, attempt_count = 0`,
    [hashEmail(email), purpose, salt, codeHash, CODE_LIFETIME_MIN],
  );
}

/**
 * Counts an attempt before the comparison, so that parallel attempts cannot exceed the limit.
 * Returns null when there is no usable code.
 */
export function reserveCodeAttempt(database: Queryable, email: string, purpose: CodePurpose) {
  return queryOptionalRow<HashedCode & { remainingAttemptCount: number }>(
    database,
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > now()
     RETURNING salt, code_hash AS "codeHash", $3 - attempt_count AS "remainingAttemptCount"`,
    [hashEmail(email), purpose, MAX_ATTEMPTS_PER_CODE],
  );
}

/** Returns false when a parallel request has used or replaced the code. */
export async function deleteEmailCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2',
    [hashEmail(email), codeHash],
  );
  return rowCount > 0;
}

export async function deleteEmailCodes(database: Queryable, email: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM email_codes WHERE email_hash = $1', [
    hashEmail(email),
  ]);
}

export async function deleteExpiredEmailCodes(database: Queryable): Promise<void> {
  await executeStatement(database, 'DELETE FROM email_codes WHERE expires_at <= now()');
}

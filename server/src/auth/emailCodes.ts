import { randomBytes, randomInt, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import type pg from 'pg';

import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError, createFieldError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import {
  assertWithinRateLimit,
  consumeRateLimit,
  deleteRateLimits,
  refundRateLimit,
} from '../http/rateLimit.js';
import { RecipientRefusedError } from '../mail/mailer.js';
import { createCodeMail } from './codeMail.js';
import {
  applyEmailLimits,
  CLIENT_REQUEST_LIMIT,
  EMAIL_FAILURE_LIMITS,
  EMAIL_REQUEST_LIMITS,
  removeSubaddress,
  type CodeRequester,
} from './limits.js';
import { deleteEmailCode, replaceEmailCode, reserveCodeAttempt } from './queries.js';
import { CODE_LENGTH, type CodePurpose, type CodeVerification } from './schemas.js';

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;
// A fast hash of 8 digits is reversed in seconds. At this cost it takes days of CPU time.
const SCRYPT_OPTIONS = { cost: 2048 };

const deriveKey = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);
const hashCode = (code: string, salt: Buffer) =>
  deriveKey(code, salt, HASH_BYTE_COUNT, SCRYPT_OPTIONS);

interface CodeRequest extends CodeRequester {
  purpose: CodePurpose;
  language: Language;
}

export type CodeAttempt = CodeVerification & CodeRequester;

/** Never reads `users`, so neither the answer nor its timing reveals whether an account exists. */
export async function sendEmailCode(
  { pool, mailer, logger }: AppContext,
  request: CodeRequest,
): Promise<void> {
  const { email, purpose, language, clientAddress } = request;
  await consumeRateLimit(pool, CLIENT_REQUEST_LIMIT, clientAddress);
  await applyEmailLimits(pool, assertWithinRateLimit, EMAIL_FAILURE_LIMITS, request);
  // Requests count per mailbox. Failures count per address, since each has a code of its own.
  const mailboxRequester = { email: removeSubaddress(email), clientAddress };
  await applyEmailLimits(pool, consumeRateLimit, EMAIL_REQUEST_LIMITS, mailboxRequester);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT);
  const codeHash = await hashCode(code, salt);
  try {
    await mailer.sendMail(createCodeMail(email, code, purpose, language));
  } catch (error) {
    await applyEmailLimits(pool, refundRateLimit, EMAIL_REQUEST_LIMITS, mailboxRequester);
    if (error instanceof RecipientRefusedError) {
      throw createFieldError('email', 'the SMTP server refused this recipient');
    }
    // The error's message can quote the recipient, which must stay out of the log.
    const { code: errorCode, responseCode } = Object(error);
    logger.error({ errorCode, responseCode }, 'SMTP delivery failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
  // Stored after sending, so that a failed delivery leaves the previous code valid.
  await replaceEmailCode(pool, email, purpose, { salt, codeHash });
}

const createExpiredCodeError = () =>
  new ApiError('sign_in_code_expired', 'No code is valid for this email; request a new one');

/** Consumes the code and runs `work` in one transaction, so that a failed `work` keeps the code. */
export async function redeemEmailCode<Result>(
  pool: pg.Pool,
  attempt: CodeAttempt,
  purpose: CodePurpose,
  work: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const { email, code } = attempt;
  // Checked first, so that a blocked client cannot use up the attempts of the owner's code.
  await applyEmailLimits(pool, assertWithinRateLimit, EMAIL_FAILURE_LIMITS, attempt);
  const storedCode = await reserveCodeAttempt(pool, email, purpose);
  if (!storedCode) throw createExpiredCodeError();
  // Every attempt counts as a failure until it has succeeded.
  await applyEmailLimits(pool, consumeRateLimit, EMAIL_FAILURE_LIMITS, attempt);

  if (!timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) {
    if (storedCode.remainingAttemptCount === 0) throw createExpiredCodeError();
    throw new ApiError('invalid_sign_in_code', 'The code does not match');
  }
  return runInTransaction(pool, async (transaction) => {
    if (!(await deleteEmailCode(transaction, email, storedCode.codeHash)))
      throw createExpiredCodeError();
    await deleteRateLimits(transaction, [email]);
    return work(transaction);
  });
}

import { createHash } from 'node:crypto';

import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { executeStatement, type Queryable } from '../database/queries.js';
import { ApiError } from './errors.js';

/** At most `maxCount` events per subject in a window, counted across all server instances. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

/** What is counted: one value, or a combination of values. */
type Subject = string | string[];

function createLimiter(database: pg.Pool, { name, maxCount, windowSec }: RateLimit) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
}

// Subjects are email and IP addresses, which the table must not hold.
const hashText = (text: string) => createHash('sha256').update(text).digest('base64url');
const hashSubject = (subject: Subject) => [subject].flat().map(hashText).join(':');

function createRateLimitError({ name, maxCount, windowSec }: RateLimit, state: RateLimiterRes) {
  return new ApiError('rate_limited', `${name} is limited to ${maxCount} in ${windowSec} s`, {
    limit: maxCount,
    retryAfterSec: Math.max(1, Math.ceil(state.msBeforeNext / 1000)),
  });
}

/** Counts one event, and throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(database: pg.Pool, limit: RateLimit, subject: Subject) {
  try {
    await createLimiter(database, limit).consume(hashSubject(subject));
  } catch (error) {
    throw error instanceof RateLimiterRes ? createRateLimitError(limit, error) : error;
  }
}

/** Throws `rate_limited` if the limit is reached, without counting an event. */
export async function assertWithinRateLimit(database: pg.Pool, limit: RateLimit, subject: Subject) {
  const state = await createLimiter(database, limit).get(hashSubject(subject));
  if (state && state.consumedPoints >= limit.maxCount) throw createRateLimitError(limit, state);
}

/** Decrements the count by one event. */
export async function refundRateLimit(database: pg.Pool, limit: RateLimit, subject: Subject) {
  await createLimiter(database, limit).reward(hashSubject(subject));
}

/** Removes the counters of every limit for `subjects`, and for combinations that start with one. */
export async function deleteRateLimits(database: Queryable, subjects: string[]): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)`,
    [subjects.map(hashText)],
  );
}

export async function deleteExpiredRateLimits(database: pg.Pool): Promise<void> {
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

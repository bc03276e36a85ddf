import type pg from 'pg';

import { assertWithinRateLimit, consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { createTourNotFoundError } from './errors.js';
import { findPublishedTourIdByCode } from './queries.js';

// Allows three failed lookups for each of 300 clients behind one IP address.
export const FAILED_CODE_LOOKUP_LIMIT: RateLimit = {
  name: 'failed_code_lookups',
  maxCount: 1000,
  windowSec: 15 * 60,
};

/** Returns the ID of the published tour with `code`, and counts a miss against `clientAddress`. */
export async function resolveTourCode(
  pool: pg.Pool,
  code: string,
  clientAddress: string,
): Promise<string> {
  await assertWithinRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress);
  const tourId = await findPublishedTourIdByCode(pool, code);
  if (tourId) return tourId;
  await consumeRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress);
  throw createTourNotFoundError();
}

import type pg from 'pg';

import { shareRead } from '../database/sharedReader.js';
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
  await shareRead(pool, [FAILED_CODE_LOOKUP_LIMIT.name, clientAddress], () =>
    assertWithinRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress),
  );
  const tourId = await shareRead(pool, ['find_tour_id_by_code', code], () =>
    findPublishedTourIdByCode(pool, code),
  );
  if (tourId) return tourId;
  await consumeRateLimit(pool, FAILED_CODE_LOOKUP_LIMIT, clientAddress);
  throw createTourNotFoundError();
}

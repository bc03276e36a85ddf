import type pg from 'pg';

import type { consumeRateLimit, RateLimit } from '../http/rateLimit.js';

/**
 * One client uses up only `perClient`, so it cannot lock the owner of an email address out from
 * elsewhere. `total` bounds all clients together.
 */
interface EmailLimits {
  perClient: RateLimit;
  total: RateLimit;
}

// Two consecutive windows of one client can fall within one window of the total.
const TOTAL_LIMIT_FACTOR = 4;

function defineEmailLimits(perClient: RateLimit): EmailLimits {
  const { name, maxCount, windowSec } = perClient;
  return {
    perClient,
    total: { name: `total_${name}`, maxCount: TOTAL_LIMIT_FACTOR * maxCount, windowSec },
  };
}

export const EMAIL_REQUEST_LIMITS = defineEmailLimits({
  name: 'code_requests',
  maxCount: 5,
  windowSec: 15 * 60,
});

export const EMAIL_FAILURE_LIMITS = defineEmailLimits({
  name: 'code_failures',
  maxCount: 15,
  windowSec: 60 * 60,
});

// Allows 300 phones behind one IP address to each reach the limit for their email address.
export const CLIENT_REQUEST_LIMIT: RateLimit = {
  name: 'client_code_requests',
  maxCount: 300 * EMAIL_REQUEST_LIMITS.perClient.maxCount,
  windowSec: EMAIL_REQUEST_LIMITS.perClient.windowSec,
};

/** Turns `name+tag@example.org` into `name@example.org`, the mailbox that receives its mail. */
export const removeSubaddress = (email: string) => email.replace(/\+[^@]*@/, '@');

export interface CodeRequester {
  email: string;
  clientAddress: string;
}

/** Runs a function of rateLimit.ts on both limits. `total` omits what `perClient` rejects. */
export async function applyEmailLimits(
  pool: pg.Pool,
  runAction: typeof consumeRateLimit,
  { perClient, total }: EmailLimits,
  { email, clientAddress }: CodeRequester,
): Promise<void> {
  await runAction(pool, perClient, [email, clientAddress]);
  await runAction(pool, total, email);
}

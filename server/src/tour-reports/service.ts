import type pg from 'pg';

import { deleteTourBundles } from '../bundles/storage.js';
import { recordChange, type NewChange } from '../changes/queries.js';
import type { ServiceContext } from '../context.js';
import {
  executeStatement,
  queryExists,
  queryOptionalRow,
  runInTransaction,
} from '../database/queries.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { deleteReports, insertReport } from './queries.js';
import type { ReportInput, TakedownInput } from './schemas.js';

// Allows one report from each of 300 clients behind one IP address.
export const REPORT_LIMIT: RateLimit = { name: 'tour_reports', maxCount: 300, windowSec: 60 * 60 };

interface Decision {
  actorId: string;
  tourId: string;
}

export async function reportTour(
  pool: pg.Pool,
  tourId: string,
  input: ReportInput,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(pool, REPORT_LIMIT, clientAddress);
  if (!(await insertReport(pool, tourId, input))) throw createTourNotFoundError();
}

/** Returns the owner's ID. It takes the lock that each of the owner's own writes takes first. */
async function lockTourOwner(transaction: pg.PoolClient, tourId: string): Promise<string> {
  const owner = await queryOptionalRow<{ id: string }>(
    transaction,
    'SELECT id FROM users WHERE id = (SELECT owner_id FROM tours WHERE id = $1) FOR NO KEY UPDATE',
    [tourId],
  );
  if (!owner) throw createTourNotFoundError();
  return owner.id;
}

function recordDecision(
  transaction: pg.PoolClient,
  { actorId, tourId }: Decision,
  action: NewChange['action'],
): Promise<void> {
  return recordChange(transaction, { actorId, action, subjectType: 'tour', subjectId: tourId });
}

export function dismissReports(pool: pg.Pool, decision: Decision): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockTourOwner(transaction, decision.tourId);
    const deletedCount = await deleteReports(transaction, decision.tourId);
    if (deletedCount > 0) await recordDecision(transaction, decision, 'reports_dismissed');
  });
}

/** The owner's other tours leave the public list. Their codes keep working. */
async function banOwner(transaction: pg.PoolClient, actorId: string, ownerId: string) {
  await executeStatement(
    transaction,
    `UPDATE tours SET is_listed = false, revision = revision + 1, updated_at = now()
     WHERE owner_id = $1 AND is_listed`,
    [ownerId],
  );
  const updatedCount = await executeStatement(
    transaction,
    'UPDATE users SET is_publishing_barred = true WHERE id = $1 AND NOT is_publishing_barred',
    [ownerId],
  );
  if (updatedCount === 0) return;
  const action = 'publishing_barred';
  await recordChange(transaction, { actorId, action, subjectType: 'user', subjectId: ownerId });
}

/** The tour becomes a draft that its owner can edit but not publish. */
export async function takeDownTour(
  { config, pool }: ServiceContext,
  decision: Decision,
  { reason, barsOwner }: TakedownInput,
): Promise<void> {
  await runInTransaction(pool, async (transaction) => {
    const ownerId = await lockTourOwner(transaction, decision.tourId);
    const isRetry = await queryExists(
      transaction,
      'SELECT FROM tours WHERE id = $1 AND takedown_reason = $2',
      [decision.tourId, reason],
    );
    // A tour without a code has never been public, and so is not for editors to see.
    const updatedCount = await executeStatement(
      transaction,
      `UPDATE tours SET status = 'draft', takedown_reason = $2, updated_at = now()
       WHERE id = $1 AND code IS NOT NULL`,
      [decision.tourId, reason],
    );
    if (updatedCount === 0) throw createTourNotFoundError();
    await deleteReports(transaction, decision.tourId);
    if (!isRetry) await recordDecision(transaction, decision, 'taken_down');
    if (barsOwner) await banOwner(transaction, decision.actorId, ownerId);
  });
  await deleteTourBundles(config.storageDirectory, [decision.tourId]);
}

/** The tour stays a draft: its owner may have edited it since, and decides when to publish. */
export function revertTakedown(pool: pg.Pool, decision: Decision): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockTourOwner(transaction, decision.tourId);
    const updatedCount = await executeStatement(
      transaction,
      'UPDATE tours SET takedown_reason = NULL WHERE id = $1 AND takedown_reason IS NOT NULL',
      [decision.tourId],
    );
    if (updatedCount > 0) await recordDecision(transaction, decision, 'restored');
  });
}

import type pg from 'pg';

import { redeemEmailCode, type CodeAttempt } from '../auth/emailCodes.js';
import { deleteEmailCodes } from '../auth/queries.js';
import { deleteTourBundles } from '../bundles/storage.js';
import { anonymizeChangeSubjects } from '../changes/queries.js';
import type { ServiceContext } from '../context.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  runInTransaction,
} from '../database/queries.js';
import { deleteRateLimits } from '../http/rateLimit.js';
import { purgeRejectedProposalMedia } from '../media/cleanup.js';
import { assertNotLastEditor } from '../users/lastEditor.js';

/** Returns the IDs of the deleted tours, or null when `email` has no account. */
async function deleteAccountRows(
  transaction: pg.PoolClient,
  email: string,
): Promise<string[] | null> {
  await deleteEmailCodes(transaction, email);
  await assertNotLastEditor(transaction, email);
  // The lock makes a concurrent insert of a tour finish first, so that its ID is returned.
  const user = await queryOptionalRow<{ id: string }>(
    transaction,
    'SELECT id FROM users WHERE email = $1 FOR UPDATE',
    [email],
  );
  if (!user) return null;

  const tours = await queryRows<{ id: string }>(
    transaction,
    'DELETE FROM tours WHERE owner_id = $1 RETURNING id',
    [user.id],
  );
  const tourIds = tours.map(({ id }) => id);
  await anonymizeChangeSubjects(transaction, [user.id, ...tourIds]);
  await deleteRateLimits(transaction, [user.id, email]);
  // Foreign keys unlink the sessions, and clear the author of proposals, uploads and changes.
  await executeStatement(transaction, 'DELETE FROM users WHERE id = $1', [user.id]);
  return tourIds;
}

/** The account is already gone, so a failure here is left to the maintenance tasks. */
async function deleteFiles(context: ServiceContext, tourIds: string[] | null) {
  try {
    await deleteTourBundles(context.config.storageDirectory, tourIds ?? []);
    await purgeRejectedProposalMedia(context);
  } catch (error) {
    context.logger.error({ err: error }, 'Deleting the files of a deleted account failed');
  }
}

export async function deleteAccount(context: ServiceContext, email: string): Promise<void> {
  const tourIds = await runInTransaction(context.pool, (transaction) =>
    deleteAccountRows(transaction, email),
  );
  await deleteFiles(context, tourIds);
}

/** Returns false when the code is right but the address has no account. */
export async function deleteAccountByCode(
  context: ServiceContext,
  attempt: CodeAttempt,
): Promise<boolean> {
  const tourIds = await redeemEmailCode(context.pool, attempt, 'deletion', (transaction) =>
    deleteAccountRows(transaction, attempt.email),
  );
  await deleteFiles(context, tourIds);
  return tourIds !== null;
}

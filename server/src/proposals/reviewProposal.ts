import type { AppDependencies } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { recordPlaceChange } from '../place-editing/service.js';
import {
  assertBaseRevision,
  lockPlace,
  updatePlaceStatus,
  type PlaceRequest,
} from '../place-editing/storedPlace.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { scheduleDecisionMails } from './decisionMails.js';
import { recordDecision } from './decisions.js';

interface Decision {
  /** The revision that the editor has read. */
  revision: number;
  status: 'published' | 'rejected';
  reason?: string;
}

export async function reviewProposal(
  context: AppDependencies,
  request: PlaceRequest,
  { revision, status, reason }: Decision,
): Promise<void> {
  const { placeId } = request;
  await runInTransaction(context.pool, async (transaction) => {
    const stored = await lockPlace(transaction, request);
    if (!stored) throw createPlaceNotFoundError(placeId);
    if (stored.status !== 'pending') {
      throw new ApiError('already_reviewed', `The proposal has the status ${stored.status}`);
    }
    assertBaseRevision(placeId, stored, revision);
    await updatePlaceStatus(transaction, placeId, status, reason);
    await recordPlaceChange(transaction, request, status === 'published' ? 'approved' : 'rejected');
    await recordDecision(transaction, placeId, request.userId);
  });
  scheduleDecisionMails(context);
}

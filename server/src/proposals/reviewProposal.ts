import type pg from 'pg';

import { runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/errors.js';
import { recordPlaceChange } from '../place-editing/service.js';
import {
  assertBaseRevision,
  createPlaceNotFoundError,
  lockPlace,
  updatePlaceStatus,
  type PlaceRequest,
} from '../place-editing/storedPlace.js';

interface Decision {
  /** The revision that the editor has read. */
  revision: number;
  status: 'published' | 'rejected';
  reason?: string;
}

export function reviewProposal(
  pool: pg.Pool,
  request: PlaceRequest,
  { revision, status, reason }: Decision,
): Promise<void> {
  const { placeId } = request;
  return runInTransaction(pool, async (transaction) => {
    const stored = await lockPlace(transaction, request);
    if (!stored) throw createPlaceNotFoundError(placeId);
    if (stored.status !== 'pending') {
      throw new ApiError('already_reviewed', `The proposal has the status ${stored.status}`);
    }
    assertBaseRevision(placeId, stored, revision);
    await updatePlaceStatus(transaction, placeId, status, reason);
    await recordPlaceChange(transaction, request, status === 'published' ? 'approved' : 'rejected');
  });
}

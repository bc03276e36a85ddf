import type pg from 'pg';

import { acquireAdvisoryLock, executeStatement, queryOptionalRow } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { assertCurrentRevision } from '../http/revisions.js';
import { createPlaceNotFoundError } from '../places/errors.js';
import { lockUser } from '../users/queries.js';
import type { PlaceStatus } from './schemas.js';

export interface PlaceRequest {
  userId: string;
  placeId: string;
}

export interface StoredPlace {
  topicId: string;
  status: PlaceStatus;
  createdBy: string | null;
  submittedLanguage: Language;
  revision: number;
  lastMutationId: string | null;
}

/** Locks the caller's account, and then the place, even before its row exists. */
export async function lockPlace(
  transaction: pg.PoolClient,
  { userId, placeId }: PlaceRequest,
): Promise<StoredPlace | null> {
  await lockUser(transaction, userId);
  await acquireAdvisoryLock(transaction, `place ${placeId}`);
  return queryOptionalRow<StoredPlace>(
    transaction,
    `SELECT topic_id AS "topicId", status, created_by AS "createdBy",
       submitted_language AS "submittedLanguage", revision, last_mutation_id AS "lastMutationId"
     FROM places WHERE id = $1 FOR NO KEY UPDATE`,
    [placeId],
  );
}

/** `revision` 0 stands for a place that does not exist yet. */
export function assertBaseRevision(
  placeId: string,
  stored: StoredPlace | null,
  revision: number,
): void {
  if (stored) assertCurrentRevision(stored, revision);
  else if (revision !== 0) throw createPlaceNotFoundError(placeId);
}

export async function updatePlaceStatus(
  transaction: pg.PoolClient,
  placeId: string,
  status: PlaceStatus,
  rejectReason: string | null = null,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE places SET status = $2, reject_reason = $3, revision = revision + 1, updated_at = now()
     WHERE id = $1`,
    [placeId, status, rejectReason],
  );
}

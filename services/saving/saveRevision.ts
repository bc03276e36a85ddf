import type { SaveAttempt, SaveMetadata } from '@/types/saving';

import { hasErrorCode, isNotFoundError } from '../api/ApiError';

interface StoredRecord {
  revision: number;
  /** Absent where the caller repeats an unanswered attempt before it sends other content. */
  lastMutationId?: string | null;
}

interface SaveRequest<Stored, Response> {
  /** Compared as JSON with the content of `lastAttempt`. */
  content: unknown;
  /** The revision that the edit started from. */
  baseRevision: number;
  lastAttempt: SaveAttempt | null;
  createUuid(): string;
  /** Awaited before the request, so that a retry after a restart is recognised. */
  storeAttempt(attempt: SaveAttempt): void | Promise<void>;
  send(metadata: SaveMetadata): Promise<Response>;
  fetchStored(): Promise<Stored>;
}

export type SaveResult<Stored, Response = unknown> =
  | { hasConflict: false; response: Response }
  | { hasConflict: true; stored: Stored };

/**
 * Saves a record that has a revision, and can be repeated after any failure: unchanged content
 * repeats its mutation, and a conflict yields the version that the server holds.
 */
export async function saveRevision<Stored extends StoredRecord, Response>(
  request: SaveRequest<Stored, Response>,
): Promise<SaveResult<Stored, Response>> {
  const { baseRevision, lastAttempt } = request;

  /** An attempt that was applied without a response must not conflict with its successor. */
  async function findRevision(): Promise<number> {
    if (!lastAttempt) return baseRevision;
    const stored = await request.fetchStored().catch((error) => {
      if (isNotFoundError(error)) return null;
      throw error;
    });
    const wasApplied = stored?.lastMutationId === lastAttempt.mutationId;
    return Math.max(baseRevision, lastAttempt.revision + (wasApplied ? 1 : 0));
  }

  const contentJson = JSON.stringify(request.content);
  const isRetry = lastAttempt?.contentJson === contentJson && lastAttempt.revision >= baseRevision;
  const { mutationId, revision } = isRetry
    ? lastAttempt
    : { mutationId: request.createUuid(), revision: await findRevision() };
  await request.storeAttempt({ mutationId, revision, contentJson });
  try {
    return { hasConflict: false, response: await request.send({ mutationId, revision }) };
  } catch (error) {
    if (!hasErrorCode(error, 'revision_conflict')) throw error;
    return { hasConflict: true, stored: await request.fetchStored() };
  }
}

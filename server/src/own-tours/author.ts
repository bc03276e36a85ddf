import type pg from 'pg';

import { acquireAdvisoryLock, execute, queryOptionalRow } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { createDeletedAccountError } from '../users/errors.js';
import type { User } from '../users/schemas.js';

/** An educator who edits their own tours, or an editor who edits the museum's. */
export interface Author {
  userId: string;
  /** The `owner_id` of the author's tours, which is null for curated tours. */
  ownerId: string | null;
}

export interface TourRequest {
  author: Author;
  tourId: string;
  /** The language of the place titles in the response. */
  language: Language;
}

export const toEducatorAuthor = (user: User): Author => ({ userId: user.id, ownerId: user.id });

export const toMuseumAuthor = (user: User): Author => ({ userId: user.id, ownerId: null });

/**
 * Serialises the writes of one account, and the writes to one tour even before its row exists.
 * It locks the user first, as account deletion does.
 */
export async function lockAuthorAndTour(
  transaction: pg.PoolClient,
  { author, tourId }: TourRequest,
): Promise<{ isPublishingBarred: boolean }> {
  const user = await queryOptionalRow<{ isBarred: boolean }>(
    transaction,
    'SELECT is_publishing_barred AS "isBarred" FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [author.userId],
  );
  if (!user) throw createDeletedAccountError();
  await acquireAdvisoryLock(transaction, `tour ${tourId.toLowerCase()}`);
  await execute(transaction, 'SELECT FROM tours WHERE id = $1 FOR UPDATE', [tourId]);
  return { isPublishingBarred: user.isBarred && author.ownerId !== null };
}

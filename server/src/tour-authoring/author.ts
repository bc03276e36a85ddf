import type pg from 'pg';

import { acquireAdvisoryLock, executeStatement } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { lockUser } from '../users/queries.js';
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

/** Locks the author's account, and then the tour, even before its row exists. */
export async function lockAuthorAndTour(
  transaction: pg.PoolClient,
  { author, tourId }: TourRequest,
): Promise<{ isPublishingBarred: boolean }> {
  const user = await lockUser(transaction, author.userId);
  await acquireAdvisoryLock(transaction, `tour ${tourId}`);
  await executeStatement(transaction, 'SELECT FROM tours WHERE id = $1 FOR UPDATE', [tourId]);
  return { isPublishingBarred: user.isPublishingBarred && author.ownerId !== null };
}

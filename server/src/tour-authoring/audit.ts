import type pg from 'pg';

import { recordChange, type NewChange } from '../changes/queries.js';
import type { Author } from './author.js';
import type { AuthoredTour } from './schemas.js';

/** What educators do with their own tours is private, and is not recorded. */
export async function recordCuratedChange(
  transaction: pg.PoolClient,
  author: Author,
  action: NewChange['action'],
  tour: AuthoredTour,
): Promise<void> {
  if (!tour.curated) return;
  await recordChange(transaction, {
    actorId: author.userId,
    action,
    subjectType: 'tour',
    subjectId: tour.id,
  });
}

import { z } from 'zod';

import { ApiError } from './errors.js';
import { normalizedIdSchema } from './schemas.js';

/** The fields by which a save tells a retry from a conflict. */
export const revisionFieldSchemas = {
  revision: z.int32().min(0).describe('The revision that the edit started from; 0 creates.'),
  mutationId: normalizedIdSchema.describe('The same for every retry of one save.'),
};

export function assertCurrentRevision(stored: { revision: number }, revision: number): void {
  if (revision === stored.revision) return;
  throw new ApiError(
    'revision_conflict',
    `revision ${revision} does not match stored revision ${stored.revision}`,
    { currentRevision: stored.revision },
  );
}

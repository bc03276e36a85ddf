import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import { titleTranslationsSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { historicalMapSchema } from './schemas.js';

export const adminHistoricalMapSchema = z
  .object({
    ...historicalMapSchema.shape,
    title: storedTranslationsSchema,
    isHidden: z.boolean(),
    revision: z.int(),
    lastMutationId: z.uuid().nullable(),
  })
  .meta({ id: 'AdminHistoricalMap' });

export const historicalMapInputSchema = z
  .object({
    title: titleTranslationsSchema,
    credit: z.string().trim().min(1).max(LIMITS.creditMaxLength),
    isHidden: z.boolean(),
    ...revisionFieldSchemas,
  })
  .meta({ id: 'HistoricalMapInput' });

export type AdminHistoricalMap = z.infer<typeof adminHistoricalMapSchema>;
export type HistoricalMapInput = z.infer<typeof historicalMapInputSchema>;

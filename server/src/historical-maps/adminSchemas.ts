import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import { createOptionalTextSchema, titleTranslationsSchema, yearSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { historicalMapSchema, tileVersionSchema } from './schemas.js';

export const adminHistoricalMapSchema = z
  .object({
    ...historicalMapSchema.shape,
    title: storedTranslationsSchema,
    creditEn: z.string().nullable(),
    hasScan: z.boolean().describe('True for an uploaded map, whose points can be corrected.'),
    isHidden: z.boolean(),
    revision: z.int(),
    lastMutationId: z.uuid().nullable(),
  })
  .meta({ id: 'AdminHistoricalMap' });

export const historicalMapInputSchema = z
  .object({
    title: titleTranslationsSchema,
    credit: z.string().trim().min(1).max(LIMITS.creditMaxLength),
    creditEn: createOptionalTextSchema(LIMITS.creditMaxLength),
    year: yearSchema.optional().describe('Required for a new map.'),
    isHidden: z.boolean(),
    previewVersion: tileVersionSchema
      .optional()
      .describe('Takes the tiles of this preview of the scan with the same ID.'),
    ...revisionFieldSchemas,
  })
  .meta({ id: 'HistoricalMapInput' });

export type AdminHistoricalMap = z.infer<typeof adminHistoricalMapSchema>;
export type HistoricalMapInput = z.infer<typeof historicalMapInputSchema>;

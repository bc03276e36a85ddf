import { z } from 'zod';

import { createPageSchema } from '../http/paging.js';
import { LIMITS } from '../limits.js';
import { emailSchema } from '../users/schemas.js';

export const correctionInputSchema = z
  .object({
    text: z.string().trim().min(1).max(LIMITS.correctionMaxLength),
    email: emailSchema.nullish().describe('For a reply. Only editors see it.'),
  })
  .meta({ id: 'CorrectionInput' });

const correctionSchema = z
  .object({
    id: z.uuid(),
    placeId: z.uuid(),
    placeTitle: z.string(),
    text: z.string(),
    email: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Correction' });

export const correctionPageSchema = createPageSchema('CorrectionPage', correctionSchema);

export const correctionListQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export type CorrectionInput = z.infer<typeof correctionInputSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionPage = z.infer<typeof correctionPageSchema>;

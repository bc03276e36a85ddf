import { z } from 'zod';

import { LIMITS } from '../limits.js';

export const searchQuerySchema = z.object({
  q: z.string().trim().min(LIMITS.searchMinLength).max(LIMITS.searchMaxLength),
});

export const searchHitSchema = z
  .object({
    kind: z.enum(['place', 'address', 'street']),
    title: z.string(),
    subtitle: z.string().nullable().describe('The address of a place, or else the locality.'),
    lat: z.number(),
    lon: z.number(),
    placeId: z.uuid().nullable(),
  })
  .meta({ id: 'SearchHit' });

export type SearchHit = z.infer<typeof searchHitSchema>;

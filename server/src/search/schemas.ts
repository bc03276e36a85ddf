import { z } from 'zod';

import { LIMITS } from '../limits.js';

/** From the strictest and fastest to the most tolerant. */
export const MATCH_MODES = ['prefix', 'typo', 'trigram'] as const;

export type MatchMode = (typeof MATCH_MODES)[number];

export const searchQuerySchema = z.object({
  q: z.string().trim().min(LIMITS.searchMinLength).max(LIMITS.searchMaxLength),
});

export const placeSearchQuerySchema = searchQuerySchema.extend({
  cursor: z
    .string()
    .regex(new RegExp(`^(${MATCH_MODES.join('|')})-[0-9]{1,7}$`))
    .optional()
    .describe('The nextCursor of the previous page.'),
});

const passageSchema = z
  .object({ before: z.string(), match: z.string(), after: z.string() })
  .meta({ id: 'SearchPassage' });

export const searchHitSchema = z
  .object({
    kind: z.enum(['place', 'address', 'street', 'district']),
    title: z.string(),
    subtitle: z.string().nullable().describe('The address of a place, or else the locality.'),
    lat: z.number(),
    lon: z.number(),
    placeId: z.uuid().nullable(),
    birthName: z.string().optional(),
    passage: passageSchema.optional().describe('For a place that only its texts match.'),
  })
  .meta({ id: 'SearchHit' });

export const placeSearchPageSchema = z
  .object({
    totalCount: z.int(),
    items: z.array(searchHitSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'PlaceSearchPage' });

export type Passage = z.infer<typeof passageSchema>;
export type SearchHit = z.infer<typeof searchHitSchema>;
export type PlaceSearchPage = z.infer<typeof placeSearchPageSchema>;

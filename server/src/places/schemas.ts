import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { mediaSchema } from '../media/schemas.js';

export const placeListItemSchema = z
  .object({
    id: z.uuid(),
    topicId: z.uuid(),
    category: z.string().describe("The key of one of the topic's categories."),
    title: z.string(),
    address: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    periodStart: z.int(),
    periodEnd: z.int().nullable(),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'PlaceListItem' });

export const placeContentSchema = z
  .object({
    ...placeListItemSchema.shape,
    summary: z.string().describe('The start of the body if none is stored. It may be empty.'),
    body: z.string().describe('Plain text, with a blank line between paragraphs. It may be empty.'),
    contentLanguage: languageSchema,
    credit: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    isSensitive: z.boolean(),
    media: z.array(mediaSchema),
  })
  .meta({ id: 'PlaceContent', description: 'A place without the tours that visit it.' });

const placeTourSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    language: languageSchema,
    durationMin: z.int(),
    distanceM: z.int(),
    stopNumber: z.int().describe("The place's position in the tour, from 1."),
    stopCount: z.int(),
  })
  .meta({ id: 'PlaceTour' });

export const placeSchema = z
  .object({
    ...placeContentSchema.shape,
    tours: z
      .array(placeTourSchema)
      .describe('Curated tours in the requested language, or else in the other one.'),
  })
  .meta({ id: 'Place' });

export type PlaceListItem = z.infer<typeof placeListItemSchema>;
export type PlaceContent = z.infer<typeof placeContentSchema>;
export type Place = z.infer<typeof placeSchema>;

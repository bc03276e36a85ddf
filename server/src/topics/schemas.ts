import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { pinIconSchema, pinMarkersSchema, topicMarkersSchema } from '../markers/schemas.js';
import { nullableMediaSchema } from '../media/schemas.js';

const categorySchema = z
  .object({
    key: z.string(),
    name: z.string(),
    isSensitive: z.boolean(),
    icon: pinIconSchema.optional().describe("Absent when the topic's icon applies."),
    markers: pinMarkersSchema.optional().describe('Present with icon.'),
  })
  .meta({ id: 'Category' });

export const topicSchema = z
  .object({
    id: z.uuid(),
    key: z.string(),
    title: z.string(),
    shortTitle: z.string(),
    intro: z.string(),
    easyLanguageIntro: z.string().nullable().describe('German. Every line break is significant.'),
    contentLanguage: languageSchema,
    color: z.string().describe('As #RRGGBB.'),
    icon: pinIconSchema,
    periodStart: z.int().nullable(),
    periodEnd: z.int().nullable(),
    cover: nullableMediaSchema,
    categories: z.array(categorySchema),
    placeCount: z.int(),
    tourCount: z.int().describe('Curated tours in the language that has the most.'),
    markers: topicMarkersSchema,
  })
  .meta({ id: 'Topic' });

export type Topic = z.infer<typeof topicSchema>;

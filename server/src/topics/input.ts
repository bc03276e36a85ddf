import { z } from 'zod';

import { orderedPeriodCheck } from '../http/editingSchemas.js';
import {
  createOptionalTextSchema,
  createOptionalTranslationsSchema,
  createTranslationsSchema,
  hasTranslation,
  hasUniqueValues,
  keySchema,
  titleTranslationsSchema,
  yearSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { pinIconSchema } from '../markers/schemas.js';

export const categoryInputSchema = z.object({
  key: keySchema,
  name: createTranslationsSchema(LIMITS.titleMaxLength).refine(hasTranslation, {
    error: 'expected de or en',
  }),
  isSensitive: z.boolean().default(false),
  icon: pinIconSchema.nullish().describe("Null for the topic's icon."),
});

/** The fields that editors and topics.json write alike. */
export const topicFieldSchemas = {
  title: titleTranslationsSchema,
  shortTitle: createOptionalTranslationsSchema(LIMITS.shortTitleMaxLength),
  intro: createOptionalTranslationsSchema(LIMITS.bodyMaxLength),
  easyLanguageIntro: createOptionalTextSchema(LIMITS.bodyMaxLength),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'expected #RRGGBB'),
  icon: pinIconSchema,
  periodStart: yearSchema.nullable().default(null),
  periodEnd: yearSchema.nullable().default(null),
  status: z.enum(['draft', 'published']),
};

/** A topic with its keys and categories, as it is stored. Add to it with `safeExtend`. */
export const topicInputSchema = z
  .object({
    key: keySchema,
    ...topicFieldSchemas,
    categories: z
      .array(categoryInputSchema)
      .min(1)
      .max(LIMITS.topicMaxCategories)
      .refine((categories) => hasUniqueValues(categories.map(({ key }) => key)), {
        error: 'expected unique keys',
      }),
  })
  .check(orderedPeriodCheck);

export type TopicInput = z.infer<typeof topicInputSchema>;

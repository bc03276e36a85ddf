import { z } from 'zod';

import { storedTranslationsSchema } from '../http/editingSchemas.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import { keySchema, normalizedIdSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { pinIconSchema } from '../markers/schemas.js';
import { editableMediaSchema } from '../media/editableMedia.js';
import { mediaDescriptionSchema } from '../media/schemas.js';
import { categoryInputSchema, topicFieldSchemas } from './input.js';

export const adminTopicSchema = z
  .object({
    id: z.uuid(),
    key: z.string(),
    title: storedTranslationsSchema,
    shortTitle: storedTranslationsSchema,
    intro: storedTranslationsSchema,
    easyLanguageIntro: z.string().nullable(),
    color: z.string(),
    icon: pinIconSchema,
    periodStart: z.int().nullable(),
    periodEnd: z.int().nullable(),
    status: topicFieldSchemas.status,
    cover: z.union([editableMediaSchema, z.null()]),
    categories: z.array(
      z.object({
        key: z.string(),
        name: storedTranslationsSchema,
        isSensitive: z.boolean(),
        icon: z.union([pinIconSchema, z.null()]),
        placeCount: z.int().describe('Places of any status. Each prevents the removal.'),
      }),
    ),
    placeCount: z.int().describe('The places that visitors see while the topic is published.'),
    revision: z.int(),
    lastMutationId: z.uuid().nullable(),
  })
  .meta({ id: 'AdminTopic' });

export const adminTopicInputSchema = z
  .object({
    ...topicFieldSchemas,
    cover: mediaDescriptionSchema.extend({ id: z.uuid() }).nullable().default(null),
    categories: z
      .array(
        categoryInputSchema.extend({
          key: keySchema.nullish().describe('Absent for a new category: the server derives it.'),
        }),
      )
      .min(1)
      .max(LIMITS.topicMaxCategories),
    ...revisionFieldSchemas,
  })
  .meta({ id: 'AdminTopicInput' });

export const topicOrderSchema = z
  .object({ topicIds: z.array(normalizedIdSchema).describe('Every topic, drafts included.') })
  .meta({ id: 'TopicOrder' });

export type AdminTopic = z.infer<typeof adminTopicSchema>;
export type AdminTopicInput = z.infer<typeof adminTopicInputSchema>;

import { z } from 'zod';

import { orderedPeriodCheck, storedTranslationsSchema } from '../http/editingSchemas.js';
import { createPageSchema } from '../http/paging.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import {
  coordinateSchema,
  createTranslationsSchema,
  hasUniqueValues,
  keySchema,
  normalizedIdSchema,
  titleTranslationsSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { editableMediaSchema } from '../media/editableMedia.js';
import { mediaDescriptionSchema } from '../media/schemas.js';
import { placeFieldSchemas } from '../places/fields.js';
import { placeListItemSchema } from '../places/schemas.js';

export const placeStatusSchema = z
  .enum(['pending', 'published', 'rejected', 'archived'])
  .meta({ id: 'PlaceStatus' });

/** The fields that a proposal and an editor's save have in common. */
export const sharedInputShape = {
  topicId: normalizedIdSchema,
  category: keySchema,
  address: placeFieldSchemas.address,
  ...coordinateSchema.shape,
  periodStart: placeFieldSchemas.year,
  periodEnd: placeFieldSchemas.year.nullable().default(null),
  ...revisionFieldSchemas,
};

export const placeInputSchema = z
  .object({
    ...sharedInputShape,
    title: titleTranslationsSchema,
    summary: createTranslationsSchema(LIMITS.summaryMaxLength).prefault({}),
    body: createTranslationsSchema(LIMITS.bodyMaxLength).prefault({}),
    credit: placeFieldSchemas.credit,
    sourceUrl: placeFieldSchemas.sourceUrl,
    media: z
      .array(z.object({ id: normalizedIdSchema, ...mediaDescriptionSchema.shape }))
      .max(LIMITS.placeMaxMedia)
      .refine((media) => hasUniqueValues(media.map(({ id }) => id)), 'expected each id once')
      .describe('In display order.'),
  })
  .check(orderedPeriodCheck)
  .meta({ id: 'PlaceInput' });

export const editablePlaceSchema = z
  .object({
    ...placeListItemSchema.omit({ thumbnailUrl: true }).shape,
    title: storedTranslationsSchema,
    summary: storedTranslationsSchema,
    body: storedTranslationsSchema,
    credit: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    media: z.array(editableMediaSchema),
    status: placeStatusSchema,
    rejectReason: z.string().nullable(),
    isGeocoded: z.boolean().describe('True when an import derived the position from the address.'),
    tourCount: z.int().describe('The number of tours that have the place as a stop.'),
    revision: z.int(),
    lastMutationId: z.uuid().nullable(),
  })
  .meta({ id: 'EditablePlace' });

const editablePlaceListItemSchema = z
  .object({ ...placeListItemSchema.shape, status: placeStatusSchema })
  .meta({ id: 'EditablePlaceListItem' });

export const editablePlacePageSchema = createPageSchema(
  'EditablePlacePage',
  editablePlaceListItemSchema,
);

export const placeListQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .max(LIMITS.searchMaxLength)
    .optional()
    .describe('Matches titles in both languages, the address and the imported ID.'),
  status: placeStatusSchema.optional(),
  topicId: z.uuid().optional(),
  cursor: z.uuid().optional(),
});

export type PlaceStatus = z.infer<typeof placeStatusSchema>;
export type PlaceInput = z.infer<typeof placeInputSchema>;
export type EditablePlace = z.infer<typeof editablePlaceSchema>;
export type EditablePlacePage = z.infer<typeof editablePlacePageSchema>;
export type PlaceListQuery = z.infer<typeof placeListQuerySchema>;

import { z } from 'zod';

import { orderedPeriodCheck } from '../http/editingSchemas.js';
import { createPageSchema } from '../http/paging.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import { hasUniqueValues, normalizedIdSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { editableMediaSchema } from '../media/editableMedia.js';
import { mediaDescriptionSchema } from '../media/schemas.js';
import { placeFieldSchemas, storedPlaceFieldSchemas } from '../places/fields.js';
import { placeListItemSchema, thenAndNowSchema } from '../places/schemas.js';
import { placeGapSchema } from './gaps.js';

export const placeStatusSchema = z
  .enum(['pending', 'published', 'rejected', 'archived'])
  .meta({ id: 'PlaceStatus' });

export const placeInputSchema = z
  .object({
    ...placeFieldSchemas,
    ...revisionFieldSchemas,
    media: z
      .array(z.object({ id: normalizedIdSchema, ...mediaDescriptionSchema.shape }))
      .max(LIMITS.placeMaxMedia)
      .refine((media) => hasUniqueValues(media.map(({ id }) => id)), 'expected each id once')
      .describe('In display order.'),
    thenAndNow: z
      .object({ thenMediaId: normalizedIdSchema, nowMediaId: normalizedIdSchema })
      .nullable()
      .default(null)
      .describe('Two of the pictures in media. Removing one of them ends the stored pair.'),
  })
  .check(orderedPeriodCheck)
  .meta({ id: 'PlaceInput' });

export const editablePlaceSchema = z
  .object({
    id: z.uuid(),
    ...storedPlaceFieldSchemas,
    media: z.array(editableMediaSchema),
    thenAndNow: thenAndNowSchema.nullable(),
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
  gap: placeGapSchema.optional(),
  cursor: z.uuid().optional(),
});

export type PlaceStatus = z.infer<typeof placeStatusSchema>;
export type PlaceInput = z.infer<typeof placeInputSchema>;
export type EditablePlace = z.infer<typeof editablePlaceSchema>;
export type EditablePlacePage = z.infer<typeof editablePlacePageSchema>;
export type PlaceListQuery = z.infer<typeof placeListQuerySchema>;

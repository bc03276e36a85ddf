import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { revisionFieldSchemas } from '../http/revisions.js';
import {
  coordinateSchema,
  createOptionalTextSchema,
  hasUniqueValues,
  normalizedIdSchema,
  titleSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { nullableMediaSchema } from '../media/schemas.js';
import { tourStopSchema, tourSummarySchema } from '../tours/schemas.js';
import type { StopInput } from '../tours/stops.js';

const stopInputSchema = z.object({
  id: normalizedIdSchema,
  placeId: normalizedIdSchema,
  note: createOptionalTextSchema(LIMITS.noteMaxLength),
  question: createOptionalTextSchema(LIMITS.noteMaxLength),
});

function createStopListSchema<Stop extends z.ZodType<{ id: string }>>(stopSchema: Stop) {
  return z
    .array(stopSchema)
    .max(LIMITS.tourMaxStops)
    .refine((stops) => hasUniqueValues(stops.map(({ id }) => id)), {
      error: 'expected a unique id for each stop',
    })
    .describe('Every stop, including hidden ones. A stored stop that is missing here is removed.');
}

export const ownTourInputSchema = z
  .object({
    title: titleSchema,
    description: createOptionalTextSchema(LIMITS.bodyMaxLength).transform((text) => text ?? ''),
    language: languageSchema,
    stops: createStopListSchema(stopInputSchema),
    ...revisionFieldSchemas,
  })
  .meta({ id: 'OwnTourInput' });

export const curatedTourInputSchema = z
  .object({
    ...ownTourInputSchema.shape,
    topicId: z.uuid().nullish(),
    stops: createStopListSchema(
      stopInputSchema.extend({
        audioMediaId: normalizedIdSchema.nullish(),
        transcript: createOptionalTextSchema(LIMITS.bodyMaxLength),
      }),
    ),
  })
  .meta({ id: 'CuratedTourInput' });

const publishedRevisionSchema = z
  .int32()
  .min(0)
  .optional()
  .describe('The revision that the author has seen. Any other stored revision is a conflict.');

export const curatedPublishInputSchema = z.object({ revision: publishedRevisionSchema }).optional();

export const publishInputSchema = z
  .object({
    revision: publishedRevisionSchema,
    isListed: z.boolean().describe('False keeps the tour out of the public list.'),
  })
  .meta({ id: 'PublishInput' });

const authoredStopSchema = z
  .object({
    id: z.uuid(),
    placeId: z.uuid(),
    isHidden: z.boolean().describe('True while the place is not published.'),
    title: z
      .string()
      .nullable()
      .describe(
        "Null while the place is pending or rejected, and in a user's tour while its topic is a draft.",
      ),
    position: z.union([coordinateSchema, z.null()]).describe('Null for a hidden stop.'),
    note: z.string().nullable(),
    question: z.string().nullable(),
    audio: nullableMediaSchema,
    transcript: z.string().nullable(),
    isStraightLeg: tourStopSchema.shape.isStraightLeg,
  })
  .meta({ id: 'AuthoredStop' });

export const authoredTourSchema = z
  .object({
    ...tourSummarySchema.pick({
      id: true,
      title: true,
      description: true,
      language: true,
      curated: true,
      topicId: true,
      durationMin: true,
      distanceM: true,
      revision: true,
    }).shape,
    status: z.enum(['draft', 'published']),
    isListed: z.boolean(),
    code: z.string().nullable().describe("Set from an educator's first publish onwards."),
    takedownReason: z.string().nullable(),
    updatedAt: z.iso.datetime(),
    stops: z.array(authoredStopSchema),
  })
  .meta({ id: 'AuthoredTour', description: 'A tour of any status, as its author edits it.' });

export const routePreviewInputSchema = z
  .object({
    placeIds: z.array(normalizedIdSchema).max(LIMITS.tourMaxStops),
    topicId: z
      .uuid()
      .nullish()
      .describe("A curated tour's topic, which may be a draft. For editors only."),
  })
  .meta({ id: 'TourRoutePreviewInput' });

export const routePreviewSchema = z
  .object({
    distanceM: z.int(),
    durationMin: z.int(),
    polyline: z.array(coordinateSchema),
    stops: z
      .array(authoredStopSchema.pick({ isHidden: true, isStraightLeg: true }))
      .describe('In the order of placeIds.'),
  })
  .meta({ id: 'TourRoutePreview' });

export type TourInput = Omit<z.infer<typeof curatedTourInputSchema>, 'stops'> & {
  stops: StopInput[];
};
export type AuthoredTour = z.infer<typeof authoredTourSchema>;
export type RoutePreview = z.infer<typeof routePreviewSchema>;

import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { createPageSchema } from '../http/paging.js';
import { coordinateSchema } from '../http/schemas.js';
import { nullableMediaSchema } from '../media/schemas.js';
import { placeContentSchema } from '../places/schemas.js';
import { routeStepSchema } from '../routing/schemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

export const tourSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    language: languageSchema,
    curated: z.boolean(),
    topicId: z.uuid().nullable(),
    durationMin: z.int(),
    distanceM: z.int(),
    stopCount: z.int(),
    audioDurationSec: z.int(),
    coverUrl: z.string().nullable().describe("The first picture among the tour's stops."),
    year: z.int().nullable().describe("The year in which most of the stops' periods start."),
    isSensitive: z.boolean().describe('True when any stop is in a sensitive category.'),
    revision: z.int(),
    startPosition: z
      .union([coordinateSchema, z.null()])
      .optional()
      .describe('The first stop. Null without a stop; absent from bundles of release 1.0.0.'),
  })
  .meta({ id: 'TourSummary' });

export const tourStopSchema = z
  .object({
    id: z.uuid(),
    note: z.string().nullable(),
    question: z
      .string()
      .nullable()
      .optional()
      .describe('Answers stay on the phone. Absent from walks, and from bundles of release 1.0.0.'),
    place: placeContentSchema,
    audio: nullableMediaSchema,
    transcript: z.string().nullable(),
    routePoint: coordinateSchema,
    polylineIndex: z.int().describe("The index of routePoint in the tour's polyline."),
    legDistanceM: z.int().describe('The walk from the previous stop; 0 for the first stop.'),
    isStraightLeg: z.boolean().describe('True when no route leads here from the previous stop.'),
    legSteps: z
      .array(routeStepSchema)
      .optional()
      .describe(
        "The turns from the previous stop, in the tour's language. Their polylineIndex refers to the tour's polyline. Empty for the first stop and a straight leg; absent from bundles of release 1.0.0.",
      ),
  })
  .meta({ id: 'TourStop' });

export const tourSchema = z
  .object({
    ...tourSummarySchema.shape,
    code: z.string().nullable().describe('Null for a curated tour.'),
    polyline: z.array(coordinateSchema),
    contentRevision: z.string().describe("Changes whenever the tour's offline content does."),
    bundleBytes: z.int().describe('The size of the bundle, to within a few kilobytes.'),
    stops: z.array(tourStopSchema),
  })
  .meta({ id: 'Tour' });

export const tourPageSchema = createPageSchema('TourPage', tourSummarySchema);

export const tourListQuerySchema = z.object({
  language: languageSchema.optional(),
  topicId: z.uuid().optional(),
  cursor: z
    .string()
    .regex(/^[01]-\d{1,17}-[0-9a-f]{32}$/, 'expected the nextCursor of a page')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const tourCodeSchema = z
  .string()
  .max(40)
  .describe('Letter case, spaces and hyphens are ignored.')
  .transform((code) => code.replace(/[\s-]/g, '').toUpperCase());

export type TourSummary = z.infer<typeof tourSummarySchema>;
export type TourStop = z.infer<typeof tourStopSchema>;
export type Tour = z.infer<typeof tourSchema>;
export type TourPage = z.infer<typeof tourPageSchema>;
export type TourListQuery = z.infer<typeof tourListQuerySchema>;

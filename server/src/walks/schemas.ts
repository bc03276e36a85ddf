import { z } from 'zod';

import { tourBundleManifestSchema } from '../bundles/schemas.js';
import { coordinateSchema, keySchema, normalizedIdSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { routeLegSchema, routeStepSchema } from '../routing/schemas.js';
import { tourSchema } from '../tours/schemas.js';

const MIN_DURATION_MIN = 20;
const MAX_DURATION_MIN = 90;
const MAX_LIST_LENGTH = 500;

const idListSchema = z.array(normalizedIdSchema).max(MAX_LIST_LENGTH);

const isRoundTripSchema = z
  .boolean()
  .optional()
  .describe('The walk ends at startPosition or, without one, at its first stop.');

export const walkRequestSchema = z
  .object({
    placeIds: z.array(normalizedIdSchema).min(LIMITS.tourMinStops).max(LIMITS.tourMaxStops),
    startPosition: coordinateSchema.optional(),
    isRoundTrip: isRoundTripSchema,
    keepsOrder: z.boolean().optional().describe('Otherwise the stops get the shortest order.'),
  })
  .meta({ id: 'WalkRequest' });

const walkFilterSchema = z
  .object({
    topicIds: idListSchema.describe('Empty for every topic.'),
    categories: z
      .array(z.object({ topicId: normalizedIdSchema, key: keySchema }))
      .max(MAX_LIST_LENGTH)
      .describe('A topic without an entry keeps all of its categories.'),
    features: z
      .array(z.enum(['story', 'pictures', 'audioOrVideo', 'easyLanguage']))
      .max(MAX_LIST_LENGTH)
      .describe('A place must have all of them.'),
  })
  .partial()
  .meta({ id: 'WalkFilter' });

export const walkSuggestionRequestSchema = z
  .object({
    startPosition: coordinateSchema,
    durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
    isRoundTrip: isRoundTripSchema,
    filter: walkFilterSchema.optional(),
    randomSeed: z.int().optional().describe('The same request and seed give the same walk.'),
    previousPlaceIds: idListSchema
      .optional()
      .describe('The stops of earlier suggestions. Other places are preferred to them.'),
  })
  .meta({ id: 'WalkSuggestionRequest' });

const returnLegSchema = z.object({ ...routeLegSchema.shape, steps: z.array(routeStepSchema) });

export const walkSchema = z
  .object({
    ...tourSchema.pick({
      language: true,
      durationMin: true,
      distanceM: true,
      stopCount: true,
      audioDurationSec: true,
      coverUrl: true,
      isSensitive: true,
      polyline: true,
    }).shape,
    stops: tourSchema.shape.stops.describe(
      "A stop's id is its place's. With a startPosition, the first stop has a leg too.",
    ),
    returnLeg: returnLegSchema
      .nullable()
      .describe('The rest of the polyline after the last stop of a round trip.'),
    topics: tourBundleManifestSchema.shape.topics,
    mediaUrls: z.array(z.string()).describe('The pictures and tracks to store for offline use.'),
    mediaBytes: z.int(),
    unavailablePlaceIds: z.array(z.uuid()).describe('Requested places that are not published.'),
  })
  .meta({ id: 'Walk' });

const walkAreaSchema = z
  .object({
    position: coordinateSchema.describe('A startPosition from which there is a walk.'),
    distanceM: z.int().describe('The straight line from the requested startPosition.'),
    placeId: z.uuid(),
    title: z.string(),
    address: z.string().nullable(),
  })
  .meta({ id: 'WalkArea' });

export const walkSuggestionSchema = z
  .object({
    walk: z.union([walkSchema, z.null()]).describe('Null when fewer than two stops are in reach.'),
    nearestArea: z
      .union([walkAreaSchema, z.null()])
      .describe('Set in place of a walk, unless the filter leaves too little anywhere.'),
  })
  .meta({ id: 'WalkSuggestion' });

export const stopOrderRequestSchema = z
  .object({
    placeIds: z.array(normalizedIdSchema).max(LIMITS.tourMaxStops),
    keepsFirstStop: z.boolean().optional(),
  })
  .meta({ id: 'StopOrderRequest' });

export const stopOrderSchema = z
  .object({
    indexes: z
      .array(z.int())
      .describe('Every index of placeIds, in walking order. Unpublished places come last.'),
  })
  .meta({ id: 'StopOrder' });

export type WalkRequest = z.infer<typeof walkRequestSchema>;
export type WalkFilter = z.infer<typeof walkFilterSchema>;
export type WalkSuggestionRequest = z.infer<typeof walkSuggestionRequestSchema>;
export type Walk = z.infer<typeof walkSchema>;
export type WalkArea = z.infer<typeof walkAreaSchema>;
export type WalkSuggestion = z.infer<typeof walkSuggestionSchema>;
export type StopOrderRequest = z.infer<typeof stopOrderRequestSchema>;
export type StopOrder = z.infer<typeof stopOrderSchema>;

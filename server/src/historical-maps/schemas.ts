import { z } from 'zod';

import { boundsSchema, normalizedIdSchema } from '../http/schemas.js';

/** Tiles past a map's `maxZoom` are enlarged on request, up to this zoom. */
const MAX_REQUEST_ZOOM = 23;

export const historicalMapSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    year: z.int(),
    credit: z.string(),
    thumbnailUrl: z.string(),
    tileUrlTemplate: z.string().describe('With {z}, {x} and {y}. Takes `?opacity=` in percent.'),
    bounds: boundsSchema,
    minZoom: z.int(),
    maxZoom: z.int().describe(`The last stored zoom. Tiles are served up to ${MAX_REQUEST_ZOOM}.`),
  })
  .meta({ id: 'HistoricalMap' });

export const historicalMapQuerySchema = z
  .object({
    lat: z.coerce.number().min(-90).max(90).optional(),
    lon: z.coerce.number().min(-180).max(180).optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'expected both lat and lon, or neither',
  });

/** A digest of an imported map, or the random key of an uploaded one. */
export const tileVersionSchema = z.string().regex(/^[0-9a-f]{16,32}$/);

export const tileSetParamsSchema = z.object({
  id: normalizedIdSchema,
  version: tileVersionSchema,
});

// z.coerce also accepts null, so openapi.json would call these path parameters optional.
const tileNumberSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'expected a non-negative integer')
  .transform(Number);

export const tileParamsSchema = tileSetParamsSchema.extend({
  z: tileNumberSchema.pipe(z.number().max(MAX_REQUEST_ZOOM)),
  x: tileNumberSchema,
  y: tileNumberSchema,
});

export const tileQuerySchema = z.object({
  opacity: z.coerce.number().min(0).max(100).default(100).describe('Rounded to a multiple of 10.'),
});

export type HistoricalMap = z.infer<typeof historicalMapSchema>;
export type TileSetKey = z.infer<typeof tileSetParamsSchema>;

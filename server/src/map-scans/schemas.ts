import { z } from 'zod';

import { PROBLEM_CODES } from '../historical-maps/controlPoints.js';
import { historicalMapSchema } from '../historical-maps/schemas.js';
import { binarySchema } from '../http/openApi.js';
import { coordinateSchema, idParamsSchema, normalizedIdSchema } from '../http/schemas.js';

export const pointInputSchema = z
  .object({
    x: z.number().describe('Pixels from the left edge of the full scan.'),
    y: z.number().describe('Pixels from the top edge of the full scan.'),
    ...coordinateSchema.shape,
  })
  .meta({ id: 'MapScanPointInput' });

const pointSchema = z
  .object({
    id: z.uuid(),
    ...pointInputSchema.shape,
    errorM: z.number().nullable().describe('How far off the other points predict this one.'),
  })
  .meta({ id: 'MapScanPoint' });

const previewSchema = z
  .object({
    ...historicalMapSchema.pick({ tileUrlTemplate: true, bounds: true, minZoom: true }).shape,
    version: z.string().describe('Saving the historical map with it publishes these tiles.'),
    status: z.enum(['rendering', 'ready', 'failed']),
    progress: z.number().describe('From 0 to 1.'),
  })
  .meta({ id: 'MapScanPreview' });

const problemSchema = z
  .object({ code: z.enum(PROBLEM_CODES), pointIds: z.array(z.uuid()) })
  .meta({ id: 'MapScanProblem' });

export const mapScanSchema = z
  .object({
    id: z.uuid().describe('Also the ID of the historical map that it becomes.'),
    fileName: z.string(),
    width: z.int(),
    height: z.int(),
    imageUrl: z.string().describe('The scan, reduced to what a phone can show.'),
    points: z.array(pointSchema),
    problem: z.union([problemSchema, z.null()]).describe('Why the points cannot be fitted.'),
    preview: z.union([previewSchema, z.null()]).describe('Null after the points have changed.'),
    hasMap: z.boolean().describe('True once any alignment of it has been published.'),
    isAlignmentPublished: z.boolean().describe('True while the map has the current points.'),
  })
  .meta({ id: 'MapScan' });

export const scanUploadSchema = z
  .object({
    file: binarySchema,
    id: normalizedIdSchema.describe('The same for every retry of one upload.'),
    fileName: z.string().trim().min(1).max(255),
  })
  .meta({ id: 'MapScanUpload' });

export const pointParamsSchema = idParamsSchema.extend({ pointId: normalizedIdSchema });

export const scanImageParamsSchema = idParamsSchema.extend({
  imageKey: z.string().regex(/^[0-9a-f]{32}$/),
});

export type MapScan = z.infer<typeof mapScanSchema>;
export type PointInput = z.infer<typeof pointInputSchema>;
export type ScanUpload = z.infer<typeof scanUploadSchema>;

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from '../config.js';
import {
  boundsSchema,
  createOptionalTextSchema,
  titleTranslationsSchema,
  yearSchema,
} from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { parseJsonFile } from '../storage/parseJsonFile.js';

const MAX_CONTROL_POINT_COUNT = 200;

const controlPointSchema = z.object({
  name: z.string().optional(),
  x: z.number(),
  y: z.number(),
  lat: z.number(),
  lon: z.number(),
});

const definitionSchema = z.object({
  externalId: z.string().min(1).max(120),
  title: titleTranslationsSchema,
  year: yearSchema,
  credit: z.string().trim().min(1).max(LIMITS.creditMaxLength),
  creditEn: createOptionalTextSchema(LIMITS.creditMaxLength),
  image: z.string().refine((fileName) => path.basename(fileName) === fileName, {
    error: 'expected a file name without a directory',
  }),
  bounds: boundsSchema.refine(([west, south, east, north]) => west < east && south < north, {
    error: 'expected [west, south, east, north]',
  }),
  controlPoints: z
    .array(controlPointSchema)
    .max(MAX_CONTROL_POINT_COUNT)
    .transform((points) =>
      points.map((point, index) => ({ ...point, name: point.name ?? `#${index + 1}` })),
    ),
});

export type MapDefinition = z.infer<typeof definitionSchema>;
export type ControlPoint = MapDefinition['controlPoints'][number];

export async function readMapDefinition(definitionPath: string): Promise<MapDefinition> {
  const result = definitionSchema.safeParse(parseJsonFile(await readFile(definitionPath)));
  if (!result.success) throw new OperatorError(z.prettifyError(result.error));
  return result.data;
}

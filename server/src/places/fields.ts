import { z } from 'zod';

import { createOptionalTextSchema, titleSchema, yearSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

const webUrlSchema = z.url({ protocol: /^https?$/ }).regex(/^https?:\/\//i);

/** The rules for each field of a place, shared by proposals, editors' forms and imports. */
export const placeFieldSchemas = {
  title: titleSchema,
  summary: createOptionalTextSchema(LIMITS.summaryMaxLength),
  body: createOptionalTextSchema(LIMITS.bodyMaxLength),
  address: createOptionalTextSchema(LIMITS.addressMaxLength),
  credit: createOptionalTextSchema(LIMITS.creditMaxLength),
  sourceUrl: createOptionalTextSchema(LIMITS.sourceUrlMaxLength).refine(
    (url) => url === null || webUrlSchema.safeParse(url).success,
    { error: 'expected an http:// or https:// URL' },
  ),
  year: yearSchema,
};

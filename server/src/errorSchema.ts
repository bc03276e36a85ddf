import { z } from 'zod';

import { errorCodeSchema, errorDetailsSchema } from './http/errors.js';
import { importErrorDetailsSchema } from './place-import/schemas.js';

const detailsSchema = errorDetailsSchema
  .extend(importErrorDetailsSchema.partial().shape)
  .meta({ id: 'ErrorDetails' });

/** The body of every error response: the common details, and those that a resource adds. */
export const errorSchema = z
  .object({ code: errorCodeSchema, message: z.string(), details: detailsSchema.optional() })
  .meta({ id: 'ApiError' });

import { z } from 'zod';

import { boundsSchema, coordinateSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

const limitsSchema = z
  .object(
    Object.fromEntries(Object.keys(LIMITS).map((name) => [name, z.int()])) as Record<
      keyof typeof LIMITS,
      z.ZodInt
    >,
  )
  .meta({ id: 'Limits' });

const operatorSchema = z
  .object({
    name: z.string().nullable(),
    address: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Operator', description: 'Who runs the service, for the imprint.' });

export const citySchema = z
  .object({
    name: z.string(),
    bounds: boundsSchema,
    center: coordinateSchema,
    limits: limitsSchema,
    walkingSpeedKmh: z.number(),
    minutesPerStop: z.int(),
    operator: operatorSchema,
    publicUrl: z.string().describe('The absolute address of the server, for links and QR codes.'),
  })
  .meta({ id: 'City' });

export const healthSchema = z
  .object({ status: z.literal('ok'), isRoutingAvailable: z.boolean() })
  .meta({ id: 'Health' });

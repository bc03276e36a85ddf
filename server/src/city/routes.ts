import { executeStatement } from '../database/queries.js';
import { defineOperation } from '../http/operation.js';
import { LIMITS, MINUTES_PER_STOP, WALKING_SPEED_KMH } from '../limits.js';
import { citySchema, healthSchema } from './schemas.js';

const getHealth = defineOperation({
  operationId: 'getHealth',
  summary: 'Check the database (503 when it is down) and the routing engine',
  method: 'get',
  path: '/health',
  access: 'public',
  response: healthSchema,
  async handle(_input, { pool, routingEngine }) {
    await executeStatement(pool, 'SELECT FROM content_version');
    return { status: 'ok' as const, isRoutingAvailable: await routingEngine.isAvailable() };
  },
});

const getCity = defineOperation({
  operationId: 'getCity',
  summary: 'Get the covered area and the rules that the app applies offline',
  method: 'get',
  path: '/city',
  access: 'public',
  response: citySchema,
  handle: (_input, { config }) => ({
    ...config.city,
    limits: LIMITS,
    walkingSpeedKmh: WALKING_SPEED_KMH,
    minutesPerStop: MINUTES_PER_STOP,
    operator: config.operator,
    publicUrl: config.publicUrl,
  }),
});

export const cityOperations = [getHealth, getCity];

import { assertWithinCity } from '../city/bounds.js';
import { createDisconnectSignal } from '../http/disconnectSignal.js';
import { defineOperation } from '../http/operation.js';
import { routeRequestSchema, routeSchema } from './schemas.js';

export const routingOperations = [
  defineOperation({
    operationId: 'findRoute',
    summary: 'Find a walking route through the points, with turn-by-turn steps',
    method: 'post',
    path: '/route',
    access: 'public',
    body: routeRequestSchema,
    response: routeSchema,
    handle({ body: { points, avoidStairs }, language, response }, { config, routingEngine }) {
      for (const point of points) assertWithinCity(point, config.city.bounds);
      const signal = createDisconnectSignal(response);
      return routingEngine.findRoute(points, { language, avoidStairs, signal });
    },
  }),
];

import { assertWithinCity } from '../city/bounds.js';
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
    handle({ body: { points, avoidStairs }, language }, { config, routingEngine }) {
      for (const point of points) assertWithinCity(point, config.city.bounds);
      return routingEngine.findRoute(points, { language, avoidStairs });
    },
  }),
];

import type { Response } from 'express';

import { createBoundedQueue } from '../boundedQueue.js';
import { assertWithinCity } from '../city/bounds.js';
import type { ServiceContext } from '../context.js';
import { createDisconnectSignal } from '../http/disconnectSignal.js';
import type { Language } from '../http/language.js';
import { defineOperation } from '../http/operation.js';
import { createWalk, orderTourStops } from './orderPlaces.js';
import {
  stopOrderRequestSchema,
  stopOrderSchema,
  walkRequestSchema,
  walkSchema,
  walkSuggestionRequestSchema,
  walkSuggestionSchema,
  type WalkRequest,
} from './schemas.js';
import { suggestWalk } from './suggestWalk.js';
import type { WalkOptions } from './walkRoute.js';

export const enqueueWalk = createBoundedQueue({
  name: 'walk',
  concurrency: 3,
  maxWaitingCount: 300,
});

interface WalkInput {
  body: Pick<WalkRequest, 'startPosition' | 'isRoundTrip'>;
  language: Language;
  response: Response;
}

function createWalkOptions(
  { body: { startPosition, isRoundTrip = false }, language, response }: WalkInput,
  { config, routingEngine }: ServiceContext,
): WalkOptions {
  if (startPosition) assertWithinCity(startPosition, config.city.bounds, 'startPosition');
  const signal = createDisconnectSignal(response);
  return { routingEngine, startPosition, isRoundTrip, language, signal, legCache: new Map() };
}

export const walkOperations = [
  defineOperation({
    operationId: 'createWalk',
    summary: 'Route a walk through places, in the shortest or the given order. Nothing is stored',
    method: 'post',
    path: '/walks',
    access: 'public',
    body: walkRequestSchema,
    response: walkSchema,
    handle(input, context) {
      const options = createWalkOptions(input, context);
      return enqueueWalk(() => createWalk(context.pool, input.body, options), options);
    },
  }),
  defineOperation({
    operationId: 'suggestWalk',
    summary: 'Choose and route a walk that fits a duration. Nothing is stored',
    method: 'post',
    path: '/walks/suggestions',
    access: 'public',
    body: walkSuggestionRequestSchema,
    response: walkSuggestionSchema,
    handle(input, context) {
      const options = createWalkOptions(input, context);
      return enqueueWalk(() => suggestWalk(context.pool, input.body, options), options);
    },
  }),
  defineOperation({
    operationId: 'orderTourStops',
    summary: "Find the shortest order of a tour's stops without saving it",
    method: 'post',
    path: '/tours/stop-order',
    access: 'signed-in',
    body: stopOrderRequestSchema,
    response: stopOrderSchema,
    handle({ body, response }, context) {
      const signal = createDisconnectSignal(response);
      return enqueueWalk(() => orderTourStops(context, body, signal), { signal });
    },
  }),
];

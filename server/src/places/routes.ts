import { z } from 'zod';

import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { getPublishedPlace, listPublishedPlaces } from './queries.js';
import { placeListItemSchema, placeSchema } from './schemas.js';

const listPlaces = defineOperation({
  operationId: 'listPlaces',
  summary: 'List every published place, with what pins and rows need',
  method: 'get',
  path: '/places',
  access: 'public',
  response: z.array(placeListItemSchema),
  isCached: true,
  handle: ({ language }, { pool }) => listPublishedPlaces(pool, language),
});

const getPlace = defineOperation({
  operationId: 'getPlace',
  summary: 'Get a published place with its text, media and tours',
  method: 'get',
  path: '/places/{id}',
  access: 'public',
  params: idParamsSchema,
  response: placeSchema,
  isCached: true,
  handle: ({ params, language }, { pool }) => getPublishedPlace(pool, params.id, language),
});

export const placeOperations = [listPlaces, getPlace];

import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { findPublishedPlace, listPublishedPlaces } from './queries.js';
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
  async handle({ params, language }, { pool }) {
    const place = await findPublishedPlace(pool, params.id, language);
    if (!place) throw new ApiError('place_not_found', `No published place has the id ${params.id}`);
    return place;
  },
});

export const placeOperations = [listPlaces, getPlace];

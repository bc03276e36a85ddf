import { z } from 'zod';

import type { ServiceContext } from '../context.js';
import type { Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { defineOperation } from '../http/operation.js';
import { parseSearchText } from './parseSearchText.js';
import { findPlaceIds, type SearchRequest } from './queries.js';
import {
  placeSearchPageSchema,
  placeSearchQuerySchema,
  searchHitSchema,
  searchQuerySchema,
} from './schemas.js';
import { searchCity, searchPlaces } from './service.js';

function runSearch<Result>(
  { query, language }: { query: { q: string }; language: Language },
  { pool, config }: ServiceContext,
  search: (database: Queryable, request: SearchRequest) => Promise<Result>,
): Promise<Result> {
  return search(pool, { ...parseSearchText(query.q, config.city.name), language });
}

export const searchOperations = [
  defineOperation({
    operationId: 'search',
    summary: 'Find the best 12 published places, and addresses, streets and districts',
    method: 'get',
    path: '/search',
    access: 'public',
    query: searchQuerySchema,
    response: z.array(searchHitSchema),
    handle: (request, context) => runSearch(request, context, searchCity),
  }),
  defineOperation({
    operationId: 'searchPlaces',
    summary: 'Page through all published places that a search finds, best match first',
    method: 'get',
    path: '/search/places',
    access: 'public',
    query: placeSearchQuerySchema,
    response: placeSearchPageSchema,
    handle: (request, context) =>
      runSearch(request, context, (database, searchRequest) =>
        searchPlaces(database, searchRequest, request.query.cursor),
      ),
  }),
  defineOperation({
    operationId: 'searchPlaceIds',
    summary: 'List the IDs of all published places that a search finds',
    method: 'get',
    path: '/search/place-ids',
    access: 'public',
    query: searchQuerySchema,
    response: z.array(z.uuid()),
    handle: (request, context) => runSearch(request, context, findPlaceIds),
  }),
];

import { z } from 'zod';

import type { ServiceContext } from '../context.js';
import type { Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import { defineOperation } from '../http/operation.js';
import { normalizedIdSchema } from '../http/schemas.js';
import { getPublishedPlace, listPublishedPlaces } from '../places/queries.js';
import { placeListItemSchema, placeSchema } from '../places/schemas.js';
import { parseSearchText } from '../search/parseSearchText.js';
import { findPlaceIds, type SearchRequest } from '../search/queries.js';
import {
  placeSearchPageSchema,
  placeSearchQuerySchema,
  searchHitSchema,
  searchQuerySchema,
} from '../search/schemas.js';
import { searchCity, searchPlaces } from '../search/service.js';
import { listPublishedTopics } from '../topics/queries.js';
import { topicSchema } from '../topics/schemas.js';
import { tourSchema } from '../tours/schemas.js';
import { listPreviewTours, runInPreview } from './queries.js';

const BASE_PATH = '/admin/topics/{topicId}/preview';

const paramsSchema = z.object({ topicId: normalizedIdSchema });

/** Describes the preview of the public operation `GET publicPath`. */
function describePreview(operationId: string, publicPath: string) {
  return {
    operationId,
    summary: `Answer as GET ${publicPath} will once the topic is published`,
    method: 'get',
    path: `${BASE_PATH}${publicPath}`,
    access: 'editor',
    params: paramsSchema,
  } as const;
}

function runPreviewSearch<Result>(
  input: { params: { topicId: string }; query: { q: string }; language: Language },
  { pool, config }: ServiceContext,
  search: (database: Queryable, request: SearchRequest) => Promise<Result>,
): Promise<Result> {
  const request = { ...parseSearchText(input.query.q, config.city.name), language: input.language };
  return runInPreview(pool, input.params.topicId, (database) => search(database, request));
}

export const topicPreviewOperations = [
  defineOperation({
    ...describePreview('previewTopics', '/topics'),
    response: z.array(topicSchema),
    handle: ({ params, language }, { pool }) =>
      runInPreview(pool, params.topicId, (database) => listPublishedTopics(database, language)),
  }),
  defineOperation({
    ...describePreview('previewPlaces', '/places'),
    response: z.array(placeListItemSchema),
    handle: ({ params, language }, { pool }) =>
      runInPreview(pool, params.topicId, (database) => listPublishedPlaces(database, language)),
  }),
  defineOperation({
    ...describePreview('previewPlace', '/places/{id}'),
    params: paramsSchema.extend({ id: normalizedIdSchema }),
    response: placeSchema,
    handle: ({ params, language }, { pool }) =>
      runInPreview(pool, params.topicId, (database) =>
        getPublishedPlace(database, params.id, language),
      ),
  }),
  defineOperation({
    ...describePreview('previewSearch', '/search'),
    query: searchQuerySchema,
    response: z.array(searchHitSchema),
    handle: (input, context) => runPreviewSearch(input, context, searchCity),
  }),
  defineOperation({
    ...describePreview('previewSearchPlaces', '/search/places'),
    query: placeSearchQuerySchema,
    response: placeSearchPageSchema,
    handle: (input, context) =>
      runPreviewSearch(input, context, (database, request) =>
        searchPlaces(database, request, input.query.cursor),
      ),
  }),
  defineOperation({
    ...describePreview('previewSearchPlaceIds', '/search/place-ids'),
    query: searchQuerySchema,
    response: z.array(z.uuid()),
    handle: (input, context) => runPreviewSearch(input, context, findPlaceIds),
  }),
  defineOperation({
    ...describePreview('previewTopicTours', '/tours'),
    summary: 'List the curated tours that publishing the topic makes visible, with their stops',
    response: z.array(tourSchema),
    handle: ({ params }, context) => listPreviewTours(context, params.topicId),
  }),
];

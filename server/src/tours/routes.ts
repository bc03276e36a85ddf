import { z } from 'zod';

import { shareRead } from '../database/sharedReader.js';
import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { resolveTourCode } from './codeLookup.js';
import { readTourPage } from './queries.js';
import { refreshTourRoutes } from './routeRefresh.js';
import { tourCodeSchema, tourListQuerySchema, tourPageSchema, tourSchema } from './schemas.js';

const listTours = defineOperation({
  operationId: 'listTours',
  summary: 'List curated tours, followed by the tours that educators have listed',
  method: 'get',
  path: '/tours',
  access: 'public',
  query: tourListQuerySchema,
  response: tourPageSchema,
  // Educators' tours are outside the content version, so the content cache cannot hold this list.
  handle: ({ query }, context) =>
    shareRead(context.pool, ['list_tours', query], async () => {
      const { page, unroutedTourIds } = await readTourPage(context.pool, query);
      if (unroutedTourIds.length === 0) return page;
      await refreshTourRoutes(context, unroutedTourIds);
      return (await readTourPage(context.pool, query)).page;
    }),
});

const getTourByCode = defineOperation({
  operationId: 'getTourByCode',
  summary: "Get an educator's published tour by its code",
  method: 'get',
  path: '/tours/code/{code}',
  access: 'public',
  params: z.object({ code: tourCodeSchema }),
  response: tourSchema,
  async handle({ params, request }, { pool, manifestCache }) {
    const tourId = await resolveTourCode(pool, params.code, getClientAddress(request));
    return (await manifestCache.getManifest(tourId)).tour;
  },
});

const getTour = defineOperation({
  operationId: 'getTour',
  summary: "Get a published tour with its route and stops, in the tour's language",
  method: 'get',
  path: '/tours/{id}',
  access: 'public',
  params: idParamsSchema,
  response: tourSchema,
  handle: async ({ params }, { manifestCache }) =>
    (await manifestCache.getManifest(params.id)).tour,
});

export const tourOperations = [listTours, getTourByCode, getTour];

import { z } from 'zod';

import type { ServiceContext } from '../context.js';
import type { Language } from '../http/language.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import type { Author, TourRequest } from './author.js';
import { refreshOwnedTourRoutes, refreshTourRoutes } from '../tours/routeRefresh.js';
import type { User } from '../users/schemas.js';
import { getAuthoredTour, listAuthoredTours } from './queries.js';
import { saveTour } from './saveTour.js';
import { authoredTourSchema, type TourInput } from './schemas.js';
import { deleteTour, publishTour, unpublishTour, type PublishOptions } from './tourStatus.js';

interface AuthoringScope {
  /** Completes the operation IDs, as in `saveOwnTour`. */
  resourceName: string;
  /** Completes the summaries, as in "Publish one own tour". */
  resourceLabel: string;
  access: 'signed-in' | 'editor';
  readPath: string;
  writePath: string;
  inputSchema: z.ZodType<TourInput>;
  publishInputSchema: z.ZodType<PublishOptions | undefined>;
  toAuthor: (user: User) => Author;
}

/** Educators' tours and curated tours have the same operations under different paths. */
export function createAuthoringOperations(scope: AuthoringScope): Operation[] {
  const { access, readPath, resourceLabel, resourceName, toAuthor, writePath } = scope;
  const common = { access, params: idParamsSchema };
  const toRequest = (input: {
    params: { id: string };
    user: User;
    language: Language;
  }): TourRequest => ({
    author: toAuthor(input.user),
    tourId: input.params.id,
    language: input.language,
  });

  /** For an operation that returns or checks the stored route. */
  async function prepareRequest(input: Parameters<typeof toRequest>[0], context: ServiceContext) {
    await refreshTourRoutes(context, [input.params.id]);
    return toRequest(input);
  }

  return [
    defineOperation({
      operationId: `list${resourceName}s`,
      summary: `List every ${resourceLabel} with its stops, most recently changed first`,
      method: 'get',
      path: readPath,
      access,
      response: z.array(authoredTourSchema),
      async handle({ user, language }, context) {
        const author = toAuthor(user);
        await refreshOwnedTourRoutes(context, author.ownerId);
        return listAuthoredTours(context.pool, author, language);
      },
    }),
    defineOperation({
      ...common,
      operationId: `get${resourceName}`,
      summary: `Get one ${resourceLabel} of any status, including its hidden stops`,
      method: 'get',
      path: `${readPath}/{id}`,
      response: authoredTourSchema,
      handle: async (input, context) =>
        getAuthoredTour(context.pool, await prepareRequest(input, context)),
    }),
    defineOperation({
      ...common,
      operationId: `save${resourceName}`,
      summary: `Create or replace one ${resourceLabel}, and compute its route`,
      method: 'put',
      path: `${writePath}/{id}`,
      body: scope.inputSchema,
      response: authoredTourSchema,
      handle: (input, context) => saveTour(context, toRequest(input), input),
    }),
    defineOperation({
      ...common,
      operationId: `publish${resourceName}`,
      summary: `Publish one ${resourceLabel}`,
      method: 'post',
      path: `${writePath}/{id}/publish`,
      body: scope.publishInputSchema,
      response: authoredTourSchema,
      handle: async (input, context) =>
        publishTour(context, await prepareRequest(input, context), input.body),
    }),
    defineOperation({
      ...common,
      operationId: `unpublish${resourceName}`,
      summary: `Turn one ${resourceLabel} back into a draft`,
      method: 'post',
      path: `${writePath}/{id}/unpublish`,
      response: authoredTourSchema,
      handle: async (input, context) =>
        unpublishTour(context, await prepareRequest(input, context)),
    }),
    defineOperation({
      ...common,
      operationId: `delete${resourceName}`,
      summary: `Delete one ${resourceLabel} permanently`,
      method: 'delete',
      path: `${writePath}/{id}`,
      handle: (input, context) => deleteTour(context, toRequest(input)),
    }),
  ];
}

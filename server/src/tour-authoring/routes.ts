import { createDisconnectSignal } from '../http/disconnectSignal.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { toEducatorAuthor, toMuseumAuthor } from './author.js';
import { createAuthoringOperations } from './authoringOperations.js';
import { previewTourRoute } from './routePreview.js';
import {
  curatedPublishInputSchema,
  curatedTourInputSchema,
  ownTourInputSchema,
  publishInputSchema,
  routePreviewInputSchema,
  routePreviewSchema,
} from './schemas.js';

const previewRoute = defineOperation({
  operationId: 'previewTourRoute',
  summary: 'Compute the route, distance and duration of a tour without saving it',
  method: 'post',
  path: '/tours/route-preview',
  access: 'signed-in',
  body: routePreviewInputSchema,
  response: routePreviewSchema,
  handle: ({ body, user, response }, context) => {
    const topicId = user.roles.includes('editor') ? body.topicId : null;
    return previewTourRoute(context, { ...body, topicId }, createDisconnectSignal(response));
  },
});

export const tourAuthoringOperations: Operation[] = [
  previewRoute,
  ...createAuthoringOperations({
    resourceName: 'OwnTour',
    resourceLabel: 'own tour',
    access: 'signed-in',
    readPath: '/me/tours',
    writePath: '/tours',
    inputSchema: ownTourInputSchema,
    publishInputSchema,
    toAuthor: toEducatorAuthor,
  }),
  ...createAuthoringOperations({
    resourceName: 'CuratedTour',
    resourceLabel: 'curated tour',
    access: 'editor',
    readPath: '/admin/tours',
    writePath: '/admin/tours',
    inputSchema: curatedTourInputSchema,
    publishInputSchema: curatedPublishInputSchema,
    toAuthor: toMuseumAuthor,
  }),
];

import { defineOperation, type Operation } from '../http/operation.js';
import { toEducatorAuthor } from './author.js';
import { createAuthoringOperations } from './authoringOperations.js';
import { previewTourRoute } from './routePreview.js';
import {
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
  handle: ({ body }, context) => previewTourRoute(context, body.placeIds),
});

export const ownTourOperations: Operation[] = [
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
];

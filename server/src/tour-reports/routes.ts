import { z } from 'zod';

import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { listReportedTours } from './queries.js';
import { reportedTourSchema, reportInputSchema, takedownInputSchema } from './schemas.js';
import { dismissReports, revertTakedown, reportTour, takeDownTour } from './service.js';

export const tourReportOperations = [
  defineOperation({
    operationId: 'reportTour',
    summary: "Report an educator's published tour to the editors, anonymously",
    method: 'post',
    path: '/tours/{id}/reports',
    access: 'public',
    params: idParamsSchema,
    body: reportInputSchema,
    handle: ({ params, body, request }, { pool }) =>
      reportTour(pool, params.id, body, getClientAddress(request)),
  }),
  defineOperation({
    operationId: 'listReportedTours',
    summary: 'List the tours with open reports, and then the tours that were taken down',
    method: 'get',
    path: '/admin/reports',
    access: 'editor',
    response: z.array(reportedTourSchema),
    handle: (_input, { pool }) => listReportedTours(pool),
  }),
  defineOperation({
    operationId: 'dismissTourReports',
    summary: "Dismiss a tour's open reports",
    method: 'delete',
    path: '/admin/tours/{id}/reports',
    access: 'editor',
    params: idParamsSchema,
    handle: ({ params, user }, { pool }) =>
      dismissReports(pool, { actorId: user.id, tourId: params.id }),
  }),
  defineOperation({
    operationId: 'takeDownTour',
    summary: "Take an educator's tour down, and optionally ban its owner from publishing",
    method: 'put',
    path: '/admin/tours/{id}/takedown',
    access: 'editor',
    params: idParamsSchema,
    body: takedownInputSchema,
    handle: ({ params, body, user }, context) =>
      takeDownTour(context, { actorId: user.id, tourId: params.id }, body),
  }),
  defineOperation({
    operationId: 'revertTourTakedown',
    summary: 'Allow the owner to publish a tour that was taken down',
    method: 'delete',
    path: '/admin/tours/{id}/takedown',
    access: 'editor',
    params: idParamsSchema,
    handle: ({ params, user }, { pool }) =>
      revertTakedown(pool, { actorId: user.id, tourId: params.id }),
  }),
];

import type { Request, Response } from 'express';
import { z } from 'zod';

import type { AppContext } from '../context.js';
import { getClientAddress } from '../http/clientAddress.js';
import { createDisconnectSignal } from '../http/disconnectSignal.js';
import type { Language } from '../http/language.js';
import { defineOperation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { getPublishedPlace } from '../places/queries.js';
import type { Tour } from '../tours/schemas.js';
import {
  createFailurePage,
  HTML_CONTENT_TYPE,
  pageQuerySchema,
  parseFormBody,
  sendPage,
  type Page,
} from './page.js';
import { getPlacePath, loadPlacePage } from './placePage.js';
import { renderQrCode } from './qrCode.js';
import { createReportFormPage, reportFormSchema, submitReportForm } from './reportPage.js';
import { createTourPage, createWorksheetPage, getReferencedTour } from './tourPage.js';
import { loadWalkPage } from './walkPage.js';

const SVG_CONTENT_TYPE = 'image/svg+xml';

const PUBLIC_PAGE = {
  method: 'get',
  access: 'public',
  query: pageQuerySchema,
  responseContentType: HTML_CONTENT_TYPE,
} as const;

const tourParamsSchema = z.object({
  code: z.string().describe("An educator's tour code, or the ID of a curated tour."),
});

interface TourPageInput {
  params: z.infer<typeof tourParamsSchema>;
  query: z.infer<typeof pageQuerySchema>;
  language: Language;
  request: Request;
  response: Response;
}

async function sendTourPage(
  { params, query, request, response, ...input }: TourPageInput,
  context: AppContext,
  createPage: (tour: Tour, language: Language) => Page | Promise<Page>,
): Promise<void> {
  const language = query.language ?? input.language;
  const page = await getReferencedTour(context, params.code, getClientAddress(request))
    .then((tour) => createPage(tour, language))
    .catch((error) => createFailurePage(error, language, 'tour'));
  sendPage(response, context.config, page);
}

export const contentPageOperations = [
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'getPlacePage',
    summary: 'The page of a published place',
    path: '/p/{id}',
    params: z.object({ id: z.string() }),
    async handle({ params, query, response, ...input }, context) {
      const language = query.language ?? input.language;
      const page = await loadPlacePage(context, params.id, language).catch((error) =>
        createFailurePage(error, language, 'place'),
      );
      sendPage(response, context.config, page);
    },
  }),
  defineOperation({
    operationId: 'getPlaceQrCode',
    summary: "The QR code of a published place's page, as SVG",
    method: 'get',
    path: '/admin/places/{id}/qr-code',
    access: 'editor',
    params: idParamsSchema,
    responseContentType: SVG_CONTENT_TYPE,
    async handle({ params, language, response }, context) {
      const { id } = await getPublishedPlace(context.pool, params.id, language);
      const qrCode = await renderQrCode(context.config.publicUrl + getPlacePath(id));
      response.type(SVG_CONTENT_TYPE).send(qrCode.source);
    },
  }),
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'getTourCodePage',
    summary: "The page behind a tour's link or QR code, with its stops and a link to the app",
    path: '/t/{code}',
    params: tourParamsSchema,
    handle: (input, context) =>
      sendTourPage(input, context, (tour, language) => createTourPage(context, tour, language)),
  }),
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'getWorksheetPage',
    summary: "A tour's worksheet, under a path that does not open the app",
    path: '/worksheets/{code}',
    params: tourParamsSchema,
    handle: (input, context) =>
      sendTourPage(input, context, (tour, language) =>
        createWorksheetPage(context, tour, language),
      ),
  }),
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'getReportPage',
    summary: "The form with which an educator's tour is reported without the app",
    path: '/reports/{code}',
    params: tourParamsSchema,
    handle: (input, context) => sendTourPage(input, context, createReportFormPage),
  }),
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'submitReportPage',
    summary: "Report an educator's tour from its form",
    method: 'post',
    path: '/reports/{code}',
    params: tourParamsSchema,
    body: reportFormSchema,
    bodyContentType: 'application/x-www-form-urlencoded',
    readBody: (request, response) => parseFormBody(request, response),
    handle(input, context) {
      const submission = { form: input.body, clientAddress: getClientAddress(input.request) };
      return sendTourPage(input, context, (tour, language) =>
        submitReportForm(context, tour, submission, language),
      );
    },
  }),
  defineOperation({
    ...PUBLIC_PAGE,
    operationId: 'getWalkPage',
    summary: 'The page of a shared walk. Nothing is stored',
    path: '/w',
    query: pageQuerySchema.extend({
      places: z.string().default('').describe('Place IDs in walking order, separated by commas.'),
    }),
    async handle({ query: { places, ...query }, response, ...input }, context) {
      const language = query.language ?? input.language;
      const signal = createDisconnectSignal(response);
      const page = await loadWalkPage(context, places, language, signal).catch((error) =>
        createFailurePage(error, language, 'walk'),
      );
      sendPage(response, context.config, { ...page, query: { places } });
    },
  }),
];

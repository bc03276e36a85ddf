import { promisify } from 'node:util';

import express from 'express';
import { z } from 'zod';

import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { LIMITS } from '../limits.js';
import { createEmailFormPage } from './deletionForms.js';
import { deletionFormSchema, submitDeletionForm } from './deletionPage.js';
import { HTML_CONTENT_TYPE, pageQuerySchema, sendPage } from './page.js';
import { loadTourCodePage } from './tourCodePage.js';

const parseFormBody = promisify(express.urlencoded({ limit: LIMITS.jsonBodyMaxBytes }));

const getTourCodePage = defineOperation({
  operationId: 'getTourCodePage',
  summary: "The page behind a tour's QR code. It shows the code and links to the app",
  method: 'get',
  path: '/t/{code}',
  access: 'public',
  params: z.object({ code: z.string() }),
  query: pageQuerySchema,
  responseContentType: HTML_CONTENT_TYPE,
  async handle({ params, query, language, request, response }, context) {
    const page = await loadTourCodePage(
      context,
      params.code,
      getClientAddress(request),
      query.language ?? language,
    );
    sendPage(response, context.config, page);
  },
});

const getDeletionPage = defineOperation({
  operationId: 'getDeletionPage',
  summary: 'The page on which an account is deleted without the app',
  method: 'get',
  path: '/delete-account',
  access: 'public',
  query: pageQuerySchema,
  responseContentType: HTML_CONTENT_TYPE,
  handle: ({ query, language, response }, { config }) =>
    sendPage(response, config, createEmailFormPage(query.language ?? language)),
});

const submitDeletionPage = defineOperation({
  operationId: 'submitDeletionPage',
  summary: 'Mail a deletion code, or delete the account when the form holds that code',
  method: 'post',
  path: '/delete-account',
  access: 'public',
  query: pageQuerySchema,
  body: deletionFormSchema,
  bodyContentType: 'application/x-www-form-urlencoded',
  responseContentType: HTML_CONTENT_TYPE,
  readBody: (request, response) => parseFormBody(request, response),
  async handle({ body, query, language, request, response }, context) {
    const page = await submitDeletionForm(
      context,
      body,
      getClientAddress(request),
      query.language ?? language,
    );
    sendPage(response, context.config, page);
  },
});

export const webPageOperations = [getTourCodePage, getDeletionPage, submitDeletionPage];

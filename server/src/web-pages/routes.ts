import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { appAssociationOperations } from './appAssociations.js';
import { contentPageOperations } from './contentRoutes.js';
import { createEmailFormPage } from './deletionForms.js';
import { deletionFormSchema, submitDeletionForm } from './deletionPage.js';
import { getFontFile } from './fonts.js';
import { HTML_CONTENT_TYPE, pageQuerySchema, parseFormBody, sendPage } from './page.js';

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

export const webPageOperations = [
  ...contentPageOperations,
  ...appAssociationOperations,
  getFontFile,
  getDeletionPage,
  submitDeletionPage,
];

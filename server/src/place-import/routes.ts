import { readFile } from 'node:fs/promises';

import type { Request, Response } from 'express';
import { z } from 'zod';

import type { AppContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { binarySchema } from '../http/openApi.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { receiveUpload } from '../http/upload.js';
import { LIMITS } from '../limits.js';
import { createTooLargeError } from './errors.js';
import { exportPlaces } from './exportPlaces.js';
import { importPlaces } from './importPlaces.js';
import { truncateReport } from './report.js';
import { importDefaultsSchema, placeImportReportSchema } from './schemas.js';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const MAX_REPORT_LIST_LENGTH = 2000;

async function readImportForm(
  request: Request,
  response: Response,
  { config }: AppContext,
): Promise<void> {
  const options = { storageDirectory: config.storageDirectory, maxBytes: LIMITS.importMaxBytes };
  await receiveUpload(request, response, options).catch((error: unknown) => {
    const isTooLarge = error instanceof ApiError && error.code === 'payload_too_large';
    throw isTooLarge ? createTooLargeError('file_too_large') : error;
  });
}

const flagSchema = z.enum(['true', 'false']);

const importFormSchema = z
  .object({
    file: binarySchema.describe('A CSV or XLSX file.'),
    dryRun: flagSchema.optional().describe('Nothing is saved unless this is "false".'),
    overwrite: flagSchema.optional().describe('Also updates places that an editor has changed.'),
    ...importDefaultsSchema.shape,
  })
  .meta({ id: 'PlaceImportForm' });

const createPlaceImport = defineOperation({
  operationId: 'importPlaces',
  summary: `Import places from a spreadsheet. Each list in the report has up to ${MAX_REPORT_LIST_LENGTH} entries.`,
  method: 'post',
  path: '/admin/place-imports',
  access: 'editor',
  bodyContentType: 'multipart/form-data',
  readBody: readImportForm,
  body: importFormSchema,
  response: placeImportReportSchema,
  async handle({ body: { file, dryRun, overwrite, ...defaults }, user }, context) {
    const report = await importPlaces(context, await readFile(file), {
      dryRun: dryRun !== 'false',
      overwrite: overwrite === 'true',
      defaults,
      actorId: user.id,
    });
    return truncateReport(report, MAX_REPORT_LIST_LENGTH);
  },
});

const getPlaceExport = defineOperation({
  operationId: 'exportPlaces',
  summary: 'Download the published and archived places as a workbook that can be imported again',
  method: 'get',
  path: '/admin/place-export',
  access: 'editor',
  responseContentType: XLSX_CONTENT_TYPE,
  async handle({ response }, { pool }) {
    const workbook = await exportPlaces(pool);
    response.attachment('stadtspur-places.xlsx').send(workbook);
  },
});

export const placeImportOperations: Operation[] = [createPlaceImport, getPlaceExport];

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
import { columnMappingSchema, readOptionsSchema } from './fileSchemas.js';
import { importPlaces } from './importPlaces.js';
import {
  duplicateChoicesSchema,
  importDefaultsSchema,
  placeImportReportSchema,
} from './schemas.js';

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

function createJsonFieldSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('expected JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

const importFormSchema = z
  .object({
    file: binarySchema.describe('A CSV, XLSX, GeoJSON or KML file.'),
    dryRun: flagSchema.optional().describe('Nothing is saved unless this is "false".'),
    overwrite: flagSchema.optional().describe('Also updates places that an editor has changed.'),
    ...importDefaultsSchema.shape,
    ...readOptionsSchema.shape,
    columns: createJsonFieldSchema(columnMappingSchema)
      .optional()
      .describe('JSON: a field or "ignore" by header or column ID, such as {"#3":"title_de"}.'),
    duplicates: createJsonFieldSchema(duplicateChoicesSchema)
      .optional()
      .describe('JSON: the choice for likely duplicates, such as {"all":"create","12":"update"}.'),
  })
  .meta({ id: 'PlaceImportForm' });

const createPlaceImport = defineOperation({
  operationId: 'importPlaces',
  summary: `Import places from a file. Each list in the report has up to ${MAX_REPORT_LIST_LENGTH} entries.`,
  method: 'post',
  path: '/admin/place-imports',
  access: 'editor',
  bodyContentType: 'multipart/form-data',
  readBody: readImportForm,
  body: importFormSchema,
  response: placeImportReportSchema,
  async handle({ body, user }, context) {
    const { file, dryRun, overwrite, encoding, language, columns, duplicates, ...defaults } = body;
    return importPlaces(context, await readFile(file), {
      dryRun: dryRun !== 'false',
      overwrite: overwrite === 'true',
      defaults,
      encoding,
      language,
      columns,
      duplicates,
      actorId: user.id,
      maxListLength: MAX_REPORT_LIST_LENGTH,
    });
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

// How a file is read.
import { z } from 'zod';

import { languageSchema } from '../http/language.js';
import { COLUMN_FIELDS } from './columnFields.js';

export const textEncodingSchema = z
  .enum(['utf-8', 'utf-16', 'windows-1252', 'macintosh', 'cp850'])
  .meta({ id: 'PlaceImportEncoding' });

export type TextEncoding = z.infer<typeof textEncodingSchema>;

const columnFieldSchema = z.enum(COLUMN_FIELDS).meta({ id: 'PlaceImportField' });

export const columnMappingSchema = z.record(z.string(), z.enum([...COLUMN_FIELDS, 'ignore']));

export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const readOptionsSchema = z.object({
  encoding: textEncodingSchema.optional().describe('Of a text file. Detected by default.'),
  language: languageSchema
    .optional()
    .describe('Of the texts, if no header states one. German by default.'),
  columns: columnMappingSchema.optional(),
});

export type ReadOptions = z.infer<typeof readOptionsSchema>;

export const fileSourceSchema = z.object({
  format: z.enum(['csv', 'xlsx', 'geojson', 'kml']),
  rowUnit: z.enum(['row', 'feature', 'sheet']).describe('What a row number counts.'),
  encoding: textEncodingSchema.nullable().describe('Of a CSV file.'),
  encodingSample: z
    .string()
    .nullable()
    .describe('A word with a special character, as it was read.'),
});

export type FileSource = z.infer<typeof fileSourceSchema>;

export const fileColumnSchema = z
  .object({
    id: z.string().describe('"#3" for the third column.'),
    header: z.string(),
    field: columnFieldSchema.nullable(),
    samples: z.array(z.string()),
  })
  .meta({ id: 'PlaceImportFileColumn' });

export type FileColumn = z.infer<typeof fileColumnSchema>;

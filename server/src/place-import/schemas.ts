import { z } from 'zod';

import { yearSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { COLUMN_KEYS } from './columns.js';

const columnKeySchema = z.enum(COLUMN_KEYS).meta({ id: 'PlaceImportColumnKey' });

const nameSchema = z.string().trim().min(1).max(LIMITS.titleMaxLength);
const yearTextSchema = z
  .string()
  .regex(/^-?\d{3,4}$/, 'expected a year such as 1848')
  .transform(Number)
  .pipe(yearSchema);

/** Values for the rows that have none of their own, as form fields or command options. */
export const importDefaultsSchema = z.object({
  topic: nameSchema.optional().describe('An ID, key or name.'),
  category: nameSchema.optional().describe('A key or name.'),
  periodStart: yearTextSchema.optional(),
  periodEnd: yearTextSchema.optional(),
});

export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

const missingColumnSchema = z.object({
  key: columnKeySchema,
  acceptedHeaders: z.array(z.string()),
});

export const importFileErrorSchema = z
  .object({
    code: z
      .enum([
        'file_too_large',
        'content_too_large',
        'too_many_rows',
        'file_unsupported',
        'file_damaged',
        'file_empty',
        'quote_unclosed',
        'header_not_found',
        'multiple_sheets',
        'columns_duplicate',
        'columns_missing',
      ])
      .meta({ id: 'PlaceImportFileErrorCode' }),
    message: z.string(),
    max: z.int().optional().describe('The exceeded limit, in MB or rows.'),
    row: z.int().optional(),
    sheets: z.array(z.string()).optional(),
    headers: z.array(z.string()).optional().describe('The duplicate or unrecognized headers.'),
    missingColumns: z.array(missingColumnSchema).optional(),
  })
  .meta({ id: 'PlaceImportFileError' });

export type ImportFileErrorDetails = z.infer<typeof importFileErrorSchema>;

export const importErrorDetailsSchema = z.object({ importRefusal: importFileErrorSchema });

const rowProblemSchema = z
  .object({
    row: z.int().describe('1-based, as a spreadsheet program numbers it.'),
    column: z
      .string()
      .nullable()
      .describe("The file's header; the column key if the file lacks it."),
    code: z
      .enum([
        'value_missing',
        'text_length',
        'text_unreadable',
        'url_invalid',
        'id_invalid',
        'revision_invalid',
        'topic_unknown',
        'category_unknown',
        'name_ambiguous',
        'year_invalid',
        'period_reversed',
        'kind_unknown',
        'date_invalid',
        'death_before_birth',
        'person_values_ignored',
        'coordinate_invalid',
        'coordinates_swapped',
        'outside_covered_area',
        'values_conflict',
        'position_missing',
        'address_not_found',
        'address_ambiguous',
        'surplus_cell',
        'duplicate_row',
        'external_id_taken',
        'match_ambiguous',
        'edited_since_import',
        'edited_since_export',
        'remark_ignored',
      ])
      .meta({ id: 'PlaceImportProblemCode' }),
    outcome: z.enum(['refused', 'skipped', 'accepted']).describe('What this means for the row.'),
    value: z.string().nullable(),
    message: z.string(),
    min: z.int().optional(),
    max: z.int().optional(),
    acceptedValues: z.array(z.string()).optional(),
    otherRow: z.int().optional(),
    placeId: z.uuid().optional(),
  })
  .meta({ id: 'PlaceImportProblem' });

export type RowProblem = z.infer<typeof rowProblemSchema>;

export const placeImportReportSchema = z
  .object({
    dryRun: z.boolean(),
    counts: z.object({
      created: z.int(),
      updated: z.int(),
      unchanged: z.int(),
      skipped: z.int(),
      refused: z.int(),
    }),
    columns: z.array(z.object({ header: z.string(), key: columnKeySchema })),
    ignoredColumns: z
      .array(z.string())
      .describe('"#3" stands for the third column, without a header.'),
    ignoredSheets: z.array(z.string()),
    problemCount: z.int().describe('Exceeds the length of `problems` when that list is truncated.'),
    problems: z.array(rowProblemSchema),
    geocodedCount: z.int(),
    changes: z.array(
      z.object({
        row: z.int(),
        action: z.enum(['created', 'updated']),
        title: z.string(),
        changedColumns: z.array(columnKeySchema).describe('Empty for a created place.'),
      }),
    ),
    geocodedRows: z.array(
      z.object({ row: z.int(), address: z.string(), lat: z.number(), lon: z.number() }),
    ),
  })
  .meta({ id: 'PlaceImportReport' });

export type PlaceImportReport = z.infer<typeof placeImportReportSchema>;

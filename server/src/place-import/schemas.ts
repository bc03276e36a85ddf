import { z } from 'zod';

import { importCountsSchema } from '../changes/schemas.js';
import { languageSchema } from '../http/language.js';
import { yearSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';
import { COLUMN_KEYS } from './columns.js';
import { fileColumnSchema, fileSourceSchema } from './fileSchemas.js';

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

const duplicateChoiceSchema = z.enum(['update', 'create']);

/** By row number, or for "all" other rows. A likely duplicate without a choice is skipped. */
export const duplicateChoicesSchema = z.record(
  z.string().regex(/^(all|\d+)$/),
  duplicateChoiceSchema,
);

export type DuplicateChoices = z.infer<typeof duplicateChoicesSchema>;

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
        'column_unknown',
        'projection_unsupported',
      ])
      .meta({ id: 'PlaceImportFileErrorCode' }),
    message: z.string(),
    max: z.int().optional().describe('The exceeded limit, in MB or rows.'),
    row: z.int().optional(),
    name: z.string().optional().describe('Of the format, coordinate system or column.'),
    fileColumns: z.array(fileColumnSchema).optional(),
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
        'period_ambiguous',
        'date_ambiguous',
        'coordinate_projected',
        'position_centered',
        'identifier_repeated',
        'characters_lost',
      ])
      .meta({ id: 'PlaceImportProblemCode' }),
    outcome: z.enum(['refused', 'skipped', 'accepted']).describe('What this means for the row.'),
    value: z.string().nullable(),
    message: z.string(),
    min: z.int().optional(),
    max: z.int().optional(),
    acceptedValues: z.array(z.string()).optional(),
    example: z.string().optional().describe('A valid value.'),
    otherRow: z.int().optional(),
    placeId: z.uuid().optional(),
  })
  .meta({ id: 'PlaceImportProblem' });

export type RowProblem = z.infer<typeof rowProblemSchema>;

const valueChangeSchema = z
  .object({
    column: columnKeySchema,
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
  })
  .describe('A long text is cut to the passage where the two values begin to differ.');

export type ValueChange = z.infer<typeof valueChangeSchema>;

const likelyDuplicateSchema = z.object({
  row: z.int(),
  title: z.string(),
  placeId: z.uuid(),
  storedTitle: z.string(),
  distanceM: z.number(),
  choice: duplicateChoiceSchema.nullable().describe('Without one, the row is skipped.'),
});

export type LikelyDuplicate = z.infer<typeof likelyDuplicateSchema>;

export const placeImportReportSchema = z
  .object({
    dryRun: z.boolean(),
    counts: importCountsSchema,
    source: fileSourceSchema,
    languages: z.array(languageSchema).describe('The languages in which the texts are stored.'),
    isLanguageSelectable: z.boolean().describe('False if the headers state the languages.'),
    fileColumns: z.array(fileColumnSchema),
    duplicateCount: z.int(),
    duplicates: z.array(likelyDuplicateSchema),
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
        values: z.array(valueChangeSchema),
      }),
    ),
    geocodedRows: z.array(
      z.object({ row: z.int(), address: z.string(), lat: z.number(), lon: z.number() }),
    ),
  })
  .meta({ id: 'PlaceImportReport' });

export type PlaceImportReport = z.infer<typeof placeImportReportSchema>;

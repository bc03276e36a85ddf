import { readFile, stat } from 'node:fs/promises';

import { Command, InvalidArgumentError, Option } from 'commander';

import { OperatorError, resolveUserPath } from '../config.js';
import { languageSchema } from '../http/language.js';
import { parseInput } from '../http/validation.js';
import { LIMITS } from '../limits.js';
import { COLUMN_FIELDS, findColumnField } from '../place-import/columnFields.js';
import { createTooLargeError } from '../place-import/errors.js';
import {
  readOptionsSchema,
  textEncodingSchema,
  type ColumnMapping,
} from '../place-import/fileSchemas.js';
import { formatReport } from '../place-import/formatReport.js';
import { importPlaces } from '../place-import/importPlaces.js';
import { countRowsToResolve } from '../place-import/report.js';
import {
  duplicateChoicesSchema,
  importDefaultsSchema,
  type DuplicateChoices,
} from '../place-import/schemas.js';
import { runWithContext } from './runCommand.js';

const OMITTED_ROWS_EXIT_CODE = 2;

interface CommandOptions {
  dryRun?: boolean;
  overwrite?: boolean;
  column?: ColumnMapping;
  duplicate?: DuplicateChoices;
}

async function readImportFile(filePath: string): Promise<Buffer> {
  const fileStatus = await stat(filePath).catch(() => null);
  if (!fileStatus?.isFile()) throw new OperatorError(`FILE ${filePath} is not a file`);
  if (fileStatus.size > LIMITS.importMaxBytes) throw createTooLargeError('file_too_large');
  return readFile(filePath);
}

function collectColumn(assignment: string, mapping: ColumnMapping = {}): ColumnMapping {
  const [, header, name = ''] = /^(.+)=([^=]+)$/s.exec(assignment) ?? [];
  const field = name === 'ignore' ? name : findColumnField(name);
  if (!header || !field) {
    throw new InvalidArgumentError(
      `Expected HEADER=FIELD, with ignore or one of ${COLUMN_FIELDS.join(', ')}.`,
    );
  }
  return { ...mapping, [header]: field };
}

function collectDuplicate(assignment: string, choices: DuplicateChoices = {}): DuplicateChoices {
  const [row = '', choice] = assignment.split('=');
  const result = duplicateChoicesSchema.safeParse({ ...choices, [row]: choice });
  if (!result.success)
    throw new InvalidArgumentError('Expected 12=update, 12=create or all=create.');
  return result.data;
}

export const importPlacesCommand = new Command('import-places')
  .description('import places from a CSV, XLSX, GeoJSON or KML file')
  .argument('<file>')
  .option('--dry-run', 'report what would change, and save nothing')
  .option('--overwrite', 'also update places that an editor has changed')
  .option('--topic <topic>', 'key or name, for rows without a topic')
  .option('--category <category>', 'key or name, for rows without a category')
  .option('--period-start <year>', 'for rows without a period')
  .option('--period-end <year>', 'for rows without a period')
  .option('--column <header=field>', 'assign a column to a field, or to ignore', collectColumn)
  .option('--duplicate <row=choice>', 'update or create, for a row or for all', collectDuplicate)
  .addOption(new Option('--language <language>', 'of the texts').choices(languageSchema.options))
  .addOption(
    new Option('--encoding <encoding>', 'of a CSV file').choices(textEncodingSchema.options),
  )
  .action(async (filePath: string, options: CommandOptions) => {
    const importOptions = {
      dryRun: options.dryRun,
      overwrite: options.overwrite,
      duplicates: options.duplicate,
      defaults: parseInput(importDefaultsSchema, options, 'options'),
      ...parseInput(readOptionsSchema, { ...options, columns: options.column }, 'options'),
    };
    const file = await readImportFile(resolveUserPath(filePath));
    await runWithContext(async (context) => {
      const report = await importPlaces(context, file, importOptions);
      console.log(formatReport(report));
      if (countRowsToResolve(report) > 0) process.exitCode = OMITTED_ROWS_EXIT_CODE;
    });
  });

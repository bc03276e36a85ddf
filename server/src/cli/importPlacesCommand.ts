import { readFile, stat } from 'node:fs/promises';

import { Command } from 'commander';

import { OperatorError, resolveUserPath } from '../config.js';
import { parseInput } from '../http/validation.js';
import { LIMITS } from '../limits.js';
import { createTooLargeError } from '../place-import/errors.js';
import { formatReport } from '../place-import/formatReport.js';
import { importPlaces } from '../place-import/importPlaces.js';
import { importDefaultsSchema } from '../place-import/schemas.js';
import { runWithContext } from './runCommand.js';

const REFUSED_ROWS_EXIT_CODE = 2;

async function readImportFile(filePath: string): Promise<Buffer> {
  const fileStatus = await stat(filePath).catch(() => null);
  if (!fileStatus?.isFile()) throw new OperatorError(`FILE ${filePath} is not a file`);
  if (fileStatus.size > LIMITS.importMaxBytes) throw createTooLargeError('file_too_large');
  return readFile(filePath);
}

export const importPlacesCommand = new Command('import-places')
  .description('import places from a CSV or XLSX file')
  .argument('<file>')
  .option('--dry-run', 'report what would change, and save nothing')
  .option('--overwrite', 'also update places that an editor has changed')
  .option('--topic <topic>', 'key or name, for rows without a topic')
  .option('--category <category>', 'key or name, for rows without a category')
  .option('--period-start <year>', 'for rows without a period')
  .option('--period-end <year>', 'for rows without a period')
  .action(async (filePath: string, options: { dryRun?: boolean; overwrite?: boolean }) => {
    const { dryRun, overwrite } = options;
    const defaults = parseInput(importDefaultsSchema, options, 'options');
    const file = await readImportFile(resolveUserPath(filePath));
    await runWithContext(async (context) => {
      const report = await importPlaces(context, file, { dryRun, overwrite, defaults });
      console.log(formatReport(report));
      if (report.counts.refused > 0) process.exitCode = REFUSED_ROWS_EXIT_CODE;
    });
  });

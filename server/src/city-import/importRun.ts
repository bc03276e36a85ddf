import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from '../config.js';
import type { ServiceContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { parseJsonFile } from '../storage/parseJsonFile.js';

/** One run of `import-city`. */
export interface ImportRun {
  context: ServiceContext;
  directory: string;
  /** Also replace what an editor has changed since the last import. */
  overwrite: boolean;
  log: (line: string) => void;
  errorCount: number;
}

export type ImportOutcome = 'imported' | 'unchanged' | 'skipped';

/** The bookkeeping columns of an imported topic or tour. */
export interface ImportState {
  id: string;
  importHash: string | null;
  isEdited: boolean;
}

export const IMPORT_STATE_COLUMNS = `
  id, import_hash AS "importHash", revision IS DISTINCT FROM imported_revision AS "isEdited"`;

export function calculateImportHash(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}

/** Returns why an entry must not be written, or null if it should be. */
export function findSkipOutcome(
  run: ImportRun,
  stored: ImportState | null,
  importHash: string,
): ImportOutcome | null {
  if (stored?.isEdited) return run.overwrite ? null : 'skipped';
  return stored?.importHash === importHash ? 'unchanged' : null;
}

/** Imports each labelled entry on its own, so that a refused one does not abort the others. */
export async function importEntries<Entry>(
  run: ImportRun,
  fileName: string,
  entries: Iterable<[label: string, entry: Entry]>,
  importEntry: (entry: Entry) => Promise<ImportOutcome>,
): Promise<void> {
  const counts = { imported: 0, unchanged: 0, skipped: 0, refused: 0 };
  for (const [label, entry] of entries) {
    try {
      const outcome = await importEntry(entry);
      counts[outcome] += 1;
      if (outcome === 'skipped') {
        run.log(
          `${fileName}, ${label}: skipped, because an editor has changed it (--overwrite replaces it)`,
        );
      }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      counts.refused += 1;
      run.log(`${fileName}, ${label}: refused: ${error.message}`);
    }
  }
  run.errorCount += counts.refused;
  const totals = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  run.log(`${fileName}: ${totals.join(', ')}`);
}

/** Parses a file of the directory. A file that cannot be parsed ends the import. */
export async function parseImportFile<Content>(
  run: ImportRun,
  fileName: string,
  parse: (bytes: Buffer) => Content,
): Promise<Content> {
  try {
    return parse(await readFile(path.join(run.directory, fileName)));
  } catch (error) {
    throw new OperatorError(`${fileName} cannot be read: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Parses a JSON array whose entries have unique keys, and pairs each entry with its key. */
export function parseKeyedEntries(bytes: Buffer): [string, unknown][] {
  const content = parseJsonFile(bytes);
  const entries = parseInput(z.array(z.looseObject({ key: z.string() })), content, 'content');
  const keys = entries.map((entry) => entry.key);
  const duplicateKey = keys.find((key, index) => keys.indexOf(key) !== index);
  if (duplicateKey) throw new Error(`the key ${duplicateKey} occurs twice`);
  return entries.map((entry) => [entry.key, entry]);
}

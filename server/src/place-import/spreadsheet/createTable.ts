import { createTooLargeError } from '../errors.js';
import type { Cell } from './types.js';

// 60 columns at the row limit.
export const MAX_CELL_COUNT = 3_000_000;

/** Returns one row per record, and one column per name that any record has. */
export function createTable(records: Map<string, Cell>[]): { headers: string[]; rows: Cell[][] } {
  const headers = [...new Set(records.flatMap((record) => [...record.keys()]))];
  if (headers.length * records.length > MAX_CELL_COUNT) {
    throw createTooLargeError('content_too_large');
  }
  const rows = records.map((record) => headers.map((header) => record.get(header) ?? ''));
  return { headers, rows };
}

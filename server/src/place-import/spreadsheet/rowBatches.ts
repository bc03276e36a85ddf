import type { PlaceTable, TableRow } from './types.js';

// Decoding one batch occupies the event loop only briefly, so the API answers during an import.
export const BATCH_ROW_COUNT = 1000;

/** A table whose rows stay JSON until they are needed, which keeps a large file out of the heap. */
export interface BatchedPlaceTable extends Omit<PlaceTable, 'rows'> {
  rowBatches: Buffer[];
}

export function encodeRowBatches({ rows, ...table }: PlaceTable): BatchedPlaceTable {
  const rowBatches = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    rowBatches.push(
      Buffer.from(JSON.stringify(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT))),
    );
  }
  return { ...table, rowBatches };
}

export function decodeRowBatch(rowBatch: Buffer): TableRow[] {
  return JSON.parse(rowBatch.toString());
}

import { normalizeLabel } from '../text.js';
import type { TableRow } from './types.js';

/** Pairs each row with another one of the same key. */
function listRowPairs(
  rows: TableRow[],
  getKey: (row: TableRow) => string | undefined,
): [TableRow, TableRow][] {
  const rowsByKey = new Map<string, TableRow[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (!key) continue;
    const sameRows = rowsByKey.get(key);
    if (sameRows) sameRows.push(row);
    else rowsByKey.set(key, [row]);
  }
  return [...rowsByKey.values()].flatMap(([first, ...others]) => {
    const [second] = others;
    if (!first || !second) return [];
    return [[first, second], ...others.map((row): [TableRow, TableRow] => [row, first])];
  });
}

/** A row that was copied as a template keeps its identifier, and either may be the original. */
export function markSharedIdentifiers(rows: TableRow[]): void {
  for (const [row, other] of listRowPairs(rows, ({ cells }) => cells.id?.toLowerCase())) {
    row.problems.push({ code: 'identifier_repeated', key: 'id', otherRow: other.rowNumber });
  }
  const getExternalKey = ({ cells }: TableRow) =>
    cells.external_id && `${normalizeLabel(cells.topic ?? '')} ${cells.external_id}`;
  for (const [row, other] of listRowPairs(rows, getExternalKey)) {
    if (JSON.stringify(row.cells) !== JSON.stringify(other.cells)) {
      row.conflictingRowNumber = other.rowNumber;
    }
  }
}

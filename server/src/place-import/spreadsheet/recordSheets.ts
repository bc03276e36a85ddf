// Collection databases export one sheet per object, with labels in column A and values in column B.
import { createTable } from './createTable.js';
import { getCellText, type Cell, type Sheet } from './types.js';

export function isRecordWorkbook(sheets: Sheet[]): boolean {
  const firstLabels = new Set(sheets.map(({ rows }) => getCellText(rows[0]?.[0]).trim()));
  return (
    sheets.length > 1 &&
    firstLabels.size === 1 &&
    sheets.every(({ rows }) => rows.every((cells) => cells.length <= 2))
  );
}

/** An indented label is prefixed by its parents, so that a maker's "Name" is not a title. */
function readRecord({ rows }: Sheet): Map<string, Cell> {
  const record = new Map<string, Cell>();
  let path: { indentWidth: number; label: string }[] = [];
  for (const [labelCell, value = ''] of rows) {
    const label = getCellText(labelCell);
    const indentWidth = label.search(/\S/);
    if (indentWidth === -1) continue;
    path = path.filter((parent) => parent.indentWidth < indentWidth);
    path.push({ indentWidth, label: label.trim() });
    if (getCellText(value).trim() === '') continue;

    const header = path.map((part) => part.label).join(' / ');
    const earlierValue = record.get(header);
    record.set(header, earlierValue ? [earlierValue, value].map(getCellText).join('; ') : value);
  }
  return record;
}

export function combineRecordSheets(sheets: Sheet[]) {
  return createTable(sheets.map(readRecord));
}

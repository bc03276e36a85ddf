import { FIELD_GUESSES, FIRST_NAME_PATTERN, type ColumnField } from '../columnFields.js';
import { findColumnKey } from '../columns.js';
import { ImportFileError } from '../errors.js';
import type { ColumnMapping } from '../fileSchemas.js';
import { normalizeLabel } from '../text.js';
import { GEOMETRY_HEADER } from './readFeatures.js';

/** Null ignores a column; undefined leaves it open to a guess. */
type Assignment = ColumnField | null | undefined;

const POSITION_AND_ID_FIELDS: Assignment[] = ['lat', 'lon', 'coordinates', 'id'];

/** Returns "#3" for the third column, which names it whatever its header is. */
export const formatColumnNumber = (columnIndex: number) => `#${columnIndex + 1}`;

function findDocumentedField(header: string, hasGeometry: boolean): Assignment {
  const field = findColumnKey(header);
  if (!hasGeometry) return field;
  if (header === GEOMETRY_HEADER) return 'coordinates';
  // The geometry is a feature's position, and its "id" is the GIS's own number.
  return POSITION_AND_ID_FIELDS.includes(field) ? null : field;
}

function resolveMapping(headers: string[], mapping: ColumnMapping): Map<number, Assignment> {
  const entries = Object.entries(mapping).map(([name, field]) => {
    const columnIndex = headers.findIndex(
      (header, index) =>
        name === formatColumnNumber(index) ||
        (!name.startsWith('#') && normalizeLabel(header) === normalizeLabel(name)),
    );
    if (columnIndex === -1) {
      throw new ImportFileError({
        code: 'column_unknown',
        message: `The file has no column "${name}". Its columns are: ${headers.filter(Boolean).join(', ')}.`,
        name,
      });
    }
    return [columnIndex, field === 'ignore' ? null : field] as const;
  });
  return new Map(entries);
}

/** Returns the field of each column: from `mapping`, else from a documented header, else a guess. */
export function assignFields(
  headers: string[],
  { mapping = {}, hasGeometry }: { mapping?: ColumnMapping; hasGeometry: boolean },
): (ColumnField | null)[] {
  const mappedFields = resolveMapping(headers, mapping);
  const takenFields = new Set(mappedFields.values());
  const labels = headers.map(normalizeLabel);
  const hasFirstNameHeader = labels.some((label) => FIRST_NAME_PATTERN.test(label));

  const fields = headers.map((header, columnIndex): Assignment => {
    if (mappedFields.has(columnIndex)) return mappedFields.get(columnIndex);
    // Beside "Vorname", "Name" is the surname.
    const isSurname = hasFirstNameHeader && labels[columnIndex] === 'name';
    const field = isSurname ? 'last_name' : findDocumentedField(header, hasGeometry);
    return field && takenFields.has(field) ? null : field;
  });

  const hasAny = (candidates: ColumnField[]) => candidates.some((field) => fields.includes(field));
  for (const { field, pattern, unless = [], requires } of FIELD_GUESSES) {
    if (hasAny([field, ...unless]) || (requires && !hasAny(requires))) continue;
    const columnIndex = labels.findIndex(
      (label, index) => fields[index] === undefined && pattern.test(label),
    );
    if (columnIndex !== -1) fields[columnIndex] = field;
  }
  return fields.map((field) => field ?? null);
}

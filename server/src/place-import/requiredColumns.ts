import { listAcceptedHeaders, type ColumnKey } from './columns.js';
import { ImportFileError } from './errors.js';
import type { ImportDefaults } from './schemas.js';
import type { BatchedPlaceTable } from './spreadsheet/rowBatches.js';

/** Lists the columns without which the file cannot create a place. */
export function listMissingColumns(
  { headers }: BatchedPlaceTable,
  defaults: ImportDefaults,
): ColumnKey[] {
  const hasAny = (...keys: ColumnKey[]) => keys.some((key) => key in headers);
  const hasOtherPosition = hasAny('coordinates', 'address');
  const requirements: [ColumnKey, boolean][] = [
    ['topic', hasAny('topic') || defaults.topic !== undefined],
    ['category', hasAny('category') || defaults.category !== undefined],
    ['title_de', hasAny('title_de', 'title_en')],
    ['period_start', hasAny('period_start', 'period') || defaults.periodStart !== undefined],
    ['lat', hasAny('lat') || (hasOtherPosition && !hasAny('lon'))],
    ['lon', hasAny('lon') || (hasOtherPosition && !hasAny('lat'))],
  ];
  return requirements.flatMap(([key, isMet]) => (isMet ? [] : key));
}

const ALTERNATIVE_COLUMNS: Partial<Record<ColumnKey, string[]>> = {
  period_start: ['period', 'Zeitraum'],
  lat: ['coordinates', 'Koordinaten', 'address', 'Adresse'],
  lon: ['coordinates', 'Koordinaten', 'address', 'Adresse'],
};

export function createMissingColumnsError(
  table: BatchedPlaceTable,
  keys: ColumnKey[],
): ImportFileError {
  const missingColumns = keys.map((key) => ({
    key,
    acceptedHeaders: [...listAcceptedHeaders(key), ...(ALTERNATIVE_COLUMNS[key] ?? [])],
  }));
  const lines = missingColumns.map(
    ({ key, acceptedHeaders }) => `  ${key}: accepted headers are ${acceptedHeaders.join(', ')}`,
  );
  if (keys.some((key) => ['topic', 'category', 'period_start'].includes(key))) {
    lines.push('Topic, category and period can also be given once for the whole file.');
  }
  if (table.ignoredColumns.length > 0) {
    lines.push(
      `Unrecognized columns: ${table.ignoredColumns.join(', ')}`,
      'Assign one with import-places --column HEADER=FIELD.',
    );
  }
  return new ImportFileError({
    code: 'columns_missing',
    message: ['The file lacks required columns.', ...lines].join('\n'),
    missingColumns,
    headers: table.ignoredColumns,
    fileColumns: table.fileColumns,
  });
}

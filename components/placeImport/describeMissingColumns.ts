import type { TFunction } from 'i18next';

import type { ImportFileErrorDetails } from '@/types/admin';

type MissingColumns = NonNullable<ImportFileErrorDetails['missingColumns']>;

const DEFAULTABLE_COLUMN_KEYS = ['topic', 'category', 'period_start'];

/** Returns one paragraph per missing column, and one for latitude and longitude together. */
export function describeMissingColumns(t: TFunction, columns: MissingColumns): string[] {
  const coordinateColumns = columns.filter(({ key }) => key === 'lat' || key === 'lon');
  const lacksPosition = coordinateColumns.length === 2;
  const paragraphs: string[] = columns
    .filter((column) => !lacksPosition || !coordinateColumns.includes(column))
    .map(({ key, acceptedHeaders }) =>
      t('placeImport.fileError.missingColumn', {
        name: t(`placeImport.columns.${key}`),
        headers: acceptedHeaders
          .map((value) => t('placeImport.report.value', { value }))
          .join(', '),
      }),
    );
  if (lacksPosition) paragraphs.push(t('placeImport.fileError.missingPosition'));
  if (columns.some(({ key }) => DEFAULTABLE_COLUMN_KEYS.includes(key))) {
    paragraphs.push(t('placeImport.fileError.defaultsHint'));
  }
  return paragraphs;
}

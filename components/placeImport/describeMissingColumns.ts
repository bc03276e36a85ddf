import type { TFunction } from 'i18next';

import type { ImportFileErrorDetails } from '@/types/admin';

type MissingColumns = NonNullable<ImportFileErrorDetails['missingColumns']>;

const DEFAULTABLE_COLUMN_KEYS = ['topic', 'category', 'period_start'];

/** Names what is missing, with latitude and longitude together as the position. */
export function describeMissingColumns(t: TFunction, columns: MissingColumns): string[] {
  if (columns.length === 0) return [];
  const keys = columns.map(({ key }) => key);
  const lacksPosition = keys.includes('lat') && keys.includes('lon');
  const names: string[] = keys
    .filter((key) => !lacksPosition || (key !== 'lat' && key !== 'lon'))
    .map((key) => t(`placeImport.columns.${key === 'period_start' ? 'period' : key}`));
  if (lacksPosition) names.push(t('placeImport.fileError.position'));

  const lines = names.map((name) => `• ${name}`);
  if (keys.some((key) => DEFAULTABLE_COLUMN_KEYS.includes(key))) {
    lines.push('', t('placeImport.fileError.defaultsHint'));
  }
  return lines;
}

import type { Language } from '../../http/language.js';
import type { ColumnField } from '../columnFields.js';
import { COLUMN_KEYS, type ColumnKey } from '../columns.js';
import type { ColumnSource } from './readRow.js';

const GERMAN_SUFFIX_PATTERN = /\P{L}(de|deutsch|german)\P{L}*$/iu;

const PARTS_BY_KEY: Partial<Record<ColumnKey, ColumnField[]>> = {
  title_de: ['first_name', 'last_name'],
  address: ['street', 'house_number', 'postcode'],
};

/** The language is open if no column is English and no header says "German". */
export function isLanguageSelectable(headers: string[], fields: (ColumnField | null)[]): boolean {
  return fields.every(
    (field, index) =>
      !field?.endsWith('_en') &&
      !(field?.endsWith('_de') && GERMAN_SUFFIX_PATTERN.test(headers[index] ?? '')),
  );
}

function translateKey(key: ColumnKey, language: Language): ColumnKey {
  const translatedKey = key.replace(/_de$/, `_${language}`);
  return COLUMN_KEYS.find((candidate) => candidate === translatedKey) ?? key;
}

/** Lists the import's columns that `fields` provide, with the German ones stored as `language`. */
export function listColumnSources(
  fields: (ColumnField | null)[],
  language: Language,
): ColumnSource[] {
  return COLUMN_KEYS.flatMap((fileKey) => {
    const key = translateKey(fileKey, language);
    const entries = [fileKey, ...(PARTS_BY_KEY[fileKey] ?? [])]
      .filter((field) => fields.includes(field))
      .map((field) => [field === fileKey ? key : field, fields.indexOf(field)]);
    return entries.length > 0 ? { key, columnIndexes: Object.fromEntries(entries) } : [];
  });
}

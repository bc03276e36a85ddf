import iconv from 'iconv-lite';

import type { TextEncoding } from '../fileSchemas.js';
import { normalizeText } from '../text.js';
import type { ImportRow } from './importRow.js';
import { PLACE_VALUE_KEYS, toColumnKey, type PlaceRecord, type RowValues } from './types.js';

const NON_ASCII_PATTERN = /\P{ASCII}/gu;
// Programs write a question mark for a character that they cannot encode; Excel for Mac writes "_".
const PLACEHOLDERS = ['?', '_'];

const countPlaceholders = (text: string) => text.replace(/[^?_]/g, '').length;

/** Lists the forms in which programs save `text` in `encoding`. */
function listSavedForms(text: string, encoding: TextEncoding): string[] {
  const replaceLost = (createPlaceholder: (character: string) => string) =>
    text.replace(NON_ASCII_PATTERN, (character) =>
      iconv.encode(character, encoding).includes('?') ? createPlaceholder(character) : character,
    );
  return PLACEHOLDERS.flatMap((placeholder) => [
    replaceLost(() => placeholder),
    // One for each UTF-16 code unit.
    replaceLost((character) => placeholder.repeat(character.length)),
  ]);
}

/**
 * Keeps a stored text that differs from its cell only by characters that the file's encoding
 * cannot hold. A cell that has also been edited would lose them, and refuses the row.
 */
export function restoreLostCharacters(
  row: ImportRow,
  rowValues: RowValues,
  storedPlace: PlaceRecord,
  encoding: TextEncoding | null,
): void {
  if (!encoding || encoding.startsWith('utf')) return;
  for (const key of PLACE_VALUE_KEYS) {
    const text = rowValues[key];
    const storedValue = storedPlace[key];
    if (typeof text !== 'string' || typeof storedValue !== 'string') continue;
    if (countPlaceholders(text) <= countPlaceholders(storedValue)) continue;

    const storedText = normalizeText(storedValue);
    const savedForms = listSavedForms(storedText, encoding);
    if (savedForms.includes(text)) Object.assign(rowValues, { [key]: storedValue });
    else if (!savedForms.includes(storedText)) row.addProblem('characters_lost', toColumnKey(key));
  }
}

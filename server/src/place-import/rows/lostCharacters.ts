import iconv from 'iconv-lite';

import type { TextEncoding } from '../fileSchemas.js';
import { normalizeText } from '../text.js';
import type { ImportRow } from './importRow.js';
import { PLACE_VALUE_KEYS, toColumnKey, type PlaceRecord, type RowValues } from './types.js';

const isAscii = (character: string) => character <= '\u007F';

// Programs write a question mark for a character that they cannot encode; Excel for Mac writes "_".
const countPlaceholders = (text: string) => text.replace(/[^?_]/g, '').length;

const isUnencodable = (encoding: TextEncoding, character: string) =>
  !isAscii(character) && iconv.encode(character, encoding).includes('?');

/** A lost character becomes a placeholder, or on Windows a similar letter: "Ł" becomes "L". */
function isEncodedForm(text: string, storedText: string, encoding: TextEncoding): boolean {
  // Programs replace either each code point or each UTF-16 code unit.
  return [[...storedText], storedText.split('')].some(
    (characters) =>
      characters.length === text.length &&
      characters.every(
        (character, index) =>
          character === text[index] ||
          (isAscii(text.charAt(index)) && isUnencodable(encoding, character)),
      ),
  );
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
    if (text === storedValue) continue;

    const storedText = normalizeText(storedValue);
    if (isEncodedForm(text, storedText, encoding)) {
      Object.assign(rowValues, { [key]: storedValue });
    } else if (
      countPlaceholders(text) > countPlaceholders(storedText) &&
      [...storedText].some((character) => isUnencodable(encoding, character))
    ) {
      row.addProblem('characters_lost', toColumnKey(key));
    }
  }
}

import { stripVTControlCharacters } from 'node:util';

import { LRUCache } from 'lru-cache';

import { foldText } from '../foldText.js';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\uFEFF]/gu;
// Anything but line feeds, Latin letters, dashes and quotation marks, which need no change.
const UNUSUAL_CHARACTER_PATTERN = /[^\n -~\u00A0-\u017F\u2010-\u2026]/;
const MAX_LABEL_LENGTH = 200;
const MAX_EXCERPT_LENGTH = 130;

/** Returns the form of a text that survives CSV, XLSX and PostgreSQL unchanged. */
export function normalizeText(text: string): string {
  if (!UNUSUAL_CHARACTER_PATTERN.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .trim();
}

// Every row of a file repeats the same few names of topics and categories.
const labelCache = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (label) => foldText(label).replace(/[^\p{L}\p{N}]/gu, ''),
});

/** Returns a lookup key that ignores letter case, punctuation and the spelling of umlauts. */
export function normalizeLabel(label: string): string {
  return labelCache.memo(label.slice(0, MAX_LABEL_LENGTH));
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

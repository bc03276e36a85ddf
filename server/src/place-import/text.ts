import { foldText } from '../foldText.js';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\uFEFF]/gu;
const MAX_EXCERPT_LENGTH = 130;

/** Returns the form of a text that survives CSV, XLSX and PostgreSQL unchanged. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .trim();
}

/** Returns a lookup key that ignores letter case, punctuation and the spelling of umlauts. */
export function normalizeLabel(label: string): string {
  return foldText(label).replace(/[^\p{L}\p{N}]/gu, '');
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

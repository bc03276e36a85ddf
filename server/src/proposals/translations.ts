import type { Language } from '../http/language.js';

type Translations = Record<Language, string | null>;

/** Replaces the text in `language`, and keeps the other language of `keptTexts`. */
export function replaceTranslation(
  keptTexts: Translations | undefined,
  language: Language,
  text: string | null,
): Translations {
  return { de: null, en: null, ...keptTexts, [language]: text };
}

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

/** Returns the text in `language`, or else in the other one. */
export function selectTranslation(texts: Translations, language: Language): string | null {
  return texts[language] ?? texts.de ?? texts.en;
}

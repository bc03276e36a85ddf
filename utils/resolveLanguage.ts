import { LANGUAGES, type Language } from '@/types/language';

const isLanguage = (code: string): code is Language => LANGUAGES.some((known) => known === code);

/** For `system`, the first supported language of the phone; English when it has none. */
export function resolveLanguage(preference: Language | 'system', phoneCodes: string[]): Language {
  return preference === 'system' ? (phoneCodes.find(isLanguage) ?? 'en') : preference;
}

export function getOtherLanguage(language: Language): Language {
  return language === 'de' ? 'en' : 'de';
}

import { useLanguage } from '@/hooks/useLanguage';
import type { Language } from '@/types/language';

/** Returns a function that picks the app's language from an editor's text, or else the other. */
export function useTranslationSelector() {
  const language = useLanguage();
  return (text: Record<Language, string | null>): string =>
    text[language] || text.de || text.en || '';
}

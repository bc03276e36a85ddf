import { createContext, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/types/language';

export const LanguageContext = createContext<Language>('en');

/** Calls useTranslation once: it copies the i18next instance, which is too slow for list rows. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const language = useTranslation().i18n.language === 'de' ? 'de' : 'en';
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

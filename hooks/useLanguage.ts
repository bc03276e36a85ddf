import { useTranslation } from 'react-i18next';

import type { Language } from '@/types/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'de' ? 'de' : 'en';
}

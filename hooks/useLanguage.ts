import { use } from 'react';

import { LanguageContext } from '@/context/LanguageContext';
import type { Language } from '@/types/language';

export function useLanguage(): Language {
  return use(LanguageContext);
}

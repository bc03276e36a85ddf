import { createFormatters, type Formatters } from '@/utils/formatters';

import { useLanguage } from './useLanguage';

// Intl formats are slow to construct on Hermes, so all rows share one set per language.
const FORMATTERS = { de: createFormatters('de'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}

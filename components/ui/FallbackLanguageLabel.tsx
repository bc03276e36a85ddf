import { useTranslation } from 'react-i18next';

import { useLanguageFallbackMessage } from '@/hooks/content/useLanguageFallback';
import { useLanguage } from '@/hooks/useLanguage';
import type { Language } from '@/types/language';

import { IconLabel } from './IconLabel';

/** Renders nothing when `contentLanguage` is the app's language. */
export function FallbackLanguageLabel({ contentLanguage }: { contentLanguage: Language }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const fallbackMessage = useLanguageFallbackMessage();
  if (contentLanguage === language) return null;
  return (
    <IconLabel
      icon="language-outline"
      label={fallbackMessage ?? t(`common.onlyIn.${contentLanguage}`)}
    />
  );
}

import { useLanguageFallbackMessage } from '@/hooks/content/useLanguageFallback';

import { Notice } from './Notice';

/** Renders nothing unless content shows from the other language's cache. */
export function LanguageFallbackNotice() {
  const message = useLanguageFallbackMessage();
  return message ? <Notice icon="language-outline" message={message} /> : null;
}

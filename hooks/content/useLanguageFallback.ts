import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { isLanguageFallback } from '@/services/content/createContentCache';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import { getOtherLanguage } from '@/utils/resolveLanguage';

import { useLanguage } from '../useLanguage';

/** The label for content that shows from the other language's cache, or null while none does. */
export function useLanguageFallbackMessage(): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const hasFallback = useSyncExternalStore(subscribe, () =>
    queryCache
      .getAll()
      .some(
        (query) =>
          isLanguageFallback(query) &&
          query.queryKey[PUBLIC_QUERY_KEY.length] === language &&
          query.isActive(),
      ),
  );
  return hasFallback ? t(`common.savedIn.${getOtherLanguage(language)}`) : null;
}

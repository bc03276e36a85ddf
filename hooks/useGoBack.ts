import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a callback that goes back, or opens `fallbackHref` when a deep link left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [router, fallbackHref]);
}

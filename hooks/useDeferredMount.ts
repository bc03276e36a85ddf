import { startTransition, useEffect, useState } from 'react';

/**
 * Becomes true in a transition that follows the first render with `isReady`. A navigation renders
 * in one blocking task, whereas React splits a transition into short ones and yields to touches.
 */
export function useDeferredMount(isReady = true): boolean {
  const [isMounted, setIsMounted] = useState(false);
  // The initial value of useDeferredValue would merge nested steps into one render.
  useEffect(() => {
    if (isReady) startTransition(() => setIsMounted(true));
  }, [isReady]);
  return isMounted;
}

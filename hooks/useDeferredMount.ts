import { startTransition, useEffect, useState } from 'react';

/**
 * Becomes true in a transition that follows the first render. A navigation renders in one blocking
 * task, whereas React splits a transition into short ones and yields to touches.
 */
export function useDeferredMount(): boolean {
  const [isMounted, setIsMounted] = useState(false);
  // The initial value of useDeferredValue would merge nested steps into one render.
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted;
}

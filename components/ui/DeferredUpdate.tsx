import { useDeferredValue, type PropsWithChildren } from 'react';

/**
 * Passes new props to `children` in a deferred render. Until then their inputs and handlers have
 * the old props, so it does not suit controls whose state changes while they are in use.
 */
export function DeferredUpdate({ children }: PropsWithChildren) {
  return useDeferredValue(children);
}

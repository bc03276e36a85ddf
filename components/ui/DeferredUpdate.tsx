import { useDeferredValue, type PropsWithChildren } from 'react';

/** Passes new props to `children` in a deferred render. The value of an input in them would lag. */
export function DeferredUpdate({ children }: PropsWithChildren) {
  return useDeferredValue(children);
}

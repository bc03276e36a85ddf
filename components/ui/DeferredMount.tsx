import type { PropsWithChildren } from 'react';

import { useDeferredMount } from '@/hooks/useDeferredMount';

/** Mounts `children` after their surroundings. Nothing visible may follow them, or it would move. */
export function DeferredMount({ children }: PropsWithChildren) {
  return useDeferredMount() ? children : null;
}

import { useStore } from 'zustand';

import type { PersistedStore } from '@/store/createPersistedStore';

/** True while the latest change of `store` is not on the device. */
export function useHasWriteError(store: Pick<PersistedStore<unknown>, 'writeStatus'>): boolean {
  return useStore(store.writeStatus, ({ hasError }) => hasError);
}

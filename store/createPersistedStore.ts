import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueAdapter } from '@/adapters/types';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored state has been read. A write before then would replace it. */
  hydration: Promise<void>;
  /** True when the stored state could not be read, and the store holds its initial state. */
  hasReadError(): boolean;
  rehydrate(): Promise<void>;
}

interface PersistedStoreOptions<State> {
  name: string;
  /** Format version of the stored state. Raising it requires `migrate`. */
  version: number;
  storage: KeyValueAdapter;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

export function createPersistedStore<State extends object>({
  name,
  version,
  storage,
  initialState,
  migrate,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  let hasReadError = false;
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        // A value that is not JSON will never be readable, so it may be replaced.
        hasReadError = error !== undefined && !(error instanceof SyntaxError);
      },
    }),
  );
  const rehydrate = async () => store.persist.rehydrate();
  return Object.assign(store, {
    hydration: rehydrate(),
    rehydrate,
    hasReadError: () => hasReadError,
  });
}

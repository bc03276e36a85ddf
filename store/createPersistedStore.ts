import { createStore, type StoreApi } from 'zustand';

import type { StorageFormat } from './storage/storageFormat';
import {
  addToQuarantine,
  encodeValue,
  eraseFromQuarantine,
  loadValue,
  saveValue,
  type TextStorage,
} from './storage/storedValue';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the first read has ended, whether or not it succeeded. */
  hydration: Promise<void>;
  /** `hasError` is true while the latest change is not stored. */
  writeStatus: StoreApi<{ hasError: boolean }>;
  /** Repeats a failed read. Resolves to false while the stored state remains unread. */
  ensureLoaded(): Promise<boolean>;
  /** True when a part of the stored state was unreadable, and went into the quarantine. */
  isDamaged(): boolean;
  eraseFromQuarantine(searchText: string): Promise<void>;
}

interface PersistedStoreOptions<State> {
  name: string;
  storage: TextStorage;
  format: StorageFormat<NoInfer<State>>;
  initialState: State;
}

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

function mergeField(stored: unknown, changed: unknown): unknown {
  if (Array.isArray(stored) && Array.isArray(changed)) return [...new Set([...changed, ...stored])];
  return isObject(stored) && isObject(changed) ? { ...stored, ...changed } : changed;
}

/** Applies the changes that were made to `initial` before `stored` was read. */
function mergeChanges<State extends object>(stored: State, initial: State, current: State): State {
  const fields = Object.keys(current) as (keyof State)[];
  const changes = fields
    .filter((field) => current[field] !== initial[field])
    .map((field) => [field, mergeField(stored[field], current[field])]);
  return { ...stored, ...Object.fromEntries(changes) };
}

/** A store that writes every change, but never before it has read what is stored. */
export function createPersistedStore<State extends object>({
  name,
  storage,
  format,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const entry = { storage, key: name, format };
  const store = createStore<State>(() => initialState);
  const writeStatus = createStore(() => ({ hasError: false }));
  let isLoaded = false;
  let isDamaged = false;
  let storedState = initialState;
  let pendingLoad: Promise<boolean> | null = null;

  async function loadState(): Promise<void> {
    const result = await loadValue(entry);
    if (result.value && store.getState() !== initialState) {
      // The merge may replace a stored record that the user has not seen.
      await addToQuarantine(storage, name, encodeValue(format, result.value));
    }
    isDamaged = result.isDamaged;
    isLoaded = true;
    storedState = result.value ?? initialState;
    const current = store.getState();
    const hasChanges = current !== initialState;
    store.setState(
      hasChanges ? mergeChanges(storedState, initialState, current) : storedState,
      true,
    );
  }

  async function ensureLoaded(): Promise<boolean> {
    if (isLoaded) return true;
    pendingLoad ??= loadState()
      .then(
        () => true,
        () => false,
      )
      .finally(() => (pendingLoad = null));
    return pendingLoad;
  }

  function setWriteError(hasError: boolean): void {
    if (hasError !== writeStatus.getState().hasError) writeStatus.setState({ hasError });
  }

  store.subscribe(() => {
    if (!isLoaded) {
      // A successful read merges this change into the state, which is then written.
      void ensureLoaded().then((isSuccess) => isSuccess || setWriteError(true));
    } else if (store.getState() !== storedState) {
      storedState = store.getState();
      saveValue(entry, storedState).then(
        () => setWriteError(false),
        () => setWriteError(true),
      );
    }
  });

  return Object.assign(store, {
    hydration: ensureLoaded().then(() => {}),
    writeStatus,
    ensureLoaded,
    isDamaged: () => isDamaged,
    eraseFromQuarantine: (searchText: string) => eraseFromQuarantine(storage, name, searchText),
  });
}

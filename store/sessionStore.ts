import type { KeyValueAdapter } from '@/adapters/types';
import type { User } from '@/types/account';

import { createPersistedStore } from './createPersistedStore';

export interface SessionState {
  /** Outlasts an expired session, so that the user's drafts stay theirs. */
  user: User | null;
  isExpired: boolean;
}

export const SIGNED_OUT_STATE: SessionState = { user: null, isExpired: false };

export function createSessionStore(storage: KeyValueAdapter) {
  return createPersistedStore({
    name: 'session',
    version: 1,
    storage,
    initialState: SIGNED_OUT_STATE,
  });
}

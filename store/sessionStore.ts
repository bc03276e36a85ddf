import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';
import type { Role, User } from '@/types/account';

import { createPersistedStore } from './createPersistedStore';
import { openEnum } from './storage/apiSchemas';
import { defineFormat } from './storage/storageFormat';

export interface SessionState {
  /** Outlasts an expired session, so that the user's drafts stay theirs. */
  user: User | null;
  isExpired: boolean;
}

export const SIGNED_OUT_STATE: SessionState = { user: null, isExpired: false };

const SessionSchema = v.looseObject({
  user: v.nullable(
    v.looseObject({
      id: v.string(),
      email: v.string(),
      displayName: v.nullable(v.string()),
      roles: v.array(openEnum<Role>()),
      isPublishingBarred: v.boolean(),
      createdAt: v.string(),
    }),
  ),
  isExpired: v.boolean(),
});

export function createSessionStore(storage: KeyValueAdapter) {
  return createPersistedStore({
    name: 'session',
    storage,
    format: defineFormat<SessionState>(SessionSchema),
    initialState: SIGNED_OUT_STATE,
  });
}

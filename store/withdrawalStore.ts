import * as v from 'valibot';

import type { KeyValueAdapter } from '@/adapters/types';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineListFormat } from './storage/storageFormat';

/** The IDs of the tours and places that the server no longer publishes. */
export function createWithdrawalStore(storage: KeyValueAdapter) {
  return createPersistedStore<{ withdrawnIds: string[] }>({
    name: 'withdrawn-content',
    storage,
    format: defineListFormat('withdrawnIds', defineFormat(v.string())),
    initialState: { withdrawnIds: [] },
  });
}

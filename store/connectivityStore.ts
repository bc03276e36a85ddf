import { createStore } from 'zustand';

import type { ConnectivityAdapter } from '@/adapters/types';

export function createConnectivityStore(connectivity: ConnectivityAdapter) {
  const store = createStore(() => ({ isOffline: false }));
  // An unknown state (null) counts as online: otherwise every start would begin offline.
  connectivity.subscribe((isConnected) => store.setState({ isOffline: isConnected === false }));
  return store;
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

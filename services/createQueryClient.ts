import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';

import type { ConnectivityStore } from '@/store/connectivityStore';

import { UnansweredWriteError } from './api/ApiError';
import { invalidateContent } from './invalidateContent';

const STALE_TIME_MS = 60_000;

export function createQueryClient(connectivityStore: ConnectivityStore): QueryClient {
  const syncOnlineState = () => onlineManager.setOnline(!connectivityStore.getState().isOffline);
  // Also at once: after a start without a connection, connecting would otherwise be no change.
  syncOnlineState();
  connectivityStore.subscribe(syncOnlineState);

  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onError(error) {
        if (error instanceof UnansweredWriteError) invalidateContent(queryClient);
      },
    }),
    defaultOptions: {
      // Requests fail instead of pausing while offline, so that each screen can say why.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

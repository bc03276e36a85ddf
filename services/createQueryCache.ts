import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import type { FileAdapter } from '@/adapters/types';
import type { ConnectivityStore } from '@/store/connectivityStore';

import { isNotFoundError } from './api/ApiError';

/** Raise it when a cached response changes shape: older files are then discarded. */
const CACHE_FORMAT_VERSION = '3';
const STALE_TIME_MS = 60_000;

const toFilePath = (key: string) => `cache/${key.replace(/[^\w-]+/g, '_')}.json`;

/** Serialising and writing the place list both block the thread, so input may run in between. */
function serializeQuery(query: unknown): Promise<string> {
  const text = JSON.stringify(query);
  return new Promise((resolve) => setTimeout(() => resolve(text)));
}

/**
 * Public queries persist to one file each. AsyncStorage is limited to 6 MB on Android, and the
 * cache must never displace drafts or progress.
 */
export function createQueryCache(files: FileAdapter, connectivityStore: ConnectivityStore) {
  let hasFailedWrite = false;
  const persister = experimental_createQueryPersister({
    prefix: 'query',
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: serializeQuery,
    storage: {
      getItem: (key) => files.readText(toFilePath(key)),
      // A full disk costs the cache entry only; the response is still shown.
      setItem: (key, value: string) =>
        files.writeText(toFilePath(key), value).catch(() => {
          hasFailedWrite = true;
        }),
      removeItem: (key) => files.remove(toFilePath(key)),
    },
  });

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // Withdrawn content must not reappear from the cache after a restart.
      onError: (error, query) => {
        if (isNotFoundError(error)) void files.remove(toFilePath(`query-${query.queryHash}`));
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

  connectivityStore.subscribe(({ isOffline }) => onlineManager.setOnline(!isOffline));

  /** A query function that returns the cached data itself causes no write, unless one has failed. */
  const publicQueryPersister: typeof persister.persisterFn = async (queryFn, context, query) => {
    const cachedData = query.state.data;
    if (cachedData === undefined || hasFailedWrite)
      return persister.persisterFn(queryFn, context, query);
    const data = await queryFn(context);
    return data === cachedData ? data : persister.persisterFn(() => data, context, query);
  };

  return { queryClient, publicQueryPersister };
}

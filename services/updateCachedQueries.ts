import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies a write's result to the queries under `queryKey`. Unlike `setQueryData` it creates none,
 * since a created query would keep the default `gcTime` over its own.
 */
export function updateCachedQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  queryClient.setQueriesData<Data>({ queryKey }, update);
  // A read that started before the write would bring the old data back.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

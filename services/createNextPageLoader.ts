import type { UseInfiniteQueryResult } from '@tanstack/react-query';

type PagedQuery = Pick<
  UseInfiniteQueryResult<unknown>,
  'fetchNextPage' | 'hasNextPage' | 'isRefetching' | 'refetch'
>;

const JOIN_RUNNING_FETCH = { cancelRefetch: false };

/**
 * The next page waits for a running refresh, which `fetchNextPage` alone would cancel. Call this
 * while rendering: a query re-renders its component only for the properties that were read.
 */
export function createNextPageLoader(query: PagedQuery): () => void {
  const { fetchNextPage, hasNextPage, isRefetching, refetch } = query;
  async function loadNextPage(): Promise<void> {
    if (isRefetching) await refetch(JOIN_RUNNING_FETCH);
    await fetchNextPage(JOIN_RUNNING_FETCH);
  }
  return () => {
    if (hasNextPage) void loadNextPage();
  };
}

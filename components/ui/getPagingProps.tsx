import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { createNextPageLoader } from '@/services/createNextPageLoader';

import { LoadingPlaceholder } from './LoadingPlaceholder';
import { QueryError } from './QueryError';

/** The props by which a FlashList loads the next page of `query`, and shows how that went. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown>) {
  const loadNextPage = createNextPageLoader(query);

  function renderFooter() {
    if (query.isFetchNextPageError)
      return <QueryError error={query.error} onRetry={loadNextPage} />;
    return query.hasNextPage ? <LoadingPlaceholder shape="rows" itemCount={1} /> : null;
  }

  return { onEndReached: loadNextPage, ListFooterComponent: renderFooter() };
}

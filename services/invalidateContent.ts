import type { QueryClient } from '@tanstack/react-query';

import { PRIVATE_QUERY_KEY, PUBLIC_QUERY_KEY } from './queryOptions';

/** Refetches the server's data. Queries with side effects, which create a walk, are left alone. */
export function invalidateContent(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: PUBLIC_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: PRIVATE_QUERY_KEY });
}

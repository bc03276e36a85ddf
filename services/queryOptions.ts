/** Starts the key of every query for published content. */
export const PUBLIC_QUERY_KEY = ['public'] as const;

/** Starts the key of every query that needs a token. Signing out removes these queries. */
export const PRIVATE_QUERY_KEY = ['private'] as const;

/** The options of an infinite query over a list with `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

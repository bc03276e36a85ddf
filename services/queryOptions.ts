import { hasErrorCode } from './api/ApiError';

/** Starts the key of every query for published content. */
export const PUBLIC_QUERY_KEY = ['public'] as const;

/** A tour has one language, so these keys hold none of the app's. */
export const TOUR_QUERY_KEY = [...PUBLIC_QUERY_KEY, 'tour'] as const;
export const TOUR_LIST_QUERY_KEY = [...PUBLIC_QUERY_KEY, 'tours'] as const;
export const getTourQueryKey = (tourId: string) => [...TOUR_QUERY_KEY, tourId] as const;

/** Starts the key of every query that needs a token. Signing out removes these queries. */
export const PRIVATE_QUERY_KEY = ['private'] as const;

/** For a query that creates a walk: once for each screen that mounts it, and again after a failure. */
export const WALK_CREATION_OPTIONS = { gcTime: 0, staleTime: Infinity };

const RETRY_INTERVAL_MS = 15_000;

/** A `refetchInterval`: the phone reports a network before it carries requests, as at a Wi-Fi login. */
export const getRetryIntervalMs = ({ state }: { state: { error: Error | null } }) =>
  hasErrorCode(state.error, 'unreachable') && RETRY_INTERVAL_MS;

/** The options of an infinite query over a list with `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export const selectPageItems = <Item>({ pages }: { pages: { items: Item[] }[] }) =>
  pages.flatMap((page) => page.items);

import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useCity } from '@/hooks/content/useCity';
import { useContentSource } from '@/hooks/topicPreview/useTopicPreview';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLanguage } from '@/hooks/useLanguage';
import {
  fetchMatchingPlaceIds,
  fetchPlaceSearchPage,
  fetchSearchHits,
} from '@/services/api/search';
import { CURSOR_PAGING } from '@/services/queryOptions';

/** Results outlast the reading of a hit, and are refreshed while they show again. */
const CACHE_OPTIONS = { staleTime: 0, gcTime: 60 * 60_000 };

/**
 * Searches once typing pauses. The previous hits stay in `query.data` until the next ones arrive,
 * and belong to `text` only while `isCurrent`.
 */
export function useSearchHits(text: string) {
  const { reader, keyPrefix } = useContentSource();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const minLength = useCity().data?.limits.searchMinLength ?? 1;
  const searchedText = useDebouncedValue(text);

  const query = useQuery({
    queryKey: [...keyPrefix, 'search', language, searchedText],
    queryFn: async ({ signal }) => ({
      text: searchedText,
      hits: await fetchSearchHits(reader, searchedText, signal),
    }),
    enabled: searchedText.length >= minLength && !isOffline,
    placeholderData: keepPreviousData,
    ...CACHE_OPTIONS,
  });
  return {
    query,
    isTooShort: text.length < minLength,
    isCurrent: query.data?.text === text && !query.isPlaceholderData,
  };
}

/** All places that `text` finds, page by page. */
export function usePlaceMatches(
  text: string,
  options: { enabled?: boolean; refetchOnMount?: boolean },
) {
  const { reader, keyPrefix } = useContentSource();
  const language = useLanguage();
  return useInfiniteQuery({
    queryKey: [...keyPrefix, 'search-places', language, text],
    queryFn: ({ pageParam, signal }) =>
      fetchPlaceSearchPage(reader, { q: text, cursor: pageParam }, signal),
    ...CURSOR_PAGING,
    select: ({ pages }) => {
      // A place that is published between two pages shifts a hit into the next one.
      const hitsById = new Map(
        pages.flatMap((page) => page.items).map((hit) => [hit.placeId, hit]),
      );
      return { totalCount: pages[0]?.totalCount ?? 0, hits: [...hitsById.values()] };
    },
    ...options,
    ...CACHE_OPTIONS,
  });
}

export function useMatchingPlaceIds() {
  const { reader } = useContentSource();
  return useMutation({ mutationFn: (text: string) => fetchMatchingPlaceIds(reader, text) });
}

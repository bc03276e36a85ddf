import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchTourPage, type TourFilter } from '@/services/api/tours';

import { PUBLIC_QUERY_KEY } from './usePublicQuery';

/** `data` holds the tours of all pages loaded so far, curated tours first. */
export function useTours(filter: TourFilter) {
  const { apiClient, publicQueryPersister } = useServices();
  return useInfiniteQuery({
    queryKey: [...PUBLIC_QUERY_KEY, 'tours', filter],
    queryFn: ({ pageParam }) => fetchTourPage(apiClient, { ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    persister: publicQueryPersister,
  });
}

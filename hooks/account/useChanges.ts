import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchChangePage } from '@/services/api/people';

export function useChanges() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: ['private', 'changes'],
    queryFn: ({ pageParam }) => fetchChangePage(apiClient, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

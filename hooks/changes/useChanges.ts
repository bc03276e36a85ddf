import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchChangePage } from '@/services/api/changes';
import { CURSOR_PAGING, PRIVATE_QUERY_KEY } from '@/services/queryOptions';

export function useChanges() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'changes'],
    queryFn: ({ pageParam }) => fetchChangePage(apiClient, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}

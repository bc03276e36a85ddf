import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchChangePage } from '@/services/api/changes';
import { CURSOR_PAGING, PRIVATE_QUERY_KEY, selectPageItems } from '@/services/queryOptions';

export function useChanges() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'changes'],
    queryFn: ({ pageParam }) => fetchChangePage(apiClient, pageParam),
    ...CURSOR_PAGING,
    select: selectPageItems,
    staleTime: 0,
  });
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchAdminHistoricalMaps } from '@/services/api/admin';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';

/** All historical maps in both languages, hidden ones included. */
export function useAdminHistoricalMaps() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'admin-historical-maps'],
    queryFn: () => fetchAdminHistoricalMaps(apiClient),
    staleTime: 0,
  });
}

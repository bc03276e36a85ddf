import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { fetchAdminHistoricalMaps } from '@/services/api/admin';

/** All historical maps in both languages, hidden ones included. */
export function useAdminHistoricalMaps() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['private', 'admin-historical-maps'],
    queryFn: () => fetchAdminHistoricalMaps(apiClient),
    staleTime: 0,
  });
}

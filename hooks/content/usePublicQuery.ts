import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiClient } from '@/services/api/client';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';

/** Published content in the app's language. It shows from the file cache first, then refreshes. */
export function usePublicQuery<Data>(
  key: string[],
  fetchData: (client: ApiClient) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'initialData' | 'refetchOnMount' | 'select' | 'staleTime' | 'structuralSharing'
  >,
) {
  const { apiClient, publicQueryPersister } = useServices();
  const language = useLanguage();
  return useQuery<Data>({
    queryKey: [...PUBLIC_QUERY_KEY, language, ...key],
    queryFn: () => fetchData(apiClient),
    persister: publicQueryPersister,
    // Downloaded content serves as initialData, and is revalidated at once.
    initialDataUpdatedAt: 0,
    ...options,
  });
}

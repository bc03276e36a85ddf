import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiClient } from '@/services/api/client';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';

/** Published content in the app's language. It shows from the file cache first, then refreshes. */
export function usePublicQuery<Data, Selection = Data>(
  key: string[],
  fetchData: (client: ApiClient, cachedData?: Data) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data, Error, Selection>,
    'enabled' | 'initialData' | 'refetchOnMount' | 'select' | 'staleTime' | 'structuralSharing'
  >,
) {
  const { apiClient, publicQueryPersister } = useServices();
  const language = useLanguage();
  return useQuery<Data, Error, Selection>({
    queryKey: [...PUBLIC_QUERY_KEY, language, ...key],
    queryFn: ({ client, queryKey }) => fetchData(apiClient, client.getQueryData(queryKey)),
    persister: publicQueryPersister,
    // Downloaded content serves as initialData, and is revalidated at once.
    initialDataUpdatedAt: 0,
    ...options,
  });
}

import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiClient } from '@/services/api/client';
import { getRetryIntervalMs, PUBLIC_QUERY_KEY } from '@/services/queryOptions';

/** Published content in the app's language. It shows from the file cache first, then refreshes. */
export function usePublicQuery<Data, Selection = Data>(
  key: string[],
  fetchData: (client: ApiClient, cachedData?: Data) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data, Error, Selection>,
    'enabled' | 'refetchOnMount' | 'select' | 'structuralSharing'
  >,
) {
  const { apiClient, contentCache } = useServices();
  const language = useLanguage();
  return useQuery<Data, Error, Selection>({
    queryKey: [...PUBLIC_QUERY_KEY, language, ...key],
    queryFn: ({ queryKey }) =>
      contentCache.fetchWithCache<Data>(queryKey, (cachedData) => fetchData(apiClient, cachedData)),
    refetchInterval: getRetryIntervalMs,
    ...options,
  });
}

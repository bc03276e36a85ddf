import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useContentSource } from '@/hooks/topicPreview/useTopicPreview';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiClient, ContentReader } from '@/services/api/client';
import { getRetryIntervalMs, PUBLIC_QUERY_KEY } from '@/services/queryOptions';

type FetchData<Client, Data> = (client: Client, cachedData?: Data) => Promise<Data>;
type Options<Data, Selection> = Pick<
  UseQueryOptions<Data, Error, Selection>,
  'enabled' | 'refetchOnMount' | 'select' | 'structuralSharing'
>;

function usePublicQueryOptions<Data>(key: string[], fetchData: FetchData<ApiClient, Data>) {
  const { apiClient, contentCache } = useServices();
  const queryKey = [...PUBLIC_QUERY_KEY, useLanguage(), ...key];
  return {
    queryKey,
    queryFn: () =>
      contentCache.fetchWithCache<Data>(queryKey, (cachedData) => fetchData(apiClient, cachedData)),
    refetchInterval: getRetryIntervalMs,
  };
}

/** Published content in the app's language. It shows from the file cache first, then refreshes. */
export function usePublicQuery<Data, Selection = Data>(
  key: string[],
  fetchData: FetchData<ApiClient, Data>,
  options?: Options<Data, Selection>,
) {
  return useQuery<Data, Error, Selection>({ ...usePublicQueryOptions(key, fetchData), ...options });
}

/** As `usePublicQuery`, but during a topic's preview it is private and bypasses the file cache. */
export function usePreviewableQuery<Data, Selection = Data>(
  key: string[],
  fetchData: FetchData<ContentReader, Data>,
  options?: Options<Data, Selection>,
) {
  const { reader, isPreview, keyPrefix } = useContentSource();
  const publicOptions = usePublicQueryOptions(key, fetchData);
  const previewOptions = {
    queryKey: [...keyPrefix, useLanguage(), ...key],
    queryFn: () => fetchData(reader),
  };
  return useQuery<Data, Error, Selection>({
    ...(isPreview ? previewOptions : publicOptions),
    ...options,
  });
}

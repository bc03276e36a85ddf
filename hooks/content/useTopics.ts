import { useMemo } from 'react';

import { useDownloads } from '@/hooks/downloads/useDownloads';
import { fetchTopics } from '@/services/api/content';
import { listDownloadedTopics } from '@/utils/downloadedContent';

import { usePublicQuery } from './usePublicQuery';

/** Falls back to the downloaded tours' topics when neither the cache nor the server has answered. */
export function useTopics() {
  const query = usePublicQuery(['topics'], fetchTopics);
  const downloads = useDownloads();
  const downloadedTopics = useMemo(
    () => listDownloadedTopics(downloads.map(({ manifest }) => manifest)),
    [downloads],
  );
  // `error` is cleared during each retry, while `errorUpdateCount` is not.
  const needsFallback = !query.data && downloadedTopics.length > 0 && query.errorUpdateCount > 0;
  return needsFallback ? { ...query, data: downloadedTopics } : query;
}

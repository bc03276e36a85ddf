import { useDownloads } from '@/hooks/downloads/useDownloads';
import { useLanguage } from '@/hooks/useLanguage';
import { fetchPlace } from '@/services/api/content';
import { findDownloadedPlace } from '@/utils/downloadedContent';

import { usePublicQuery } from './usePublicQuery';

export function usePlace(placeId: string) {
  const manifests = useDownloads().map(({ manifest }) => manifest);
  const language = useLanguage();
  return usePublicQuery(['place', placeId], (client) => fetchPlace(client, placeId), {
    initialData: () => findDownloadedPlace(manifests, placeId, language),
  });
}

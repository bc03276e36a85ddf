import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { fetchPlace } from '@/services/api/content';
import { PUBLIC_QUERY_KEY } from '@/services/queryOptions';
import type { Place } from '@/types/api';
import { LANGUAGES } from '@/types/language';
import { selectNewestPlace } from '@/utils/offlineContent';
import { omitWithdrawn } from '@/utils/omitWithdrawn';

import { useContentSource } from '../topicPreview/useTopicPreview';
import { useLanguage } from '../useLanguage';
import { usePreviewableQuery } from './usePublicQuery';
import { useTourCopies } from './useTours';
import { useWithdrawnIds } from './useWithdrawnIds';

/** The newest text of the place, from the server, the cache or a tour on the phone. */
export function usePlace(placeId: string) {
  const { contentCache, tourLibrary, withdrawals } = useServices();
  const language = useLanguage();
  const copies = useTourCopies();
  const { isPreview } = useContentSource();
  const withdrawnIds = useWithdrawnIds();

  function removeCopies() {
    tourLibrary.revalidateToursAtPlace(placeId);
    const keys = LANGUAGES.map((item) => [...PUBLIC_QUERY_KEY, item, 'place', placeId]);
    return Promise.allSettled(keys.map(contentCache.removeEntries));
  }

  const { data, dataUpdatedAt, error, refetch } = usePreviewableQuery(
    ['place', placeId],
    (client) =>
      isPreview
        ? fetchPlace(client, placeId)
        : withdrawals.revalidateItem({
            id: placeId,
            notFoundCode: 'place_not_found',
            fetchItem: () => fetchPlace(client, placeId),
            onWithdrawn: removeCopies,
          }),
  );
  const place = useMemo((): Place | undefined => {
    if (withdrawnIds.includes(placeId)) return undefined;
    const cached = data && { place: data, receivedAtMs: dataUpdatedAt };
    const newest = selectNewestPlace({ placeId, language, cached, copies });
    if (!newest) return undefined;
    return {
      ...newest,
      tours: omitWithdrawn(newest.tours, withdrawnIds),
      sameAddressPlaces: omitWithdrawn(newest.sameAddressPlaces, withdrawnIds),
    };
  }, [copies, data, dataUpdatedAt, language, placeId, withdrawnIds]);
  return { data: place, error, refetch };
}

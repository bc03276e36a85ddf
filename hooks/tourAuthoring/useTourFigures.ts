import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import { useIsOffline } from '@/hooks/useIsOffline';
import { fetchRoutePreview } from '@/services/api/tourAuthoring';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import { selectOfflineFigures, type TourFigures } from '@/utils/tourAuthoring/tourFigures';

import type { EditedTour } from './useTourEdits';

/** The walk through the stops as they are now. It is an estimate until the server has routed it. */
export function useTourFigures({ content: { stops, topicId }, tour, draft, city }: EditedTour) {
  const { apiClient } = useServices();
  const { isSignedIn } = useSession();
  const isOffline = useIsOffline();
  const placeIds = stops.map((stop) => stop.placeId);
  const { data: preview, isFetching } = useQuery({
    // A save error may mean that a place was archived since the last preview.
    queryKey: [...PRIVATE_QUERY_KEY, 'tour-route', placeIds, topicId, draft?.saveError?.code],
    queryFn: ({ signal }) => fetchRoutePreview(apiClient, { placeIds, topicId }, signal),
    enabled: isSignedIn && !isOffline && placeIds.length > 0,
    staleTime: 0,
  });
  const figures = useMemo(
    (): TourFigures =>
      preview ? { ...preview, isEstimate: false } : selectOfflineFigures(stops, tour, city),
    [preview, stops, tour, city],
  );
  return { figures, polyline: preview?.polyline, isRouting: isFetching };
}

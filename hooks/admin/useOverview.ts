import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import { fetchOverview, setDigestEnabled } from '@/services/api/overview';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import { updateCachedQueries } from '@/services/updateCachedQueries';
import type { Schemas } from '@/types/api';

import { useSession } from '../account/useSession';

const OVERVIEW_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'overview'];

/** Refetches whenever the screen regains focus. */
export function useOverview() {
  const { apiClient } = useServices();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    queryFn: () => fetchOverview(apiClient),
    enabled: useIsFocused() && isSignedIn,
    staleTime: 0,
  });
}

export function useDigestUpdate() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (isEnabled: boolean) => setDigestEnabled(apiClient, isEnabled),
    onSuccess(_result, isDigestEnabled) {
      updateCachedQueries<Schemas['Overview']>(
        queryClient,
        OVERVIEW_QUERY_KEY,
        (overview) => overview && { ...overview, isDigestEnabled },
      );
    },
  });
}

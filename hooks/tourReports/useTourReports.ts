import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import type { ApiClient } from '@/services/api/client';
import { fetchReportedTours } from '@/services/api/tourReports';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';

import { useSession } from '../account/useSession';

export function useReportedTours() {
  const { apiClient } = useServices();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'reported-tours'],
    queryFn: () => fetchReportedTours(apiClient),
    enabled: useIsFocused() && isSignedIn,
    staleTime: 0,
  });
}

/** A report or a decision on one. Both can change the reports, the people and the public tours. */
export function useReportMutation<Input = void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<void>,
  onSuccess: () => void,
) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    onSuccess() {
      onSuccess();
      void queryClient.invalidateQueries();
    },
  });
}

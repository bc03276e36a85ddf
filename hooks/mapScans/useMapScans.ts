import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { ApiClient } from '@/services/api/client';
import { fetchMapScan, fetchMapScans } from '@/services/api/mapScans';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import type { MapScan } from '@/types/mapScans';

const PROGRESS_POLL_INTERVAL_MS = 1500;
const LIST_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'map-scans'];

const toScanQueryKey = (scanId: string) => [...PRIVATE_QUERY_KEY, 'map-scan', scanId];

export function useMapScans() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: () => fetchMapScans(apiClient),
    staleTime: 0,
  });
}

/** Follows the progress while the preview is being rendered. */
export function useMapScan(scanId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: toScanQueryKey(scanId),
    queryFn: () => fetchMapScan(apiClient, scanId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.preview?.status === 'rendering' && PROGRESS_POLL_INTERVAL_MS,
  });
}

/** A request that changes a scan, and answers with it unless it deleted it. */
export function useScanMutation<Input, Result extends MapScan | void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<Result>,
) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    async onSuccess(scan) {
      void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
      if (!scan) return;
      // A read that started before the change would bring the old points back.
      await queryClient.cancelQueries({ queryKey: toScanQueryKey(scan.id) });
      queryClient.setQueryData(toScanQueryKey(scan.id), scan);
    },
  });
}

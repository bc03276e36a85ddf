import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import {
  deleteCorrection,
  fetchCorrectionPage,
  suggestCorrection,
} from '@/services/api/corrections';
import { CURSOR_PAGING, PRIVATE_QUERY_KEY, selectPageItems } from '@/services/queryOptions';
import { updateCachedQueries } from '@/services/updateCachedQueries';
import type { Schemas } from '@/types/api';

import { useLanguage } from '../useLanguage';

const CORRECTIONS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'corrections'];

export function useCorrectionSuggestion(placeId: string) {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: (input: Schemas['CorrectionInput']) => suggestCorrection(apiClient, placeId, input),
  });
}

export function useCorrections() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...CORRECTIONS_QUERY_KEY, useLanguage()],
    queryFn: ({ pageParam }) => fetchCorrectionPage(apiClient, pageParam),
    ...CURSOR_PAGING,
    select: selectPageItems,
    staleTime: 0,
  });
}

export function useCorrectionDeletion() {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (correctionId: string) => deleteCorrection(apiClient, correctionId),
    onSuccess(_result, correctionId) {
      updateCachedQueries<InfiniteData<Schemas['CorrectionPage']>>(
        queryClient,
        CORRECTIONS_QUERY_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.filter(({ id }) => id !== correctionId),
            })),
          },
      );
    },
  });
}

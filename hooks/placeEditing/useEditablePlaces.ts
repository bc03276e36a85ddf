import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useContentInvalidation } from '@/hooks/admin/useContentInvalidation';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiClient } from '@/services/api/client';
import {
  confirmPlacePosition,
  fetchEditablePlacePage,
  setPlaceArchived,
  type EditablePlaceFilter,
} from '@/services/api/editablePlaces';
import { PLACE_ENDPOINTS } from '@/services/placeEditing/placeEndpoints';
import { CURSOR_PAGING, PRIVATE_QUERY_KEY, selectPageItems } from '@/services/queryOptions';
import { updateCachedQueries } from '@/services/updateCachedQueries';
import type { EditablePlace, PlaceFormMode, PlaceVersion } from '@/types/placeEditing';
import { toPlaceVersion } from '@/utils/placeEditing/placeVersions';

const toVersionKey = (mode: PlaceFormMode, placeId: string | null) => [
  ...PRIVATE_QUERY_KEY,
  'place-version',
  mode,
  placeId,
];

export function useEditablePlaces(filter: EditablePlaceFilter) {
  const { apiClient } = useServices();
  const language = useLanguage();
  return useInfiniteQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'editable-places', language, filter],
    queryFn: ({ pageParam, signal }) =>
      fetchEditablePlacePage(apiClient, { ...filter, cursor: pageParam }, signal),
    ...CURSOR_PAGING,
    select: selectPageItems,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** It is not cached between visits, so that a form never starts from an old revision. */
export function usePlaceVersion(mode: PlaceFormMode, placeId: string | null) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: toVersionKey(mode, placeId),
    queryFn: placeId ? () => PLACE_ENDPOINTS[mode].fetchVersion(apiClient, placeId) : skipToken,
    gcTime: 0,
  });
}

/** Returns a function that updates `usePlaceVersion`. */
export function usePlaceVersionUpdate(mode: PlaceFormMode) {
  const { queryClient } = useServices();
  return (version: PlaceVersion) =>
    updateCachedQueries(queryClient, toVersionKey(mode, version.placeId), () => version);
}

function usePlaceMutation<Input = void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<EditablePlace>,
) {
  const { apiClient } = useServices();
  const updateVersion = usePlaceVersionUpdate('editor');
  const invalidateContent = useContentInvalidation();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    onSuccess(place) {
      updateVersion(toPlaceVersion(place));
      invalidateContent();
    },
  });
}

export function usePlaceArchiving(placeId: string) {
  return usePlaceMutation<boolean>((client, isArchived) =>
    setPlaceArchived(client, placeId, isArchived),
  );
}

export function usePositionConfirmation(placeId: string) {
  return usePlaceMutation((client) => confirmPlacePosition(client, placeId));
}

import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import { useHasWriteError } from '../useHasWriteError';
import { toDraftKey } from '@/services/placeEditing/createPlaceDraftService';
import type { PlaceFormMode } from '@/types/placeEditing';

// These hooks run behind a RoleGate, which guarantees a user. A null placeId is a new place.

export function usePlaceDraftHandle(mode: PlaceFormMode, placeId: string | null) {
  const { placeDrafts } = useServices();
  const userId = useSession().user?.id ?? '';
  return useMemo(
    () => placeDrafts.openDraft({ userId, mode, placeId }),
    [placeDrafts, userId, mode, placeId],
  );
}

export function useHasPlaceDraft(mode: PlaceFormMode, placeId: string | null): boolean {
  const key = toDraftKey({ userId: useSession().user?.id ?? '', mode, placeId });
  return useStore(useServices().placeDrafts.store, ({ drafts }) => key in drafts);
}

export function usePlaceDrafts(mode: PlaceFormMode) {
  const userId = useSession().user?.id ?? '';
  const drafts = useStore(useServices().placeDrafts.store, (state) => state.drafts);
  return Object.entries(drafts).flatMap(([key, draft]) =>
    [null, draft.base.placeId]
      .filter((placeId) => key === toDraftKey({ userId, mode, placeId }))
      .map((placeId) => ({ placeId, draft })),
  );
}

export function useHasDraftStorageError(): boolean {
  return useHasWriteError(useServices().placeDrafts.store);
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import { useLanguage } from '@/hooks/useLanguage';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import type { TourScope } from '@/types/tourAuthoring';

const UPLOAD_RETRY_INTERVAL_MS = 30_000;

/** The workspace of the current user, who may have an expired session. */
export function useTourWorkspace() {
  const { tourAuthoring } = useServices();
  const { user } = useSession();
  if (!user) throw new Error('useTourWorkspace requires a user; render it inside a RoleGate');
  return tourAuthoring.getWorkspace(user.id);
}

/** The server's version of a tour and this device's draft of it. Either may be missing. */
export function useAuthoredTour(tourId: string) {
  const { store } = useTourWorkspace();
  return {
    tour: useStore(store, () => store.findTour(tourId)),
    draft: useStore(store, () => store.findDraft(tourId)),
  };
}

/** Sends waiting drafts and rereads the tours of `scope`, whenever the screen gains focus. */
export function useTourSync(scope: TourScope) {
  const workspace = useTourWorkspace();
  const { user, isSignedIn } = useSession();
  const hasUploadError = useStore(workspace.store, (state) => state.hasUploadError);
  return useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'authored-tours', user?.id, scope, useLanguage()],
    async queryFn() {
      await workspace.uploadDrafts().finally(() => workspace.refreshTours(scope));
      // The workspace holds the data. The query only reports the request's state.
      return true;
    },
    enabled: useIsFocused() && isSignedIn,
    staleTime: 0,
    refetchInterval: hasUploadError && UPLOAD_RETRY_INTERVAL_MS,
  });
}

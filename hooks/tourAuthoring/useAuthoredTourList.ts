import { useStore } from 'zustand';

import type { AuthoredTour, TourDraft, TourScope } from '@/types/tourAuthoring';
import { getTourScope, hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

import { useTourWorkspace } from './useTourWorkspace';

export interface TourListEntry {
  id: string;
  tour: AuthoredTour | undefined;
  draft: TourDraft | undefined;
}

/** Tours with changes on this device first, and then the server's, most recently changed first. */
export function useAuthoredTourList(scope: TourScope): TourListEntry[] {
  const state = useStore(useTourWorkspace().store);
  const drafts = state.drafts.filter((draft) => draft.scope === scope && hasLocalChanges(draft));
  const tours = state.tours.filter((tour) => getTourScope(tour) === scope);
  return [...new Set([...drafts, ...tours].map(({ id }) => id))].map((id) => ({
    id,
    tour: tours.find((tour) => tour.id === id),
    draft: drafts.find((draft) => draft.id === id),
  }));
}

import { useServices } from '@/context/ServicesContext';
import type { TourDraft } from '@/types/tourAuthoring';

import { useTourWorkspace } from './useTourWorkspace';

/** The returned function moves a draft and its unsent recordings to a new tour, and returns its ID. */
export function useDraftFork(): (draft: TourDraft) => string {
  const workspace = useTourWorkspace();
  const { recordings } = useServices().tourAuthoring;
  return (draft) => {
    const newTourId = workspace.forkDraft(draft);
    recordings.reassign(draft.id, newTourId);
    return newTourId;
  };
}

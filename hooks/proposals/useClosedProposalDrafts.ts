import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { toDraftKey } from '@/services/placeEditing/createPlaceDraftService';
import type { PlaceDraft, ProposalSummary } from '@/types/placeEditing';
import { isProposalEditable } from '@/utils/placeEditing/isProposalEditable';

import { useSession } from '../account/useSession';

/** The user's drafts that can no longer be sent: their proposal was approved or withdrawn. */
export function useClosedProposalDrafts(proposals: ProposalSummary[] | undefined): PlaceDraft[] {
  const { user } = useSession();
  const drafts = useStore(useServices().placeDrafts.store, (state) => state.drafts);
  if (!user || !proposals) return [];
  return Object.entries(drafts).flatMap(([key, draft]) => {
    const { placeId } = draft.base;
    const isOwnEdit = key === toDraftKey({ userId: user.id, mode: 'proposal', placeId });
    const isOpen = proposals.some(({ id, status }) => id === placeId && isProposalEditable(status));
    return isOwnEdit && !isOpen ? [draft] : [];
  });
}

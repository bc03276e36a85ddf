import type { PlaceDraft, ProposalSummary } from '@/types/placeEditing';
import { isProposalEditable } from '@/utils/placeEditing/isProposalEditable';

import { usePlaceDrafts } from '../placeEditing/usePlaceDraft';

/** The user's drafts that can no longer be sent: their proposal was approved or withdrawn. */
export function useClosedProposalDrafts(proposals: ProposalSummary[] | undefined): PlaceDraft[] {
  const drafts = usePlaceDrafts('proposal');
  if (!proposals) return [];
  return drafts.flatMap(({ placeId, draft }) => {
    const isOpen = proposals.some(({ id, status }) => id === placeId && isProposalEditable(status));
    return placeId === null || isOpen ? [] : draft;
  });
}

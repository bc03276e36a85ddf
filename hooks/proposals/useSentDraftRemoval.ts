import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ProposalSummary } from '@/types/placeEditing';
import { matchesCreationAttempt } from '@/utils/placeEditing/draftContent';

import { usePlaceDraftHandle } from '../placeEditing/usePlaceDraft';

/**
 * Removes the draft of a new proposal once `proposals` shows that its unanswered submission
 * arrived. It waits for focus, because the draft's form may be open on top of the list.
 */
export function useSentDraftRemoval(proposals: ProposalSummary[] | undefined): void {
  const { read, discard } = usePlaceDraftHandle('proposal', null);
  useFocusEffect(
    useCallback(() => {
      const draft = read();
      if (!draft || !matchesCreationAttempt(draft)) return;
      if (proposals?.some(({ id }) => id === draft.base.placeId)) void discard();
    }, [proposals, read, discard]),
  );
}

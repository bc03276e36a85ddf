import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isNotFoundError } from '@/services/api/ApiError';
import {
  fetchOwnProposals,
  fetchProposal,
  fetchProposalPage,
  markDecisionsSeen,
  withdrawProposal,
} from '@/services/api/proposals';
import { CURSOR_PAGING, PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import type { ProposalSummary } from '@/types/placeEditing';
import { ignoreError } from '@/utils/ignoreError';

import { useSession } from '../account/useSession';
import { usePlaceDraftHandle } from '../placeEditing/usePlaceDraft';
import { useLanguage } from '../useLanguage';

const OWN_PROPOSALS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'own-proposals'];
const REVIEW_QUEUE_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'review-queue'];

/** Refetches whenever the screen regains focus, because an editor can decide at any time. */
export function useOwnProposals() {
  const { apiClient, queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: OWN_PROPOSALS_QUERY_KEY };
      void queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );
  return useQuery({
    queryKey: [...OWN_PROPOSALS_QUERY_KEY, useLanguage()],
    queryFn: () => fetchOwnProposals(apiClient),
    enabled: useSession().isSignedIn,
    staleTime: 0,
  });
}

/** After a failed request the decisions stay new, and the next visit reports them again. */
export function useSeenDecisionReport(proposals: ProposalSummary[] | undefined): void {
  const { apiClient } = useServices();
  useEffect(() => {
    const placeIds = proposals?.filter(({ isDecisionNew }) => isDecisionNew).map(({ id }) => id);
    if (placeIds?.length) markDecisionsSeen(apiClient, placeIds).catch(ignoreError);
  }, [apiClient, proposals]);
}

export function useProposalWithdrawal(placeId: string) {
  const { apiClient, queryClient } = useServices();
  const draft = usePlaceDraftHandle('proposal', placeId);
  return useMutation({
    mutationFn: () =>
      withdrawProposal(apiClient, placeId).catch((error) => {
        // An unanswered request or another device has withdrawn it.
        if (!isNotFoundError(error)) throw error;
      }),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: OWN_PROPOSALS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: REVIEW_QUEUE_QUERY_KEY });
      await draft.discard();
    },
  });
}

export function useReviewQueue() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...REVIEW_QUEUE_QUERY_KEY, useLanguage()],
    queryFn: ({ pageParam }) => fetchProposalPage(apiClient, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => ({
      proposals: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
    enabled: useSession().isSignedIn,
    staleTime: 0,
  });
}

export function useProposal(placeId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'proposal', useLanguage(), placeId],
    queryFn: () => fetchProposal(apiClient, placeId),
    staleTime: 0,
  });
}

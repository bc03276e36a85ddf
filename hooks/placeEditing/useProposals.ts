import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import { useLanguage } from '@/hooks/useLanguage';
import {
  fetchOwnProposals,
  fetchProposal,
  fetchProposalPage,
  withdrawProposal,
} from '@/services/api/proposals';

import { usePlaceDraftHandle } from './usePlaceDraft';

const OWN_PROPOSALS_QUERY_KEY = ['private', 'own-proposals'];
const REVIEW_QUEUE_QUERY_KEY = ['private', 'review-queue'];

export function useOwnProposals() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...OWN_PROPOSALS_QUERY_KEY, useLanguage()],
    queryFn: () => fetchOwnProposals(apiClient),
    enabled: useSession().isSignedIn,
    staleTime: 0,
  });
}

export function useProposalWithdrawal(placeId: string) {
  const { apiClient, queryClient } = useServices();
  const draft = usePlaceDraftHandle('proposal', placeId);
  return useMutation({
    mutationFn: () => withdrawProposal(apiClient, placeId),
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
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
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
    queryKey: ['private', 'proposal', useLanguage(), placeId],
    queryFn: () => fetchProposal(apiClient, placeId),
    staleTime: 0,
  });
}

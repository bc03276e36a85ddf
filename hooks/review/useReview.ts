import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/context/ServicesContext';
import { hasErrorCode, UnansweredWriteError } from '@/services/api/ApiError';
import { approveProposal, rejectProposal } from '@/services/api/proposals';
import type { Proposal } from '@/types/placeEditing';

import { useContentInvalidation } from '../admin/useContentInvalidation';
import { useErrorMessage } from '../useErrorMessage';

export type Decision = { kind: 'approve' } | { kind: 'reject'; reason: string };

export function useReview(proposal: Proposal) {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const invalidateContent = useContentInvalidation();
  const getGeneralMessage = useErrorMessage();

  function getErrorMessage(error: unknown): string {
    if (hasErrorCode(error, 'already_reviewed')) return t('review.alreadyReviewed');
    if (hasErrorCode(error, 'place_not_found')) return t('review.withdrawn');
    if (hasErrorCode(error, 'revision_conflict')) return t('review.changed');
    return getGeneralMessage(error);
  }

  const mutation = useMutation({
    mutationFn: (decision: Decision) =>
      decision.kind === 'approve'
        ? approveProposal(apiClient, proposal)
        : rejectProposal(apiClient, proposal, decision.reason),
    onSuccess(_result, { kind }) {
      const result = kind === 'approve' && !proposal.isTopicPublished ? 'approveHidden' : kind;
      toast.success(t(`review.decided.${result}`, { title: proposal.title }));
      invalidateContent();
    },
    onError(error) {
      // The refresh takes the proposal off the screen, and an inline message with it.
      if (hasErrorCode(error, 'already_reviewed', 'place_not_found')) {
        toast.error(getErrorMessage(error));
      } else if (error instanceof UnansweredWriteError) {
        toast.error(t('review.unanswered', { title: proposal.title }));
      }
      invalidateContent();
    },
  });

  return { mutation, errorMessage: mutation.error && getErrorMessage(mutation.error) };
}

import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';
import type { City } from '@/types/api';

export function useSubmitErrorMessage(limits: City['limits']): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (hasErrorCode(error, 'outside_covered_area')) return t('placeEditing.position.outside');
    if (hasErrorCode(error, 'already_reviewed')) return t('placeEditing.errors.saveAfterApproval');
    if (hasErrorCode(error, 'key_taken')) return t('placeEditing.errors.importedIdTaken');
    if (hasErrorCode(error, 'proposal_limit_reached')) {
      return t('placeEditing.errors.limitReached', { max: limits.accountMaxPendingProposals });
    }
    return getErrorMessage(error);
  };
}

import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useContentInvalidation } from '@/hooks/admin/useContentInvalidation';
import { useIsMounted } from '@/hooks/useIsMounted';
import { hasErrorCode, isAccountDeletedError, UnansweredWriteError } from '@/services/api/ApiError';
import type { PlaceDraftHandle } from '@/services/placeEditing/createPlaceDraftService';
import type { UploadProgress } from '@/services/placeEditing/sendDraft';
import type { PlaceFormMode, PlaceFormValues, PlaceVersion } from '@/types/placeEditing';

import { usePlaceVersionUpdate } from './useEditablePlaces';

const toMutationKey = (draft: PlaceDraftHandle) => ['place-submission', draft.key];

/** A submission continues after its form is closed, and then reports its result in a toast. */
export function usePlaceSubmission(
  mode: PlaceFormMode,
  draft: PlaceDraftHandle,
  base: PlaceVersion,
) {
  const { t } = useTranslation();
  const invalidateContent = useContentInvalidation();
  const setLatestVersion = usePlaceVersionUpdate(mode);
  const [upload, setUpload] = useState<UploadProgress | null>(null);
  const isMounted = useIsMounted();

  const submission = useMutation({
    mutationKey: toMutationKey(draft),
    mutationFn: (values: PlaceFormValues) => draft.submit(base, values, setUpload),
    onSuccess(result) {
      if (result.hasConflict) {
        setLatestVersion(result.stored);
        if (!isMounted()) toast.error(t('placeEditing.sendFailed'));
        return;
      }
      // The retry of an unanswered submission can arrive after an editor's decision.
      const { status } = result.response;
      const isReviewed = mode === 'proposal' && status !== 'pending';
      if (isReviewed) toast.info(t('review.alreadyReviewed'));
      else toast.success(t(`placeEditing.done.${mode}`));
      invalidateContent();
    },
    onError(error) {
      // The list of proposals must show the approval, and then offers the draft as text.
      if (hasErrorCode(error, 'already_reviewed')) invalidateContent();
      // A deleted account's draft is erased, which AccountDeletedSheet reports.
      if (isMounted() || isAccountDeletedError(error)) return;
      const isUnanswered = error instanceof UnansweredWriteError;
      toast.error(t(isUnanswered ? 'placeEditing.sendUnanswered' : 'placeEditing.sendFailed'));
    },
  });
  return { submission, upload };
}

/** True until a submission of `draft` that began before this component mounted has ended. */
export function useHasEarlierSubmission(draft: PlaceDraftHandle): boolean {
  const isSending = useIsMutating({ mutationKey: toMutationKey(draft) }) > 0;
  const [hasEarlierSubmission, setHasEarlierSubmission] = useState(isSending);
  if (hasEarlierSubmission && !isSending) setHasEarlierSubmission(false);
  return hasEarlierSubmission;
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { hasErrorCode, isAccountDeletedError } from '@/services/api/ApiError';
import type { AuthoredTour } from '@/types/tourAuthoring';
import { isSameContent, toTourContent } from '@/utils/tourAuthoring/tourContent';
import { getSaveState } from '@/utils/tourAuthoring/tourDraft';

import type { EditedTour } from './useTourEdits';
import { useTourErrorMessage } from './useTourErrorMessage';
import { useTourWorkspace } from './useTourWorkspace';

/** Saves the tour that is passed to `mutate`, and reports what the server holds afterwards. */
export function useTourSave() {
  const { t } = useTranslation();
  const { getErrorMessage } = useTourErrorMessage();
  const workspace = useTourWorkspace();
  const { findDraft, findTour } = workspace.store;

  function selectWarning(stored: AuthoredTour, shown: EditedTour) {
    if (stored.takedownReason) return 'takenDown';
    // A draft remains after this device's own save, and goes when a newer version replaces it.
    if (!findDraft(shown.id) && !isSameContent(toTourContent(stored), shown.content)) {
      return 'changedElsewhere';
    }
    return shown.tour?.status === 'published' && stored.status === 'draft' ? 'unpublished' : null;
  }

  return useMutation({
    mutationFn: (shown: EditedTour) => workspace.saveDraft(shown),
    onSuccess(stored, shown) {
      const warning = selectWarning(stored, shown);
      if (warning) toast.warning(t(`tourAuthoring.saveWarnings.${warning}`));
      else toast.success(t('tourAuthoring.saved'));
    },
    onError(error, { id }) {
      // The draft is being erased, which AccountDeletedSheet reports.
      if (isAccountDeletedError(error)) return;
      // The footer shows a save error, and a conflict replaces the editor.
      const saveState = getSaveState(findDraft(id), findTour(id));
      if (saveState === 'queued') toast.info(t('tourAuthoring.savedOnDevice'));
      if (saveState !== 'saved') return;
      const isDeleted = hasErrorCode(error, 'tour_not_found');
      toast.error(isDeleted ? t('tourAuthoring.saveWarnings.deleted') : getErrorMessage(error));
    },
  });
}

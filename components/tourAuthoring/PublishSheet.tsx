import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionList } from '@/components/ui/OptionList';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourErrorMessage } from '@/hooks/tourAuthoring/useTourErrorMessage';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { hasErrorCode } from '@/services/api/ApiError';
import { hasConflict } from '@/utils/tourAuthoring/tourDraft';

interface PublishSheetProps {
  editedTour: EditedTour;
  onClose(): void;
  /** Called after `onClose` when the server's newer revision has the same content. */
  onStatusConflict(): void;
}

/** Publishes a draft, or changes who can find a published tour. */
export function PublishSheet({ editedTour, onClose, onStatusConflict }: PublishSheetProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useTourErrorMessage();
  const workspace = useTourWorkspace();
  const { id, scope, tour } = editedTour;
  const isCurated = scope === 'curated';
  // Fixed on opening: a refresh may change the tour behind the sheet.
  const [shownTour] = useState(tour);
  const wasPublished = shownTour?.status === 'published';
  const [isListed, setIsListed] = useState(wasPublished ? tour?.isListed : undefined);
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);

  function reportConflict(): void {
    const draft = workspace.store.findDraft(id);
    if (draft && hasConflict(draft, workspace.store.findTour(id))) {
      toast.warning(t('tourAuthoring.publish.outdated'));
    } else onStatusConflict();
  }

  const publish = useMutation({
    mutationFn: () => workspace.publishTour(editedTour, shownTour, isListed),
    onError(error) {
      // The sign-in prompt and the tour's newer version lie under this modal.
      if (hasErrorCode(error, 'unauthenticated', 'revision_conflict')) onClose();
      if (hasErrorCode(error, 'revision_conflict')) reportConflict();
    },
  });

  function showResult(): void {
    onClose();
    if (wasPublished) toast.success(t('tourAuthoring.saved'));
    else if (isCurated) toast.success(t('tourAuthoring.publishedToast'));
    else router.replace(`/my-tours/${id}/code`);
  }

  function confirmPublishing(): void {
    if (!isCurated && isListed === undefined) setIsChoiceMissing(true);
    else publish.mutate(undefined, { onSuccess: showResult });
  }

  const choiceError =
    isChoiceMissing && isListed === undefined ? t('tourAuthoring.publish.choose') : null;
  return (
    <ConfirmSheet
      isVisible
      title={t(wasPublished ? 'tourAuthoring.actions.listing' : 'tourAuthoring.publish.title')}
      message={t(
        isCurated ? 'tourAuthoring.publish.curatedMessage' : 'tourAuthoring.publish.question',
      )}
      confirmLabel={t(wasPublished ? 'common.save' : 'tourAuthoring.publish.confirm')}
      isLoading={publish.isPending}
      error={publish.error ? getErrorMessage(publish.error) : choiceError}
      onConfirm={confirmPublishing}
      onClose={onClose}
    >
      {!isCurated && (
        <OptionList
          label={t('tourAuthoring.publish.question')}
          options={[
            {
              value: false,
              icon: 'key-outline',
              label: t('tourAuthoring.publish.unlisted'),
              description: t('tourAuthoring.publish.unlistedHint'),
            },
            {
              value: true,
              icon: 'earth-outline',
              label: t('tourAuthoring.publish.listed'),
              description: t('tourAuthoring.publish.listedHint'),
            },
          ]}
          value={isListed}
          onChange={setIsListed}
        />
      )}
    </ConfirmSheet>
  );
}

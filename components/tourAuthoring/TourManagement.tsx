import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourErrorMessage } from '@/hooks/tourAuthoring/useTourErrorMessage';
import { useTourWorkspace } from '@/hooks/tourAuthoring/useTourWorkspace';
import { getSaveState, hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

import { PublishSheet } from './PublishSheet';
import { LIST_PATHS } from './tourPaths';

type ConfirmedAction = 'discard' | 'unpublish' | 'delete';

interface ActionSheetProps {
  action: ConfirmedAction;
  editedTour: EditedTour;
  onClose(): void;
}

function ActionSheet({ action, editedTour, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useTourErrorMessage();
  const workspace = useTourWorkspace();
  const mutation = useMutation({
    async mutationFn() {
      if (action === 'discard') workspace.discardDraft(editedTour.id);
      if (action === 'unpublish') await workspace.unpublishTour(editedTour);
      if (action === 'delete') {
        await workspace.deleteTour(editedTour);
        router.dismissTo(LIST_PATHS[editedTour.scope]);
      }
    },
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t(`tourAuthoring.${action}.title`)}
      message={t(`tourAuthoring.${action}.message`)}
      confirmLabel={t(`tourAuthoring.${action}.label`)}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {action === 'unpublish' && editedTour.draft && hasLocalChanges(editedTour.draft) && (
        <Notice tone="warning" message={t('tourAuthoring.unpublish.savesChanges')} />
      )}
    </ConfirmSheet>
  );
}

interface TourManagementProps {
  editedTour: EditedTour;
  onStatusConflict(): void;
}

/** Lists, unpublishes or deletes the tour, or discards its draft. */
export function TourManagement({ editedTour, onStatusConflict }: TourManagementProps) {
  const { t } = useTranslation();
  const { id, draft, tour } = editedTour;
  const [openSheet, setOpenSheet] = useState<ConfirmedAction | 'listing' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isPublished = tour?.status === 'published';
  const isDiscardable = tour && ['unsaved', 'refused'].includes(getSaveState(draft, tour));
  // Closing the editor is enough to drop a new draft without content.
  if (!tour && draft && !hasLocalChanges(draft)) return null;

  const renderActionRow = (
    action: ConfirmedAction,
    icon: 'arrow-undo-outline' | 'eye-off-outline' | 'trash-outline',
  ) => (
    <ListRow
      icon={icon}
      title={t(`tourAuthoring.${action}.label`)}
      isDestructive={action === 'delete'}
      trailing={null}
      onPress={() => setOpenSheet(action)}
    />
  );

  return (
    <>
      <ListSection>
        {isPublished && !tour.curated && (
          <ListRow
            icon="footsteps-outline"
            title={t('tourAuthoring.actions.view')}
            onPress={() => router.push(`/tours/${id}`)}
          />
        )}
        {isPublished && !tour.curated && (
          <ListRow
            icon={tour.isListed ? 'earth-outline' : 'key-outline'}
            title={t('tourAuthoring.actions.listing')}
            subtitle={t(
              tour.isListed ? 'tourAuthoring.publish.listed' : 'tourAuthoring.publish.unlisted',
            )}
            onPress={() => setOpenSheet('listing')}
          />
        )}
        {isDiscardable && renderActionRow('discard', 'arrow-undo-outline')}
        {isPublished && renderActionRow('unpublish', 'eye-off-outline')}
        {renderActionRow('delete', 'trash-outline')}
      </ListSection>
      {openSheet === 'listing' && (
        <PublishSheet
          editedTour={editedTour}
          onClose={closeSheet}
          onStatusConflict={onStatusConflict}
        />
      )}
      {openSheet && openSheet !== 'listing' && (
        <ActionSheet action={openSheet} editedTour={editedTour} onClose={closeSheet} />
      )}
    </>
  );
}

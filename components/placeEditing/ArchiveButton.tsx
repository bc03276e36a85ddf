import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { usePlaceArchiving } from '@/hooks/placeEditing/useEditablePlaces';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PlaceVersion } from '@/types/placeEditing';

function ArchiveSheet({ version, onClose }: { version: PlaceVersion; onClose(): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = usePlaceArchiving(version.placeId);
  // Fixed on opening: a refresh may change the status behind the sheet.
  const [isArchiving] = useState(version.status === 'published');
  const action = isArchiving ? 'archive' : 'restore';

  function handleSuccess(): void {
    onClose();
    toast.success(t(`placeEditing.${action}.done`));
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive={isArchiving}
      title={t(`placeEditing.${action}.title`)}
      message={t(`placeEditing.${action}.message`)}
      confirmLabel={t(`placeEditing.${action}.confirm`)}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => mutate(isArchiving, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      {isArchiving && version.tourCount > 0 && (
        <Notice
          tone="warning"
          icon="footsteps-outline"
          message={t('placeEditing.archive.tours', { count: version.tourCount })}
        />
      )}
    </ConfirmSheet>
  );
}

export function ArchiveButton({ version }: { version: PlaceVersion }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPublished = version.status === 'published';
  return (
    <>
      <Button
        variant={isPublished ? 'danger' : 'secondary'}
        icon={isPublished ? 'archive-outline' : 'refresh-outline'}
        label={t(`placeEditing.${isPublished ? 'archive' : 'restore'}.button`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ArchiveSheet version={version} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { usePlaceArchiving } from '@/hooks/placeEditing/useEditablePlaces';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PlaceVersion } from '@/types/placeEditing';

export function ArchiveButton({ version }: { version: PlaceVersion }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, reset, isPending, error } = usePlaceArchiving(version.placeId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isArchiving = version.status === 'published';
  const action = isArchiving ? 'archive' : 'restore';

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  function handleSuccess(): void {
    setIsConfirming(false);
    toast.success(t(`placeEditing.${action}.done`));
  }

  return (
    <>
      <Button
        variant={isArchiving ? 'danger' : 'secondary'}
        icon={isArchiving ? 'archive-outline' : 'refresh-outline'}
        label={t(`placeEditing.${action}.button`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={isArchiving}
        title={t(`placeEditing.${action}.title`)}
        message={t(`placeEditing.${action}.message`)}
        confirmLabel={t(`placeEditing.${action}.confirm`)}
        isLoading={isPending}
        error={error && getErrorMessage(error)}
        onConfirm={() => mutate(isArchiving, { onSuccess: handleSuccess })}
        onClose={closeSheet}
      >
        {isArchiving && version.tourCount > 0 && (
          <Notice
            tone="warning"
            icon="footsteps-outline"
            message={t('placeEditing.archive.tours', { count: version.tourCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

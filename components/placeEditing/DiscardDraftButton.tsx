import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';

export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('placeEditing.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('placeEditing.draft.discardTitle')}
        message={t('placeEditing.draft.discardMessage')}
        confirmLabel={t('placeEditing.draft.discardConfirm')}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export type ConflictResolution = 'merge' | 'discard';

interface MergeConflictSheetProps {
  isVisible: boolean;
  onResolve(resolution: ConflictResolution): Promise<void>;
  onClose(): void;
}

export function MergeConflictSheet({ isVisible, onResolve, onClose }: MergeConflictSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: onResolve });
  const renderButton = (resolution: ConflictResolution) => (
    <Button
      variant={resolution === 'merge' ? 'primary' : 'danger'}
      label={t(`placeEditing.conflict.${resolution}`)}
      isLoading={isPending && variables === resolution}
      disabled={isPending}
      onPress={() => mutate(resolution)}
    />
  );
  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      {renderButton('merge')}
      {renderButton('discard')}
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('placeEditing.conflict.title')}
      footer={footer}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('placeEditing.conflict.message')}</AppText>
    </Sheet>
  );
}

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren<SheetProps> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        disabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} isLocked={isLoading} footer={footer}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}

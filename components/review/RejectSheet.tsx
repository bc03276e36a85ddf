import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCity } from '@/hooks/content/useCity';
import { useFieldRules } from '@/hooks/forms/useFieldRules';

interface RejectSheetProps {
  isVisible: boolean;
  placeTitle: string;
  isLoading: boolean;
  error: string | null;
  onReject(reason: string): void;
  onClose(): void;
}

export function RejectSheet({ placeTitle, onReject, ...sheetProps }: RejectSheetProps) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  const maxLength = useCity().data?.limits.reasonMaxLength ?? Infinity;
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const submitRejection = handleSubmit(({ reason }) => onReject(reason));
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('review.rejection.title')}
      message={t('review.rejection.message', { title: placeTitle })}
      confirmLabel={t('review.rejection.confirm')}
      onConfirm={() => void submitRejection()}
    >
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('review.rejection.reason')}
        characterLimit={maxLength}
        rules={{
          validate: (text) =>
            text.trim() === '' ? t('review.rejection.required') : validateLength(text, maxLength),
        }}
      />
    </ConfirmSheet>
  );
}

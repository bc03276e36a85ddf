import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { usePlaceFieldLabels } from '@/hooks/placeEditing/usePlaceFieldLabels';
import type { UploadProgress } from '@/services/placeEditing/sendDraft';
import type { PlaceFormValues } from '@/types/placeEditing';

interface SubmitBarProps {
  label: string;
  isSending: boolean;
  /** The file that is being sent, or whose upload failed. */
  upload: UploadProgress | null;
  errorMessage: string | null;
  onPress(): void;
}

export function SubmitBar({ label, isSending, upload, errorMessage, onPress }: SubmitBarProps) {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState<PlaceFormValues>();
  const invalidLabels = Object.entries(usePlaceFieldLabels()).flatMap(([name, fieldLabel]) =>
    name in errors ? fieldLabel : [],
  );
  const fileNumbers = upload && { number: upload.index + 1, total: upload.itemCount };

  // The invalid fields may be scrolled out of view, so the bar names them.
  function selectMessage(): string | null {
    if (isSubmitted && invalidLabels.length > 0) {
      return t('placeEditing.checkFields', { fields: invalidLabels.join(', ') });
    }
    if (!errorMessage || !fileNumbers) return errorMessage;
    return t('placeEditing.uploadFailed', { ...fileNumbers, reason: errorMessage });
  }

  return (
    <FormFooter error={selectMessage()}>
      {isSending && upload && (
        <>
          <AppText variant="secondary">{t('placeEditing.uploading', { ...fileNumbers })}</AppText>
          <ProgressBar label={t('placeEditing.uploadProgress')} progress={upload.progress} />
        </>
      )}
      <Button label={label} isLoading={isSending} onPress={onPress} />
    </FormFooter>
  );
}

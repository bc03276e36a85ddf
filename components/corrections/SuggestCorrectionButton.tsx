import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { LongTextField } from '@/components/forms/LongTextField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { TextField } from '@/components/ui/TextField';
import { useCity } from '@/hooks/content/useCity';
import { useCorrectionSuggestion } from '@/hooks/corrections/useCorrections';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isEmailAddress } from '@/utils/email';
import { isTooLong } from '@/utils/tourAuthoring/validateTour';

/** The text stays while the sheet is closed, so that a stray tap on the backdrop loses none. */
export function SuggestCorrectionButton({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const maxLength = useCity().data?.limits.correctionMaxLength ?? Infinity;
  const suggestion = useCorrectionSuggestion(placeId);
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [email, setEmail] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTextMissing = text.trim() === '';
  const isEmailInvalid = email.trim() !== '' && !isEmailAddress(email);

  function handleSent(): void {
    setIsOpen(false);
    setIsSubmitted(false);
    setText('');
    toast.success(t('corrections.sent'));
  }

  function submitCorrection(): void {
    setIsSubmitted(true);
    if (isTextMissing || isEmailInvalid || isTooLong(text, maxLength)) return;
    suggestion.mutate({ text, email: email.trim() || null }, { onSuccess: handleSent });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="chatbox-ellipses-outline"
        label={t('corrections.suggest')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isVisible={isOpen}
        title={t('corrections.suggest')}
        message={t('corrections.message')}
        confirmLabel={t('corrections.send')}
        isLoading={suggestion.isPending}
        error={suggestion.error && getErrorMessage(suggestion.error)}
        onConfirm={submitCorrection}
        onClose={() => setIsOpen(false)}
      >
        <LongTextField
          label={t('corrections.text')}
          hint={t('corrections.textHint')}
          error={isSubmitted && isTextMissing ? t('corrections.textMissing') : null}
          value={text}
          characterLimit={maxLength}
          onChangeText={setText}
        />
        <TextField
          label={t('corrections.email')}
          hint={t('corrections.emailHint')}
          error={isSubmitted && isEmailInvalid ? t('auth.email.invalid') : null}
          value={email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setEmail}
        />
      </ConfirmSheet>
      {!isTextMissing && <DiscardChangesGuard isDirty />}
    </>
  );
}

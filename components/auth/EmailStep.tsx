import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useCodeRequest } from '@/hooks/account/useAccountMutations';
import { hasErrorCode } from '@/services/api/ApiError';

import { EmailField, type EmailForm } from './EmailField';
import { SignInError } from './SignInError';
import { StepIntroduction } from './StepIntroduction';

interface EmailStepProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, onContinue }: EmailStepProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, setError } = useForm<EmailForm>({
    defaultValues: { email: initialEmail },
  });
  const isAddressRefused = (error: unknown) => hasErrorCode(error, 'validation_failed');

  const sendCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email.trim(), {
      onSuccess: () => onContinue(email.trim()),
      onError(error) {
        if (isAddressRefused(error))
          setError('email', { message: t('auth.errors.addressRefused') });
      },
    });
  });

  return (
    <FormScreen fallbackHref="/account">
      <StepIntroduction
        icon="key-outline"
        title={t('auth.email.title')}
        message={t('auth.email.message')}
      />
      <EmailField control={control} autoComplete="email" autoFocus onSubmitEditing={sendCode} />
      {codeRequest.error && !isAddressRefused(codeRequest.error) && (
        <SignInError error={codeRequest.error} onRetry={sendCode} />
      )}
      <Button label={t('auth.email.submit')} isLoading={codeRequest.isPending} onPress={sendCode} />
      <View>
        {/* The system may have ended the app while the user was reading the mail. */}
        <Button
          variant="text"
          label={t('auth.email.hasCode')}
          onPress={handleSubmit(({ email }) => onContinue(email.trim()))}
        />
        <Button
          variant="text"
          label={t('auth.email.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </FormScreen>
  );
}

import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useCodeRequest, useSignIn } from '@/hooks/account/useAccountMutations';
import { useSession } from '@/hooks/account/useSession';
import { useSignInErrorMessage } from '@/hooks/account/useSignInErrorMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hasErrorCode } from '@/services/api/ApiError';

import { SignInError } from './SignInError';
import { StepIntroduction } from './StepIntroduction';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MIN = 10;

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useSignInErrorMessage();
  const signIn = useSignIn();
  const codeRequest = useCodeRequest();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  // Android's back key leads to the email step, as the header's back button does.
  usePreventRemove(!useSession().isSignedIn, onBack);
  useAnnouncement(codeRequest.isSuccess ? t('auth.code.resent') : null);

  const isRefused = hasErrorCode(signIn.error, 'invalid_sign_in_code', 'sign_in_code_expired');
  const codeErrorMessage = isRefused ? getErrorMessage(signIn.error) : null;

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setIsIncomplete(false);
    if (signIn.isError) signIn.reset();
  }

  function submitCode(submittedCode: string) {
    if (signIn.isPending) return;
    if (submittedCode.length < CODE_LENGTH) return setIsIncomplete(true);
    codeRequest.reset();
    signIn.mutate({ email, code: submittedCode }, { onSuccess: onSignedIn });
  }

  function resendCode() {
    codeRequest.mutate(email, { onSuccess: () => changeCode('') });
  }

  return (
    <FormScreen onBack={onBack}>
      <StepIntroduction
        icon="mail-open-outline"
        title={t('auth.code.title')}
        message={t('auth.code.message', { email, length: CODE_LENGTH, minutes: CODE_LIFETIME_MIN })}
      />
      <CodeField
        label={t('auth.code.label')}
        kind="digits"
        length={CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={isIncomplete ? t('auth.code.incomplete', { length: CODE_LENGTH }) : codeErrorMessage}
        autoFocus
      />
      {signIn.error && !isRefused && (
        <SignInError error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <Button
        label={t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      {codeRequest.error && <SignInError error={codeRequest.error} onRetry={resendCode} />}
      {codeRequest.isSuccess && <Notice tone="success" message={t('auth.code.resent')} />}
    </FormScreen>
  );
}

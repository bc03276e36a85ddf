import { useState } from 'react';

import { useSession } from '@/hooks/account/useSession';
import { useGoBack } from '@/hooks/useGoBack';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { user } = useSession();
  const goBack = useGoBack('/account');
  const [email, setEmail] = useState(user?.email ?? '');
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  function showCodeStep(enteredEmail: string) {
    setEmail(enteredEmail);
    setIsEnteringCode(true);
  }

  return isEnteringCode ? (
    <CodeStep email={email} onBack={() => setIsEnteringCode(false)} onSignedIn={goBack} />
  ) : (
    <EmailStep initialEmail={email} onContinue={showCodeStep} />
  );
}

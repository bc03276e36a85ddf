import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useSignInAction } from '@/hooks/account/useSession';

export function SignInPrompt({ message }: { message?: string }) {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  return (
    <StackScreen fallbackHref="/account">
      <StatusView
        icon="person-outline"
        title={t('auth.prompt.title')}
        message={message ?? t('auth.prompt.message')}
        action={signInAction}
      />
    </StackScreen>
  );
}

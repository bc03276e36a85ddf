import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui/StatusView';
import { useSession } from '@/hooks/account/useSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Opens the sign-in screen on top of the current one, to which the user then returns. */
export function SignInPrompt({ message }: { message?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isExpired } = useSession();
  useAnnouncement(isExpired ? t('auth.expired.title') : null);
  return (
    <StatusView
      icon={isExpired ? 'time-outline' : 'person-outline'}
      title={t(isExpired ? 'auth.expired.title' : 'auth.prompt.title')}
      message={isExpired ? t('auth.expired.message') : (message ?? t('auth.prompt.message'))}
      action={{ label: t('auth.signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}

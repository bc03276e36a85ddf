import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function useSignInAction() {
  const { t } = useTranslation();
  const router = useRouter();
  // Pushed on top of the current screen, to which the user then returns.
  return { label: t('auth.signIn'), onPress: () => router.push('/sign-in') };
}

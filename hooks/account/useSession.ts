import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Role } from '@/types/account';
import { hasRole } from '@/utils/roles';

export function useSession() {
  const { user, isExpired } = useStore(useServices().session.store);
  return {
    user,
    isExpired,
    /** True while private requests can succeed. */
    isSignedIn: user !== null && !isExpired,
    roles: user?.roles ?? [],
    hasRole: (role: Role) => hasRole(user, role),
  };
}

export function useSignInAction() {
  const { t } = useTranslation();
  const router = useRouter();
  // Pushed on top of the current screen, to which the user then returns.
  return { label: t('auth.signIn'), onPress: () => router.push('/sign-in') };
}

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

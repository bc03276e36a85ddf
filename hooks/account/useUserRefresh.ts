import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import { fetchCurrentUser } from '@/services/api/account';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';

import { useSession } from './useSession';

/** Rereads the user when the screen or the app gains focus, since editors can change the roles. */
export function useUserRefresh(): void {
  const { apiClient, session } = useServices();
  const { user, isSignedIn } = useSession();
  useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'me', user?.id],
    async queryFn() {
      const currentUser = await fetchCurrentUser(apiClient);
      session.updateUser(currentUser);
      return currentUser;
    },
    enabled: useIsFocused() && isSignedIn,
    staleTime: 0,
  });
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { fetchCurrentUser } from '@/services/api/account';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';

import { useSession } from './useSession';

function useUserQuery(isEnabled: boolean): void {
  const { apiClient, session } = useServices();
  const { user, isSignedIn } = useSession();
  useQuery({
    queryKey: [...PRIVATE_QUERY_KEY, 'me', user?.id],
    async queryFn() {
      const currentUser = await fetchCurrentUser(apiClient);
      session.updateUser(currentUser);
      return currentUser;
    },
    enabled: isEnabled && isSignedIn,
    staleTime: 0,
  });
}

/** Rereads the user when the screen or the app gains focus, since editors can change the roles. */
export function useUserRefresh(): void {
  useUserQuery(useIsFocused());
}

/**
 * Rereads the user when the app starts, reconnects or returns, so that the phone learns of a
 * deletion. Returns whether it has erased an account that the user has not been told about.
 */
export function useRemoteDeletion() {
  const { store } = useServices().account;
  useUserQuery(true);
  return {
    isUnconfirmed: useStore(store, ({ hasUnconfirmedDeletion }) => hasUnconfirmedDeletion),
    confirm: () => store.setState({ hasUnconfirmedDeletion: false }),
  };
}

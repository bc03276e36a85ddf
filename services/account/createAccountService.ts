import type { Schemas } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';

import {
  deleteCurrentUser,
  fetchAccountExport,
  revokeToken,
  verifySignInCode,
} from '../api/account';
import type { CoreServices } from '../createCoreServices';
import { PRIVATE_QUERY_KEY } from '../queryOptions';

type DeletionListener = (userId: string) => void | Promise<void>;

const PRIVATE_QUERIES = { queryKey: PRIVATE_QUERY_KEY };
const EXPORT_FILE_NAME = 'stadtspur-account.json';

/** Signs in, signs out and deletes the account, and keeps the device's data in step. */
export function createAccountService({ adapters, apiClient, queryClient, session }: CoreServices) {
  const deletionListeners: DeletionListener[] = [];

  async function notifyDeletion(userId: string): Promise<void> {
    // The account is gone either way, so one failing listener must not report a failed deletion.
    await Promise.allSettled(deletionListeners.map(async (listener) => listener(userId)));
  }

  async function endSession(): Promise<void> {
    await session.end();
    queryClient.removeQueries(PRIVATE_QUERIES);
  }

  return {
    /** Registers `listener` for the app's lifetime, to drop what the device holds for a user. */
    onAccountDeleted(listener: DeletionListener): void {
      deletionListeners.push(listener);
    },

    async signIn(verification: Schemas['CodeVerification']): Promise<void> {
      const { token, user } = await verifySignInCode(apiClient, verification);
      const previousUser = session.store.getState().user;
      const isSameUser = previousUser?.id === user.id;
      if (!isSameUser) queryClient.removeQueries(PRIVATE_QUERIES);
      await session.start(token, user);
      if (isSameUser) void queryClient.invalidateQueries(PRIVATE_QUERIES);
      // The same address with a new ID means that the account was deleted from elsewhere.
      else if (previousUser?.email === user.email) await notifyDeletion(previousUser.id);
    },

    /** Works offline too: the device then forgets the token, which expires on the server. */
    async signOut(): Promise<void> {
      const token = await session.getToken();
      await endSession();
      if (token) await revokeToken(apiClient, token).catch(ignoreError);
    },

    async deleteAccount(): Promise<void> {
      const { user } = session.store.getState();
      await deleteCurrentUser(apiClient);
      await endSession();
      if (user) await notifyDeletion(user.id);
      // Public lists can still hold the deleted tours.
      void queryClient.invalidateQueries();
    },

    async shareExport(): Promise<void> {
      const json = JSON.stringify(await fetchAccountExport(apiClient), null, 2);
      await adapters.sharing.shareFile({
        name: EXPORT_FILE_NAME,
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(json),
      });
    },
  };
}

export type AccountService = ReturnType<typeof createAccountService>;

import { createStore } from 'zustand';

import type { Schemas } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';

import {
  deleteCurrentUser,
  fetchAccountExport,
  fetchCurrentUser,
  revokeToken,
  verifySignInCode,
} from '../api/account';
import { hasErrorCode, isAccountDeletedError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import { PRIVATE_QUERY_KEY } from '../queryOptions';

type DeletionListener = (userId: string) => void | Promise<void>;

const PRIVATE_QUERIES = { queryKey: PRIVATE_QUERY_KEY };
const EXPORT_FILE_NAME = 'stadtspur-account.json';

/** Signs in, signs out and deletes the account, and keeps the device's data in step. */
export function createAccountService({ adapters, apiClient, queryClient, session }: CoreServices) {
  const deletionListeners: DeletionListener[] = [];
  /** True from the erasure of an account that was deleted elsewhere until the user is told. */
  const store = createStore(() => ({ hasUnconfirmedDeletion: false }));
  let erasure: Promise<void> | null = null;
  let isDeleting = false;

  async function notifyDeletion(userId: string): Promise<void> {
    // The account is gone either way, so one failing listener must not report a failed deletion.
    await Promise.allSettled(deletionListeners.map(async (listener) => listener(userId)));
  }

  async function removePrivateData(): Promise<void> {
    queryClient.removeQueries(PRIVATE_QUERIES);
    await adapters.sharing.removeSharedFile(EXPORT_FILE_NAME).catch(ignoreError);
  }

  async function endSession(): Promise<void> {
    await session.end();
    await removePrivateData();
  }

  /** The session ends last: if the app is terminated midway, the next 401 repeats the erasure. */
  async function eraseAccountData(): Promise<void> {
    const { user } = session.store.getState();
    if (user) await notifyDeletion(user.id);
    await endSession();
    // Counts and lists can still include the deleted tours.
    void queryClient.invalidateQueries();
  }

  /** Several requests may report the same deletion. */
  const eraseOnce = () => (erasure ??= eraseAccountData().finally(() => (erasure = null)));

  async function requestDeletion(): Promise<void> {
    try {
      await deleteCurrentUser(apiClient);
    } catch (error) {
      // Only the response may have been lost, and then the next request is refused with the reason.
      const isUnanswered = hasErrorCode(error, 'unreachable', 'offline');
      const outcome = isUnanswered
        ? await fetchCurrentUser(apiClient).catch((reason: unknown) => reason)
        : error;
      if (!isAccountDeletedError(outcome)) throw error;
    }
  }

  session.setDeletedAccountHandler(async () => {
    // The screen that requested the deletion confirms it itself.
    const isUnrequested = !isDeleting && !erasure;
    await eraseOnce();
    if (isUnrequested) store.setState({ hasUnconfirmedDeletion: true });
  });

  return {
    store,

    /** Registers `listener` for the app's lifetime, to drop what the device holds for a user. */
    onAccountDeleted(listener: DeletionListener): void {
      deletionListeners.push(listener);
    },

    async signIn(verification: Schemas['CodeVerification']): Promise<void> {
      const { token, user } = await verifySignInCode(apiClient, verification);
      const previousUser = session.store.getState().user;
      const isSameUser = previousUser?.id === user.id;
      if (!isSameUser) await removePrivateData();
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
      isDeleting = true;
      try {
        await requestDeletion();
        await eraseOnce();
      } finally {
        isDeleting = false;
      }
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

import type { Adapters } from '@/adapters/types';
import { createSessionStore, SIGNED_OUT_STATE } from '@/store/sessionStore';
import type { User } from '@/types/account';
import { ignoreError } from '@/utils/ignoreError';

import { ApiError } from '../api/ApiError';

/** Stores the signed-in user and the session token. It makes no requests. */
export function createSessionService({ keyValue, token: keychain }: Adapters) {
  const store = createSessionStore(keyValue);
  // Shared by concurrent requests, and replaced whenever the session changes.
  let tokenRead: Promise<string | null> | null = null;
  let handleDeletedAccount: () => Promise<void> = expireSession;

  /** The ID of the account on whose behalf requests are sent now. */
  function getActiveUserId(): string | null {
    const { user, isExpired } = store.getState();
    return user && !isExpired ? user.id : null;
  }

  async function discardToken(): Promise<void> {
    tokenRead = null;
    // A token that stays behind is never read again, because the store no longer refers to it.
    await keychain.remove().catch(ignoreError);
  }

  async function expireSession(): Promise<void> {
    store.setState({ isExpired: true });
    await discardToken();
  }

  async function getToken(): Promise<string | null> {
    await store.hydration;
    // The iOS keychain outlives an uninstall and the store does not, so the store decides.
    if (!getActiveUserId()) return null;
    try {
      tokenRead ??= keychain.read();
      const token = await tokenRead;
      // A backup restored on another phone has the store but not the token.
      if (!token) await expireSession();
      return token;
    } catch {
      // The keychain is locked. This request goes out without a token, and the next reads again.
      tokenRead = null;
      return null;
    }
  }

  return {
    store,
    getActiveUserId,
    getToken,

    /** Call it before sending `userId`'s draft: another account may have signed in since. */
    assertActiveUser(userId: string): void {
      if (getActiveUserId() === userId) return;
      throw new ApiError('unauthenticated', `The user ${userId} has no active session`, 401);
    },

    /** A late 401 for an earlier token must not end the current session. */
    async handleUnauthorized(refusedToken: string, isAccountDeleted = false): Promise<void> {
      if (refusedToken !== (await getToken())) return;
      await (isAccountDeleted ? handleDeletedAccount() : expireSession());
    },

    /** `handler` runs in place of the expiry when a 401 says that the account was deleted. */
    setDeletedAccountHandler(handler: () => Promise<void>): void {
      handleDeletedAccount = handler;
    },

    async start(token: string, user: User): Promise<void> {
      await store.hydration;
      await keychain.write(token);
      tokenRead = Promise.resolve(token);
      store.setState({ user, isExpired: false });
    },

    /** Ignores a response that arrives after its account has signed out. */
    updateUser(user: User): void {
      if (user.id === store.getState().user?.id) store.setState({ user });
    },

    async end(): Promise<void> {
      store.setState(SIGNED_OUT_STATE);
      await discardToken();
    },
  };
}

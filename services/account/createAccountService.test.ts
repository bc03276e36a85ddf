import { createSignedInServices, createUser, TEST_TOKEN } from '@/test/signedIn';
import type { User } from '@/types/account';

const USER = createUser();
const PRIVATE_QUERY_KEY = ['private', 'tours'];

async function createEnvironment() {
  const { adapters, api, services } = await createSignedInServices(USER);
  const onDeleted = jest.fn();
  services.account.onAccountDeleted(onDeleted);
  services.queryClient.setQueryData(PRIVATE_QUERY_KEY, ['own tour']);

  return {
    ...services,
    adapters,
    api,
    onDeleted,
    readPrivateData: () => services.queryClient.getQueryData(PRIVATE_QUERY_KEY),
    async signInAfterExpiry(user: User) {
      await services.session.handleUnauthorized(TEST_TOKEN);
      api.onPost('/auth/verify').reply(200, { token: 'new-token', user });
      await services.account.signIn({ email: user.email, code: '12345678' });
    },
  };
}

describe('signing in after an expired session', () => {
  it('as the same user keeps their data and refreshes it', async () => {
    const { signInAfterExpiry, session, queryClient, onDeleted } = await createEnvironment();

    await signInAfterExpiry(USER);

    expect(await session.getToken()).toBe('new-token');
    expect(queryClient.getQueryState(PRIVATE_QUERY_KEY)).toMatchObject({
      data: ['own tour'],
      isInvalidated: true,
    });
    expect(onDeleted).not.toHaveBeenCalled();
  });

  it("as someone else clears private queries and keeps the first user's drafts", async () => {
    const { signInAfterExpiry, readPrivateData, onDeleted } = await createEnvironment();

    await signInAfterExpiry(createUser('editor'));

    expect(readPrivateData()).toBeUndefined();
    expect(onDeleted).not.toHaveBeenCalled();
  });

  it('drops the drafts of an account that was deleted from elsewhere', async () => {
    const { signInAfterExpiry, onDeleted } = await createEnvironment();

    await signInAfterExpiry({ ...USER, id: 'fresh-account-id' });

    expect(onDeleted.mock.calls).toEqual([[USER.id]]);
  });
});

describe('signing out', () => {
  it('revokes the token and clears private queries, but keeps drafts', async () => {
    const { account, api, readPrivateData, onDeleted } = await createEnvironment();
    api.onPost('/auth/sign-out').reply(204);

    await account.signOut();

    expect(api.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
    expect(readPrivateData()).toBeUndefined();
    expect(onDeleted).not.toHaveBeenCalled();
  });

  it('works without a connection', async () => {
    const { account, adapters, api, session } = await createEnvironment();
    api.onPost('/auth/sign-out').networkError();

    await account.signOut();

    expect(session.store.getState().user).toBeNull();
    expect(await adapters.token.read()).toBeNull();
  });
});

describe('deleting the account', () => {
  it('removes the user, the token, private queries and drafts from the device', async () => {
    const { account, adapters, api, readPrivateData, onDeleted } = await createEnvironment();
    api.onDelete('/me').reply(202);

    await account.deleteAccount();

    expect([...adapters.keyValue.values.values()].join()).not.toContain(USER.email);
    expect(await adapters.token.read()).toBeNull();
    expect(readPrivateData()).toBeUndefined();
    expect(onDeleted.mock.calls).toEqual([[USER.id]]);
  });

  it('removes the export from the device', async () => {
    const { account, adapters, api } = await createEnvironment();
    api.onDelete('/me').reply(202);

    await account.deleteAccount();

    expect(adapters.sharing.removeSharedFile).toHaveBeenCalledWith('stadtspur-account.json');
  });

  it('removes nothing when the request fails', async () => {
    const { account, api, session, onDeleted } = await createEnvironment();
    api.onDelete('/me').networkError();

    await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    expect(session.getActiveUserId()).toBe(USER.id);
    expect(onDeleted).not.toHaveBeenCalled();
  });
});

it('shares the export as a UTF-8 JSON file', async () => {
  const { account, adapters, api } = await createEnvironment();
  api.onGet('/me/export').reply(200, { tours: ['Römer'] });

  await account.shareExport();

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    name: 'stadtspur-account.json',
    mimeType: 'application/json',
    bytes: new TextEncoder().encode('{\n  "tours": [\n    "Römer"\n  ]\n}'),
  });
});

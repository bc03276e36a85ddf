import { createTestServices, flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { createErrorBody } from '@/test/mockPublicContent';
import { createSignedInServices, createUser, TEST_TOKEN } from '@/test/signedIn';

import { fetchCurrentUser } from '../api/account';

const USER = createUser();

type Environment = Awaited<ReturnType<typeof createTestServices>>;

async function readSentAuthorization({ api, services }: Environment) {
  await services.apiClient.get('/topics');
  return api.history.get.at(-1)?.headers?.Authorization;
}

async function receiveUnauthorized({ api, services }: Environment) {
  api.onGet('/me').reply(401, createErrorBody('unauthenticated'));
  await expect(fetchCurrentUser(services.apiClient)).rejects.toMatchObject({ status: 401 });
  await flushPromises();
}

it('sends the stored token after a restart', async () => {
  const environment = await createSignedInServices(USER);
  expect(await readSentAuthorization(environment)).toBe(`Bearer ${TEST_TOKEN}`);
});

it('keeps the token out of the unencrypted storage', async () => {
  const { adapters } = await createSignedInServices(USER);
  expect([...adapters.keyValue.values.values()].join()).not.toContain(TEST_TOKEN);
});

it('does not use a token that an earlier install left in the keychain', async () => {
  const adapters = createFakeAdapters();
  await adapters.token.write('token-of-earlier-install');

  const environment = await createTestServices({ adapters });

  expect(await readSentAuthorization(environment)).toBeUndefined();
});

it('asks for a new sign-in when a restored backup has the user but no token', async () => {
  const environment = await createSignedInServices(USER);
  await environment.adapters.token.remove();

  expect(await readSentAuthorization(environment)).toBeUndefined();
  expect(environment.services.session.store.getState()).toEqual({ user: USER, isExpired: true });
});

describe('while the keychain is locked', () => {
  async function createLockedEnvironment() {
    const environment = await createSignedInServices(USER);
    environment.adapters.token.read.mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    return environment;
  }

  it('public requests work, and the next request has the token again', async () => {
    const environment = await createLockedEnvironment();

    expect(await readSentAuthorization(environment)).toBeUndefined();
    expect(await readSentAuthorization(environment)).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it('the 401 for a request without the token leaves the user signed in', async () => {
    const environment = await createLockedEnvironment();

    await receiveUnauthorized(environment);

    expect(environment.services.session.getActiveUserId()).toBe(USER.id);
  });
});

describe('a 401', () => {
  it('drops the token and keeps the user, also after a restart', async () => {
    const environment = await createSignedInServices(USER);

    await receiveUnauthorized(environment);

    const { adapters, services } = await createTestServices({ adapters: environment.adapters });
    expect(services.session.store.getState()).toEqual({ user: USER, isExpired: true });
    expect(await adapters.token.read()).toBeNull();
  });

  it('for an earlier token leaves the new session alone', async () => {
    const { session } = (await createSignedInServices(USER)).services;
    await session.start('new-token', USER);

    await session.handleUnauthorized(TEST_TOKEN);

    expect(await session.getToken()).toBe('new-token');
  });
});

it("ignores a late response that describes the previous account's user", async () => {
  const { session } = (await createSignedInServices(USER)).services;

  session.updateUser(createUser('editor'));

  expect(session.store.getState().user).toEqual(USER);
});

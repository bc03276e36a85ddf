import MockAdapter from 'axios-mock-adapter';

import { createErrorBody } from '@/test/mockPublicContent';

import { UnansweredWriteError } from './ApiError';
import { createApiClient } from './client';

function createMockedClient({ isOffline = false } = {}) {
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://api.example.org',
    getLanguage: () => 'de',
    getToken: async () => 'token-1',
    isOffline: () => isOffline,
    onUnauthorized,
  });
  return { api: new MockAdapter(client), client, onUnauthorized };
}

test('sends the language and the token', async () => {
  const { api, client } = createMockedClient();
  api.onGet('/city').reply(200, {});
  await client.get('/city');
  expect(api.history.get[0]?.headers).toMatchObject({
    'Accept-Language': 'de',
    Authorization: 'Bearer token-1',
  });
});

test('keeps an absolute URL on the API host', () => {
  const { client } = createMockedClient();
  const uri = client.getUri({ url: 'https://other.example.org/' });
  expect(new URL(uri).host).toBe('api.example.org');
});

test('reports which token a 401 refused', async () => {
  const { api, client, onUnauthorized } = createMockedClient();
  api.onGet('/me').reply(401, createErrorBody('unauthenticated'));
  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledWith('token-1', false);
});

test('reads the error body of a request for binary data', async () => {
  const { api, client, onUnauthorized } = createMockedClient();
  const { buffer } = new TextEncoder().encode(JSON.stringify(createErrorBody('unauthenticated')));
  api.onGet('/admin/place-export').reply(401, buffer);
  await expect(
    client.get('/admin/place-export', { responseType: 'arraybuffer' }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onUnauthorized).toHaveBeenCalledWith('token-1', false);
});

test.each([
  [true, 'offline'],
  [false, 'unreachable'],
])('with isOffline %s, a network error has the code %s', async (isOffline, expectedCode) => {
  const { api, client } = createMockedClient({ isOffline });
  api.onGet('/city').networkError();
  await expect(client.get('/city')).rejects.toMatchObject({ code: expectedCode });
});

test("a proxy's 404 counts as unreachable, not as deleted content", async () => {
  const { api, client } = createMockedClient();
  api.onGet('/tours/1').reply(404, {});
  await expect(client.get('/tours/1')).rejects.toMatchObject({ code: 'unreachable', status: null });
});

test('a Wi-Fi login page with status 200 counts as unreachable', async () => {
  const { api, client } = createMockedClient();
  api.onGet('/places').reply(200, '<html>Log in</html>');
  await expect(client.get('/places')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['a write', { method: 'post' }, false, true],
  ['a write that started offline', { method: 'post' }, true, false],
  ['a POST with isWrite false', { method: 'post', isWrite: false }, false, false],
  ['a GET', { method: 'get' }, false, false],
])('classifies the network error of %s', async (_name, config, isOffline, isUnansweredWrite) => {
  const { api, client } = createMockedClient({ isOffline });
  api.onAny().networkError();

  const error = await client.request({ url: '/tours', ...config }).catch((reason) => reason);

  expect(error instanceof UnansweredWriteError).toBe(isUnansweredWrite);
});

import { beforeEach, expect, test } from 'vitest';

import { FAILED_CODE_LOOKUP_LIMIT } from '../../src/tours/codeLookup.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer, type TestServer } from '../support/testServer.js';

const server = useTestServer();

const lookUpCode = ({ api }: TestServer, forwardedFor: string) =>
  api.get('/tours/code/AAAAAA').set('X-Forwarded-For', forwardedFor);

async function exhaustLookupLimit(instance: TestServer, forwardedFor: string) {
  await lookUpCode(instance, forwardedFor).expect(404);
  await server.pool.query('UPDATE rate_limits SET points = $1', [
    FAILED_CODE_LOOKUP_LIMIT.maxCount,
  ]);
}

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

test('by default, each client of a loopback proxy has its own limit', async () => {
  await exhaustLookupLimit(server, '192.0.2.1');
  expect((await lookUpCode(server, '192.0.2.2')).status).toBe(404);
});

test('by default, an address that the client prepends is ignored', async () => {
  await exhaustLookupLimit(server, '192.0.2.1');
  expect((await lookUpCode(server, '192.0.2.2, 127.0.0.1, 192.0.2.1')).status).toBe(429);
});

test('without a trusted proxy, X-Forwarded-For does not evade a rate limit', async () => {
  const instance = await startSecondInstance(server, { config: { trustedProxyCount: 0 } });
  await exhaustLookupLimit(instance, '192.0.2.1');
  expect((await lookUpCode(instance, '192.0.2.2')).status).toBe(429);
});

test('behind a trusted proxy, each client has its own limit', async () => {
  const instance = await startSecondInstance(server, { config: { trustedProxyCount: 1 } });
  await exhaustLookupLimit(instance, '192.0.2.1');
  expect((await lookUpCode(instance, '192.0.2.2')).status).toBe(404);
});

test('behind a trusted proxy, an address that the client prepends is ignored', async () => {
  const instance = await startSecondInstance(server, { config: { trustedProxyCount: 1 } });
  await exhaustLookupLimit(instance, '192.0.2.1');
  expect((await lookUpCode(instance, '192.0.2.2, 192.0.2.1')).status).toBe(429);
});

test.each([
  ['2001:db8:0:100::1', '2001:db8:0:1ff:a:b:c:d', 429],
  ['2001:db8:0:100::1', '2001:db8:0:200::1', 404],
  ['::ffff:192.0.2.1', '192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 404],
])('after %s has reached a limit, %s gets %i', async (firstAddress, address, expectedStatus) => {
  const instance = await startSecondInstance(server, { config: { trustedProxyCount: 1 } });
  await exhaustLookupLimit(instance, firstAddress);

  expect((await lookUpCode(instance, address)).status).toBe(expectedStatus);
});

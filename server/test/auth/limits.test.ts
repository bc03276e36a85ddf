import { expect, test } from 'vitest';

import {
  CLIENT_REQUEST_LIMIT,
  EMAIL_FAILURE_LIMITS,
  EMAIL_REQUEST_LIMITS,
} from '../../src/auth/limits.js';
import { MAX_ATTEMPTS_PER_CODE } from '../../src/auth/queries.js';
import { executeStatement } from '../../src/database/queries.js';
import { createEmail, createWrongCode, requestCode, verifyCode } from '../support/emailCodes.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const runInParallel = <Result>(count: number, run: (index: number) => PromiseLike<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));

async function requestCodeAndFail(email: string, failureCount: number): Promise<string> {
  const code = await requestCode(server, email);
  await runInParallel(failureCount, () =>
    verifyCode(server, email, createWrongCode(code)).expect(400),
  );
  return code;
}

test('a code survives four failed attempts', async () => {
  const email = createEmail();
  await verifyCode(server, email, await requestCodeAndFail(email, 4)).expect(200);
});

test('five failed attempts end a code', async () => {
  const email = createEmail();
  const { body } = await verifyCode(server, email, await requestCodeAndFail(email, 5)).expect(400);
  expect(body.code).toBe('sign_in_code_expired');
});

test('of 40 parallel attempts on two instances, five are compared', async () => {
  const secondInstance = await startSecondInstance(server);
  const email = createEmail();
  const code = await requestCode(server, email);

  const responses = await runInParallel(40, (index) =>
    verifyCode(index % 2 ? server : secondInstance, email, createWrongCode(code)),
  );

  // The fifth comparison already reports that the code has ended.
  expect(responses.filter(({ body }) => body.code === 'invalid_sign_in_code')).toHaveLength(4);
  await verifyCode(server, email, code).expect(400);
});

test('a new code does not reset the hourly count of failures', async () => {
  const email = createEmail();
  for (
    let count = 1;
    count < EMAIL_FAILURE_LIMITS.perClient.maxCount;
    count += MAX_ATTEMPTS_PER_CODE
  ) {
    await requestCodeAndFail(
      email,
      Math.min(MAX_ATTEMPTS_PER_CODE, EMAIL_FAILURE_LIMITS.perClient.maxCount - count),
    );
  }
  const code = await requestCodeAndFail(email, 1);

  await verifyCode(server, email, code).expect(429);
  await server.api.post('/auth/request').send({ email }).expect(429);
});

test('requests per address are limited, and the 429 has Retry-After', async () => {
  const email = createEmail();

  const responses = await runInParallel(EMAIL_REQUEST_LIMITS.perClient.maxCount + 3, () =>
    server.api.post('/auth/request').send({ email }),
  );

  const limitedResponses = responses.filter(({ status }) => status === 429);
  expect(limitedResponses).toHaveLength(3);
  expect(Number(limitedResponses[0]?.headers['retry-after'])).toBeGreaterThan(0);
  expect(server.mailer.listMessages(email)).toHaveLength(EMAIL_REQUEST_LIMITS.perClient.maxCount);
});

test('successful sign-ins do not use up the limits', async () => {
  const email = createEmail();
  for (let count = 0; count <= EMAIL_FAILURE_LIMITS.perClient.maxCount; count++) {
    await verifyCode(server, email, await requestCode(server, email)).expect(200);
  }
});

test('28 pupils behind one IP address sign in at once, each after a typing mistake', async () => {
  const responses = await runInParallel(28, async () => {
    const email = createEmail();
    return verifyCode(server, email, await requestCodeAndFail(email, 1));
  });

  expect(responses.map(({ status }) => status)).toEqual(Array(28).fill(200));
});

test('one IP address cannot mail any number of addresses', async () => {
  await requestCode(server, createEmail());
  await executeStatement(
    server.pool,
    'UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)',
    [CLIENT_REQUEST_LIMIT.maxCount, CLIENT_REQUEST_LIMIT.name],
  );

  await server.api.post('/auth/request').send({ email: createEmail() }).expect(429);
  await executeStatement(server.pool, 'DELETE FROM rate_limits');
});

test('requests for subaddresses count against one mailbox', async () => {
  const email = createEmail();
  await runInParallel(EMAIL_REQUEST_LIMITS.perClient.maxCount, (index) =>
    requestCode(server, email.replace('@', `+${index}@`)),
  );

  await server.api.post('/auth/request').send({ email }).expect(429);
});

test('a subaddress has an account of its own', async () => {
  const email = createEmail().replace('@', '+class@');

  const { body } = await verifyCode(server, email, await requestCode(server, email));

  expect(body.user.email).toBe(email);
});

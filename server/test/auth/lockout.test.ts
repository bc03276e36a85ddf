import supertest from 'supertest';
import { beforeEach, test } from 'vitest';

import { EMAIL_FAILURE_LIMITS, EMAIL_REQUEST_LIMITS } from '../../src/auth/limits.js';
import { MAX_ATTEMPTS_PER_CODE } from '../../src/auth/queries.js';
import { createEmail, createWrongCode, requestCode, verifyCode } from '../support/emailCodes.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer, type TestServer } from '../support/testServer.js';

const server = useTestServer();
let instance: TestServer;
let email: string;

beforeEach(async () => {
  instance = await startSecondInstance(server, { config: { trustedProxyCount: 1 } });
  email = createEmail();
});

/** Sends its requests through the trusted proxy, from an IP address of its own. */
const createClient = (hostNumber: number): TestServer => ({
  ...instance,
  api: supertest.agent(instance.url).set('X-Forwarded-For', `192.0.2.${hostNumber}`),
});

async function guessCode(client: TestServer, code: string): Promise<void> {
  for (let count = 0; count < MAX_ATTEMPTS_PER_CODE; count++) {
    await verifyCode(client, email, createWrongCode(code));
  }
}

async function exhaustFailures(client: TestServer): Promise<void> {
  const { maxCount } = EMAIL_FAILURE_LIMITS.perClient;
  for (let count = 0; count < maxCount; count += MAX_ATTEMPTS_PER_CODE) {
    await guessCode(client, await requestCode(client, email));
  }
}

test("another client's wrong codes do not block the owner at another IP address", async () => {
  const [otherClient, owner] = [createClient(1), createClient(2)];
  await exhaustFailures(otherClient);

  await verifyCode(owner, email, await requestCode(owner, email)).expect(200);
});

test("a blocked client cannot use up the attempts of the owner's code", async () => {
  const [otherClient, owner] = [createClient(1), createClient(2)];
  await exhaustFailures(otherClient);
  const code = await requestCode(owner, email);

  await guessCode(otherClient, code);

  await verifyCode(owner, email, code).expect(200);
});

test("another client's requests for codes do not block the owner at another IP address", async () => {
  const [otherClient, owner] = [createClient(1), createClient(2)];
  for (let count = 0; count < EMAIL_REQUEST_LIMITS.total.maxCount; count++) {
    await otherClient.api.post('/auth/request').send({ email });
  }

  await verifyCode(owner, email, await requestCode(owner, email)).expect(200);
});

test('a code works after the phone has changed its network', async () => {
  await verifyCode(createClient(2), email, await requestCode(createClient(1), email)).expect(200);
});

test('wrong codes from many IP addresses have one total limit', async () => {
  const { perClient, total } = EMAIL_FAILURE_LIMITS;
  for (let hostNumber = 1; hostNumber * perClient.maxCount <= total.maxCount; hostNumber++) {
    await exhaustFailures(createClient(hostNumber));
  }

  await verifyCode(createClient(100), email, '00000000').expect(429);
});

test('requests for codes from many IP addresses have one total limit', async () => {
  for (let hostNumber = 1; hostNumber <= EMAIL_REQUEST_LIMITS.total.maxCount; hostNumber++) {
    await requestCode(createClient(hostNumber), email);
  }

  await createClient(100).api.post('/auth/request').send({ email }).expect(429);
});

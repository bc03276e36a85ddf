import { describe, expect, test } from 'vitest';

import { executeStatement, queryRow } from '../../src/database/queries.js';
import {
  createEmail,
  createWrongCode,
  readLatestCode,
  requestCode,
  verifyCode,
} from '../support/emailCodes.js';
import { findTablesContaining } from '../support/tableSearch.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signInByCode(email: string) {
  return (await verifyCode(server, email, await requestCode(server, email)).expect(200)).body;
}

const getMe = (token: string) => server.api.get('/me').auth(token, { type: 'bearer' });

describe('POST /auth/request', () => {
  test('answers alike, and mails the same text, with and without an account', async () => {
    const emails = [(await server.signIn()).user.email, createEmail()];

    const [knownOutcome, unknownOutcome] = await Promise.all(
      emails.map(async (email) => {
        const { status, text } = await server.api.post('/auth/request').send({ email });
        return {
          status,
          text,
          mail: server.mailer.listMessages(email)[0]?.text.replace(/\d{8}/, ''),
        };
      }),
    );

    expect(knownOutcome).toEqual({ status: 204, text: '', mail: expect.any(String) });
    expect(unknownOutcome).toEqual(knownOutcome);
  });

  test('stores neither the code nor the address', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    expect(
      await findTablesContaining(server.pool, [
        email,
        `"${code}"`,
        Buffer.from(code).toString('hex'),
      ]),
    ).toEqual([]);
  });

  test.each([
    '',
    'anna',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
    '<b>@example.org',
  ])('refuses the address %j', async (email) => {
    const { body } = await server.api.post('/auth/request').send({ email }).expect(400);
    expect(body.details.fields[0].field).toBe('email');
  });
});

describe('POST /auth/verify', () => {
  test('creates an educator without a display name', async () => {
    const email = createEmail();
    const { token, user } = await signInByCode(email);

    expect(user).toMatchObject({ email, displayName: null, roles: ['educator'] });
    expect((await getMe(token).expect(200)).body).toEqual(user);
  });

  test('keeps the ID and the roles of an existing account', async () => {
    const { user } = await server.signIn('editor');
    expect((await signInByCode(user.email)).user).toEqual(user);
  });

  test('ignores case and spaces in the address, and spaces in the code', async () => {
    await server.api.post('/auth/request').send({ email: '  Anna.Roth@Example.ORG ' }).expect(204);
    const code = readLatestCode(server, 'anna.roth@example.org');

    const { body } = await verifyCode(
      server,
      'ANNA.ROTH@example.org ',
      ` ${code.slice(0, 4)} ${code.slice(4)}`,
    ).expect(200);

    expect(body.user.email).toBe('anna.roth@example.org');
  });

  test('accepts the right code after a wrong one', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const { body } = await verifyCode(server, email, createWrongCode(code)).expect(400);

    expect(body.code).toBe('invalid_sign_in_code');
    await verifyCode(server, email, code).expect(200);
  });

  test("refuses another address's code", async () => {
    const email = createEmail();
    await requestCode(server, email);
    await verifyCode(server, email, await requestCode(server, createEmail())).expect(400);
  });

  test('accepts a code once, also from parallel requests', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const responses = await Promise.all([1, 2, 3, 4].map(() => verifyCode(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('accepts only the latest code', async () => {
    const email = createEmail();
    const firstCode = await requestCode(server, email);
    const secondCode = await requestCode(server, email);

    await verifyCode(server, email, firstCode).expect(400);
    await verifyCode(server, email, secondCode).expect(200);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMin, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await executeStatement(
      server.pool,
      'UPDATE email_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [ageMin],
    );

    await verifyCode(server, email, code).expect(expectedStatus);
  });
});

describe('sessions', () => {
  test('the token has 256 bits, is stored hashed and lasts 30 days', async () => {
    const { token, user } = await signInByCode(createEmail());

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(
      await findTablesContaining(server.pool, [token, Buffer.from(token).toString('hex')]),
    ).toEqual([]);
    expect(
      await queryRow(
        server.pool,
        'SELECT (expires_at::date - created_at::date) AS days FROM sessions WHERE user_id = $1',
        [user.id],
      ),
    ).toEqual({ days: 30 });
  });

  test('sign-out revokes its own token and no other', async () => {
    const email = createEmail();
    const phone = await signInByCode(email);
    const tablet = await signInByCode(email);

    await server.api.post('/auth/sign-out').auth(phone.token, { type: 'bearer' }).expect(204);

    await getMe(phone.token).expect(401);
    await getMe(tablet.token).expect(200);
  });
});

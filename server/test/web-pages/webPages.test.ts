import { describe, expect, test } from 'vitest';

import { EMAIL_REQUEST_LIMITS } from '../../src/auth/limits.js';
import { executeStatement, queryRow } from '../../src/database/queries.js';
import { FAILED_CODE_LOOKUP_LIMIT } from '../../src/tours/codeLookup.js';
import {
  createEmail,
  createWrongCode,
  readLatestCode,
  requestCode,
  verifyCode,
} from '../support/emailCodes.js';
import { insertOwnedTour } from '../support/ownedTour.js';
import { useTestServer } from '../support/testServer.js';
import { fetchPage, MARKUP } from './support.js';

const server = useTestServer();

const getPage = (url: string) => fetchPage(server, url);
const submitForm = (fields: object) =>
  server.api
    .post('/delete-account?language=en')
    .type('form')
    .send(fields)
    .expect('Content-Type', /html/);

test.each([
  ['/p/%E0%A4%A', 400],
  ['/t/%00', 400],
  ['/w?places=a&places=b', 400],
  ['/delete-account?language=fr', 400],
  ['/worksheets/', 404],
  ['/t/ABC234/extra', 404],
])('the malformed address %s gets an error page with %i', async (url, expectedStatus) => {
  expect((await getPage(url).expect(expectedStatus)).text).toContain('cannot be opened');
});

test('a form without its fields gets an error page', async () => {
  expect((await submitForm({}).expect(400)).text).toContain('cannot be opened');
});

test("an API path that starts like a page's keeps its JSON error", async () => {
  expect((await server.api.get('/places/%E0%A4%A')).body.code).toBe('validation_failed');
});

describe('the tour code page', () => {
  const insertTour = async () => insertOwnedTour(server, (await server.signIn()).user);

  test('shows the code and links to the app, whatever the case of the URL', async () => {
    const { code } = await insertTour();

    const { text } = await getPage(`/t/${code.toLowerCase()}`).expect(200);

    expect(text).toContain(`>${code}<`);
    expect(text).toContain(`href="stadtspur://tours/code/${code}"`);
  });

  test('keeps markup in a title as text', async () => {
    const { id, code } = await insertTour();
    await executeStatement(server.pool, 'UPDATE tours SET title = $1 WHERE id = $2', [MARKUP, id]);

    const { text } = await getPage(`/t/${code}`).expect(200);

    expect(text).toContain('&quot;&gt;&lt;script&gt;');
    expect(text).not.toContain('<script>');
  });

  test('reveals nothing of an unpublished tour', async () => {
    const { id, code } = await insertTour();
    await executeStatement(server.pool, `UPDATE tours SET status = 'draft' WHERE id = $1`, [id]);

    const { text } = await getPage(`/t/${code}`).expect(404);

    expect(text).toContain('Tour not found');
    expect(text).not.toContain('Rundgang');
  });

  test("counts an unknown code against the API's limit of failed lookups", async () => {
    await executeStatement(server.pool, 'DELETE FROM rate_limits');

    await getPage(`/t/${encodeURIComponent(MARKUP)}`).expect(404);

    expect(
      await queryRow(server.pool, 'SELECT points FROM rate_limits WHERE starts_with(key, $1)', [
        FAILED_CODE_LOOKUP_LIMIT.name,
      ]),
    ).toEqual({ points: 1 });
  });
});

describe('the deletion page', () => {
  async function requestDeletionCode(email: string): Promise<string> {
    await submitForm({ email }).expect(200);
    return readLatestCode(server, email);
  }

  test.each([
    ['/delete-account', 'Delete your account'],
    ['/delete-account?language=de', 'Konto löschen'],
  ])('%s has the heading "%s" for an English browser', async (url, heading) => {
    expect((await getPage(url).expect(200)).text).toContain(`<h1>${heading}</h1>`);
  });

  test('deletes the account once the mailed code is entered', async () => {
    const { api, user } = await server.signIn();
    const code = await requestDeletionCode(user.email);
    expect(server.mailer.listMessages(user.email)[0]?.subject).toContain('delete');
    await api.get('/me').expect(200);

    const { text } = await submitForm({ email: user.email, code }).expect(200);

    expect(text).toContain('Your account has been deleted');
    await api.get('/me').expect(401);
  });

  test('asks again after a wrong code, and deletes nothing', async () => {
    const { api, user } = await server.signIn();
    const code = await requestDeletionCode(user.email);

    const { text } = await submitForm({ email: user.email, code: createWrongCode(code) }).expect(
      400,
    );

    expect(text).toContain('That code is not right');
    await api.get('/me').expect(200);
  });

  test('tells the only editor to appoint another, and deletes nothing', async () => {
    const { api, user } = await server.signIn('editor');
    const code = await requestDeletionCode(user.email);

    const { text } = await submitForm({ email: user.email, code }).expect(409);

    expect(text).toContain('Make someone else an editor');
    await api.get('/me').expect(200);
  });

  test('a sign-in code does not delete', async () => {
    const { api, user } = await server.signIn();
    await submitForm({ email: user.email, code: await requestCode(server, user.email) }).expect(
      400,
    );
    await api.get('/me').expect(200);
  });

  test('a deletion code does not sign in', async () => {
    const email = createEmail();
    await verifyCode(server, email, await requestDeletionCode(email)).expect(400);
  });

  test('tells only the holder of the code that there is no account', async () => {
    const knownEmail = (await server.signIn()).user.email;
    const email = createEmail();

    const knownPage = await submitForm({ email: knownEmail });
    const unknownPage = await submitForm({ email });
    const finalPage = await submitForm({ email, code: readLatestCode(server, email) });

    expect(unknownPage.text).toBe(knownPage.text.replaceAll(knownEmail, email));
    expect(finalPage.text).toContain('There was nothing to delete');
  });

  test.each([{ email: MARKUP }, { email: MARKUP, code: '1' }])(
    'returns %j as text',
    async (fields) => {
      const { text } = await submitForm(fields).expect(400);

      expect(text).toContain('value="&quot;&gt;&lt;script&gt;');
      expect(text).not.toContain('<script>');
    },
  );

  test('shares the request limit with sign-in', async () => {
    const email = createEmail();
    for (let count = 0; count < EMAIL_REQUEST_LIMITS.perClient.maxCount; count++)
      await requestCode(server, email);

    expect((await submitForm({ email }).expect(429)).text).toContain('try again in 15 min');
  });
});

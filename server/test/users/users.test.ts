import { beforeEach, describe, expect, test } from 'vitest';

import { recordChange } from '../../src/changes/queries.js';
import { executeStatement } from '../../src/database/queries.js';
import { createEmail, requestCode, verifyCode } from '../support/emailCodes.js';
import { insertPlace } from '../support/fixtures.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let editor: Account;

beforeEach(async () => {
  await executeStatement(server.pool, 'DELETE FROM users');
  await executeStatement(server.pool, 'DELETE FROM changes');
  editor = await server.signIn('editor', 'editor@example.org');
});

const grantRole = (email: string, role: string) =>
  editor.api.post('/admin/people/grant').send({ email, role });
const revokeRole = (email: string, role: string, caller = editor) =>
  caller.api.post('/admin/people/revoke').send({ email, role });

async function createBannedAccount() {
  const account = await server.signIn('educator', 'banned@example.org');
  await executeStatement(
    server.pool,
    'UPDATE users SET is_publishing_barred = true WHERE id = $1',
    [account.user.id],
  );
  return account;
}

describe('people', () => {
  test('the list has editors, contributors and banned accounts, and no other educator', async () => {
    await server.signIn('contributor', 'archive@example.org');
    await server.signIn('educator');
    await createBannedAccount();

    const { body } = await editor.api.get('/admin/people').expect(200);

    expect(body).toMatchObject([
      { email: 'archive@example.org' },
      { email: 'banned@example.org' },
      { email: 'editor@example.org' },
    ]);
  });

  test('a former contributor is listed only on request', async () => {
    await grantRole('former@example.org', 'contributor');
    await revokeRole('former@example.org', 'contributor');

    expect((await editor.api.get('/admin/people')).body).toHaveLength(1);
    expect((await editor.api.get('/admin/people?includeFormer=true')).body).toHaveLength(2);
  });

  test('a role granted before the first sign-in is there afterwards', async () => {
    const email = createEmail();
    await grantRole(` ${email.toUpperCase()} `, 'contributor').expect(200);

    const { body } = await verifyCode(server, email, await requestCode(server, email));

    expect(body.user.roles).toEqual(['educator', 'contributor']);
  });

  test('a grant and a revocation apply to the very next request', async () => {
    const { api, user } = await server.signIn();

    await grantRole(user.email, 'editor').expect(200);
    await api.get('/admin/people').expect(200);
    await revokeRole(user.email, 'editor').expect(200);
    await api.get('/admin/people').expect(403);
  });

  test('the educator role cannot be revoked', async () => {
    await revokeRole(editor.user.email, 'educator').expect(400);
  });

  test('revoking from an unknown address is a 404', async () => {
    await revokeRole(createEmail(), 'editor').expect(404);
  });

  test('the only editor keeps the role', async () => {
    const { body } = await revokeRole(editor.user.email, 'editor').expect(409);

    expect(body.code).toBe('last_editor');
    await editor.api.get('/admin/people').expect(200);
  });

  test('the only editor cannot delete their account', async () => {
    const { body } = await editor.api.delete('/me').expect(409);

    expect(body.code).toBe('last_editor');
    await editor.api.get('/admin/people').expect(200);
  });

  test('of an editor who resigns and one who deletes their account at once, one remains', async () => {
    const colleague = await server.signIn('editor');

    const responses = await Promise.all([
      revokeRole(editor.user.email, 'editor'),
      colleague.api.delete('/me'),
    ]);

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  });

  test('of several editors who resign at once, one remains', async () => {
    const editors = [editor, ...(await Promise.all([1, 2, 3].map(() => server.signIn('editor'))))];

    const responses = await Promise.all(
      editors.map((caller) => revokeRole(caller.user.email, 'editor', caller)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
  });

  test('a publishing ban can be lifted', async () => {
    const { api, user } = await createBannedAccount();

    await editor.api.delete(`/admin/people/${user.id}/publishing-bar`).expect(204);

    expect((await api.get('/me')).body.isPublishingBarred).toBe(false);
  });
});

describe('change history', () => {
  test('has one record per effective change of a person, newest first', async () => {
    const { user } = await createBannedAccount();
    await editor.api.patch('/me').send({ displayName: 'Museum team' });

    await grantRole(user.email, 'contributor');
    await grantRole(user.email, 'contributor');
    await revokeRole(user.email, 'editor');
    await revokeRole(user.email, 'contributor');
    await editor.api.delete(`/admin/people/${user.id}/publishing-bar`);

    const { body } = await editor.api.get('/admin/changes').expect(200);
    expect(body.items).toMatchObject(
      ['publishing_bar_lifted', 'contributor_revoked', 'contributor_granted'].map((action) => ({
        action,
        actorName: 'Museum team',
        subjectId: user.id,
      })),
    );
  });

  test("pages through one subject's records under its title", async () => {
    const place = await insertPlace(server.pool, { title_en: 'Old town hall' });
    await grantRole(createEmail(), 'editor');
    for (let count = 0; count < 51; count++) {
      await recordChange(server.pool, {
        actorId: editor.user.id,
        action: 'updated',
        subjectType: 'place',
        subjectId: place.id,
      });
    }
    const getPage = async (cursor?: string) =>
      (
        await editor.api
          .get('/admin/changes')
          .query({ subjectId: place.id, cursor })
          .set('Accept-Language', 'en')
      ).body;

    const firstPage = await getPage();

    expect(firstPage.items).toHaveLength(50);
    expect(await getPage(firstPage.nextCursor)).toMatchObject({
      items: [{ subjectTitle: 'Old town hall' }],
      nextCursor: null,
    });
  });
});

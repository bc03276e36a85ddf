import { describe, expect, test } from 'vitest';

import { updateDisplayName } from '../../src/account/queries.js';
import { accountExportSchema } from '../../src/account/schemas.js';
import { queryRows } from '../../src/database/queries.js';
import { useTestServer } from '../support/testServer.js';
import { createActiveAccount } from './activeAccount.js';

const server = useTestServer();

describe('PATCH /me', () => {
  test.each([
    ['  Frau Roth ', 'Frau Roth'],
    ['<b>Anna</b>', '<b>Anna</b>'],
    ['   ', null],
    [null, null],
  ])('stores the name %j as %j', async (displayName, expectedName) => {
    const { api } = await server.signIn();
    await api.patch('/me').send({ displayName: 'Earlier name' }).expect(200);

    await api.patch('/me').send({ displayName }).expect(200);

    expect((await api.get('/me')).body.displayName).toBe(expectedName);
  });

  test.each([{ displayName: 'a'.repeat(81) }, { displayName: 'Two\nlines' }, {}])(
    'refuses %j',
    async (body) => {
      const { api } = await server.signIn();
      await api.patch('/me').send(body).expect(400);
    },
  );

  test('is refused with a 401 when the account is deleted during the request', async () => {
    const { api, user } = await server.signIn('educator');
    await api.delete('/me').expect(202);

    await expect(updateDisplayName(server.pool, user.id, 'Ms Roth')).rejects.toMatchObject({
      status: 401,
    });
  });

  test('changes neither the roles nor the address', async () => {
    const { api, user } = await server.signIn();

    const { body } = await api
      .patch('/me')
      .send({ displayName: 'Anna', roles: ['editor'], email: 'other@example.org' });

    expect(body).toEqual({ ...user, displayName: 'Anna' });
  });
});

describe('GET /me/export', () => {
  test("holds the account's own data and nobody else's", async () => {
    await createActiveAccount(server);
    const { api, user, tour, draft, proposal, uploadId } = await createActiveAccount(server);

    const { body } = await api.get('/me/export').expect(200).expect('Cache-Control', 'no-store');

    expect(accountExportSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      user,
      sessions: [{ expiresAt: expect.any(String) }],
      tours: [
        { id: tour.id, code: tour.code },
        { id: draft.id, stops: [{ placeTitle: 'Altes Rathaus', note: 'Gruppenarbeit' }] },
      ],
      proposals: [
        { id: tour.placeId },
        { id: proposal.id, body: { de: 'Mein Text' }, mediaIds: [uploadId] },
      ],
      uploads: [{ id: uploadId }],
      changes: [{ action: 'submitted' }, { action: 'contributor_granted' }],
    });
  });

  test('covers every table that refers to a user', async () => {
    const tables = await queryRows<{ name: string }>(
      server.pool,
      `SELECT conrelid::regclass::text AS name FROM pg_constraint
       WHERE confrelid = 'users'::regclass ORDER BY name`,
    );

    expect(tables.map(({ name }) => name)).toEqual([
      'changes',
      'media',
      'places',
      'sessions',
      'tours',
    ]);
  });
});

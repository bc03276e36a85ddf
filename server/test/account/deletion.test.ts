import { createHash } from 'node:crypto';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { executeStatement, queryRow, queryRows } from '../../src/database/queries.js';
import { listDirectory } from '../../src/storage/files.js';
import { requestCode, verifyCode } from '../support/emailCodes.js';
import { findTablesContaining } from '../support/tableSearch.js';
import { useTestServer } from '../support/testServer.js';
import { createActiveAccount } from './activeAccount.js';

const server = useTestServer();

/** The value itself, and its hash in the encodings of bytea columns and of rate-limit keys. */
function listStoredForms(value: string): string[] {
  const digest = createHash('sha256').update(value).digest();
  return [value, digest.toString('hex'), digest.toString('base64url')];
}

test("leaves the user's ID and email in no table, hashed or not", async () => {
  const { api, user } = await createActiveAccount(server);
  const traces = [user.id, user.email].flatMap(listStoredForms);
  expect(await findTablesContaining(server.pool, traces)).toEqual([
    'changes',
    'email_codes',
    'media',
    'places',
    'rate_limits',
    'sessions',
    'tours',
    'users',
  ]);

  await api.delete('/me').expect(202);

  expect(await findTablesContaining(server.pool, traces)).toEqual([]);
});

test('ends every session and the pending sign-in code', async () => {
  const { api, user, pendingCode } = await createActiveAccount(server);
  const secondDevice = await server.signIn('contributor', user.email);

  await api.delete('/me').expect(202);

  await secondDevice.api.get('/me').expect(401);
  await verifyCode(server, user.email, pendingCode).expect(400);
});

test("answers another device's session with isAccountDeleted", async () => {
  const { api, user } = await server.signIn();
  const secondDevice = await server.signIn('educator', user.email);
  await api.delete('/me').expect(202);

  const { body } = await secondDevice.api.get('/me').expect(401);

  expect(body).toMatchObject({ code: 'unauthenticated', details: { isAccountDeleted: true } });
});

test("deletes a deleted account's token hash when it would have expired", async () => {
  const { api } = await server.signIn();
  await api.delete('/me').expect(202);
  await executeStatement(
    server.pool,
    'UPDATE sessions SET expires_at = now() WHERE user_id IS NULL',
  );

  const { body } = await api.get('/me').expect(401);

  expect(body.details?.isAccountDeleted).toBeUndefined();
});

test('removes the tours with their bundles, and keeps only their codes and IDs reserved', async () => {
  const { api, tour } = await createActiveAccount(server);
  const bundlesDirectory = path.join(server.context.config.storageDirectory, 'bundles');
  await server.api.get(`/tours/${tour.id}/bundle`).expect(200);
  expect(await listDirectory(bundlesDirectory)).toContain(tour.id);

  await api.delete('/me').expect(202);

  expect((await server.api.get(`/tours/code/${tour.code}`).expect(404)).body.code).toBe(
    'tour_not_found',
  );
  expect(await listDirectory(bundlesDirectory)).not.toContain(tour.id);
  expect(await findTablesContaining(server.pool, [tour.code])).toEqual(['tour_codes']);
  expect(await findTablesContaining(server.pool, [tour.id])).toEqual(['deleted_tours']);
});

test('keeps proposals, uploads and change records without their author', async () => {
  const { api, proposal, uploadId } = await createActiveAccount(server);

  await api.delete('/me').expect(202);

  const { pool } = server;
  expect(
    await queryRow(pool, 'SELECT status, created_by FROM places WHERE id = $1', [proposal.id]),
  ).toEqual({ status: 'pending', created_by: null });
  expect(await queryRow(pool, 'SELECT uploaded_by FROM media WHERE id = $1', [uploadId])).toEqual({
    uploaded_by: null,
  });
  expect(
    await queryRows(pool, 'SELECT actor_id FROM changes WHERE subject_id = $1', [proposal.id]),
  ).toEqual([{ actor_id: null }]);
});

test("leaves another account's data alone", async () => {
  const { api } = await createActiveAccount(server);
  const other = await createActiveAccount(server);
  const exportBefore = (await other.api.get('/me/export')).body;

  await api.delete('/me').expect(202);

  expect((await other.api.get('/me/export')).body).toEqual({
    ...exportBefore,
    exportedAt: expect.any(String),
  });
  await verifyCode(server, other.user.email, other.pendingCode).expect(200);
});

test('signing in again creates a fresh, empty account', async () => {
  const { api, user } = await createActiveAccount(server);
  await api.delete('/me').expect(202);

  const { body: session } = await verifyCode(
    server,
    user.email,
    await requestCode(server, user.email),
  );

  expect(session.user.id).not.toBe(user.id);
  const { body } = await server.api.get('/me/export').auth(session.token, { type: 'bearer' });
  expect(body).toMatchObject({
    user: { roles: ['educator'] },
    tours: [],
    proposals: [],
    uploads: [],
    changes: [],
  });
});

test('deletes nothing when its last statement fails', async () => {
  const { api, user, tour } = await createActiveAccount(server);
  await executeStatement(
    server.pool,
    'CREATE TABLE deletion_blockers (user_id uuid REFERENCES users)',
  );
  await executeStatement(server.pool, 'INSERT INTO deletion_blockers VALUES ($1)', [user.id]);
  onTestFinished(
    async () => void (await executeStatement(server.pool, 'DROP TABLE deletion_blockers')),
  );

  await api.delete('/me').expect(500);

  await api.get('/me').expect(200);
  await server.api.get(`/tours/code/${tour.code}`).expect(200);
});

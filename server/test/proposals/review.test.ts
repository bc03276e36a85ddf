import { beforeEach, expect, test } from 'vitest';

import type { ProposalPage } from '../../src/proposals/schemas.js';
import { listChangeActions } from '../support/changes.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import {
  approveProposal,
  createProposal,
  putProposal,
  rejectProposal,
} from '../support/proposals.js';
import { useTestServer, type Account } from '../support/testServer.js';

const METERS_PER_DEGREE = 111_195;

const server = useTestServer();
let contributor: Account;
let editor: Account;

beforeEach(async () => {
  await server.pool.query('DELETE FROM places');
  contributor = await server.signIn('contributor');
  editor = await server.signIn('editor');
});

async function fetchQueue(cursor?: string | null): Promise<ProposalPage> {
  return (await editor.api.get('/proposals').query({ cursor }).expect(200)).body;
}

test('an approved proposal is in the very next list of places', async () => {
  const proposal = await createProposal(server, contributor);
  expect((await server.api.get('/places')).body).toEqual([]);

  await approveProposal(editor, proposal).expect(200);

  expect((await server.api.get('/places')).body).toMatchObject([{ id: proposal.id }]);
  expect(await listChangeActions(server, proposal.id)).toEqual(['submitted', 'approved']);
});

test.each(['', ' \n '])('a rejection with the reason %j is refused', async (reason) => {
  const proposal = await createProposal(server, contributor);

  expect((await rejectProposal(editor, proposal, reason)).status).toBe(400);
  expect((await fetchQueue()).totalCount).toBe(1);
});

test('the creator sees the reason for a rejection', async () => {
  await rejectProposal(editor, await createProposal(server, contributor), 'Quelle fehlt');

  expect((await contributor.api.get('/me/proposals')).body).toMatchObject([
    { status: 'rejected', rejectReason: 'Quelle fehlt' },
  ]);
});

test('the second of two simultaneous reviews gets a conflict', async () => {
  const proposal = await createProposal(server, contributor);
  const otherEditor = await server.signIn('editor');

  const responses = await Promise.all([
    approveProposal(editor, proposal),
    rejectProposal(otherEditor, proposal),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await listChangeActions(server, proposal.id)).toHaveLength(2);
});

test('a proposal that changed after the editor read it is not approved', async () => {
  const proposal = await createProposal(server, contributor);
  await putProposal(server, contributor, { revision: 1, body: 'Neuer Text' }, proposal.id);

  expect((await approveProposal(editor, proposal)).body.code).toBe('revision_conflict');
});

test('the queue pages oldest first, also when a page ends with a reviewed proposal', async () => {
  const topic = await insertTopic(server.pool);
  const expectedIds = [];
  for (let index = 0; index < 23; index++) {
    const columns = { topic_id: topic.id, status: 'pending', submitted_at: new Date(index * 1000) };
    expectedIds.push((await insertPlace(server.pool, columns)).id);
  }

  const firstPage = await fetchQueue();
  for (const proposal of firstPage.items.slice(-1)) await approveProposal(editor, proposal);
  const secondPage = await fetchQueue(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage).toMatchObject({ nextCursor: null, totalCount: 22 });
});

test('a resubmitted proposal joins the end of the queue', async () => {
  const first = await createProposal(server, contributor);
  const second = await createProposal(server, contributor);
  await rejectProposal(editor, first);

  await putProposal(server, contributor, { revision: 2 }, first.id);

  expect((await fetchQueue()).items).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test('the queue names the published places within 30 m, nearest first', async () => {
  const { lat, lon } = await createProposal(server, contributor);
  const offsetNorth = (distanceM: number) => lat + distanceM / METERS_PER_DEGREE;
  const offsetEast = (distanceM: number) =>
    lon + distanceM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
  const eastern = await insertPlace(server.pool, { lon: offsetEast(29) });
  const northern = await insertPlace(server.pool, { lat: offsetNorth(10) });
  await insertPlace(server.pool, { lat: offsetNorth(25), lon: offsetEast(25) });
  await insertPlace(server.pool, { status: 'archived' });

  expect((await fetchQueue()).items[0]?.nearbyPlaces).toMatchObject([
    { id: northern.id, distanceM: 10 },
    { id: eastern.id, distanceM: 29 },
  ]);
});

test("a proposal stays in the queue, without a name, after its creator's account is deleted", async () => {
  await contributor.api.patch('/me').send({ displayName: 'Geschichtsverein' }).expect(200);
  await createProposal(server, contributor);
  expect((await fetchQueue()).items).toMatchObject([{ proposerName: 'Geschichtsverein' }]);

  await contributor.api.delete('/me').expect(202);

  expect((await fetchQueue()).items).toMatchObject([{ proposerName: null, proposerEmail: null }]);
});

test('the review identifies a proposer without a display name', async () => {
  await createProposal(server, contributor);
  const { email } = (await contributor.api.get('/me')).body;

  expect((await fetchQueue()).items).toMatchObject([{ proposerName: null, proposerEmail: email }]);
});

test("the review reports that a proposal's topic is no longer published", async () => {
  const { topicId } = await createProposal(server, contributor);

  await server.pool.query(`UPDATE topics SET status = 'draft' WHERE id = $1`, [topicId]);

  expect((await fetchQueue()).items).toMatchObject([{ isTopicPublished: false }]);
});

import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { LIMITS } from '../../src/limits.js';
import { listChangeActions } from '../support/changes.js';
import { insertPlace, insertTopic } from '../support/fixtures.js';
import {
  approveProposal,
  createProposal,
  createProposalInput,
  putProposal,
  rejectProposal,
  uploadPicture,
} from '../support/proposals.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let contributor: Account;
let editor: Account;

beforeEach(async () => {
  contributor = await server.signIn('contributor');
  editor = await server.signIn('editor');
});

test("a proposal is pending, and appears in its creator's list alone", async () => {
  const { id } = await createProposal(server, contributor);

  expect((await contributor.api.get('/me/proposals')).body).toMatchObject([
    { id, title: 'Steinernes Haus', status: 'pending', revision: 1 },
  ]);
  expect((await editor.api.get('/me/proposals')).body).toEqual([]);
});

test('without a language, the text is stored in that of Accept-Language', async () => {
  const input = await createProposalInput(server, { language: undefined });
  const id = randomUUID();
  await contributor.api.put(`/proposals/${id}`).set('Accept-Language', 'en').send(input);

  const { title } = (await editor.api.get(`/admin/places/${id}`)).body;

  expect(title).toEqual({ de: null, en: 'Steinernes Haus' });
});

test('simultaneous retries create one proposal and one change record', async () => {
  const input = await createProposalInput(server);
  const id = randomUUID();

  const responses = await Promise.all(
    [1, 2, 3].map(() => contributor.api.put(`/proposals/${id}`).send(input)),
  );

  expect(responses.map(({ body }) => body.revision)).toEqual([1, 1, 1]);
  expect(await listChangeActions(server, id)).toEqual(['submitted']);
});

test.each([
  ['title', { title: ' ab ' }],
  ['title', { title: 'a'.repeat(121) }],
  ['body', { body: 'a'.repeat(20_001) }],
  ['periodEnd', { periodEnd: 1847 }],
  ['category', { category: 'unknown' }],
  ['topicId', { topicId: randomUUID() }],
  ['mediaDescriptions', { mediaDescriptions: [{ id: randomUUID() }] }],
])('an invalid %s is named, and nothing is stored (case %#)', async (field, overrides) => {
  const response = await putProposal(server, contributor, overrides);

  expect(response.status).toBe(400);
  expect(response.body.details.fields).toMatchObject([{ field }]);
  expect((await contributor.api.get('/me/proposals')).body).toEqual([]);
});

test('a position outside the city is refused', async () => {
  const response = await putProposal(server, contributor, { lat: 52.52, lon: 13.4 });

  expect(response.body.code).toBe('outside_covered_area');
});

test('a draft topic is refused', async () => {
  const topic = await insertTopic(server.pool, { status: 'draft' });

  expect((await putProposal(server, contributor, { topicId: topic.id })).status).toBe(400);
});

test('a stale edit gets a conflict', async () => {
  const { id } = await createProposal(server, contributor);
  await putProposal(server, contributor, { revision: 1 }, id);

  const response = await putProposal(server, contributor, { revision: 1 }, id);

  expect(response.body).toMatchObject({
    code: 'revision_conflict',
    details: { currentRevision: 2 },
  });
});

test('a resubmitted proposal is pending again, without the reason', async () => {
  const rejected = (await rejectProposal(editor, await createProposal(server, contributor))).body;

  const response = await putProposal(server, contributor, { revision: 2 }, rejected.id);

  expect(response.body).toMatchObject({ status: 'pending', rejectReason: null, revision: 3 });
});

test('the creator cannot edit an approved place', async () => {
  const { id, revision } = (
    await approveProposal(editor, await createProposal(server, contributor))
  ).body;

  expect((await putProposal(server, contributor, { revision }, id)).status).toBe(409);
});

test('the creator cannot withdraw an approved place', async () => {
  const { id } = (await approveProposal(editor, await createProposal(server, contributor))).body;

  expect((await contributor.api.delete(`/proposals/${id}`)).status).toBe(409);
});

test("the ID of the museum's place cannot be taken over", async () => {
  const { id } = await insertPlace(server.pool);

  expect((await putProposal(server, contributor, { revision: 1 }, id)).status).toBe(404);
});

test('a withdrawn proposal is gone', async () => {
  const { id } = await createProposal(server, contributor);

  await contributor.api.delete(`/proposals/${id}`).expect(204);

  expect((await editor.api.get(`/proposals/${id}`)).status).toBe(404);
});

test('simultaneous proposals cannot pass the limit of pending ones', async () => {
  const limit = LIMITS.accountMaxPendingProposals;
  const topic = await insertTopic(server.pool);
  const columns = { topic_id: topic.id, status: 'pending', created_by: contributor.user.id };
  for (let count = 1; count < limit; count++) await insertPlace(server.pool, columns);

  const responses = await Promise.all([1, 2].map(() => putProposal(server, contributor)));

  expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
    { code: 'proposal_limit_reached', details: { limit } },
  ]);
});

describe('pictures', () => {
  test('keep their order, and take their descriptions', async () => {
    const [firstId, secondId] = [
      await uploadPicture(contributor),
      await uploadPicture(contributor),
    ];
    const description = { id: secondId, caption: 'Fassade', credit: 'Archiv', year: 1870 };

    const { media } = await createProposal(server, contributor, {
      mediaIds: [secondId, firstId],
      mediaDescriptions: [description],
    });

    expect(media).toMatchObject([description, { id: firstId }]);
  });

  test('are limited to ten', async () => {
    const mediaIds = await Promise.all(
      Array.from({ length: 11 }, () => uploadPicture(contributor)),
    );

    expect((await putProposal(server, contributor, { mediaIds })).status).toBe(400);
    expect((await putProposal(server, contributor, { mediaIds: mediaIds.slice(1) })).status).toBe(
      200,
    );
  });

  test('can be attached by an editor, but not by another contributor', async () => {
    const mediaIds = [await uploadPicture(contributor)];
    const otherContributor = await server.signIn('contributor');

    const errorResponse = await putProposal(server, otherContributor, { mediaIds });

    expect(errorResponse.body.code).toBe('media_not_found');
    expect((await putProposal(server, editor, { mediaIds })).status).toBe(200);
  });

  test('that are published cannot get a new caption through another proposal', async () => {
    const id = await uploadPicture(contributor);
    const published = await createProposal(server, contributor, { mediaIds: [id] });
    await approveProposal(editor, published);

    const response = await putProposal(server, contributor, {
      mediaIds: [id],
      mediaDescriptions: [{ id, caption: 'Ungeprüft' }],
    });

    expect(response.status).toBe(403);
    expect((await server.api.get(`/places/${published.id}`)).body.media[0].caption).toBeNull();
  });
});

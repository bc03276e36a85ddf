import { randomUUID } from 'node:crypto';

import type { Proposal } from '../../src/proposals/schemas.js';
import { insertTopic } from './fixtures.js';
import { createImage } from './mediaFixtures.js';
import type { Account, TestServer } from './testServer.js';

export async function createProposalInput(server: TestServer, overrides: object = {}) {
  return {
    title: 'Steinernes Haus',
    body: 'Hier tagte ein Klub.',
    language: 'de',
    topicId: (await insertTopic(server.pool)).id,
    category: 'sites',
    lat: 50.1106,
    lon: 8.6821,
    periodStart: 1848,
    mediaIds: [],
    revision: 0,
    mutationId: randomUUID(),
    ...overrides,
  };
}

export async function putProposal(
  server: TestServer,
  account: Account,
  overrides: object = {},
  placeId: string = randomUUID(),
) {
  const input = await createProposalInput(server, overrides);
  return account.api.put(`/proposals/${placeId}`).send(input);
}

export async function createProposal(server: TestServer, account: Account, overrides?: object) {
  const response = await putProposal(server, account, overrides);
  if (response.status !== 200) throw new Error(`Expected status 200, got ${response.text}`);
  return response.body as Proposal;
}

export const approveProposal = (editor: Account, { id, revision }: Proposal) =>
  editor.api.post(`/proposals/${id}/approve`).send({ revision });

export const rejectProposal = (
  editor: Account,
  { id, revision }: Proposal,
  reason = 'Quelle fehlt',
) => editor.api.post(`/proposals/${id}/reject`).send({ revision, reason });

export async function uploadPicture(account: Account): Promise<string> {
  const bytes = await createImage(8, 8).jpeg().toBuffer();
  return (await account.api.post('/media').attach('file', bytes, 'a.jpg').expect(201)).body.id;
}

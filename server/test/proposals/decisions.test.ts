import { beforeEach, expect, it, vi } from 'vitest';

import { runMaintenance } from '../../src/maintenance.js';
import { approveProposal, createProposal, rejectProposal } from '../support/proposals.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let contributor: Account;
let editor: Account;

const listMails = () => server.mailer.listMessages(contributor.user.email);
const isDecisionNew = async () =>
  (await contributor.api.get('/me/proposals')).body[0].isDecisionNew;

beforeEach(async () => {
  contributor = await server.signIn('contributor');
  editor = await server.signIn('editor');
});

it("mails an approval in the proposal's language", async () => {
  await approveProposal(editor, await createProposal(server, contributor, { language: 'en' }));
  await expect.poll(listMails).toMatchObject([{ subject: expect.stringContaining('approved') }]);
});

it('mails a rejection with its reason', async () => {
  await rejectProposal(editor, await createProposal(server, contributor), 'Quelle fehlt');
  await expect.poll(listMails).toMatchObject([{ text: expect.stringContaining('Quelle fehlt') }]);
});

it('keeps the decision when SMTP fails, and mails it later', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
  await approveProposal(editor, await createProposal(server, contributor)).expect(200);
  await expect.poll(() => runMaintenance(server.context).then(listMails)).toHaveLength(1);
});

it('marks a decision as new until its creator has seen it', async () => {
  const proposal = await createProposal(server, contributor);
  await approveProposal(editor, proposal);
  await editor.api.post('/me/seen-decisions').send({ placeIds: [proposal.id] });
  expect(await isDecisionNew()).toBe(true);
  await contributor.api.post('/me/seen-decisions').send({ placeIds: [proposal.id] });
  expect(await isDecisionNew()).toBe(false);
});

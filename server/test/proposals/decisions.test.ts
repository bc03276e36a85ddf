import { beforeEach, expect, it, vi } from 'vitest';

import { runMaintenance } from '../../src/maintenance.js';
import { sendDecisionMails } from '../../src/proposals/decisionMails.js';
import { recordDecision } from '../../src/proposals/decisions.js';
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

/** Records an approval, whose mail fails with `errorFields`. */
async function approveWithFailingMail(errorFields: object): Promise<void> {
  const error = Object.assign(new Error('SMTP delivery failed'), errorFields);
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(error);
  const proposal = await createProposal(server, contributor);
  await server.pool.query(`UPDATE places SET status = 'published' WHERE id = $1`, [proposal.id]);
  await recordDecision(server.pool, proposal.id, editor.user.id);
  await sendDecisionMails(server.context);
  sendMail.mockRestore();
}

it.each([
  { code: 'ESOCKET', syscall: 'connect' },
  { code: 'ETIMEDOUT', timeoutType: 'GREETING_TIMEOUT' },
  { code: 'EENVELOPE', responseCode: 451 },
])('mails a decision later after the failure %j', async (errorFields) => {
  await approveWithFailingMail(errorFields);
  await runMaintenance(server.context);
  await expect.poll(listMails).toHaveLength(1);
});

it('does not repeat a mail whose delivery is unconfirmed', async () => {
  await approveWithFailingMail({ code: 'ETIMEDOUT', timeoutType: 'SOCKET_TIMEOUT' });
  await runMaintenance(server.context);
  expect(listMails()).toEqual([]);
});

it('marks a decision as new until its creator has seen it', async () => {
  const proposal = await createProposal(server, contributor);
  await approveProposal(editor, proposal);
  await editor.api.post('/me/seen-decisions').send({ placeIds: [proposal.id] });
  expect(await isDecisionNew()).toBe(true);
  await contributor.api.post('/me/seen-decisions').send({ placeIds: [proposal.id] });
  expect(await isDecisionNew()).toBe(false);
});

import { beforeEach, expect, it } from 'vitest';

import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { sendDigests } from '../../src/overview/digest.js';
import { insertPlace } from '../support/fixtures.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
const MORNING = new Date('2027-03-01T08:00:00+01:00');
let editor: Account;

const listMails = (account = editor) => server.mailer.listMessages(account.user.email);

beforeEach(async () => {
  editor = await server.signIn('editor');
  await server.pool.query('DELETE FROM places');
  await insertPlace(server.pool, { status: 'pending' });
});

it('tells an editor what is waiting', async () => {
  await sendDigests(server.context, MORNING);
  expect(listMails()).toMatchObject([{ text: expect.stringContaining('- Proposals: 1\n\n') }]);
});

it('sends one mail a day, also from simultaneous runs', async () => {
  await Promise.all([sendDigests(server.context, MORNING), sendDigests(server.context, MORNING)]);
  await sendDigests(server.context, new Date('2027-03-01T23:50:00+01:00'));
  expect(listMails()).toHaveLength(1);
});

it('sends the next mail on the next morning, not at night', async () => {
  await sendDigests(server.context, MORNING);
  await sendDigests(server.context, new Date('2027-03-02T00:10:00+01:00'));
  expect(listMails()).toHaveLength(1);
  await sendDigests(server.context, new Date('2027-03-02T07:10:00+01:00'));
  expect(listMails()).toHaveLength(2);
});

it('sends nothing while nothing is waiting', async () => {
  await server.pool.query('DELETE FROM places');
  await sendDigests(server.context, MORNING);
  expect(listMails()).toEqual([]);
});

it('sends nothing to an editor who turned it off, or to another role', async () => {
  const contributor = await server.signIn('contributor');
  await editor.api.put('/me/digest').send({ isDigestEnabled: false }).expect(204);
  await sendDigests(server.context, MORNING);
  expect([...listMails(), ...listMails(contributor)]).toEqual([]);
});

async function sendDigestsOverSmtp(smtpUrl: string) {
  const mailer = createSmtpMailer({ smtpUrl, from: 'museum@example.org', timeoutMs: 2000 });
  await sendDigests({ ...server.context, mailer }, MORNING);
  mailer.close();
}

it('tries again after the SMTP server was unreachable', async () => {
  const smtpServer = await startSmtpServer(0);
  smtpServer.close();
  await sendDigestsOverSmtp(smtpServer.url);
  await sendDigests(server.context, MORNING);
  expect(listMails()).toHaveLength(1);
});

it('tries again after the SMTP server refused the message', async () => {
  const smtpServer = await startSmtpServer(0, {
    onMailFrom: (_address, _session, callback) => callback(new Error('Try again later')),
  });
  await sendDigestsOverSmtp(smtpServer.url);
  smtpServer.close();
  await sendDigests(server.context, MORNING);
  expect(listMails()).toHaveLength(1);
});

it('sends no second mail after the SMTP server took the first without confirming it', async () => {
  await server.pool.query('UPDATE users SET is_digest_enabled = (id = $1)', [editor.user.id]);
  const smtpServer = await startSmtpServer(0, { onData: (stream) => stream.resume() });
  await sendDigestsOverSmtp(smtpServer.url);
  smtpServer.close();
  await sendDigests(server.context, MORNING);
  expect(listMails()).toEqual([]);
});

import { pino } from 'pino';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { EMAIL_REQUEST_LIMITS } from '../../src/auth/limits.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { createEmail, extractCode, requestCode, verifyCode } from '../support/emailCodes.js';
import { startSecondInstance } from '../support/instances.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { useTestServer } from '../support/testServer.js';

const STALL_TIMEOUT_MS = 200;
const SENDER = 'Stadtspur <noreply@example.org>';

const server = useTestServer();

/** Starts an SMTP server on loopback, and an API instance that sends through it. */
async function startWithSmtp(handlers?: SMTPServerOptions, timeoutMs?: number) {
  const { url: smtpUrl, messages, close } = await startSmtpServer(0, handlers);
  const mailer = createSmtpMailer({ smtpUrl, from: SENDER, timeoutMs });
  const logLines: string[] = [];
  const instance = await startSecondInstance(server, {
    mailer,
    logger: pino({}, { write: (line) => logLines.push(line) }),
  });
  onTestFinished(close);
  onTestFinished(mailer.close);
  const postRequest = (email: string) => instance.api.post('/auth/request').send({ email });
  return { logLines, messages, postRequest };
}

const createRefusingHandlers = (responseCode: number, text: string): SMTPServerOptions => ({
  onRcptTo: ({ address }, _session, callback) =>
    callback(Object.assign(new Error(`${text} ${address}`), { responseCode })),
});

const REFUSING_HANDLERS = createRefusingHandlers(451, 'Temporary failure for');

test.each([
  ['de-DE', 'Subject: =?UTF-8?Q?Ihr_Anmeldecode', 'Er gilt 10 Minuten'],
  ['en-GB', 'Subject: Your Stadtspur sign-in code', 'for 10 minutes'],
])('delivers a working code in the language %s', async (language, subject, sentence) => {
  const { messages, postRequest } = await startWithSmtp();
  const email = createEmail();

  await postRequest(email).set('Accept-Language', language).expect(204);

  expect(messages).toEqual([
    {
      recipients: [email],
      headers: expect.stringContaining(subject),
      body: expect.stringContaining(sentence),
    },
  ]);
  await verifyCode(server, email, extractCode(messages[0]?.body)).expect(200);
});

test('reports a refused delivery without logging the address', async () => {
  const { logLines, postRequest } = await startWithSmtp(REFUSING_HANDLERS);
  const email = createEmail();

  const { body } = await postRequest(email).expect(503);

  expect(body.code).toBe('mail_unavailable');
  expect(logLines.join()).toContain('SMTP delivery failed');
  expect(logLines.join()).not.toContain(email);
});

test.each<[string, SMTPServerOptions]>([
  ['its greeting', { onConnect: () => undefined }],
  ['accepting the message', { onData: (stream) => stream.resume() }],
])('reports a server that stalls before %s', async (_stage, handlers) => {
  const { postRequest } = await startWithSmtp(handlers, STALL_TIMEOUT_MS);

  const { body } = await postRequest(createEmail()).expect(503);

  expect(body.code).toBe('mail_unavailable');
});

test('a failed delivery leaves the previous code valid', async () => {
  const { postRequest } = await startWithSmtp(REFUSING_HANDLERS);
  const email = createEmail();
  const code = await requestCode(server, email);

  await postRequest(email).expect(503);

  await verifyCode(server, email, code).expect(200);
});

test("failed deliveries do not count against the address's limit", async () => {
  const { postRequest } = await startWithSmtp(REFUSING_HANDLERS);
  const email = createEmail();
  for (let count = 0; count < EMAIL_REQUEST_LIMITS.perClient.maxCount; count++)
    await postRequest(email).expect(503);

  await verifyCode(server, email, await requestCode(server, email)).expect(200);
});

test.each([3, 1])('sends 30 codes through a server that allows %i connections', async (count) => {
  const { messages, postRequest } = await startWithSmtp({ maxClients: count });

  await Promise.all(Array.from({ length: 30 }, () => postRequest(createEmail()).expect(204)));

  expect(messages).toHaveLength(30);
});

test('answers 400 for a recipient that does not exist', async () => {
  const { postRequest } = await startWithSmtp(createRefusingHandlers(550, 'No mailbox'));

  const { body } = await postRequest(createEmail()).expect(400);

  expect(body.details.fields).toMatchObject([{ field: 'email' }]);
});

test('does not report an invalid address when the server refuses to relay', async () => {
  const { postRequest } = await startWithSmtp(createRefusingHandlers(550, 'Relaying denied for'));

  await postRequest(createEmail()).expect(503);
});

test('signs an umlaut domain in under its Punycode spelling', async () => {
  const { messages, postRequest } = await startWithSmtp();

  await postRequest('Lehrerin@Schule-Höchst.example').expect(204);
  const code = extractCode(messages[0]?.body);
  const { body } = await verifyCode(server, 'lehrerin@schule-höchst.example', code).expect(200);

  expect(body.user.email).toBe('lehrerin@xn--schule-hchst-cjb.example');
});

test.each([
  ['', 0],
  ['?requireTLS=true', 0],
  ['?requireTLS=false', 1],
])('to another host without STARTTLS, the query "%s" sends %i messages', async (query, count) => {
  const { url, messages, close } = await startSmtpServer(0);
  // The unspecified address reaches the same local server, but is not a loopback name.
  const smtpUrl = url.replace('127.0.0.1', '0.0.0.0') + query;
  const mailer = createSmtpMailer({ smtpUrl, from: SENDER });
  onTestFinished(close);
  onTestFinished(mailer.close);

  const errorCode = await mailer
    .sendMail({ to: createEmail(), subject: 'Code', text: '12345678' })
    .catch((error) => error.code);

  expect([messages.length, errorCode]).toEqual([count, count === 0 ? 'ETLS' : undefined]);
});

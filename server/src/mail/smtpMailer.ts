import { setTimeout } from 'node:timers/promises';

import nodemailer from 'nodemailer';

import { RecipientRefusedError, type Mailer, type MailMessage } from './mailer.js';

const DEFAULT_TIMEOUT_MS = 8000;
// Includes the wait for a connection, and ends before the app's request timeout of 15 s.
const DELIVERY_TIMEOUT_MS = 13_000;
const MAX_CONNECTION_COUNT = 3;
const TOO_MANY_CONNECTIONS_CODE = 421;
const RETRY_DELAY_MS = 500;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const MAILBOX_ERROR_CODES = [501, 550, 551, 553, 556];
// The enhanced status class 5.7 is a policy error, such as "Relay access denied".
const POLICY_ERROR_PATTERN = /^\d{3}[ -]5\.7\.|relay|authenticat|sender/i;

interface SmtpOptions {
  smtpUrl: string;
  from: string;
  /** For each step of the SMTP dialogue. */
  timeoutMs?: number;
}

export interface SmtpMailer extends Mailer {
  /** Closes the pooled connections, which would keep the process alive. */
  close(): void;
}

/** Requires STARTTLS for any other host, unless `smtpUrl` sets `requireTLS` itself. */
function createTlsOptions(smtpUrl: string) {
  const { hostname, searchParams } = new URL(smtpUrl);
  const isExempt = LOOPBACK_HOST_PATTERN.test(hostname) || searchParams.has('requireTLS');
  return isExempt ? {} : { requireTLS: true };
}

function isRecipientError(error: unknown): boolean {
  const { command, responseCode, response = '' } = Object(error);
  return (
    command === 'RCPT TO' &&
    MAILBOX_ERROR_CODES.includes(responseCode) &&
    !POLICY_ERROR_PATTERN.test(response)
  );
}

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): SmtpMailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    ...createTlsOptions(smtpUrl),
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function deliverMessage(message: MailMessage, signal: AbortSignal): Promise<void> {
    const { to, subject, text } = message;
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, signal });
    } catch (error) {
      if (isRecipientError(error)) throw new RecipientRefusedError('RCPT TO was refused');
      // The SMTP server may allow fewer connections, or share its limit between instances.
      if (Object(error).responseCode !== TOO_MANY_CONNECTIONS_CODE) throw error;
      await setTimeout(RETRY_DELAY_MS, undefined, { signal });
      await deliverMessage(message, signal);
    }
  }

  return {
    sendMail: (message) => deliverMessage(message, AbortSignal.timeout(DELIVERY_TIMEOUT_MS)),
    close: () => transport.close(),
  };
}

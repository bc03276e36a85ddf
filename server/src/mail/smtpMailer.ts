import nodemailer from 'nodemailer';

import type { Mailer } from './mailer.js';

const DEFAULT_TIMEOUT_MS = 8000;

interface SmtpOptions {
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}

import type { Mailer, MailMessage } from '../src/mail/mailer.js';

export interface FakeMailer extends Mailer {
  /** Newest first. Without `recipient`, it lists everyone's messages. */
  listMessages(recipient?: string): MailMessage[];
}

/** Keeps messages in memory instead of sending them. */
export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    async sendMail(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
    listMessages: (recipient) =>
      messages.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase()),
  };
}

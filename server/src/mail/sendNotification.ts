import type { Logger } from 'pino';

import { RecipientRefusedError, type Mailer, type MailMessage } from './mailer.js';

interface NotificationResult {
  needsRetry: boolean;
  /** Also true after a timeout or a dropped connection, which can follow the message's acceptance. */
  isPossiblyDelivered: boolean;
}

const CONNECTION_SYSCALLS = ['getaddrinfo', 'connect'];

/** For a mail that no request waits for. */
export async function sendNotification(
  { mailer, logger }: { mailer: Mailer; logger: Logger },
  message: MailMessage,
): Promise<NotificationResult> {
  try {
    await mailer.sendMail(message);
    return { needsRetry: false, isPossiblyDelivered: true };
  } catch (error) {
    // The error's message can quote the recipient, which must stay out of the log.
    const { code: errorCode, responseCode, syscall } = Object(error);
    logger.warn({ errorCode, responseCode }, 'SMTP delivery of a notification failed');
    if (error instanceof RecipientRefusedError)
      return { needsRetry: false, isPossiblyDelivered: false };
    const isUnreachable = errorCode === 'EDNS' || CONNECTION_SYSCALLS.includes(syscall);
    return { needsRetry: true, isPossiblyDelivered: !isUnreachable && responseCode === undefined };
  }
}

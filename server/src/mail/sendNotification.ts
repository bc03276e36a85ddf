import type { Logger } from 'pino';

import { RecipientRefusedError, type Mailer, type MailMessage } from './mailer.js';

const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH'];
const SETUP_SYSCALLS = ['getaddrinfo', 'connect'];
const SETUP_TIMEOUT_TYPES = ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT', 'UPGRADE_TIMEOUT'];

/** False for a later timeout or a dropped connection, which can follow the message's acceptance. */
function isCertainlyUndelivered(error: unknown): boolean {
  const { code, responseCode, syscall, timeoutType } = Object(error);
  return (
    responseCode !== undefined ||
    SETUP_ERROR_CODES.includes(code) ||
    SETUP_SYSCALLS.includes(syscall) ||
    SETUP_TIMEOUT_TYPES.includes(timeoutType)
  );
}

/**
 * For a mail that no request waits for, and whose content the app also shows. It is delivered at
 * most once: `needsRetry` is false after an unconfirmed delivery.
 */
export async function sendNotification(
  { mailer, logger }: { mailer: Mailer; logger: Logger },
  message: MailMessage,
): Promise<{ needsRetry: boolean }> {
  try {
    await mailer.sendMail(message);
    return { needsRetry: false };
  } catch (error) {
    // The error's message can quote the recipient, which must stay out of the log.
    const { code: errorCode, responseCode } = Object(error);
    logger.warn({ errorCode, responseCode }, 'SMTP delivery of a notification failed');
    if (error instanceof RecipientRefusedError) return { needsRetry: false };
    return { needsRetry: isCertainlyUndelivered(error) };
  }
}

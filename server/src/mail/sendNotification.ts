import type { Logger } from 'pino';

import { RecipientRefusedError, type Mailer, type MailMessage } from './mailer.js';

/** For a mail that no request waits for. Returns whether a later attempt is needed. */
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
    return { needsRetry: !(error instanceof RecipientRefusedError) };
  }
}

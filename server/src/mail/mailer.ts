export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** The recipient's address does not exist, so another attempt cannot succeed. */
export class RecipientRefusedError extends Error {}

export interface Mailer {
  /** Rejects when the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}

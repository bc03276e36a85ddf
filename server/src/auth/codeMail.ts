import { APP_NAME } from '../appName.js';
import type { Language } from '../http/language.js';
import type { MailMessage } from '../mail/mailer.js';
import { CODE_LIFETIME_MIN, type CodePurpose } from './schemas.js';

const MAIL_TEXTS = {
  de: {
    sign_in: {
      subject: `Ihr Anmeldecode für ${APP_NAME}`,
      introduction: `Mit diesem Code melden Sie sich bei ${APP_NAME} an:`,
    },
    deletion: {
      subject: `Ihr Code zum Löschen Ihres ${APP_NAME}-Kontos`,
      introduction: `Mit diesem Code löschen Sie Ihr ${APP_NAME}-Konto und Ihre Touren endgültig:`,
    },
    validity: `Er gilt ${CODE_LIFETIME_MIN} Minuten und nur einmal. Geben Sie ihn an niemanden weiter.`,
    closing: 'Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.',
  },
  en: {
    sign_in: {
      subject: `Your ${APP_NAME} sign-in code`,
      introduction: `Use this code to sign in to ${APP_NAME}:`,
    },
    deletion: {
      subject: `Your code to delete your ${APP_NAME} account`,
      introduction: `Use this code to delete your ${APP_NAME} account and your tours for good:`,
    },
    validity: `It works once, for ${CODE_LIFETIME_MIN} minutes. Do not share it with anyone.`,
    closing: 'If you did not ask for a code, you can ignore this email.',
  },
};

export function createCodeMail(
  email: string,
  code: string,
  purpose: CodePurpose,
  language: Language,
): MailMessage {
  const texts = MAIL_TEXTS[language];
  const { subject, introduction } = texts[purpose];
  return {
    to: email,
    subject,
    text: [introduction, code, texts.validity, texts.closing].join('\n\n'),
  };
}

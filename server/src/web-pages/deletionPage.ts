import { z } from 'zod';

import { deleteAccountByCode } from '../account/deleteAccount.js';
import { sendEmailCode } from '../auth/emailCodes.js';
import { codeVerificationSchema } from '../auth/schemas.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/language.js';
import { parseInput } from '../http/validation.js';
import { emailSchema } from '../users/schemas.js';
import { createCodeFormPage, createEmailFormPage } from './deletionForms.js';
import { createMessagePage, formatRateLimitMessage, type Page } from './page.js';
import { PAGE_TEXTS } from './texts.js';

/** Accepts any text, so that a mistake is answered with the form instead of a JSON error. */
export const deletionFormSchema = z.object({
  email: z.string(),
  code: z.string().optional().describe('Without it, a code is mailed.'),
});

type DeletionForm = z.infer<typeof deletionFormSchema>;

function createFailurePage(
  error: unknown,
  { email, code }: DeletionForm,
  language: Language,
): Page {
  if (!(error instanceof ApiError)) throw error;
  const texts = PAGE_TEXTS[language].deletion;
  const showEmailForm = (message: string) => ({
    ...createEmailFormPage(language, email, message),
    status: error.status,
  });
  switch (error.code) {
    case 'rate_limited':
      return showEmailForm(formatRateLimitMessage(error, language));
    case 'mail_unavailable':
      return showEmailForm(texts.mailUnavailable);
    case 'sign_in_code_expired':
      return showEmailForm(texts.expiredCode);
    case 'last_editor':
      return {
        ...createMessagePage(language, texts.title, texts.lastEditor),
        status: error.status,
      };
    default:
      if (code === undefined) return showEmailForm(texts.invalidEmail);
      return { ...createCodeFormPage(language, email, texts.wrongCode), status: error.status };
  }
}

export async function submitDeletionForm(
  context: AppContext,
  form: DeletionForm,
  clientAddress: string,
  language: Language,
): Promise<Page> {
  const texts = PAGE_TEXTS[language].deletion;
  try {
    if (form.code === undefined) {
      const email = parseInput(emailSchema, form.email, 'email');
      await sendEmailCode(context, { email, purpose: 'deletion', language, clientAddress });
      return createCodeFormPage(language, email);
    }
    const verification = parseInput(codeVerificationSchema, form, 'body');
    const hadAccount = await deleteAccountByCode(context, { ...verification, clientAddress });
    return hadAccount
      ? createMessagePage(language, texts.deletedTitle, texts.deleted)
      : createMessagePage(language, texts.noAccountTitle, texts.noAccount);
  } catch (error) {
    return createFailurePage(error, form, language);
  }
}

import { APP_NAME } from '../appName.js';
import type { AppDependencies } from '../context.js';
import { executeStatement, queryOptionalRow, type Queryable } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { MailMessage } from '../mail/mailer.js';
import { sendNotification } from '../mail/sendNotification.js';

interface UnmailedDecision {
  placeId: string;
  email: string;
  language: Language;
  title: string;
  status: 'published' | 'rejected';
  reason: string | null;
}

const MAIL_TEXTS = {
  de: {
    published: `${APP_NAME}: Ihr Vorschlag wurde angenommen`,
    rejected: `${APP_NAME}: Ihr Vorschlag wurde abgelehnt`,
    formatApproval: (title: string) => `Das Museum hat „${title}“ angenommen. Vielen Dank!`,
    formatRejection: (title: string) => `Das Museum hat „${title}“ abgelehnt. Die Begründung:`,
    closing: 'Sie finden den Vorschlag in der App unter Konto > Meine Vorschläge.',
  },
  en: {
    published: `${APP_NAME}: your proposal was approved`,
    rejected: `${APP_NAME}: your proposal was rejected`,
    formatApproval: (title: string) => `The museum has approved “${title}”. Thank you!`,
    formatRejection: (title: string) => `The museum has rejected “${title}”. Its reason:`,
    closing: 'You will find the proposal in the app, under Account > My proposals.',
  },
};

function createDecisionMail(decision: UnmailedDecision): MailMessage {
  const { email, language, title, status, reason } = decision;
  const texts = MAIL_TEXTS[language];
  const paragraphs =
    status === 'published' ? [texts.formatApproval(title)] : [texts.formatRejection(title), reason];
  return { to: email, subject: texts[status], text: [...paragraphs, texts.closing].join('\n\n') };
}

/** Records the mail before it is sent, so that no other instance sends it too. */
function reserveDecision(database: Queryable, excludedIds: string[]) {
  return queryOptionalRow<UnmailedDecision>(
    database,
    `WITH decision AS (
       SELECT place_id AS "placeId", email, submitted_language AS language, status,
         localize(title_de, title_en, submitted_language) AS title, reject_reason AS reason
       FROM proposal_decisions
       JOIN places ON places.id = place_id
       JOIN users ON users.id = created_by
       WHERE NOT is_mailed AND status IN ('published', 'rejected') AND place_id <> ALL($1)
       LIMIT 1 FOR UPDATE OF proposal_decisions SKIP LOCKED)
     UPDATE proposal_decisions SET is_mailed = true FROM decision WHERE place_id = "placeId"
     RETURNING decision.*`,
    [excludedIds],
  );
}

/** A mail that needs a retry is left for the next call. */
export async function sendDecisionMails(context: AppDependencies): Promise<void> {
  const failedIds: string[] = [];
  for (;;) {
    const decision = await reserveDecision(context.pool, failedIds);
    if (!decision) return;
    const { needsRetry } = await sendNotification(context, createDecisionMail(decision));
    if (!needsRetry) continue;
    failedIds.push(decision.placeId);
    await executeStatement(
      context.pool,
      'UPDATE proposal_decisions SET is_mailed = false WHERE place_id = $1',
      [decision.placeId],
    );
  }
}

/** Runs `sendDecisionMails` in the background, so that a review does not wait for SMTP. */
export function scheduleDecisionMails(context: AppDependencies): void {
  sendDecisionMails(context).catch((error: unknown) => {
    if (!context.pool.ending) context.logger.error({ err: error }, 'Mailing decisions failed');
  });
}

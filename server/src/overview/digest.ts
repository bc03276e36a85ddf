import { APP_NAME } from '../appName.js';
import type { AppDependencies } from '../context.js';
import { executeStatement, queryOptionalRow, type Queryable } from '../database/queries.js';
import type { MailMessage } from '../mail/mailer.js';
import { sendNotification } from '../mail/sendNotification.js';
import { countPendingItems } from './queries.js';
import type { PendingCounts } from './schemas.js';

const TIME_ZONE = 'Europe/Berlin';
const EARLIEST_HOUR = 7;
const PENDING_KINDS = ['proposals', 'corrections', 'reportedTours'] as const;

// An account has no language, so the mail has both.
const TEXTS = [
  {
    introduction: 'In der App wartet unter Konto > Inhalte verwalten:',
    proposals: 'Vorschläge',
    corrections: 'Korrekturhinweise',
    reportedTours: 'Gemeldete Touren',
    closing: 'Dort können Sie diese tägliche E-Mail auch abschalten.',
  },
  {
    introduction: 'Waiting in the app, under Account > Manage content:',
    proposals: 'Proposals',
    corrections: 'Corrections from visitors',
    reportedTours: 'Reported tours',
    closing: 'You can also turn off this daily email there.',
  },
];

function createDigestMail(to: string, counts: PendingCounts): MailMessage {
  const kinds = PENDING_KINDS.filter((kind) => counts[kind] > 0);
  const parts = TEXTS.map((texts) => {
    const lines = kinds.map((kind) => `- ${texts[kind]}: ${counts[kind]}`);
    return [texts.introduction, lines.join('\n'), texts.closing].join('\n\n');
  });
  return { to, subject: `${APP_NAME}: Zu prüfen / To review`, text: parts.join('\n\n\n') };
}

/** Records the mail before it is sent, so that no other instance sends it too. */
function reserveRecipient(database: Queryable, now: Date, excludedIds: string[]) {
  return queryOptionalRow<{ id: string; email: string }>(
    database,
    `UPDATE users SET digest_sent_on = local_time::date
     FROM timezone($2, $1::timestamptz) AS local_time
     WHERE extract(hour FROM local_time) >= $3 AND id = (
       SELECT id FROM users
       WHERE 'editor' = ANY(roles) AND is_digest_enabled AND id <> ALL($4)
         AND digest_sent_on IS DISTINCT FROM timezone($2, $1::timestamptz)::date
       LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id, email`,
    [now, TIME_ZONE, EARLIEST_HOUR, excludedIds],
  );
}

/** Mails each editor at most once a day, and only while an item is pending. */
export async function sendDigests(context: AppDependencies, now = new Date()): Promise<void> {
  const { pool } = context;
  const counts = await countPendingItems(pool);
  if (PENDING_KINDS.every((kind) => counts[kind] === 0)) return;
  const failedIds: string[] = [];
  for (;;) {
    const editor = await reserveRecipient(pool, now, failedIds);
    if (!editor) return;
    const mail = createDigestMail(editor.email, counts);
    const { needsRetry } = await sendNotification(context, mail);
    if (!needsRetry) continue;
    failedIds.push(editor.id);
    await executeStatement(pool, 'UPDATE users SET digest_sent_on = NULL WHERE id = $1', [
      editor.id,
    ]);
  }
}

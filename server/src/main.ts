import { mkdir } from 'node:fs/promises';

import { z } from 'zod';

import { createApp } from './app.js';
import { exitWithError } from './cli/runCommand.js';
import { loadConfig, OperatorError, parseSettings } from './config.js';
import { createServiceContext } from './context.js';
import { assertDatabaseReachable } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { listen, serveUntilSignal } from './server.js';

const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected a sender, such as Stadtspur <app@museum.example>'),
});

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const mailSettings = parseSettings(mailSettingsSchema, process.env);
  await mkdir(config.storageDirectory, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`Set STORAGE_DIRECTORY to a writable directory: ${error.message}`);
  });
  await assertDatabaseReachable(config.databaseUrl);
  const migrationNames = await migrateDatabase(config.databaseUrl);

  const context = createServiceContext(config);
  const mailer = createSmtpMailer({ smtpUrl: mailSettings.SMTP_URL, from: mailSettings.MAIL_FROM });
  const server = await listen(createApp({ ...context, mailer }), config.port);
  context.logger.info({ port: config.port, migrationNames }, 'Listening');
  await serveUntilSignal(context, [server]);
}

await startServer().catch(exitWithError);

import { access, constants, mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';

import { z } from 'zod';

import { createApp } from './app.js';
import { exitWithError } from './cli/runCommand.js';
import {
  loadConfig,
  loadEnvironment,
  OperatorError,
  parseSettings,
  publicUrlSchema,
  settingsSchema,
} from './config.js';
import { createServiceContext } from './context.js';
import { assertDatabaseReachable } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { warmUpServer } from './http/warmUp.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { listen, serveUntilSignal } from './server.js';

// The commands and the dev server work without these.
const productionSettingsSchema = z.object({
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected a sender, such as Stadtspur <app@museum.example>'),
});

async function assertStorageWritable(storageDirectory: string): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (error) {
    const { message } = error as Error;
    throw new OperatorError(`Set STORAGE_DIRECTORY to a writable directory: ${message}`);
  }
}

async function startServer(): Promise<void> {
  const environment = loadEnvironment();
  // Both schemas at once, so that one message names every missing setting.
  const settings = parseSettings(settingsSchema.and(productionSettingsSchema), environment);
  const config = loadConfig(environment);
  await assertStorageWritable(config.storageDirectory);
  await assertDatabaseReachable(config.databaseUrl);
  const migrationNames = await migrateDatabase(config.databaseUrl);

  const context = createServiceContext(config);
  const mailer = createSmtpMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM });
  const server = await listen(createApp({ ...context, mailer }), config.port, config.listenAddress);
  const { port } = server.address() as AddressInfo;
  context.logger.info({ port, migrationNames }, 'Listening');
  warmUpServer(server).catch((error: unknown) =>
    context.logger.warn({ err: error }, 'Warm-up failed'),
  );
  await serveUntilSignal({ ...context, mailer }, [server]);
  mailer.close();
}

await startServer().catch(exitWithError);

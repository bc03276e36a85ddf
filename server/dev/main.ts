import { parseArgs } from 'node:util';

import express from 'express';

import { createApp } from '../src/app.js';
import { importCity } from '../src/city-import/importCity.js';
import { exitWithError } from '../src/cli/runCommand.js';
import { loadEnvironment } from '../src/config.js';
import { createServiceContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { listen, serveUntilSignal } from '../src/server.js';
import { createBaseMapRouter } from './baseMap.js';
import { prepareDevData } from './devData.js';
import { createFakeMailer, type FakeMailer } from './fakeMailer.js';
import { createPreviewAccess } from './previewAccess.js';
import { seedDatabase, TEST_LOGINS } from './seed.js';
import { loadDevSettings } from './settings.js';

function createInboxApp(mailer: FakeMailer) {
  return express().get('/messages', (request, response) => {
    const { to } = request.query;
    response.json(mailer.listMessages(typeof to === 'string' ? to : undefined));
  });
}

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const { config, mailPort, cityDataDirectory } = loadDevSettings(loadEnvironment());
  await prepareDevData(config, options);
  await migrateDatabase(config.databaseUrl);

  const context = createServiceContext(config);
  await seedDatabase(context);
  if (cityDataDirectory) await importCity(context, cityDataDirectory, { log: console.log });

  const mailer = createFakeMailer(({ to, subject, text }) => {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  });
  const app = express()
    .use(createBaseMapRouter(context))
    .use(createPreviewAccess())
    .use(createApp({ ...context, mailer }));
  const servers = [
    await listen(createInboxApp(mailer), mailPort, '127.0.0.1'),
    await listen(app, config.port),
  ];

  console.log(`API:         http://localhost:${config.port}`);
  console.log(`Mail inbox:  http://127.0.0.1:${mailPort}/messages`);
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  await serveUntilSignal({ ...context, mailer }, servers);
}

await startDevServer().catch(exitWithError);

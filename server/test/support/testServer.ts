import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';

import {
  dropDatabase,
  replaceDatabaseName,
  runAdministrativeStatement,
} from '../../dev/databaseAdministration.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createApp } from '../../src/app.js';
import { loadConfig, type Config } from '../../src/config.js';
import { createServiceContext, type AppDependencies } from '../../src/context.js';
import { waitForPreviewRenders } from '../../src/map-scans/renderPreview.js';
import { listen } from '../../src/server.js';
import { grantRole } from '../../src/users/queries.js';
import type { Role } from '../../src/users/schemas.js';
import { createSession } from '../../src/users/sessions.js';
import { createEmail } from './emailCodes.js';
import { importStreetFixture } from './streets.js';

/** Starts a server on an existing database and storage directory, as a second instance does. */
export async function startInstance(config: Config, overrides: Partial<AppDependencies> = {}) {
  const mailer = createFakeMailer();
  const context = { ...createServiceContext(config), mailer, ...overrides };
  const httpServer = await listen(createApp(context), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  return {
    context,
    pool: context.pool,
    mailer,
    url,
    /** Sends requests as a visitor. */
    api: supertest(url),
    /** Creates an account with `role`. Its `api` sends the account's token. */
    async signIn(role: Role = 'educator', email = createEmail()) {
      const user = await grantRole(context.pool, email, role);
      const token = await createSession(context.pool, user.id);
      return { user, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
    },
    async stop() {
      httpServer.closeAllConnections();
      httpServer.close();
      await context.pool.end();
      context.routingEngine.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startInstance>>;

export type Account = Awaited<ReturnType<TestServer['signIn']>>;

/** Starts a server with its own empty database and storage directory, which `stop` removes. */
export async function startTestServer(overrides?: Partial<AppDependencies>): Promise<TestServer> {
  const template = inject('templateDatabase');
  const name = `${template.name}_${randomBytes(4).toString('hex')}`;
  await runAdministrativeStatement(
    template.url,
    `CREATE DATABASE ${name} TEMPLATE ${template.name}`,
  );
  const config = loadConfig({
    DATABASE_URL: replaceDatabaseName(template.url, name),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'stadtspur-test-')),
    PUBLIC_URL: 'https://stadtspur.example.org',
    LOG_LEVEL: 'error',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('ab').join(':'),
  });
  const instance = await startInstance(config, overrides);
  return {
    ...instance,
    async stop() {
      await instance.stop();
      await dropDatabase(config.databaseUrl);
      await waitForPreviewRenders();
      await rm(config.storageDirectory, { recursive: true, force: true });
    },
  };
}

/** Runs one server for the enclosing file or `describe`. Its fields are set once hooks and tests run. */
export function useTestServer(overrides?: Partial<AppDependencies>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterAll(() => server.stop());
  return server;
}

export function useServerWithStreets(): TestServer {
  const server = useTestServer();
  beforeAll(() => importStreetFixture(server.context));
  return server;
}

import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createInterface } from 'node:readline';

import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { replaceDatabaseName } from '../../dev/databaseAdministration.js';
import { closeGracefully, listen } from '../../src/server.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function startProcess(args: string[], environment: NodeJS.ProcessEnv = {}) {
  const { databaseUrl, storageDirectory } = server.context.config;
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill());
  return child;
}

async function runProcess(args: string[], environment?: NodeJS.ProcessEnv) {
  const child = startProcess(args, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

describe('the commands', () => {
  it('grant-role creates the first editor', async () => {
    await runProcess(['src/cli/main.ts', 'grant-role', ' Chief@Example.org ', 'editor']);
    const { rows } = await server.pool.query('SELECT email, roles FROM users');
    expect(rows).toEqual([{ email: 'chief@example.org', roles: ['educator', 'editor'] }]);
  });

  it('grant-role records its change without an actor', async () => {
    await runProcess(['src/cli/main.ts', 'grant-role', 'archive@example.org', 'contributor']);
    const { rows } = await server.pool.query(
      `SELECT actor_id FROM changes WHERE action = 'contributor_granted'`,
    );
    expect(rows).toEqual([{ actor_id: null }]);
  });

  it('migrate leaves a current database alone', async () => {
    expect(await runProcess(['src/cli/main.ts', 'migrate'])).toMatchObject({
      exitCode: 0,
      stdout: 'No migration is pending\n',
    });
  });

  it('print one line that names the setting when the database is missing', async () => {
    const DATABASE_URL = replaceDatabaseName(
      server.context.config.databaseUrl,
      'stadtspur_missing',
    );
    const { exitCode, stderr } = await runProcess(['src/cli/main.ts', 'migrate'], { DATABASE_URL });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/);
  });
});

describe('the production server', () => {
  const settings = {
    PORT: '0',
    LISTEN_ADDRESS: '127.0.0.1',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://stadtspur.example.org',
    SMTP_URL: 'smtp://mail.example.org',
    MAIL_FROM: 'app@example.org',
  };

  it('does not start without its settings, and names them all', async () => {
    const { exitCode, stderr } = await runProcess(['src/main.ts'], {
      ...settings,
      DATABASE_URL: '',
      SMTP_URL: '',
    });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*SMTP_URL/s);
  });

  it('serves requests, and exits cleanly on SIGTERM', async () => {
    const child = startProcess(['src/main.ts'], settings);
    const [line] = await once(createInterface(child.stdout), 'line');
    await supertest(`http://127.0.0.1:${JSON.parse(line).port}`)
      .get('/health')
      .expect(200);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('closeGracefully', () => {
  it('lets a running request finish', async () => {
    const handler = new EventEmitter();
    const stalledApp = express().use((_request, response) => handler.emit('request', response));
    const httpServer = await listen(stalledApp, 0, '127.0.0.1');
    const pendingResponse = supertest(httpServer)
      .get('/')
      .then((response) => response.text);
    const [response] = await once(handler, 'request');
    const closed = closeGracefully(httpServer);
    response.end('finished');
    await closed;
    expect(await pendingResponse).toBe('finished');
  });
});

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { FullConfig } from '@playwright/test';

import { getApiPort } from './settings';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const POLL_INTERVAL_MS = 250;

function getDataLocation(workerIndex: number) {
  const name = `stadtspur_e2e_${workerIndex}`;
  // Each run drops this database, so it has a name of its own on the server of TEST_DATABASE_URL.
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432');
  databaseUrl.pathname = `/${name}`;
  return {
    databaseUrl: databaseUrl.href,
    storageDirectory: path.join(tmpdir(), `${name}_storage`),
  };
}

function spawnScript(args: string[], settings: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, ['--import=tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, CITY_DATA_DIRECTORY: '', ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function seedWorkerData(workerIndexes: number[]): Promise<void> {
  const locations = JSON.stringify(workerIndexes.map(getDataLocation));
  const [exitCode] = await once(spawnScript(['dev/seedLocations.ts', locations]), 'exit');
  if (exitCode !== 0) throw new Error(`dev/seedLocations.ts exited with code ${exitCode}`);
}

function spawnServer(workerIndex: number): ChildProcess {
  const { databaseUrl, storageDirectory } = getDataLocation(workerIndex);
  const port = getApiPort(workerIndex);
  return spawnScript(['dev/main.ts'], {
    DATABASE_URL: databaseUrl,
    DEV_MAIL_PORT: String(port + 1),
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    STORAGE_DIRECTORY: storageDirectory,
  });
}

const isRunning = (server: ChildProcess) => server.exitCode === null && server.signalCode === null;

async function waitUntilHealthy(server: ChildProcess, workerIndex: number): Promise<void> {
  const url = `http://localhost:${getApiPort(workerIndex)}/health`;
  while (!(await fetch(url).catch(() => null))) {
    if (!isRunning(server)) throw new Error(`The server for ${url} exited while starting`);
    await delay(POLL_INTERVAL_MS);
  }
}

async function stopServer(server: ChildProcess): Promise<void> {
  if (!isRunning(server)) return;
  server.kill();
  await once(server, 'exit');
}

/** Playwright's global setup: one dev server with freshly seeded data for each worker. */
export default async function startServers({ workers }: FullConfig) {
  const workerIndexes = Array.from({ length: workers }, (_, workerIndex) => workerIndex);
  await seedWorkerData(workerIndexes);
  const servers = workerIndexes.map(spawnServer);
  const stopServers = () => Promise.all(servers.map(stopServer));
  try {
    await Promise.all(servers.map(waitUntilHealthy));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}

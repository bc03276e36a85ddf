// `npm run dev`: starts the server, the browser preview and Metro for the phone.
import { spawn } from 'node:child_process';
import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { lanNetwork } from 'lan-network';

const API_PORT = process.env.PORT ?? '4000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const POLL_INTERVAL_MS = 300;

// With these, the Expo CLI needs neither the internet nor an account.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

/** Runs a Node.js script directly, so that a signal reaches it. Its exit ends the others. */
function startNode(args: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, args, options);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

function startExpo(
  args: string[],
  { apiUrl, hasTerminal }: { apiUrl: string; hasTerminal: boolean },
): void {
  startNode([require.resolve('expo/bin/cli'), 'start', ...args], {
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      // Headless skips the download of DevTools, but also hides the QR code and the key commands.
      EXPO_UNSTABLE_HEADLESS: hasTerminal && process.stdout.isTTY ? '0' : '1',
    },
    stdio: hasTerminal ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
}

async function findLanAddress(): Promise<string> {
  return (await lanNetwork({ noProbe: true, noDhcp: true })).address;
}

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await delay(POLL_INTERVAL_MS);
}

async function startAll(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error('The server’s packages are missing. Run `npm ci --prefix server` first.');
    process.exit(1);
  }
  const localApiUrl = `http://localhost:${API_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  // Expo puts this address into the QR code.
  const lanAddress = (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??= await findLanAddress());
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;

  startNode(['--import=tsx', '--env-file-if-exists=.env', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  startExpo(['dev', '--localhost', '--port', PREVIEW_PORT], {
    apiUrl: localApiUrl,
    hasTerminal: false,
  });
  await Promise.all([waitForResponse(`${localApiUrl}/health`), waitForResponse(previewUrl)]);

  console.log(`
  Preview   ${previewUrl}
  API       ${localApiUrl} (from the phone: ${phoneApiUrl})
  Metro     http://${lanAddress}:${METRO_PORT} (for a development build on the phone)
`);
  startExpo(['--dev-client', '--port', METRO_PORT], { apiUrl: phoneApiUrl, hasTerminal: true });
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
void startAll();

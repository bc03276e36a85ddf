import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './support/chromium';
import { PREVIEW_PORT, PREVIEW_URL } from './support/settings';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MAX_WORKER_COUNT = 4;

const hasRunningApi = Boolean(process.env.E2E_API_URL);

const serveCommand = `npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`;

const previewServer = {
  name: 'Preview',
  command: process.env.E2E_REUSE_EXPORT
    ? serveCommand
    : `npm run export:preview && ${serveCommand}`,
  cwd: ROOT_DIRECTORY,
  url: PREVIEW_URL,
  timeout: 600_000,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  // Editors' changes show on every device, so workers cannot share a server.
  workers: hasRunningApi ? 1 : Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    // Each worker that opens scenes creates their sample content first, so only one does.
    { name: 'screens', testMatch: 'screens.spec.ts', workers: 1 },
    { name: 'flows', testIgnore: 'screens.spec.ts' },
  ],
  globalSetup: hasRunningApi ? undefined : require.resolve('./support/startServers'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: process.env.E2E_PREVIEW_URL ? undefined : previewServer,
});

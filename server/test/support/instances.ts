import { onTestFinished } from 'vitest';

import type { Config } from '../../src/config.js';
import type { AppDependencies } from '../../src/context.js';
import { startInstance, type TestServer } from './testServer.js';

/** Starts another instance on the database and storage of `server`, until the test ends. */
export async function startSecondInstance(
  server: TestServer,
  {
    config,
    ...overrides
  }: Partial<Omit<AppDependencies, 'config'>> & { config?: Partial<Config> } = {},
): Promise<TestServer> {
  const instance = await startInstance({ ...server.context.config, ...config }, overrides);
  onTestFinished(() => instance.stop());
  return instance;
}

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    // The place importer forks a TypeScript child process.
    execArgv: ['--import', 'tsx'],
    // Each file has its own database, and importing the server anew for each costs a third of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

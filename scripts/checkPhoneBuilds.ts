// Checks what can be proven about the phone builds without Xcode or the Android SDK.
// Usage: npm run check:phone [-- codegen prebuild export]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkCodegen } from './phoneChecks/checkCodegen';
import { checkExport } from './phoneChecks/checkExport';
import { checkPrebuild } from './phoneChecks/checkPrebuild';

const CHECKS: Record<string, (outputDirectory: string) => string | Promise<string>> = {
  codegen: checkCodegen,
  prebuild: checkPrebuild,
  export: checkExport,
};

async function runChecks(names: string[]) {
  for (const name of names) {
    const runCheck = CHECKS[name];
    if (!runCheck)
      throw new Error(`Check "${name}" is not one of ${Object.keys(CHECKS).join(', ')}`);
    const outputDirectory = mkdtempSync(join(tmpdir(), `stadtspur-${name}-`));
    try {
      console.log(`${name}: ${await runCheck(outputDirectory)}`);
    } finally {
      rmSync(outputDirectory, { recursive: true, force: true });
    }
  }
}

const requestedNames = process.argv.slice(2);
runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});

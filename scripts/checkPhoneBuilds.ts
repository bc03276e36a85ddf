// Checks what can be proven about the phone builds without Xcode or the Android SDK.
// Usage: npm run check:phone [-- codegen prebuild export]
import { checkCodegen } from './phoneChecks/checkCodegen';
import { checkExport } from './phoneChecks/checkExport';
import { checkPrebuild } from './phoneChecks/checkPrebuild';
import { withOutputDirectory } from './phoneChecks/withOutputDirectory';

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
    console.log(`${name}: ${await withOutputDirectory(runCheck)}`);
  }
}

const requestedNames = process.argv.slice(2);
runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { resolvePackagePath, runCommand } from './commands';

// generate-codegen-artifacts.js exits with 0 on an invalid spec; this script exits with 1.
const SCHEMA_SCRIPT = '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';

function findSpecDirectory(packageName: string): string | null {
  const { codegenConfig }: { codegenConfig?: { jsSrcsDir?: string } } = JSON.parse(
    readFileSync(resolvePackagePath(`${packageName}/package.json`), 'utf8'),
  );
  const directory = codegenConfig?.jsSrcsDir;
  return directory ? resolvePackagePath(join(packageName, directory)) : null;
}

export function checkCodegen(outputDirectory: string): string {
  const getSchemaPath = (name: string) => join(outputDirectory, `${encodeURIComponent(name)}.json`);
  let libraryCount = 0;
  for (const packageName of Object.keys(dependencies)) {
    const specDirectory = findSpecDirectory(packageName);
    if (!specDirectory) continue;
    const args = [resolvePackagePath(SCHEMA_SCRIPT), getSchemaPath(packageName), specDirectory];
    runCommand(process.execPath, args);
    libraryCount += 1;
  }

  const mapSchema = readFileSync(getSchemaPath('react-native-yamap-plus'), 'utf8');
  assert.ok(mapSchema.includes('"tileOverlay"'), 'react-native-yamap-plus is not patched');
  return `${libraryCount} native libraries`;
}

import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export const resolvePackagePath = (path: string) => join(PROJECT_DIRECTORY, 'node_modules', path);

/** Returns stdout. A failure throws an error that contains stderr. */
export function runCommand(
  command: string,
  args: string[],
  cwd = PROJECT_DIRECTORY,
  variables: Record<string, string> = {},
): string {
  return execFileSync(command, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}

export const runExpo = (args: string[], cwd?: string, variables?: Record<string, string>) =>
  runCommand(resolvePackagePath('.bin/expo'), args, cwd, variables);

/** Returns the parsed JSON output of an expo-modules-autolinking command. */
export function runAutolinking(command: string, platform: string) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand(resolvePackagePath('.bin/expo-modules-autolinking'), args));
}

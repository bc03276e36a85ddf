import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { OperatorError } from '../config.js';
// The output of `valhalla build_config`, without data paths and network services.
import baseConfig from './valhalla.json' with { type: 'json' };

// The package's `exports` do not list its `bin` script, so it is resolved from the entry point.
const VALHALLA_CLI_PATH = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  'bin/valhalla-cli.js',
);

const runProgram = promisify(execFile);

export function createGraphConfig(graphDirectory: string) {
  return { ...baseConfig, mjolnir: { ...baseConfig.mjolnir, tile_dir: graphDirectory } };
}

export async function buildGraph(extractPath: string, graphDirectory: string): Promise<void> {
  await mkdir(graphDirectory, { recursive: true });
  const config = JSON.stringify(createGraphConfig(graphDirectory));
  // The builder runs directly, because the CLI exits with 0 when a signal ends its child.
  const { stdout } = await runProgram(process.execPath, [VALHALLA_CLI_PATH, 'print_bin_path']);
  const builderPath = path.join(stdout.trim(), 'valhalla_build_tiles');
  await runProgram(builderPath, ['--inline-config', config, extractPath]).catch((cause) => {
    const outcome = `${cause.signal ?? cause.code} ${cause.stderr}`.trim();
    throw new OperatorError(`valhalla_build_tiles failed: ${outcome}`, { cause });
  });
}

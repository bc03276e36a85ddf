import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { Actor } from '@valhallajs/valhallajs';

// The output of `valhalla build_config`, without data paths and network services.
import baseConfig from './valhalla.json' with { type: 'json' };

// The package's `exports` do not list its `bin` script, so it is resolved from the entry point.
const VALHALLA_CLI_PATH = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  'bin/valhalla-cli.js',
);

function createConfig(graphDirectory: string) {
  return { ...baseConfig, mjolnir: { ...baseConfig.mjolnir, tile_dir: graphDirectory } };
}

export async function buildGraph(extractPath: string, graphDirectory: string): Promise<void> {
  await mkdir(graphDirectory, { recursive: true });
  const config = JSON.stringify(createConfig(graphDirectory));
  const cliArguments = [VALHALLA_CLI_PATH, 'build_tiles', '--inline-config', config, extractPath];
  await promisify(execFile)(process.execPath, cliArguments);
}

export function openGraph(graphDirectory: string): Actor {
  return new Actor(createConfig(graphDirectory));
}

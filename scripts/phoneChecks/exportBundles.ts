import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './commands';

const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports both release bundles. Each `sources` entry is a path from the project's root. */
export function exportBundles(outputDirectory: string) {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArgs = ['--source-maps', '--output-dir', outputDirectory];
  // Each worker loads Babel and warms up its JIT again, which costs more than it saves beside the tests.
  runExpo(['export', ...platformArgs, ...outputArgs, '--max-workers', '1']);
  const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
  const { fileMetadata }: ExportMetadata = readJson(join(outputDirectory, 'metadata.json'));

  return PLATFORMS.map((platform) => {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = readJson(`${bundlePath}.map`);
    return { platform, bundlePath, sources };
  });
}

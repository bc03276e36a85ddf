import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './commands';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 7_000_000;
const NON_PRODUCT_SOURCE = /^\/?(dev|e2e|test|server)\//;
const ICON_FONT_SOURCE = /vector-icons\/.*\/(\w+)\.ttf$/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

export function checkExport(outputDirectory: string): string {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  const readOutput = (path: string) =>
    JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  const { fileMetadata }: ExportMetadata = readOutput('metadata.json');

  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    const { sources }: { sources: string[] } = readOutput(`${bundle}.map`);
    const { size } = statSync(join(outputDirectory, bundle));
    const iconFonts = sources.flatMap((source) => ICON_FONT_SOURCE.exec(source)?.[1] ?? []);

    assert.match(bundle, /\.hbc$/);
    assert.ok(size < MAX_BYTECODE_BYTES, `${platform} bytecode has ${size} bytes`);
    assert.ok(sources.includes('/adapters/device/index.ts'), `${platform} lacks the adapters`);
    assert.deepEqual(
      sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
      [],
    );
    assert.deepEqual(iconFonts, ['Ionicons']);
    return `${platform} ${(size / 1e6).toFixed(2)} MB`;
  }).join(', ');
}

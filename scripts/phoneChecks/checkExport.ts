import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import storedLicenses from '../../legal/software.generated.json';
import { collectLicenses } from '../licenses/collectLicenses';
import { exportBundles } from './exportBundles';

const MAX_BYTECODE_BYTES = 7_000_000;
const NON_PRODUCT_SOURCE = /^\/?(dev|e2e|test|server)\//;
const FONT_SOURCE = /(\w+)\.[ot]tf$/;
const EXPECTED_FONTS = ['Gelasio_400Regular', 'Gelasio_600SemiBold', 'Ionicons'];

export function checkExport(outputDirectory: string): string {
  const bundles = exportBundles(outputDirectory);
  assert.deepEqual(
    storedLicenses,
    collectLicenses(bundles.flatMap(({ sources }) => sources)),
    'legal/software.generated.json is outdated. Run `npm run generate:licenses`.',
  );

  return bundles
    .map(({ platform, bundlePath, sources }) => {
      const { size } = statSync(bundlePath);
      const fonts = sources.flatMap((source) => FONT_SOURCE.exec(source)?.[1] ?? []);

      assert.match(bundlePath, /\.hbc$/);
      assert.ok(size < MAX_BYTECODE_BYTES, `${platform} bytecode has ${size} bytes`);
      assert.ok(sources.includes('/adapters/device/index.ts'), `${platform} lacks the adapters`);
      assert.deepEqual(
        sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
        [],
      );
      assert.deepEqual(fonts.sort(), EXPECTED_FONTS);
      return `${platform} ${(size / 1e6).toFixed(2)} MB`;
    })
    .join(', ');
}

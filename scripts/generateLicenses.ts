// Writes the licence notices of every package in the phone builds.
// Usage: npm run generate:licenses

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { collectLicenses } from './licenses/collectLicenses';
import { PROJECT_DIRECTORY } from './phoneChecks/commands';
import { exportBundles } from './phoneChecks/exportBundles';
import { withOutputDirectory } from './phoneChecks/withOutputDirectory';

const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'legal/software.generated.json');

void withOutputDirectory((outputDirectory) => {
  const licenses = collectLicenses(
    exportBundles(outputDirectory).flatMap(({ sources }) => sources),
  );
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
});

import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { SoftwareLicense } from '../../legal/types';
import { PROJECT_DIRECTORY, runAutolinking } from '../phoneChecks/commands';
import { groupLicenses, type PackageLicense } from './groupLicenses';

const PACKAGE_DIRECTORY = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)([-_.]\w+)?$/i;

/** The packages whose native code is linked. Some of them contribute no JavaScript. */
function listNativeDirectories(): string[] {
  return ['android', 'ios'].flatMap((platform) => {
    const expoModules: Record<string, { path: string }> = runAutolinking('search', platform);
    const { dependencies }: { dependencies: Record<string, { root: string }> } = runAutolinking(
      'react-native-config',
      platform,
    );
    return [
      ...Object.values(expoModules).map(({ path }) => path),
      ...Object.values(dependencies).map(({ root }) => root),
    ];
  });
}

/** Includes each ancestor inside the package, because vendored code has its own licence file. */
function groupByPackage(directories: string[]): Map<string, Set<string>> {
  const directoriesByPackage = new Map<string, Set<string>>();
  for (const directory of directories) {
    const packageDirectory = PACKAGE_DIRECTORY.exec(directory)?.[0];
    if (!packageDirectory) continue;
    const packageDirectories = directoriesByPackage.get(packageDirectory) ?? new Set();
    for (let path = directory; path.startsWith(packageDirectory); path = dirname(path)) {
      packageDirectories.add(path);
    }
    directoriesByPackage.set(packageDirectory, packageDirectories);
  }
  return directoriesByPackage;
}

function readLicenseFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => LICENSE_FILE_NAME.test(name))
    .map((name) => readFileSync(join(directory, name), 'utf8'));
}

function readPackageLicense(packageDirectory: string, directories: Set<string>): PackageLicense {
  const { name, license, author } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  );
  const texts = [...directories].sort().flatMap(readLicenseFiles);
  return { name, licenseId: license, author: author?.name ?? author, texts };
}

/** The licences of the packages that `sources` lie in, and of the linked native modules. */
export function collectLicenses(sources: string[]): SoftwareLicense[] {
  const sourceDirectories = sources.map((source) => dirname(join(PROJECT_DIRECTORY, source)));
  const directoriesByPackage = groupByPackage([...sourceDirectories, ...listNativeDirectories()]);
  return groupLicenses([...directoriesByPackage].map((entry) => readPackageLicense(...entry)));
}

import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { VALHALLA_VERSION } from '@valhallajs/valhallajs';

import { OperatorError } from '../config.js';
import type { ServiceContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction } from '../database/queries.js';
import { writeDirectoryAtomically } from '../storage/directories.js';
import { isExistingPath } from '../storage/files.js';
import { markSubdirectories } from '../storage/orphanDirectories.js';
import { collectDistricts, collectStreets, type Street } from './collectStreets.js';
import { buildGraph } from './graph.js';
import { readOsmExtract } from './osmExtract.js';
import { findStreetVersion, replaceStreets } from './queries.js';
import {
  getExtractPath,
  getGraphDirectory,
  getStreetsDirectory,
  getVersionDirectory,
} from './storage.js';

// Part of an import's version, so that an unchanged file is read again once more of it is used.
const IMPORTED_FEATURES = 'streets, addresses, districts';

/** Replaces the routing graph, streets and addresses together, or leaves all of them as they are. */
export async function importStreets(
  { pool, config: { storageDirectory } }: Pick<ServiceContext, 'pool' | 'config'>,
  extractPath: string,
  log: (line: string) => void,
): Promise<{ isChanged: boolean }> {
  const extractBytes = await readFile(extractPath);
  // A graph is readable only by the Valhalla version that built it.
  const hash = createHash('sha256')
    .update(VALHALLA_VERSION + IMPORTED_FEATURES)
    .update(extractBytes);
  const version = hash.digest('hex').slice(0, 16);
  const versionDirectory = getVersionDirectory(storageDirectory, version);

  return runInTransaction(pool, async (transaction) => {
    await acquireAdvisoryLock(transaction, 'import_streets');
    const previousVersion = await findStreetVersion(transaction);
    if (version !== previousVersion) {
      // Includes this version, whose earlier marker could otherwise expire before the commit.
      await markSubdirectories(storageDirectory, getStreetsDirectory(storageDirectory));
    }
    const isBuilt = await isExistingPath(versionDirectory);
    if (isBuilt && version === previousVersion) {
      log('Streets: unchanged');
      return { isChanged: false };
    }

    const { streets, districts } = await readStreets(extractPath);
    if (!isBuilt) {
      log('Streets: building the routing graph');
      await writeDirectoryAtomically(storageDirectory, versionDirectory, async (directory) => {
        await writeFile(getExtractPath(directory), extractBytes);
        await buildGraph(getExtractPath(directory), getGraphDirectory(directory));
      });
    }
    await replaceStreets(transaction, version, [...streets, ...districts]);

    const addressCount = streets.reduce((count, street) => count + street.addresses.length, 0);
    log(
      `Streets: ${streets.length} streets, ${addressCount} addresses and ${districts.length} districts`,
    );
    return { isChanged: true };
  });
}

async function readStreets(
  extractPath: string,
): Promise<{ streets: Street[]; districts: Street[] }> {
  const extract = await readOsmExtract(extractPath).catch((cause) => {
    throw new OperatorError(`${extractPath}: expected a complete OSM PBF file`, { cause });
  });
  const streets = collectStreets(extract);
  if (streets.length === 0) throw new OperatorError(`${extractPath}: contains no named street`);
  return { streets, districts: collectDistricts(extract) };
}

import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { OperatorError } from '../config.js';
import type { ServiceContext } from '../context.js';
import { acquireAdvisoryLock, runInTransaction } from '../database/queries.js';
import { writeDirectoryAtomically } from '../storage/directories.js';
import { isExistingPath } from '../storage/files.js';
import { markSubdirectories } from '../storage/orphanDirectories.js';
import { assertUsableControlPoints } from './controlPoints.js';
import { readMapDefinition, type ControlPoint, type MapDefinition } from './definition.js';
import { measureHeldOutErrors } from './georeference.js';
import { findTileSetByExternalId, upsertImportedMap } from './queries.js';
import { readScanInfo } from './scan.js';
import { getMapDirectory, getTileSetDirectory } from './storage.js';
import { createScanSource, selectZoomRange, writeTileSet } from './writeTileSet.js';

// Raise it when the stored tiles change, so that the next import rebuilds them under a new URL.
const TILE_FORMAT_VERSION = 1;
const CONCURRENT_TILE_COUNT = 4;

type ImportContext = Pick<ServiceContext, 'pool' | 'config'>;
type Log = (line: string) => void;

/** Imports one `historical-maps/*.json`. After a failure, the map keeps its previous tiles. */
export async function importHistoricalMap(
  context: ImportContext,
  definitionPath: string,
  log: Log,
): Promise<{ isChanged: boolean }> {
  const prefix = `Historical map ${path.basename(definitionPath)}`;
  try {
    const isChanged = await importMap(context, definitionPath, (line) => log(`${prefix}: ${line}`));
    log(`${prefix}: ${isChanged ? 'imported' : 'unchanged'}`);
    return { isChanged };
  } catch (cause) {
    const problem = cause instanceof Error ? cause.message : String(cause);
    throw new OperatorError(`${prefix}: ${problem}`, { cause });
  }
}

async function importMap({ pool, config }: ImportContext, definitionPath: string, log: Log) {
  const { storageDirectory } = config;
  const definition = await readMapDefinition(definitionPath);
  const scanPath = path.join(path.dirname(definitionPath), definition.image);
  const scan = await readScanInfo(scanPath);
  assertUsableControlPoints(definition, scan, config.city.bounds);

  const { bounds, controlPoints, externalId } = definition;
  const source = createScanSource(scanPath, scan, controlPoints);
  const version = await computeTileVersion(scanPath, definition);

  return runInTransaction(pool, async (transaction) => {
    await acquireAdvisoryLock(transaction, `import_historical_map ${externalId}`);
    const previous = await findTileSetByExternalId(transaction, externalId);
    const id = previous?.id ?? randomUUID();
    const tileSet = { id, version, bounds, ...selectZoomRange(bounds, source.resolution) };
    const tileSetDirectory = getTileSetDirectory(storageDirectory, tileSet);

    if (version !== previous?.version) {
      // Includes this version, whose earlier marker could otherwise expire before the commit.
      await markSubdirectories(storageDirectory, getMapDirectory(storageDirectory, id));
    }
    const isBuilt = await isExistingPath(tileSetDirectory);
    if (!isBuilt) {
      log(`${source.georeference.method}, ${describeErrors(controlPoints)}`);
      await writeDirectoryAtomically(storageDirectory, tileSetDirectory, (directory) =>
        writeTileSet(directory, tileSet, source, { concurrency: CONCURRENT_TILE_COUNT, log }),
      );
    }
    const isWritten = await upsertImportedMap(transaction, definition, tileSet);
    return isWritten || !isBuilt;
  });
}

async function computeTileVersion(scanPath: string, { bounds, controlPoints }: MapDefinition) {
  const positions = controlPoints.map(({ x, y, lat, lon }) => [x, y, lat, lon]);
  const hash = createHash('sha256').update(
    JSON.stringify([TILE_FORMAT_VERSION, bounds, positions]),
  );
  for await (const chunk of createReadStream(scanPath)) hash.update(chunk);
  return hash.digest('hex').slice(0, 16);
}

function describeErrors(controlPoints: ControlPoint[]): string {
  const errors = measureHeldOutErrors(controlPoints);
  const [largest] = errors;
  const median = errors[Math.floor(errors.length / 2)];
  if (!largest || !median) return 'error 0 m at its control points; add a fourth to test the fit';
  return (
    `held-out error: median ${median.errorM.toFixed(1)} m, ` +
    `largest ${largest.errorM.toFixed(1)} m at "${largest.name}"`
  );
}

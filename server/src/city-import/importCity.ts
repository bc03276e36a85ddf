import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../config.js';
import type { ServiceContext } from '../context.js';
import { executeStatement } from '../database/queries.js';
import { importHistoricalMap } from '../historical-maps/importHistoricalMap.js';
import { formatReport } from '../place-import/formatReport.js';
import { importPlaces } from '../place-import/importPlaces.js';
import { countRowsToResolve } from '../place-import/report.js';
import { isExistingPath, listDirectory } from '../storage/files.js';
import { importStreets } from '../streets/importStreets.js';
import { refreshStaleTourRoutes } from '../tours/routeRefresh.js';
import type { ImportRun } from './importRun.js';
import { importPlaceMedia } from './placeMedia.js';
import { importTopics } from './topics.js';
import { importTours } from './tours.js';

type ImportPart = (run: ImportRun, fileName: string) => Promise<unknown>;

const PLACE_FILE_PATTERN = /\.(csv|xlsx|geojson|kml|kmz)$/i;

const importStreetFile: ImportPart = (run, fileName) =>
  importStreets(run.context, path.join(run.directory, fileName), run.log);

const importHistoricalMapFile: ImportPart = (run, fileName) =>
  importHistoricalMap(run.context, path.join(run.directory, fileName), run.log);

const importPlaceFile: ImportPart = async (run, fileName) => {
  if (!PLACE_FILE_PATTERN.test(fileName)) {
    run.log(`${fileName}: ignored, because it is no CSV, XLSX, GeoJSON or KML file`);
    return;
  }
  const file = await readFile(path.join(run.directory, fileName));
  const report = await importPlaces(run.context, file, { overwrite: run.overwrite });
  run.errorCount += countRowsToResolve(report);
  run.log(formatReport(report));
};

/** Returns the parts that exist, in an order in which each finds what it refers to. */
async function listParts(directory: string): Promise<[string, ImportPart][]> {
  async function listFile(
    fileName: string,
    importPart: ImportPart,
  ): Promise<[string, ImportPart][]> {
    return (await isExistingPath(path.join(directory, fileName))) ? [[fileName, importPart]] : [];
  }
  async function listFiles(
    subdirectory: string,
    pattern: RegExp,
    importPart: ImportPart,
  ): Promise<[string, ImportPart][]> {
    const names = (await listDirectory(path.join(directory, subdirectory))).sort();
    // Finder and spreadsheet programs leave files that start with . or ~.
    return names
      .filter((name) => pattern.test(name) && !/^[.~]/.test(name))
      .map((name) => [`${subdirectory}/${name}`, importPart]);
  }
  return [
    // Decoding a large scan needs the most memory, so it runs before the streets grow the heap.
    ...(await listFiles('historical-maps', /\.json$/i, importHistoricalMapFile)),
    ...(await listFile('streets.osm.pbf', importStreetFile)),
    ...(await listFile('topics.json', importTopics)),
    ...(await listFiles('places', /./, importPlaceFile)),
    ...(await listFile('media.csv', importPlaceMedia)),
    ...(await listFile('tours.json', importTours)),
  ];
}

/** Loads a city data directory (docs/city-data.md), and returns the number of refused entries. */
export async function importCity(
  context: ServiceContext,
  directory: string,
  { overwrite = false, log }: { overwrite?: boolean; log: ImportRun['log'] },
): Promise<{ errorCount: number }> {
  const parts = await listParts(directory);
  if (parts.length === 0) {
    throw new OperatorError(`${directory} holds none of the files that docs/city-data.md lists`);
  }
  const run: ImportRun = { context, directory, overwrite, log, errorCount: 0 };
  for (const [fileName, importPart] of parts) {
    log(`Importing ${fileName}`);
    await importPart(run, fileName);
    const tourCount = await refreshStaleTourRoutes(context);
    if (tourCount > 0) log(`Recomputed the routes of ${tourCount} tours`);
  }
  // Until autovacuum analyses them, freshly loaded tables have no statistics and get poor plans.
  await executeStatement(context.pool, 'ANALYZE');
  return { errorCount: run.errorCount };
}

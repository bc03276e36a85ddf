import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { importHistoricalMap } from '../../src/historical-maps/importHistoricalMap.js';
import { historicalMapSchema, type HistoricalMap } from '../../src/historical-maps/schemas.js';
import type { Coordinate } from '../../src/http/schemas.js';
import type { TestServer } from './testServer.js';

const TILE_SIZE = 256;
const [SCAN_WIDTH, SCAN_HEIGHT] = [600, 500];

export const MAP_CENTER = { lat: 50.11, lon: 8.68 };
export const MAP_BOUNDS = [8.678, 50.1088, 8.682, 50.1112] as const;

/** Positions of the black dots on the scan. None of them is a control point. */
export const MARKERS = [
  { lat: 50.1104, lon: 8.6793 },
  { lat: 50.1095, lon: 8.6806 },
  { lat: 50.1106, lon: 8.6812 },
];

/** The scan has about one pixel per metre. It is rotated, and `bend` curves it like an old plan. */
function projectToScan({ lat, lon }: Coordinate, bend: number) {
  const eastM = (lon - MAP_CENTER.lon) * 71_400;
  const northM = (lat - MAP_CENTER.lat) * 111_200;
  return {
    x: SCAN_WIDTH / 2 + 0.98 * eastM + 0.2 * northM,
    y: SCAN_HEIGHT / 2 + 0.2 * eastM - 0.98 * northM + bend * eastM ** 2,
  };
}

export function createControlPoints(bend = 0) {
  return [50.1088, 50.11, 50.1112].flatMap((lat) =>
    [8.678, 8.679, 8.68, 8.681, 8.682].map((lon) => ({
      name: `${lat}/${lon}`,
      lat,
      lon,
      ...projectToScan({ lat, lon }, bend),
    })),
  );
}

export function drawScan(bend = 0) {
  const dots = MARKERS.map((marker) => projectToScan(marker, bend)).map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="4"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCAN_WIDTH}" height="${SCAN_HEIGHT}">
    ${dots.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}

/** Imports a generated map, and returns the lines that the import printed. */
export async function importMap(server: TestServer, overrides: object = {}, scan?: Buffer) {
  const directory = await mkdtemp(path.join(server.context.config.storageDirectory, 'source-'));
  const definitionPath = path.join(directory, 'plan.json');
  const definition = {
    externalId: 'plan',
    title: { de: 'Stadtplan', en: 'City plan' },
    year: 1800,
    credit: 'Generated',
    image: 'scan',
    bounds: MAP_BOUNDS,
    controlPoints: createControlPoints(),
    ...overrides,
  };
  await writeFile(definitionPath, JSON.stringify(definition));
  await writeFile(path.join(directory, 'scan'), scan ?? (await drawScan().png().toBuffer()));
  const lines: string[] = [];
  await importHistoricalMap(server.context, definitionPath, (line) => lines.push(line));
  return lines;
}

export async function fetchOnlyMap(server: TestServer, language = 'de'): Promise<HistoricalMap> {
  const response = await server.api.get('/historical-maps').set('Accept-Language', language);
  return historicalMapSchema.parse(response.body[0]);
}

/** The XYZ formula, written out so that the tests do not share the server's projection code. */
export function projectToWorldPixel({ lat, lon }: Coordinate, zoom: number) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: ((lon + 180) / 360) * worldSize, y: ((1 - mercatorY / Math.PI) / 2) * worldSize };
}

export function getTileUrl(
  map: Pick<HistoricalMap, 'tileUrlTemplate'>,
  position: Coordinate,
  zoom: number,
): string {
  const { x, y } = projectToWorldPixel(position, zoom);
  return map.tileUrlTemplate.replace(
    '{z}/{x}/{y}',
    `${zoom}/${Math.floor(x / TILE_SIZE)}/${Math.floor(y / TILE_SIZE)}`,
  );
}

/** Returns what the layer draws at `position`. */
export async function fetchPixel(
  server: TestServer,
  position: Coordinate,
  zoom: number,
  query = '',
) {
  const url = getTileUrl(await fetchOnlyMap(server), position, zoom) + query;
  const { x, y } = projectToWorldPixel(position, zoom);
  const [red, , , alpha] = await sharp((await server.api.get(url).expect(200)).body)
    .extract({
      left: Math.floor(x % TILE_SIZE),
      top: Math.floor(y % TILE_SIZE),
      width: 1,
      height: 1,
    })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { red, alpha };
}

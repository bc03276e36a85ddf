import sharp from 'sharp';
import { expect, test } from 'vitest';

import type { Coordinate } from '../../src/http/schemas.js';
import {
  createControlPoints,
  drawScan,
  fetchOnlyMap,
  importMap,
  MARKERS,
  projectToWorldPixel,
} from '../support/historicalMaps.js';
import { useTestServer } from '../support/testServer.js';

const MAX_ERROR_M = 2;
const SEARCH_RADIUS_M = 20;

const server = useTestServer();

/** The distance from `marker` to the centroid of the dark pixels that the tiles draw around it. */
async function measureErrorM(marker: Coordinate, zoom: number): Promise<number> {
  const { tileUrlTemplate } = await fetchOnlyMap(server);
  const expected = projectToWorldPixel(marker, zoom);
  const metersPerPixel = (156_543 * Math.cos((marker.lat * Math.PI) / 180)) / 2 ** zoom;
  const radius = SEARCH_RADIUS_M / metersPerPixel;
  const listTileIndexes = (center: number) =>
    new Set([center - radius, center, center + radius].map((pixel) => Math.floor(pixel / 256)));

  const sum = { x: 0, y: 0, count: 0 };
  for (const tileX of listTileIndexes(expected.x)) {
    for (const tileY of listTileIndexes(expected.y)) {
      const url = tileUrlTemplate.replace('{z}/{x}/{y}', `${zoom}/${tileX}/${tileY}`);
      const tile = sharp((await server.api.get(url)).body).flatten({ background: 'white' });
      for (const [index, brightness] of (await tile.greyscale().raw().toBuffer()).entries()) {
        const offsetX = tileX * 256 + (index % 256) + 0.5 - expected.x;
        const offsetY = tileY * 256 + Math.floor(index / 256) + 0.5 - expected.y;
        if (brightness > 127 || Math.hypot(offsetX, offsetY) > radius) continue;
        sum.x += offsetX;
        sum.y += offsetY;
        sum.count += 1;
      }
    }
  }
  return (Math.hypot(sum.x, sum.y) / sum.count) * metersPerPixel;
}

async function measureLargestErrorM(zoom: number): Promise<number> {
  return Math.max(...(await Promise.all(MARKERS.map((marker) => measureErrorM(marker, zoom)))));
}

test.each([16, 17, 19])('markers on a bent scan land within 2 m at zoom %i', async (zoom) => {
  // 20 m of bend at the edges, which an affine fit cannot follow.
  const bend = 0.001;
  const scan = await drawScan(bend).png().toBuffer();
  await importMap(server, { controlPoints: createControlPoints(bend) }, scan);
  expect(await measureLargestErrorM(zoom)).toBeLessThan(MAX_ERROR_M);
});

test('three control points place an undistorted scan within 2 m', async () => {
  const controlPoints = createControlPoints().filter((_, index) => [0, 4, 12].includes(index));
  await importMap(server, { controlPoints });
  expect(await measureLargestErrorM(17)).toBeLessThan(MAX_ERROR_M);
});

test.each([
  [3, 180],
  [6, 270],
  [8, 90],
])(
  'control points refer to the upright view of EXIF orientation %i',
  async (orientation, angle) => {
    const upright = await drawScan().png().toBuffer();
    const scan = await sharp(upright).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
    await importMap(server, {}, scan);
    expect(await measureLargestErrorM(17)).toBeLessThan(MAX_ERROR_M);
  },
);

test.each(['b-w', 'rgb16', 'cmyk'])(
  'a scan in the %s colour space is placed alike',
  async (space) => {
    await importMap(
      server,
      {},
      await drawScan().toColourspace(space).tiff({ compression: 'lzw' }).toBuffer(),
    );
    expect(await measureLargestErrorM(17)).toBeLessThan(MAX_ERROR_M);
  },
);

import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import {
  fetchOnlyMap,
  fetchPixel,
  getTileUrl,
  importMap,
  MAP_BOUNDS,
  MAP_CENTER,
} from '../support/historicalMaps.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
beforeAll(() => importMap(server));

test('the list describes the map in the requested language', async () => {
  expect(await fetchOnlyMap(server, 'en')).toMatchObject({
    title: 'City plan',
    year: 1800,
    credit: 'Generated',
    bounds: MAP_BOUNDS,
    maxZoom: 17,
  });
});

test('the thumbnail is a square JPEG', async () => {
  const response = await server.api.get((await fetchOnlyMap(server)).thumbnailUrl);
  expect(await sharp(response.body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 320,
    height: 320,
  });
});

test('a tile is a PNG that may be cached for good', async () => {
  const response = await server.api.get(getTileUrl(await fetchOnlyMap(server), MAP_CENTER, 17));
  expect(response.headers['content-type']).toBe('image/png');
  expect(response.headers['cache-control']).toContain('immutable');
});

test.each([
  ['', 255],
  ['?opacity=70', 179],
  ['?opacity=68', 179],
  ['?opacity=10', 26],
  ['?opacity=0', 0],
])('"%s" bakes in an alpha of %i', async (query, expectedAlpha) => {
  expect((await fetchPixel(server, MAP_CENTER, 17, query)).alpha).toBeCloseTo(expectedAlpha, -0.5);
});

test('the layer ends at its bounds, although the scan goes on', async () => {
  const east = MAP_BOUNDS[2];
  expect((await fetchPixel(server, { ...MAP_CENTER, lon: east - 0.00003 }, 17)).alpha).toBe(255);
  expect((await fetchPixel(server, { ...MAP_CENTER, lon: east + 0.00003 }, 17)).alpha).toBe(0);
});

test('a tile far outside the bounds is transparent', async () => {
  expect((await fetchPixel(server, { lat: 50.2, lon: 8.5 }, 17)).alpha).toBe(0);
});

test.each([18, 21, 23])('the layer stays visible at zoom %i, past its last level', async (zoom) => {
  expect(await fetchPixel(server, MAP_CENTER, zoom)).toEqual({ red: 255, alpha: 255 });
});

test('requests write nothing to the storage directory', async () => {
  const listFiles = () => readdir(server.context.config.storageDirectory, { recursive: true });
  const expectedFiles = await listFiles();
  for (const zoom of [12, 17, 20]) await fetchPixel(server, MAP_CENTER, zoom, '?opacity=30');
  expect(await listFiles()).toEqual(expectedFiles);
});

test.each([
  [400, '{z}/{x}/{y}.png', '24/0/0.png'],
  [400, '{z}/{x}/{y}.png', '17/-1/0.png'],
  [400, '{z}/{x}/{y}.png', '17/0/0.png?opacity=101'],
  [400, '{z}/{x}/{y}.png', '17/0/..%2F..%2Fthumbnail.png'],
  [400, /\w+\/\{z.*/, '..%2F..%2Fmedia/thumbnail.jpg'],
  [404, /\w+\/\{z.*/, '0123456789abcdef/17/0/0.png'],
  [404, /\w+\/\{z.*/, '0123456789abcdef/thumbnail.jpg'],
])('%i answers a URL with %s replaced by %s', async (expectedStatus, pattern, replacement) => {
  const { tileUrlTemplate } = await fetchOnlyMap(server);
  const response = await server.api.get(tileUrlTemplate.replace(pattern, replacement));
  expect(response.status).toBe(expectedStatus);
  expect(response.headers['cache-control'] ?? '').not.toContain('immutable');
});

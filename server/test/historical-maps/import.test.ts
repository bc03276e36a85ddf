import { beforeEach, expect, test } from 'vitest';

import { deleteOrphanedDirectories } from '../../src/deleteOrphanedDirectories.js';
import { getMapDirectory } from '../../src/historical-maps/storage.js';
import { listDirectory } from '../../src/storage/files.js';
import {
  createControlPoints,
  drawScan,
  fetchOnlyMap,
  fetchPixel,
  importMap,
  MAP_CENTER,
} from '../support/historicalMaps.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const POINTS = createControlPoints();
const EXTRA_POINT = { name: 'Tower', x: 10, y: 10, lat: 50.112, lon: 8.676 };

const server = useTestServer();

beforeEach(async () => {
  await server.pool.query('DELETE FROM historical_maps');
});

test('the import prints its progress and names the worst control point', async () => {
  const output = (await importMap(server, { controlPoints: [...POINTS, EXTRA_POINT] })).join('\n');
  expect(output).toMatch(/thin-plate spline, held-out error: median [\d.]+ m, .* m at "Tower"/);
  expect(output).toContain('zoom 17 of 17');
});

test('a second import changes nothing', async () => {
  await importMap(server);
  expect(await importMap(server)).toEqual(['Historical map plan.json: unchanged']);
});

test('new control points change the tile URL and keep the ID', async () => {
  await importMap(server);
  const previous = await fetchOnlyMap(server);
  await importMap(server, { controlPoints: POINTS.slice(1) });
  const current = await fetchOnlyMap(server);
  expect(current.id).toBe(previous.id);
  expect(current.tileUrlTemplate).not.toBe(previous.tileUrlTemplate);
});

test('replaced tiles stay until the grace period has ended', async () => {
  const { storageDirectory } = server.context.config;
  for (const index of [0, 1, 2]) await importMap(server, { controlPoints: POINTS.slice(index) });
  const { id, tileUrlTemplate } = await fetchOnlyMap(server);
  const listVersions = () => listDirectory(getMapDirectory(storageDirectory, id));

  await deleteOrphanedDirectories(server.context);
  expect(await listVersions()).toHaveLength(3);

  await backdateDirectory(storageDirectory);
  await deleteOrphanedDirectories(server.context);
  expect(await listVersions()).toEqual([tileUrlTemplate.split('/')[3]]);
});

test('a re-import keeps the fields that an editor changed, and updates the others', async () => {
  await importMap(server);
  await server.pool.query(`UPDATE historical_maps SET title_de = 'Plan der Altstadt'`);
  await importMap(server, { title: { de: 'Neuer Titel' }, year: 1801 });
  expect(await fetchOnlyMap(server)).toMatchObject({ title: 'Plan der Altstadt', year: 1801 });
});

test('a hidden map stays off the list after a re-import', async () => {
  await importMap(server);
  await server.pool.query('UPDATE historical_maps SET is_hidden = true');
  await importMap(server, { year: 1801 });
  expect((await server.api.get('/historical-maps')).body).toEqual([]);
});

test('a scan that fails to decode leaves the previous tiles in place', async () => {
  await importMap(server);
  const expectedMap = await fetchOnlyMap(server);
  const truncatedScan = (await drawScan().jpeg().toBuffer()).subarray(0, -600);

  await expect(importMap(server, {}, truncatedScan)).rejects.toThrow('plan.json');
  expect(await fetchOnlyMap(server)).toEqual(expectedMap);
  expect((await fetchPixel(server, MAP_CENTER, 17)).alpha).toBe(255);
});

test.each([
  ['"50.1088/8.678", "50.1088/8.679": too few', POINTS.slice(0, 2)],
  ['"50.1088/8.679", "50.1088/8.68": are collinear', POINTS.slice(0, 3)],
  ['"Tower": lat and lon lie outside the city', [...POINTS, { ...EXTRA_POINT, lat: 52.5 }]],
  ['"Tower": x and y lie outside the image', [...POINTS, { ...EXTRA_POINT, x: 601 }]],
  ['"Tower", "Tower": share a pixel or a position', [...POINTS, EXTRA_POINT, EXTRA_POINT]],
])('control points are refused with %s', async (expectedMessage, controlPoints) => {
  await expect(importMap(server, { controlPoints })).rejects.toThrow(expectedMessage);
});

test.each([
  ['image', '../scan'],
  ['bounds', [8.682, 50.1112, 8.678, 50.1088]],
  ['bounds', [-180, -80, 180, 80]],
  ['bounds', [8.5, 50.2, 8.51, 50.21]],
])('the %s %j is refused by name', async (field, value) => {
  await expect(importMap(server, { [field]: value })).rejects.toThrow(field);
});

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { runInTransaction } from '../../src/database/queries.js';
import { deleteOrphanedDirectories } from '../../src/deleteOrphanedDirectories.js';
import type { HistoricalMap } from '../../src/historical-maps/schemas.js';
import { getMapDirectory } from '../../src/historical-maps/storage.js';
import { runMaintenance } from '../../src/maintenance.js';
import { finishPreview } from '../../src/map-scans/renderPreview.js';
import type { MapScan } from '../../src/map-scans/schemas.js';
import { getScanDirectory } from '../../src/map-scans/storage.js';
import { listDirectory } from '../../src/storage/files.js';
import {
  createControlPoints,
  fetchOnlyMap,
  fetchPixel,
  getTileUrl,
  importMap,
  MAP_CENTER,
  MARKERS,
} from '../support/historicalMaps.js';
import { countLockWaiters } from '../support/locks.js';
import { CORNER_POINTS, createScan, renderPreview, waitForPreview } from '../support/mapScans.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const CENTER_POINT = { x: 300, y: 250, ...MAP_CENTER };

let api: Awaited<ReturnType<typeof server.signIn>>['api'];

beforeEach(async () => {
  await server.pool.query('DELETE FROM historical_maps');
  ({ api } = await server.signIn('editor'));
});

const putPoint = ({ id }: MapScan, point: object, pointId: string = randomUUID()) =>
  api.put(`/admin/map-scans/${id}/points/${pointId}`).send(point);

const saveMap = ({ id }: MapScan, fields: object) =>
  api.put(`/admin/historical-maps/${id}`).send({
    title: { de: 'Stadtplan' },
    year: 1800,
    credit: 'Stadtarchiv',
    isHidden: false,
    revision: 0,
    mutationId: randomUUID(),
    ...fields,
  });

const fetchTileStatus = async (tiles: Pick<HistoricalMap, 'tileUrlTemplate'>) =>
  (await server.api.get(getTileUrl(tiles, MAP_CENTER, 16))).status;

async function createPublishedScan() {
  const scan = await createScan(server);
  const preview = await renderPreview(server, scan.id);
  await saveMap(scan, { previewVersion: preview.version }).expect(200);
  return { scan, preview };
}

describe('points', () => {
  test('a misplaced point gets its error in metres', async () => {
    const { body } = await putPoint(await createScan(server), { ...CENTER_POINT, x: 340 });

    expect(body.points.at(-1).errorM).toBeCloseTo(40, -1);
  });

  test('a retry adds no second point', async () => {
    const [scan, pointId] = [await createScan(server, []), randomUUID()];
    await putPoint(scan, CENTER_POINT, pointId);

    expect((await putPoint(scan, CENTER_POINT, pointId)).body.points).toHaveLength(1);
  });

  test('two editors’ simultaneous points are both kept', async () => {
    const scan = await createScan(server, []);

    await Promise.all(CORNER_POINTS.slice(0, 2).map((point) => putPoint(scan, point)));

    expect((await api.get(`/admin/map-scans/${scan.id}`)).body.points).toHaveLength(2);
  });

  test.each([
    ['x', { x: 601 }],
    ['lat', { lat: 52.5 }],
  ])('a point with an invalid %s is rejected by field', async (field, values) => {
    const { body } = await putPoint(await createScan(server, []), { ...CENTER_POINT, ...values });

    expect(body.details.fields).toMatchObject([{ field }]);
  });

  test('mirrored points get no preview', async () => {
    const mirroredPoints = CORNER_POINTS.map((point) => ({ ...point, y: 500 - point.y }));
    const scan = await createScan(server, mirroredPoints);

    const response = await api.post(`/admin/map-scans/${scan.id}/preview`).expect(400);

    expect(response.body.message).toContain('mirrored');
  });

  test('import-city names mirrored points', async () => {
    const controlPoints = createControlPoints().map((point) => ({ ...point, y: 500 - point.y }));

    await expect(importMap(server, { controlPoints })).rejects.toThrow(/8\.682": are mirrored/);
  });
});

describe('a preview', () => {
  test('has tiles, but is not a public map', async () => {
    const preview = await renderPreview(server, (await createScan(server)).id);

    expect(await fetchTileStatus(preview)).toBe(200);
    expect((await server.api.get('/historical-maps')).body).toEqual([]);
  });

  test('has tiles that no shared cache may store', async () => {
    const preview = await renderPreview(server, (await createScan(server)).id);

    const { headers } = await server.api.get(getTileUrl(preview, MAP_CENTER, 16));

    expect(headers['cache-control']).toMatch(/^private/);
  });

  test('has bounds that enclose the whole scan', async () => {
    const { bounds } = await renderPreview(server, (await createScan(server)).id);

    // The rotated scan of 600 x 500 m spans 688 m from west to east.
    expect((bounds[2] - bounds[0]) * 71_400).toBeCloseTo(688, -1);
  });

  test('cannot be published after a point has changed', async () => {
    const scan = await createScan(server);
    const { version } = await renderPreview(server, scan.id);
    await putPoint(scan, CENTER_POINT);

    const response = await saveMap(scan, { previewVersion: version });

    expect(response.body).toMatchObject({ code: 'preview_outdated' });
  });

  test('that a stopped instance left is rendered after the restart', async () => {
    const { id } = await createScan(server);
    await renderPreview(server, id);
    await server.pool.query(
      `UPDATE map_scans SET preview_status = 'rendering', render_lease_expires_at = now(),
         preview = preview || jsonb_build_object('version', md5('unwritten'))
       WHERE id = $1`,
      [id],
    );

    await runMaintenance(server.context);

    expect(await fetchTileStatus(await waitForPreview(server, id))).toBe(200);
  });

  test('fails after three interrupted attempts', async () => {
    const { id } = await createScan(server);
    await renderPreview(server, id);
    await server.pool.query(
      `UPDATE map_scans
       SET preview_status = 'rendering', render_lease_expires_at = now(), render_attempt_count = 3
       WHERE id = $1`,
      [id],
    );

    await runMaintenance(server.context);

    expect(await waitForPreview(server, id)).toMatchObject({ status: 'failed' });
  });

  test('keeps its replaced tiles until the grace period has ended', async () => {
    const { storageDirectory } = server.context.config;
    const scan = await createScan(server);
    await renderPreview(server, scan.id);
    await putPoint(scan, CENTER_POINT);
    const { version } = await renderPreview(server, scan.id);
    const listVersions = () => listDirectory(getMapDirectory(storageDirectory, scan.id));

    await deleteOrphanedDirectories(server.context);
    expect(await listVersions()).toHaveLength(2);

    await backdateDirectory(storageDirectory);
    await deleteOrphanedDirectories(server.context);
    expect(await listVersions()).toEqual([version]);
  });

  test('reports a failure to render', async () => {
    const { id } = await createScan(server);
    await rm(getScanDirectory(server.context.config.storageDirectory, id), { recursive: true });

    expect(await renderPreview(server, id)).toMatchObject({ status: 'failed' });
  });
});

describe('a published scan', () => {
  test('draws its landmarks at their positions', async () => {
    await createPublishedScan();

    const pixels = await Promise.all(MARKERS.map((marker) => fetchPixel(server, marker, 18)));

    expect(pixels.map(({ red = 255 }) => red < 100)).toEqual([true, true, true]);
  });

  test('keeps its tiles while a correction is previewed', async () => {
    const { scan, preview } = await createPublishedScan();
    await putPoint(scan, CENTER_POINT);

    await renderPreview(server, scan.id);

    expect((await fetchOnlyMap(server)).tileUrlTemplate).toBe(preview.tileUrlTemplate);
    expect(await fetchTileStatus(preview)).toBe(200);
  });

  test('takes the tiles of a published correction', async () => {
    const { scan } = await createPublishedScan();
    await putPoint(scan, CENTER_POINT);
    const correction = await renderPreview(server, scan.id);

    await saveMap(scan, { previewVersion: correction.version, revision: 1 }).expect(200);

    expect((await fetchOnlyMap(server)).tileUrlTemplate).toBe(correction.tileUrlTemplate);
  });

  test('serves no tiles under its preview’s URL once hidden', async () => {
    const { scan, preview } = await createPublishedScan();

    await saveMap(scan, { isHidden: true, revision: 1 }).expect(200);

    expect(await fetchTileStatus(preview)).toBe(404);
  });

  test('keeps its tiles when a superseded render finishes during the publication', async () => {
    const scan = await createScan(server);
    const preview = await renderPreview(server, scan.id);
    const waitForLockWaiters = (waiterCount: number) =>
      vi.waitUntil(async () => (await countLockWaiters(server.pool)) === waiterCount, 10_000);

    const pendingRequests = await runInTransaction(server.pool, async (transaction) => {
      await transaction.query('LOCK changes');
      const publication = saveMap(scan, { previewVersion: preview.version }).then();
      await waitForLockWaiters(1);
      const cleanup = finishPreview(server.context, { id: scan.id, version: 'superseded' });
      await waitForLockWaiters(2);
      return [publication, cleanup];
    });
    await Promise.all(pendingRequests);

    expect(await fetchTileStatus(await fetchOnlyMap(server))).toBe(200);
  });

  test('cannot be deleted', async () => {
    const { scan } = await createPublishedScan();

    expect((await api.delete(`/admin/map-scans/${scan.id}`)).status).toBe(400);
  });

  test('has its credit in the visitor’s language', async () => {
    const { scan } = await createPublishedScan();

    await saveMap(scan, { creditEn: 'City archive', revision: 1 }).expect(200);

    expect((await fetchOnlyMap(server, 'en')).credit).toBe('City archive');
  });
});

import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import { savePoint } from '../../src/map-scans/points.js';
import { requestPreview } from '../../src/map-scans/preview.js';
import { getScan } from '../../src/map-scans/queries.js';
import type { MapScan, PointInput } from '../../src/map-scans/schemas.js';
import { createControlPoints, drawScan } from './historicalMaps.js';
import type { TestServer } from './testServer.js';

/** The four corners of the generated scan's grid. */
export const CORNER_POINTS: PointInput[] = createControlPoints()
  .filter((_, index) => [0, 4, 10, 14].includes(index))
  .map(({ name, ...point }) => point);

export const createScanPng = () => drawScan().png().toBuffer();

export async function uploadScan(server: TestServer, bytes: Buffer, id: string = randomUUID()) {
  const { api } = await server.signIn('editor');
  return api
    .post('/admin/map-scans')
    .field({ id, fileName: 'Plan.png' })
    .attach('file', bytes, 'f');
}

export async function createScan(
  server: TestServer,
  points = CORNER_POINTS,
  bytes?: Buffer,
): Promise<MapScan> {
  const { id } = (await uploadScan(server, bytes ?? (await createScanPng()))).body;
  for (const point of points) await savePoint(server.context, { id, pointId: randomUUID() }, point);
  return getScan(server.pool, id);
}

export function waitForPreview(server: TestServer, id: string) {
  const findFinishedPreview = async () => {
    const { preview } = await getScan(server.pool, id);
    return preview?.status !== 'rendering' && preview;
  };
  return vi.waitUntil(findFinishedPreview, { timeout: 50_000, interval: 50 });
}

export async function renderPreview(server: TestServer, id: string) {
  await requestPreview(server.context, id);
  return waitForPreview(server, id);
}

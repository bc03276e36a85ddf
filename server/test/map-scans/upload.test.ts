import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { deleteOrphanedDirectories } from '../../src/deleteOrphanedDirectories.js';
import { getScanDirectory } from '../../src/map-scans/storage.js';
import { isExistingPath } from '../../src/storage/files.js';
import { drawScan } from '../support/historicalMaps.js';
import {
  CORNER_POINTS,
  createScan,
  createScanPng,
  renderPreview,
  uploadScan,
} from '../support/mapScans.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const createBlankImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test.each(['jpeg', 'png', 'tiff'] as const)('accepts a %s scan', async (format) => {
  const response = await uploadScan(server, await drawScan().toFormat(format).toBuffer());

  expect(response.body).toMatchObject({ width: 600, height: 500, points: [], hasMap: false });
});

test('accepts and tiles a scan that only makes the decoder warn', async () => {
  const jpeg = await drawScan().jpeg().toBuffer();
  const huffmanTableOffset = jpeg.indexOf(Buffer.from([0xff, 0xc4]));
  const paddedJpeg = Buffer.concat([
    jpeg.subarray(0, huffmanTableOffset),
    Buffer.from('padding'),
    jpeg.subarray(huffmanTableOffset),
  ]);

  const { id } = await createScan(server, CORNER_POINTS, paddedJpeg);

  expect(await renderPreview(server, id)).toMatchObject({ status: 'ready' });
});

test('reports the size of a rotated photograph as a viewer shows it', async () => {
  const jpeg = await drawScan().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect((await uploadScan(server, jpeg)).body).toMatchObject({ width: 500, height: 600 });
});

test('serves a large scan only in reduced size', async () => {
  const { body } = await uploadScan(server, await createBlankImage(8192, 64).png().toBuffer());

  const image = await server.api.get(body.imageUrl).expect(200);

  expect(await sharp(image.body).metadata()).toMatchObject({ width: 4096, height: 32 });
});

test.each([
  ['another key', (url: string) => url.replace(/\w{32}/, '0'.repeat(32)), 404],
  ['the original', (url: string) => url.replace('reduced.jpg', 'original'), 404],
])('serves no image for %s', async (_name, changeUrl, expectedStatus) => {
  const { imageUrl } = await createScan(server, []);

  expect((await server.api.get(changeUrl(imageUrl))).status).toBe(expectedStatus);
});

test.each([
  ['a WebP file', () => drawScan().webp().toBuffer()],
  ['a truncated JPEG', async () => (await drawScan().jpeg().toBuffer()).subarray(0, -100)],
  ['a truncated PNG', async () => (await createScanPng()).subarray(0, 900)],
])('rejects %s', async (_name, createBytes) => {
  const response = await uploadScan(server, await createBytes());

  expect(response.body).toMatchObject({ code: 'unsupported_media_type' });
});

test('rejects more than 100 megapixels, and names the limit', async () => {
  const jpeg = await createBlankImage(8, 8).jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_001, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(10_000, frameHeaderOffset + 7);

  const response = await uploadScan(server, jpeg);

  expect(response.body).toMatchObject({ code: 'payload_too_large', details: { limit: 1e8 } });
});

test('a retried upload returns the stored scan', async () => {
  const [id, png] = [randomUUID(), await createScanPng()];
  const firstResponse = await uploadScan(server, png, id);

  expect((await uploadScan(server, png, id)).body).toEqual(firstResponse.body);
});

test('a deleted scan has no image', async () => {
  const { id, imageUrl } = await createScan(server, []);
  const { api } = await server.signIn('editor');

  await api.delete(`/admin/map-scans/${id}`).expect(204);

  expect((await server.api.get(imageUrl)).status).toBe(404);
});

test("a deleted scan's files stay until the grace period has ended", async () => {
  const { storageDirectory } = server.context.config;
  const { id } = await createScan(server, []);
  const { api } = await server.signIn('editor');
  await api.delete(`/admin/map-scans/${id}`).expect(204);

  await deleteOrphanedDirectories(server.context);
  expect(await isExistingPath(getScanDirectory(storageDirectory, id))).toBe(true);

  await backdateDirectory(storageDirectory);
  await deleteOrphanedDirectories(server.context);
  expect(await isExistingPath(getScanDirectory(storageDirectory, id))).toBe(false);
});

import { readdir, rename, stat, utimes } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { enforceBundleDiskLimits } from '../../src/bundles/diskUsage.js';
import { tourBundleManifestSchema } from '../../src/bundles/schemas.js';
import { deleteStaleBundles } from '../../src/bundles/storage.js';
import { queryCount } from '../../src/database/queries.js';
import { createLogger } from '../../src/logger.js';
import { listDirectory } from '../../src/storage/files.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { startSecondInstance } from '../support/instances.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';
import { readZipFiles } from '../support/zip.js';

const server = useTestServer({ logger: createLogger('silent') });

async function createTour() {
  const place = await insertPlace(server.pool);
  const [image, audio] = [await storeMedia(server), await storeMedia(server, createMp3(60))];
  await attachMedia(server, place.id, [image]);
  const { id } = await insertTour(server.pool, [{ place_id: place.id, audio_media_id: audio.id }]);
  const directory = path.join(server.context.config.storageDirectory, 'bundles', id);
  return { id, place, image, audio, directory };
}

const downloadFile = async (url: string, { api } = server): Promise<Buffer> =>
  (await api.get(url).responseType('blob').expect(200)).body;
const getTour = async (id: string) => (await server.api.get(`/tours/${id}`).expect(200)).body;
const editPlace = (id: string) =>
  server.pool.query(`UPDATE places SET body_de = 'Neuer Text.' WHERE id = $1`, [id]);

async function downloadBundle(tourId: string) {
  const bytes = await downloadFile(`/tours/${tourId}/bundle`);
  const files = await readZipFiles(bytes);
  const manifest = tourBundleManifestSchema.parse(JSON.parse(String(files.get('tour.json'))));
  return { bytes, files, manifest };
}

describe('GET /tours/{id}/bundle', () => {
  it('holds the tour and the topics of its places', async () => {
    const { id, place } = await createTour();
    const { manifest } = await downloadBundle(id);
    expect(manifest.tour).toEqual(await getTour(id));
    expect(manifest.topics).toMatchObject([{ id: place.topic_id }]);
  });

  it('holds the bytes of every picture, thumbnail and track', async () => {
    const { id, image, audio } = await createTour();
    const { manifest, files } = await downloadBundle(id);
    expect(Object.keys(manifest.files)).toEqual([image.url, image.thumbnailUrl, audio.url]);
    for (const [url, fileName] of Object.entries(manifest.files)) {
      expect(files.get(fileName)?.equals(await downloadFile(url))).toBe(true);
    }
  });

  it('leaves out video', async () => {
    const { id, image } = await createTour();
    await server.pool.query(`UPDATE media SET kind = 'video' WHERE id = $1`, [image.id]);
    expect((await downloadBundle(id)).manifest.files).not.toHaveProperty([image.url]);
  });

  it('is within 10 kB of the announced size', async () => {
    const { bytes, manifest } = await downloadBundle((await createTour()).id);
    expect(Math.abs(bytes.length - manifest.tour.bundleBytes)).toBeLessThan(10_000);
  });

  it('changes with one of its places', async () => {
    const { id, place } = await createTour();
    const earlierTour = (await downloadBundle(id)).manifest.tour;
    await editPlace(place.id);
    const { tour } = (await downloadBundle(id)).manifest;
    expect(tour.stops[0]?.place.body).toBe('Neuer Text.');
    expect(tour.contentRevision).not.toBe(earlierTour.contentRevision);
  });

  it('keeps its revision when another place joins the topic', async () => {
    const { id, place } = await createTour();
    const { contentRevision } = await getTour(id);
    await insertPlace(server.pool, { topic_id: place.topic_id });
    expect((await getTour(id)).contentRevision).toBe(contentRevision);
  });

  it('is built once when 30 phones ask two instances at the same moment', async () => {
    const { id, directory } = await createTour();
    const secondInstance = await startSecondInstance(server);
    const inodes = await Promise.all(
      Array.from({ length: 30 }, async (_value, index) => {
        await downloadFile(`/tours/${id}/bundle`, index % 2 ? server : secondInstance);
        const [fileName = ''] = await readdir(directory);
        return (await stat(path.join(directory, fileName))).ino;
      }),
    );
    expect(new Set(inodes).size).toBe(1);
  });

  it('deletes the revision that it supersedes', async () => {
    const { id, place, directory } = await createTour();
    await downloadBundle(id);
    await editPlace(place.id);
    const { manifest } = await downloadBundle(id);
    expect(await readdir(directory)).toEqual([`${manifest.tour.contentRevision}.zip`]);
  });

  it('leaves /health a database connection while 90 different bundles wait', async () => {
    const place = await insertPlace(server.pool);
    const tours = await Promise.all(
      Array.from({ length: 90 }, () => insertTour(server.pool, [{ place_id: place.id }])),
    );
    // Holding the build locks stands for builds that take long.
    const blocker = await server.pool.connect();
    onTestFinished(() => blocker.release(true));
    await blocker.query(`SELECT pg_advisory_lock(hashtextextended('bundle ' || id, 0)) FROM tours`);
    for (const { id } of tours) await getTour(id);
    const downloads = Promise.all(tours.map(({ id }) => downloadFile(`/tours/${id}/bundle`)));
    const countBlockedBuilds = () =>
      queryCount(
        blocker,
        `SELECT count(*) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event = 'advisory'`,
      );
    await vi.waitUntil(async () => (await countBlockedBuilds()) >= 2, 30_000);

    await server.api.get('/health').expect(200);

    expect(await countBlockedBuilds()).toBe(2);
    await blocker.query('SELECT pg_advisory_unlock_all()');
    expect(await downloads).toHaveLength(90);
  });

  it('leaves no file after a failed build, and succeeds on the next request', async () => {
    const { id, audio, directory } = await createTour();
    const audioPath = path.join(server.context.config.storageDirectory, audio.url);
    await rename(audioPath, `${audioPath}.moved`);
    await server.api.get(`/tours/${id}/bundle`).expect(500);
    expect(await listDirectory(directory)).toEqual([]);

    await rename(`${audioPath}.moved`, audioPath);
    expect((await downloadBundle(id)).files.size).toBe(4);
  });
});

describe('enforceBundleDiskLimits', () => {
  it.each([
    { maxBytes: 1, maxBundleCount: 10 },
    { maxBytes: Infinity, maxBundleCount: 1 },
  ])('deletes the older bundle beyond %o', async (limits) => {
    const [olderTour, newerTour] = [await createTour(), await createTour()];
    await downloadBundle(olderTour.id);
    await downloadBundle(newerTour.id);

    await enforceBundleDiskLimits(server.context.config.storageDirectory, limits);

    expect(await listDirectory(path.dirname(newerTour.directory))).toEqual([newerTour.id]);
  });
});

describe('deleteStaleBundles', () => {
  it('removes an outdated revision that no request has replaced', async () => {
    const { id, place, directory } = await createTour();
    await downloadBundle(id);
    await editPlace(place.id);
    for (const fileName of await readdir(directory))
      await utimes(path.join(directory, fileName), 0, 0);

    await deleteStaleBundles(server.context);
    expect(await readdir(directory)).toEqual([]);
  });

  it('removes the bundles of a deleted tour', async () => {
    const { id, directory } = await createTour();
    await downloadBundle(id);
    await server.pool.query('DELETE FROM tours WHERE id = $1', [id]);
    await deleteStaleBundles(server.context);
    expect(await listDirectory(directory)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';

import { deleteOrphanedMediaFiles } from '../../src/media/orphans.js';
import { getMediaDirectory } from '../../src/media/storage.js';
import { stripStoredMedia } from '../../src/media/stripStoredMedia.js';
import { insertPlace, insertRow } from '../support/fixtures.js';
import { backdateDirectory } from '../support/storageFiles.js';
import { useTestServer } from '../support/testServer.js';

const PERSONAL_DATA_PATTERN = /Erika|\+50\.1234|loci/;

const server = useTestServer();

const readFixture = (name: string) =>
  readFile(new URL(`../fixtures/recordings/${name}`, import.meta.url));

async function uploadFile(content: Buffer) {
  const { api } = await server.signIn('editor');
  return api.post('/media').attach('file', content, 'recording');
}

const downloadFile = async (url: string): Promise<Buffer> =>
  (await server.api.get(url).responseType('blob').expect(200)).body;

const openInput = (content: Buffer) =>
  new Input({ source: new BufferSource(content), formats: ALL_FORMATS });

describe('an upload', () => {
  it.each(['video-gps.mp4', 'phone.mov', 'tagged.m4a', 'tagged.mp3'])(
    'of %s loses its position and author',
    async (name) => {
      const original = await readFixture(name);
      const stored = await downloadFile((await uploadFile(original)).body.url);
      expect(original.toString('latin1')).toMatch(PERSONAL_DATA_PATTERN);
      expect(stored.toString('latin1')).not.toMatch(PERSONAL_DATA_PATTERN);
    },
  );

  it.each([
    ['hevc-hev1.mp4', 'video', '.mp4', 3, ['hvc1', 'mp4a']],
    ['phone.mov', 'video', '.mp4', 3, ['avc1', 'mp4a']],
    ['trimmed.mov', 'video', '.mp4', 2, ['avc1', 'mp4a']],
    ['recorder-3gp4.m4a', 'audio', '.m4a', 2, ['mp4a']],
  ])('of %s is stored as %s in %s', async (name, kind, extension, durationSec, codecIds) => {
    const { body } = await uploadFile(await readFixture(name));
    const stored = await downloadFile(body.url);
    const tracks = await openInput(stored).getTracks();

    expect(body).toMatchObject({ kind, durationSec, url: expect.stringContaining(extension) });
    expect(stored.toString('latin1', 4, 12)).toBe('ftypisom');
    expect(await Promise.all(tracks.map((track) => track.getInternalCodecId()))).toEqual(codecIds);
  });

  it('keeps the rotation of a clip', async () => {
    const { body } = await uploadFile(await readFixture('trimmed.mov'));
    const track = await openInput(await downloadFile(body.url)).getPrimaryVideoTrack();
    expect(await track?.getRotation()).toBe(270);
  });

  it('of MPEG-2 is refused, naming the codec', async () => {
    expect(await uploadFile(await readFixture('mpeg2.mp4'))).toMatchObject({
      status: 415,
      body: { details: { codec: expect.stringContaining('MPEG-2') } },
    });
  });

  it('that ends in the middle of its packets is refused', async () => {
    const content = await readFixture('trimmed.mov');
    const response = await uploadFile(content.subarray(0, Math.round(content.length * 0.7)));
    expect(response.status).toBe(415);
  });
});

describe('a recording that was stored as uploaded', () => {
  async function insertUnstrippedMedia(name: string) {
    const content = await readFixture(name);
    const fileName = randomUUID() + path.extname(name);
    const directory = getMediaDirectory(server.context.config.storageDirectory);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, fileName), content);
    const id = randomUUID();
    await insertRow(server.pool, 'media', {
      id,
      kind: name.endsWith('.mp4') ? 'video' : 'audio',
      file_name: fileName,
      byte_count: content.length,
      duration_sec: 2,
    });
    await insertRow(server.pool, 'unstripped_media', { media_id: id });
    const place = await insertPlace(server.pool);
    await insertRow(server.pool, 'place_media', {
      place_id: place.id,
      media_id: id,
      sort_index: 0,
    });
    const fetchUrl = async (): Promise<string> =>
      (await server.api.get(`/places/${place.id}`)).body.media[0].url;
    return { content, fileName, originalUrl: await fetchUrl(), fetchUrl };
  }

  async function deleteOrphansNextDay() {
    await backdateDirectory(server.context.config.storageDirectory);
    await deleteOrphanedMediaFiles(server.context);
  }

  it.each(['video-gps.mp4', 'tagged.m4a', 'tagged.mp3'])(
    'is replaced under a new URL: %s',
    async (name) => {
      const { originalUrl, fetchUrl } = await insertUnstrippedMedia(name);

      await Promise.all([stripStoredMedia(server.context), stripStoredMedia(server.context)]);
      await deleteOrphansNextDay();

      const stored = await downloadFile(await fetchUrl());
      expect(stored.toString('latin1')).not.toMatch(PERSONAL_DATA_PATTERN);
      await server.api.get(originalUrl).expect(404);
    },
  );

  it('is kept and listed if it cannot be copied', async () => {
    const { content, fileName, fetchUrl } = await insertUnstrippedMedia('mpeg2.mp4');
    const logLines: string[] = [];
    const logger = pino({}, { write: (line) => logLines.push(line) });

    await stripStoredMedia({ ...server.context, logger });
    await deleteOrphansNextDay();

    expect(await downloadFile(await fetchUrl())).toEqual(content);
    expect(logLines.map((line) => JSON.parse(line).media)).toMatchObject([
      [{ fileName, failure: expect.stringContaining('MPEG-2') }],
    ]);
  });
});

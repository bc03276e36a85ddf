import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { SEED_DATA_DIRECTORY } from '../../dev/seed.js';
import { LIMITS } from '../../src/limits.js';
import { mediaSchema } from '../../src/media/schemas.js';
import { getTemporaryDirectory, listDirectory } from '../../src/storage/files.js';
import type { Role } from '../../src/users/schemas.js';
import { createImage, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function uploadFile(
  content: Buffer,
  role: Role = 'contributor',
  fields: Record<string, string> = {},
) {
  const { api } = await server.signIn(role);
  return api.post('/media').field(fields).attach('file', content, 'a.jpg');
}

const readMetadata = async (url: string) =>
  sharp((await server.api.get(url).expect(200)).body).metadata();

async function readSeedFile(extension: string) {
  const directory = path.join(SEED_DATA_DIRECTORY, 'media');
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  return readFile(path.join(directory, String(fileName)));
}

describe('POST /media', () => {
  it('returns the media record with its description', async () => {
    const fields = { caption: ' Der Römer ', credit: 'Stadtarchiv', year: '1867' };
    const response = await uploadFile(await createImage().png().toBuffer(), 'contributor', fields);
    expect(response.status).toBe(201);
    expect(mediaSchema.parse(response.body)).toMatchObject({
      kind: 'image',
      caption: 'Der Römer',
      credit: 'Stadtarchiv',
      year: 1867,
    });
  });

  it('applies the EXIF rotation and strips the metadata', async () => {
    const photo = await createImage(400, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 6/1 38/1' } })
      .jpeg()
      .toBuffer();
    const metadata = await readMetadata((await uploadFile(photo)).body.url);
    expect([metadata.width, metadata.height, metadata.exif]).toEqual([200, 400, undefined]);
  });

  it('scales a large picture for a phone, and makes a thumbnail', async () => {
    const { body } = await uploadFile(await createImage(4000, 2000).jpeg().toBuffer());
    expect(await readMetadata(body.url)).toMatchObject({ width: 1920, height: 960 });
    expect(await readMetadata(body.thumbnailUrl)).toMatchObject({ width: 320, height: 320 });
  });

  it.each([
    ['HEIC bytes', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['a WebP picture', () => createImage().webp().toBuffer()],
    ['an SVG picture', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['an empty file', async () => Buffer.alloc(0)],
    [
      'a truncated JPEG',
      async () => (await createImage(2000, 2000).jpeg().toBuffer()).subarray(0, 5000),
    ],
    ['a truncated M4A', async () => (await readSeedFile('.m4a')).subarray(0, 40)],
  ])('refuses %s named a.jpg with 415', async (_name, createContent) => {
    expect((await uploadFile(await createContent(), 'editor')).status).toBe(415);
  });

  it.each<Role>(['contributor', 'editor'])(
    'gives the role %s 10 MB for a picture, and not one byte more',
    async (role) => {
      const jpeg = await createImage().jpeg().toBuffer();
      expect((await uploadFile(Buffer.concat([jpeg], LIMITS.imageMaxBytes), role)).status).toBe(
        201,
      );
      const response = await uploadFile(Buffer.concat([jpeg], LIMITS.imageMaxBytes + 1), role);
      expect(response).toMatchObject({
        status: 413,
        body: { details: { limit: LIMITS.imageMaxBytes } },
      });
    },
  );

  it('refuses more than 100 megapixels from the header alone', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(20_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(20_000, frameHeaderOffset + 7);
    expect(await uploadFile(jpeg)).toMatchObject({
      status: 413,
      body: { details: { limit: LIMITS.imageMaxPixels } },
    });
  });

  it('refuses a strip of more than 30,000 pixels a side', async () => {
    const strip = await createImage(30_001, 1).png().toBuffer();
    expect(await uploadFile(strip)).toMatchObject({
      status: 413,
      body: { details: { limit: 30_000 } },
    });
  });

  it('refuses audio from a contributor', async () => {
    expect((await uploadFile(createMp3(5))).status).toBe(415);
  });

  it.each([
    ['MP3', async () => createMp3(5), 'audio', 'audio/mpeg'],
    ['M4A', () => readSeedFile('.m4a'), 'audio', 'audio/mp4'],
    ['MP4', () => readSeedFile('.mp4'), 'video', 'video/mp4'],
  ])('takes %s from an editor', async (_name, createContent, kind, contentType) => {
    const { body } = await uploadFile(await createContent(), 'editor');
    expect(body).toMatchObject({ kind, durationSec: expect.any(Number) });
    await server.api.head(body.url).expect('Content-Type', contentType);
  });

  it('names an invalid year', async () => {
    const response = await uploadFile(await createImage().png().toBuffer(), 'contributor', {
      year: 'um 1900',
    });
    expect(response.body.details.fields).toMatchObject([{ field: 'year' }]);
  });

  it('takes no path from a text field called file', async () => {
    const { api } = await server.signIn('editor');
    const storedPath = path.join(
      server.context.config.storageDirectory,
      (await storeMedia(server)).url,
    );
    const response = await api.post('/media').field('file', storedPath).expect(400);
    expect(response.body.details.fields).toMatchObject([{ field: 'file' }]);
  });

  it('refuses a malformed form with 400', async () => {
    const { api } = await server.signIn('editor');
    const response = await api
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\n');
    expect(response.status).toBe(400);
  });

  it('answers 401 when the account is deleted during the upload', async () => {
    const { api, token } = await server.signIn('contributor');
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(await createImage().jpeg().toBuffer())]), 'a.jpg');
    const encodedForm = new Response(form);
    const content = Buffer.from(await encodedForm.arrayBuffer());
    const directory = getTemporaryDirectory(server.context.config.storageDirectory);
    const earlierNames = await listDirectory(directory);
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: { ...Object.fromEntries(encodedForm.headers), Authorization: `Bearer ${token}` },
    });

    upload.write(content.subarray(0, -100));
    await vi.waitUntil(
      async () => (await listDirectory(directory)).some((name) => !earlierNames.includes(name)),
      5000,
    );
    await api.delete('/me').expect(202);
    const [response] = await once(upload.end(content.subarray(-100)), 'response');

    expect(response.resume().statusCode).toBe(401);
  });

  it('leaves no temporary file after a rejected upload', async () => {
    const directory = getTemporaryDirectory(server.context.config.storageDirectory);
    const earlierNames = await listDirectory(directory);
    await uploadFile(Buffer.from('text'));
    await vi.waitFor(async () =>
      expect(earlierNames).toEqual(expect.arrayContaining(await listDirectory(directory))),
    );
  });
});

describe('GET /media/{fileName}', () => {
  it('answers a byte range with 206', async () => {
    const { url } = await storeMedia(server, createMp3(5));
    const response = await server.api
      .get(url)
      .set('Range', 'bytes=0-1')
      .responseType('blob')
      .expect(206);
    expect(response.body).toEqual(Buffer.from([0xff, 0xfb]));
  });

  it('answers a range past the end with an uncached 416', async () => {
    const { url } = await storeMedia(server, createMp3(5));
    const response = await server.api.get(url).set('Range', 'bytes=99999999-').expect(416);
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('answers an unknown file with 404', async () => {
    const response = await server.api.get(`/media/${crypto.randomUUID()}.jpg`).expect(404);
    expect(response.body.code).toBe('not_found');
  });

  it('refuses a name with a directory in it', async () => {
    expect((await server.api.get('/media/..%2Fbundles%2Fa.zip')).status).toBe(400);
  });
});

import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { ingestMedia } from '../../src/media/ingest.js';
import { mediaKindSchema, type Media } from '../../src/media/schemas.js';
import { createTemporaryPath } from '../../src/storage/files.js';
import { insertRow } from './fixtures.js';
import type { TestServer } from './testServer.js';

export function createImage(width = 400, height = 200) {
  const background = `#${randomUUID().slice(0, 6)}`;
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Silence as MPEG-1 layer 3 frames of 36 ms, at 32 kbit/s and 32 kHz. */
export function createMp3(durationSec: number): Buffer {
  const frame = Buffer.alloc(144);
  frame.set([0xff, 0xfb, 0x18, 0xc0]);
  return Buffer.concat(Array<Buffer>(Math.round(durationSec / 0.036)).fill(frame));
}

/** Stores `content`, by default a new JPEG, as an unattached media item. */
export async function storeMedia({ context }: TestServer, content?: Buffer): Promise<Media> {
  const sourcePath = await createTemporaryPath(context.config.storageDirectory);
  await writeFile(sourcePath, content ?? (await createImage().jpeg().toBuffer()));
  return ingestMedia(context, {
    sourcePath,
    allowedKinds: mediaKindSchema.options,
    caption: { de: 'Ansicht', en: 'View' },
    altText: { de: null, en: null },
    credit: 'Stadtarchiv',
    creditEn: null,
    year: 1870,
  });
}

export async function attachMedia(server: TestServer, placeId: string, mediaList: Media[]) {
  for (const [index, media] of mediaList.entries()) {
    await insertRow(server.pool, 'place_media', {
      place_id: placeId,
      media_id: media.id,
      sort_index: index,
    });
  }
}

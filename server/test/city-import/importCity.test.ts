import { createHash, randomUUID } from 'node:crypto';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { importCity } from '../../src/city-import/importCity.js';
import { calculateImportHash } from '../../src/city-import/importRun.js';
import { createTemporaryPath } from '../../src/storage/files.js';
import { attachMedia, createImage, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { startTestServer, type TestServer } from '../support/testServer.js';

const TOPIC = {
  key: 'markets',
  title: { de: 'Märkte' },
  color: '#B23A2E',
  icon: 'flag',
  status: 'published',
  order: 1,
  categories: [{ key: 'halls', name: { de: 'Hallen' } }],
};
const PLACES_CSV = `external_id,topic,category,title_de,lat,lon,period_start
north,markets,halls,Nordhalle,50.13,8.68,1900
south,markets,halls,Südhalle,50.11,8.68,1900
annex,markets,halls,Anbau,50.1101,8.68,1900
`;
const createStop = (key: string) => ({
  key,
  placeExternalId: key,
  audio: { fileName: 'track.mp3' },
});
const TOUR = {
  key: 'halls-de',
  topic: 'markets',
  language: 'de',
  title: 'Hallenweg',
  stops: ['north', 'south'].map(createStop),
};

let server: TestServer;

/** Imports a directory of `files`, beside two pictures and a track in media/. */
async function importFiles(files: Record<string, unknown>, overwrite = false) {
  const directory = await createDirectory(files);
  const lines: string[] = [];
  const result = await importCity(server.context, directory, {
    overwrite,
    log: (line) => lines.push(line),
  });
  return { ...result, output: lines.join('\n') };
}

const MEDIA_FILES = {
  'media/wide.jpg': await createImage(400, 200).jpeg().toBuffer(),
  'media/tall.png': await createImage(200, 400).png().toBuffer(),
  'media/track.mp3': createMp3(5),
};

async function createDirectory(files: Record<string, unknown>) {
  const directory = await createTemporaryPath(server.context.config.storageDirectory);
  for (const [fileName, content] of Object.entries({ ...MEDIA_FILES, ...files })) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    await writeFile(path.join(directory, fileName), isRaw ? content : JSON.stringify(content));
  }
  return directory;
}

const formatMediaCsv = (...rows: string[]) => ['place_external_id,file_name', ...rows].join('\n');
const getJson = async (url: string) => (await server.api.get(url).expect(200)).body;
const getTour = async () => getJson(`/tours/${(await getJson('/tours')).items[0].id}`);

async function getNorthHall() {
  const { rows } = await server.pool.query(`SELECT id FROM places WHERE external_id = 'north'`);
  return getJson(`/places/${rows[0].id}`);
}

async function getNorthHallCredits() {
  const url = `/places/${(await getNorthHall()).id}`;
  const getCredit = async (language: string) =>
    (await server.api.get(url).set('Accept-Language', language)).body.media[0].credit;
  return [await getCredit('de'), await getCredit('en')];
}

beforeEach(async () => {
  server = await startTestServer();
  await importFiles({ 'topics.json': [TOPIC], 'places/halls.csv': PLACES_CSV });
});
afterEach(() => server.stop());

describe('topics.json', () => {
  it("keeps an editor's change, unless told to overwrite", async () => {
    await server.pool.query(`UPDATE topics SET title_de = 'Markthallen', revision = revision + 1`);
    const { output } = await importFiles({ 'topics.json': [TOPIC] });
    expect(output).toContain('markets: skipped');
    expect(await getJson('/topics')).toMatchObject([{ title: 'Markthallen' }]);

    await importFiles({ 'topics.json': [TOPIC] }, true);
    expect(await getJson('/topics')).toMatchObject([{ title: 'Märkte' }]);
  });

  it("replaces a cover's edited credit with overwrite", async () => {
    const topics = [{ ...TOPIC, cover: { fileName: 'wide.jpg', credit: 'Museum' } }];
    await importFiles({ 'topics.json': topics });
    await server.pool.query(`UPDATE media SET credit = 'Archiv'`);
    await server.pool.query('UPDATE topics SET revision = revision + 1');

    await importFiles({ 'topics.json': topics }, true);
    expect(await getJson('/topics')).toMatchObject([{ cover: { credit: 'Museum' } }]);
  });

  it('refuses an invalid entry by its field, and imports the others', async () => {
    const topics = [
      { ...TOPIC, key: 'fairs', color: 'red' },
      { ...TOPIC, key: 'harbours', title: { de: 'Häfen' }, shortTitle: null },
    ];
    const { output, errorCount } = await importFiles({ 'topics.json': topics });
    expect(output).toContain('topics.json, fairs: refused: color: expected #RRGGBB');
    expect([errorCount, (await getJson('/topics')).length]).toEqual([1, 2]);
  });

  it('refuses to drop a category that has places', async () => {
    const categories = [{ key: 'squares', name: { de: 'Plätze' } }];
    const { output } = await importFiles({ 'topics.json': [{ ...TOPIC, categories }] });
    expect(output).toContain('Category halls still has places');
  });

  it.each([
    ['malformed JSON', '[{'],
    ['a repeated key', [TOPIC, TOPIC]],
  ])('names the file that holds %s', async (_name, content) => {
    await expect(importFiles({ 'topics.json': content })).rejects.toThrow(
      'topics.json cannot be read',
    );
  });
});

describe('media.csv', () => {
  it('replaces imported pictures, and keeps tracks and what people attached', async () => {
    await importFiles({ 'media.csv': formatMediaCsv('north,wide.jpg', 'north,track.mp3') });
    const attachedMedia = await storeMedia(server);
    await attachMedia(server, (await getNorthHall()).id, [attachedMedia]);

    await importFiles({ 'media.csv': formatMediaCsv('north,tall.png') });
    expect((await getNorthHall()).media).toMatchObject([
      { width: 200 },
      { id: attachedMedia.id },
      { kind: 'audio' },
    ]);
  });

  it('reads descriptions and a then-and-now pair', async () => {
    await importFiles({
      'media.csv': `place_external_id,file_name,alt_text_de,pair
        north,wide.jpg,Die Halle,now
        north,tall.png,,then`,
    });
    const { media, thenAndNow } = await getNorthHall();
    expect(media[0].altText).toBe('Die Halle');
    expect(thenAndNow).toEqual({ nowMediaId: media[0].id, thenMediaId: media[1].id });
  });

  it('reads a translated credit', async () => {
    await importFiles({
      'media.csv': 'place_external_id,file_name,credit,credit_en\nnorth,wide.jpg,Archiv,Archive',
    });
    expect(await getNorthHallCredits()).toEqual(['Archiv', 'Archive']);
  });

  describe("an editor's change of a credit", () => {
    const files = {
      'places/halls.csv': PLACES_CSV,
      'media.csv': 'place_external_id,file_name,credit\nnorth,wide.jpg,Museum',
    };

    beforeEach(async () => {
      await importFiles(files);
      const { api } = await server.signIn('editor');
      const url = `/admin/places/${(await getNorthHall()).id}`;
      const { body: place } = await api.get(url);
      const media = [{ ...place.media[0], credit: 'Archiv', creditEn: 'Archive' }];
      await api
        .put(url)
        .send({ ...place, media, mutationId: randomUUID() })
        .expect(200);
    });

    it('is kept', async () => {
      await importFiles(files);
      expect(await getNorthHallCredits()).toEqual(['Archiv', 'Archive']);
    });

    it('is replaced with overwrite', async () => {
      const { output } = await importFiles(files, true);
      expect(output).toContain('media.csv: 1 imported');
      expect(await getNorthHallCredits()).toEqual(['Museum', 'Museum']);
    });
  });

  it('refuses half a pair', async () => {
    const { output } = await importFiles({
      'media.csv': 'place_external_id,file_name,pair\nnorth,wide.jpg,then',
    });
    expect(output).toContain('pair: expected one picture marked then');
  });

  it('gives a file the import hash that 1.0.0 stored, so that it is not stored again', async () => {
    await importFiles({ 'media.csv': formatMediaCsv('north,wide.jpg') });
    const { id, media } = await getNorthHall();
    const fileHash = createHash('sha256').update(MEDIA_FILES['media/wide.jpg']).digest('hex');
    const description = { caption: { de: null, en: null }, credit: null, year: null };
    const { rows } = await server.pool.query('SELECT id FROM media WHERE import_hash = $1', [
      calculateImportHash([id, fileHash, description]),
    ]);
    expect(rows).toEqual([{ id: media[0].id }]);
  });

  it("leaves the gallery alone when one of a place's files is missing", async () => {
    await importFiles({ 'media.csv': formatMediaCsv('north,wide.jpg') });
    const { output } = await importFiles({
      'media.csv': formatMediaCsv('north,tall.png', 'north,lost.jpg'),
    });
    expect(output).toContain('north: refused: lost.jpg: is not a file in media/');
    expect((await getNorthHall()).media).toMatchObject([{ width: 400 }]);
  });

  it('skips a place that an editor has changed', async () => {
    await server.pool.query('UPDATE places SET revision = revision + 1');
    await importFiles({ 'media.csv': formatMediaCsv('north,wide.jpg') });
    expect((await getNorthHall()).media).toEqual([]);
  });

  it('refuses a path or a link that leads out of media/', async () => {
    const directory = await createDirectory({
      'private.jpg': MEDIA_FILES['media/wide.jpg'],
      'media.csv': formatMediaCsv('north,../private.jpg', 'south,link.jpg'),
    });
    await symlink('../private.jpg', path.join(directory, 'media/link.jpg'));
    expect(await importCity(server.context, directory, { log: () => undefined })).toEqual({
      errorCount: 2,
    });
  });

  it('reports an unknown place', async () => {
    const { output } = await importFiles({ 'media.csv': formatMediaCsv('east,wide.jpg') });
    expect(output).toContain('east: refused: place_external_id: no place has this external_id');
  });
});

describe('tours.json', () => {
  it("keeps the tour's and its stops' IDs when the stops are reordered", async () => {
    await importFiles({ 'tours.json': [TOUR] });
    const { id, stops } = await getTour();
    await importFiles({ 'tours.json': [{ ...TOUR, stops: TOUR.stops.toReversed() }] });
    expect(await getTour()).toMatchObject({
      id,
      revision: 2,
      stops: [{ id: stops[1].id }, { id: stops[0].id }],
    });
  });

  it('refuses a tour outside 30 to 60 minutes', async () => {
    const { output } = await importFiles({
      'tours.json': [{ ...TOUR, stops: ['south', 'annex'].map(createStop) }],
    });
    expect(output).toContain('must last 30 to 60 minutes, but durationMin is 10');
    expect((await getJson('/tours')).items).toEqual([]);
  });

  it('names a stop whose place is unknown', async () => {
    const { output } = await importFiles({
      'tours.json': [{ ...TOUR, stops: ['north', 'east'].map(createStop) }],
    });
    expect(output).toContain('stop east: topic markets has no place with the external_id east');
  });
});

it('refuses a directory that holds no city data', async () => {
  await expect(importFiles({})).rejects.toThrow('holds none of the files');
});

describe('the directory places/', () => {
  it('imports a GeoJSON file', async () => {
    const feature = {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [8.68, 50.12] },
      properties: { Titel: 'Westhalle', Thema: 'markets', Kategorie: 'halls', Jahr: 1900 },
    };
    const { output } = await importFiles({ 'places/west.geojson': feature });
    expect(output).toContain('1 created');
  });

  it('names a file of another type', async () => {
    const { output } = await importFiles({ 'places/halls.ods': '' });
    expect(output).toContain('places/halls.ods: ignored');
  });
});

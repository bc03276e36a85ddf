import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { insertTopic } from '../support/fixtures.js';
import { importMap } from '../support/historicalMaps.js';
import { createMp3, storeMedia } from '../support/mediaFixtures.js';
import {
  COMPLETE_PLACE_FIELDS,
  createCompletePlace,
  putPlaceFields,
} from '../support/placeInput.js';
import { createProposal, uploadPicture } from '../support/proposals.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createTopicInput } from '../support/topicInput.js';
import { createStops, createTourInput } from '../support/tours.js';

const NO_TEXT = { de: null, en: null };
const DESCRIPTION = {
  caption: { de: 'Portal', en: 'Doorway' },
  altText: { de: 'Ein Tor aus Stein', en: 'A stone gate' },
  credit: 'Gemeinfrei',
  creditEn: 'Public domain',
  year: 1900,
};

const server = useServerWithStreets();
let editor: Account;

beforeEach(async () => {
  editor = await server.signIn('editor');
});

async function putBody(path: string, body: object, account = editor) {
  const response = await account.api.put(path).send({ ...body, mutationId: randomUUID() });
  expect(response.status, response.text).toBe(200);
  return response.body;
}

describe('a place', () => {
  async function createPlaceWithPicture() {
    const { id } = await storeMedia(server);
    return createCompletePlace(server, editor, { media: [{ id, ...DESCRIPTION }] });
  }

  test('keeps every omitted field', async () => {
    const { body } = await putPlaceFields(editor, await createPlaceWithPicture());

    expect(body).toMatchObject({ ...COMPLETE_PLACE_FIELDS, media: [DESCRIPTION], revision: 2 });
  });

  test.each([
    ['summary', NO_TEXT],
    ['inscription', null],
    ['periodEnd', null],
    ['person', { birthName: null, birthDate: null, deathDate: null, fate: NO_TEXT }],
  ])('null clears %s', async (name, expectedValue) => {
    const place = await createCompletePlace(server, editor);

    const { body } = await putPlaceFields(editor, place, { [name]: null });

    expect(body).toMatchObject({ ...COMPLETE_PLACE_FIELDS, [name]: expectedValue });
  });

  test('a newly attached picture keeps the description of its upload', async () => {
    const place = await createCompletePlace(server, editor);
    const { id } = await storeMedia(server);

    const { body } = await putPlaceFields(editor, place, { media: [{ id }] });

    expect(body.media).toMatchObject([{ credit: 'Stadtarchiv', year: 1870 }]);
  });

  test('a start after the stored end is refused', async () => {
    const place = await createCompletePlace(server, editor);

    const { body } = await putPlaceFields(editor, place, { periodStart: 1950 });

    expect(body.details.fields).toMatchObject([{ field: 'periodEnd' }]);
  });

  test("1.0.0's emptied form clears its own fields and no others", async () => {
    const place = await createPlaceWithPicture();
    const fields = { title: { de: 'Titel', en: null }, summary: NO_TEXT, body: NO_TEXT };

    const { body } = await putPlaceFields(editor, place, {
      ...{ ...fields, address: '', credit: '', sourceUrl: '', periodEnd: null },
      media: [{ id: place.media[0]?.id, caption: NO_TEXT, credit: '', year: null }],
    });

    expect(body).toMatchObject({
      ...COMPLETE_PLACE_FIELDS,
      ...{ ...fields, address: null, credit: null, sourceUrl: null, periodEnd: null },
      media: [{ ...DESCRIPTION, caption: NO_TEXT, credit: null, year: null }],
    });
  });
});

describe('a proposal', () => {
  const person = { birthName: 'Muster', birthDate: '1900', deathDate: null, fate: 'Schicksal' };
  const fields = { kind: 'person', person, inscription: 'Zeile', body: 'Text', periodEnd: 1945 };
  const description = { caption: 'Portal', altText: 'Ein Tor', credit: 'Privat', year: 1900 };

  async function editProposal(createFields: (mediaId: string) => object) {
    const contributor = await server.signIn('contributor');
    const mediaId = await uploadPicture(contributor);
    const { id, title, topicId, category, lat, lon, periodStart, revision } = await createProposal(
      server,
      contributor,
      { ...fields, mediaIds: [mediaId], mediaDescriptions: [{ id: mediaId, ...description }] },
    );
    const input = { title, topicId, category, lat, lon, periodStart, revision, language: 'de' };
    return putBody(`/proposals/${id}`, { ...input, ...createFields(mediaId) }, contributor);
  }

  test('keeps every omitted field', async () => {
    const proposal = await editProposal((id) => ({ mediaDescriptions: [{ id }] }));

    expect(proposal).toMatchObject({ ...fields, media: [description] });
  });

  test('null removes its pictures', async () => {
    expect((await editProposal(() => ({ mediaIds: null }))).media).toEqual([]);
  });

  test("1.0.0's emptied form clears its own fields and no others", async () => {
    const proposal = await editProposal((id) => ({
      ...{ body: '', address: '', periodEnd: null, mediaIds: [id] },
      mediaDescriptions: [{ id, caption: '', credit: '', year: null }],
    }));

    expect(proposal).toMatchObject({
      ...{ ...fields, body: '', periodEnd: null },
      media: [{ ...description, caption: null, credit: null, year: null }],
    });
  });
});

describe('a topic', () => {
  const fields = {
    shortTitle: { de: 'Messe', en: 'Fair' },
    intro: { de: 'Einleitung', en: 'Introduction' },
    easyLanguageIntro: 'Das ist die Messe.\nSie ist alt.',
    periodStart: 1240,
    periodEnd: 1900,
    categories: [{ key: 'yards', name: { de: 'Höfe', en: 'Yards' }, isSensitive: true }],
  };

  // Topics cannot share a short title.
  afterEach(() =>
    server.pool.query('UPDATE topics SET short_title_de = NULL, short_title_en = NULL'),
  );

  async function editTopic(changes: object) {
    const path = `/admin/topics/${randomUUID()}`;
    const title = { de: `Thema ${randomUUID()}` };
    const cover = { id: (await storeMedia(server)).id, ...DESCRIPTION };
    await putBody(path, createTopicInput({ ...fields, title, cover }));
    const categories = [{ key: 'yards', name: { de: 'Höfe' } }];
    return putBody(path, createTopicInput({ title, categories, revision: 1, ...changes }));
  }

  test('keeps every omitted field', async () => {
    expect(await editTopic({})).toMatchObject({ ...fields, cover: DESCRIPTION });
  });

  test("1.0.0's emptied form clears its fields", async () => {
    const emptyFields = {
      ...{ shortTitle: NO_TEXT, intro: NO_TEXT, periodStart: null, periodEnd: null, cover: null },
      categories: [{ key: 'yards', name: { de: 'Höfe', en: null }, isSensitive: false }],
    };

    expect(await editTopic(emptyFields)).toMatchObject(emptyFields);
  });

  test("another cover does not take over the previous one's description", async () => {
    const { id } = await storeMedia(server);

    const { cover } = await editTopic({ cover: { id } });

    expect(cover).toMatchObject({ id, credit: 'Stadtarchiv', altText: NO_TEXT });
  });
});

describe('a tour', () => {
  async function editTour(tourFields: object, stopFields: object) {
    const path = `/admin/tours/${randomUUID()}`;
    const [stop] = await createStops(server, 1);
    const audio = await storeMedia(server, createMp3(1));
    const topicId = (await insertTopic(server.pool)).id;
    const stops = [
      { ...stop, note: 'Hinweis', question: 'Wer?', transcript: 'Text', audioMediaId: audio.id },
    ];
    const stored = await putBody(path, createTourInput({ description: 'Weg', topicId, stops }));
    const input = { title: 'Klasse 9', language: 'de', revision: stored.revision, ...tourFields };
    return {
      stored,
      saved: await putBody(path, { ...input, stops: [{ ...stop, ...stopFields }] }),
    };
  }

  test('keeps every omitted field, also of its stops', async () => {
    const { stored, saved } = await editTour({}, {});

    expect(saved).toMatchObject({ description: 'Weg', topicId: stored.topicId });
    expect(saved.stops).toEqual(stored.stops);
  });

  test.each([
    ['null', null],
    ["1.0.0's empty text", ''],
  ])('%s clears its texts', async (_label, text) => {
    const { saved } = await editTour(
      { description: text, topicId: null },
      { note: text, question: text, transcript: text, audioMediaId: null },
    );

    expect(saved).toMatchObject({
      description: '',
      topicId: null,
      stops: [{ note: null, question: null, transcript: null, audio: null }],
    });
  });
});

test('a historical map keeps the title in an omitted language', async () => {
  await importMap(server);
  const [map] = (await editor.api.get('/admin/historical-maps')).body;
  const path = `/admin/historical-maps/${map.id}`;
  const stored = await putBody(path, { ...map, title: { de: 'Plan', en: 'Map' } });

  const { title } = await putBody(path, { ...stored, title: { de: 'Stadtplan' } });

  expect(title).toEqual({ de: 'Stadtplan', en: 'Map' });
});

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { SEED_DATA_DIRECTORY } from '../../dev/seed.js';
import type { EditablePlace } from '../../src/place-editing/schemas.js';
import { listChangeActions } from '../support/changes.js';
import { insertPlace } from '../support/fixtures.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { createProposal, createProposalInput } from '../support/proposals.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createPublishedTour } from '../support/tours.js';

const VIDEO_PATH = path.join(SEED_DATA_DIRECTORY, 'media/vom-roemer-zur-paulskirche.mp4');

const server = useServerWithStreets();
let editor: Account;

beforeEach(async () => {
  editor = await server.signIn('editor');
});

async function fetchEditablePlace(placeId: string): Promise<EditablePlace> {
  return (await editor.api.get(`/admin/places/${placeId}`).expect(200)).body;
}

async function editPlace(placeId: string, overrides: object = {}) {
  const input = { ...(await fetchEditablePlace(placeId)), mutationId: randomUUID(), ...overrides };
  return editor.api.put(`/admin/places/${placeId}`).send(input);
}

async function fetchPublicPlace(placeId: string, language = 'de') {
  return (await server.api.get(`/places/${placeId}`).set('Accept-Language', language)).body;
}

describe('saving', () => {
  test('a new place is published in both languages, and is no proposal', async () => {
    const id = randomUUID();
    const texts = { title: { de: 'Alte Brücke', en: 'Old Bridge' }, body: { de: 'Text' } };
    const input = await createProposalInput(server, { ...texts, media: [] });

    await editor.api.put(`/admin/places/${id}`).send(input).expect(200);

    expect((await fetchPublicPlace(id, 'de')).title).toBe('Alte Brücke');
    expect((await fetchPublicPlace(id, 'en')).title).toBe('Old Bridge');
    expect((await editor.api.get('/me/proposals')).body).toEqual([]);
    expect(await listChangeActions(server, id)).toEqual(['created']);
  });

  test('a stale edit gets a conflict and overwrites nothing', async () => {
    const { id } = await insertPlace(server.pool);
    await editPlace(id, { title: { de: 'Erster Titel' } });

    const response = await editPlace(id, { title: { de: 'Zweiter Titel' }, revision: 1 });

    expect(response.body.code).toBe('revision_conflict');
    expect((await fetchPublicPlace(id)).title).toBe('Erster Titel');
  });

  test('a retry succeeds and is recorded once', async () => {
    const { id } = await insertPlace(server.pool);
    const overrides = { revision: 1, mutationId: randomUUID() };
    await editPlace(id, overrides);

    expect((await editPlace(id, overrides)).body.revision).toBe(2);
    expect(await listChangeActions(server, id)).toEqual(['updated']);
  });

  test.each([
    ['validation_failed', { title: { de: null, en: null } }],
    ['validation_failed', { sourceUrl: 'javascript:alert(1)' }],
    ['validation_failed', { category: 'unknown' }],
    ['outside_covered_area', { lat: 52.52 }],
    ['media_not_found', { media: [{ id: randomUUID() }] }],
  ])('answers %s to %j', async (code, overrides) => {
    const { id } = await insertPlace(server.pool);

    expect((await editPlace(id, overrides)).body.code).toBe(code);
  });

  test('a corrected proposal stays pending, and stays with its creator', async () => {
    const contributor = await server.signIn('contributor');
    const { id } = await createProposal(server, contributor);

    await editPlace(id, { title: { de: 'Korrigiert' } });

    expect((await contributor.api.get('/me/proposals')).body).toMatchObject([
      { title: 'Korrigiert', status: 'pending' },
    ]);
  });

  test('media are ordered and detached, and their captions are translated', async () => {
    const { id } = await insertPlace(server.pool);
    const [kept, detached] = [await storeMedia(server), await storeMedia(server)];
    const audio = await storeMedia(server, createMp3(1));
    await attachMedia(server, id, [kept, detached]);

    await editPlace(id, {
      media: [
        { id: audio.id, caption: { de: 'Glocken', en: 'Bells' } },
        { id: kept.id, caption: { de: 'Turm', en: null }, credit: 'Archiv' },
      ],
    });

    expect((await fetchPublicPlace(id, 'en')).media).toMatchObject([
      { id: audio.id, kind: 'audio', caption: 'Bells' },
      { id: kept.id, caption: 'Turm', credit: 'Archiv' },
    ]);
  });

  test('an uploaded video is attached, and visitors can stream it', async () => {
    const { id } = await insertPlace(server.pool);
    const upload = await editor.api.post('/media').attach('file', VIDEO_PATH).expect(201);

    await editPlace(id, { media: [{ id: upload.body.id, caption: { de: 'Rundgang' } }] });

    const { media } = await fetchPublicPlace(id);
    expect(media).toMatchObject([{ kind: 'video', caption: 'Rundgang' }]);
    await server.api.get(media[0].url).set('Range', 'bytes=0-1').expect(206);
  });

  test('only a new position clears the mark of a geocoded one', async () => {
    const { id } = await insertPlace(server.pool, { is_geocoded: true });

    expect((await editPlace(id)).body.isGeocoded).toBe(true);
    expect((await editPlace(id, { lat: 50.111 })).body.isGeocoded).toBe(false);
  });

  test('a move to a topic that has the same imported ID is refused', async () => {
    const place = await insertPlace(server.pool, { external_id: '17' });
    const other = await insertPlace(server.pool, { external_id: '17' });

    expect((await editPlace(place.id, { topicId: other.topic_id })).body.code).toBe('key_taken');
  });
});

describe('archiving', () => {
  test('hides a place until it is restored, and records each change once', async () => {
    const { id } = await insertPlace(server.pool);

    await editor.api.post(`/admin/places/${id}/archive`).expect(200);
    await editor.api.post(`/admin/places/${id}/archive`).expect(200);
    expect((await fetchPublicPlace(id)).code).toBe('place_not_found');
    await editor.api.post(`/admin/places/${id}/restore`).expect(200);

    expect((await fetchPublicPlace(id)).id).toBe(id);
    expect(await listChangeActions(server, id)).toEqual(['archived', 'restored']);
  });

  test.each(['archive', 'restore'])('%s does not bypass the review', async (action) => {
    const { id } = await insertPlace(server.pool, { status: 'pending' });

    expect((await editor.api.post(`/admin/places/${id}/${action}`)).status).toBe(422);
  });
});

describe("a tour's route", () => {
  async function createTour() {
    const owner = await server.signIn();
    const tour = await createPublishedTour(server, owner, 3);
    const fetchTour = async () => (await owner.api.get(`/me/tours/${tour.id}`)).body;
    return { tour, fetchTour, lastPlaceId: tour.stops[2]?.placeId ?? '' };
  }

  test('is shortened when a stop is archived, and returns when it is restored', async () => {
    const { tour, fetchTour, lastPlaceId } = await createTour();

    await editor.api.post(`/admin/places/${lastPlaceId}/archive`);
    const shortenedTour = await fetchTour();
    await editor.api.post(`/admin/places/${lastPlaceId}/restore`);

    expect(shortenedTour.stops[2].isHidden).toBe(true);
    expect(shortenedTour.distanceM).toBeLessThan(tour.distanceM);
    expect((await fetchTour()).distanceM).toBe(tour.distanceM);
  });

  test('follows a stop that is moved', async () => {
    const { tour, fetchTour, lastPlaceId } = await createTour();

    await editPlace(lastPlaceId, { lon: 8.683 });

    expect((await fetchTour()).distanceM).toBeGreaterThan(tour.distanceM);
  });
});

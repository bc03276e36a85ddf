import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import type { AuthoredTour } from '../../src/tour-authoring/schemas.js';
import { insertPlace, insertTopic, insertTour } from '../support/fixtures.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createStops, createTourInput } from '../support/tours.js';
import { readZipFiles } from '../support/zip.js';

// Every text of the draft holds it, and no request does.
const MARKER = 'Geheim';
const STOP_COUNT = 6;

const server = useServerWithStreets();
let editor: Account;
let topicId: string;
let stops: { id: string; placeId: string }[];
let publicPlaceIds: string[];
let tour: AuthoredTour;
let publicTourId: string;

const getPreview = (path: string) => editor.api.get(`/admin/topics/${topicId}/preview${path}`);
const listDraftPlaceIds = () => stops.map(({ placeId }) => placeId);
const putCuratedTour = (input: object) =>
  editor.api.put(`/admin/tours/${randomUUID()}`).send(createTourInput(input));

beforeAll(async () => {
  const { pool } = server;
  editor = await server.signIn('editor');
  const topic = await insertTopic(pool, { status: 'draft', title_de: MARKER, title_en: MARKER });
  topicId = topic.id;
  stops = await createStops(server, STOP_COUNT);
  await pool.query('UPDATE places SET topic_id = $1, title_de = $2', [topicId, `Kontor ${MARKER}`]);
  publicPlaceIds = (await createStops(server, 2)).map(({ placeId }) => placeId);
  const mixedStops = [...publicPlaceIds, stops[0]?.placeId].map((id) => ({ place_id: id }));
  publicTourId = (await insertTour(pool, mixedStops)).id;

  const { body } = await putCuratedTour({ title: MARKER, topicId, stops }).expect(200);
  tour = (await editor.api.post(`/admin/tours/${body.id}/publish`).expect(200)).body;
});

const PREVIEW_PATHS: [string, () => string][] = [
  ['topics', () => '/topics'],
  ['places', () => '/places'],
  ['place', () => `/places/${stops[0]?.placeId}`],
  ['search', () => '/search?q=Kontor'],
  ['search of places', () => '/search/places?q=Kontor'],
  ['tours', () => '/tours'],
];

const PUBLIC_PATHS: [string, () => string][] = [
  ...PREVIEW_PATHS,
  ['tour', () => `/tours/${tour.id}`],
  ['tour with a stop in the draft', () => `/tours/${publicTourId}`],
  ['recent additions', () => '/recent-additions'],
  ["place's web page", () => `/p/${stops[0]?.placeId}`],
  ["tour's web page", () => `/t/${tour.id}`],
  ["walk's web page", () => `/w?places=${[...publicPlaceIds, stops[0]?.placeId].join(',')}`],
];

describe('while the topic is a draft', () => {
  it.each(PREVIEW_PATHS)(
    "the preview's %s has it, and is not cacheable",
    async (_name, getPath) => {
      const response = await getPreview(getPath()).expect('Cache-Control', 'no-store');
      expect(response.text).toContain(MARKER);
    },
  );

  it('the preview gives its tour a route through its places', async () => {
    const [previewTour] = (await getPreview('/tours')).body;
    expect(previewTour.stops).toHaveLength(STOP_COUNT);
    expect(previewTour.distanceM).toBeGreaterThan(100);
  });

  it("another topic's preview lacks it", async () => {
    const response = await editor.api.get(`/admin/topics/${randomUUID()}/preview/places`);
    expect(response.text).not.toContain(MARKER);
  });

  it.each(PUBLIC_PATHS)('the public %s lacks it after a preview', async (_name, getPath) => {
    await Promise.all(PREVIEW_PATHS.map(([, getPreviewPath]) => getPreview(getPreviewPath())));
    // An editor's token must not change a public response either.
    const response = await editor.api.get(getPath());
    expect(response.status).toBeLessThan(500);
    expect(response.text).not.toContain(MARKER);
  });

  it('the search has none of its IDs', async () => {
    await server.api.get('/search/place-ids?q=Kontor').expect(200, []);
  });

  it('its tour has no bundle', async () => {
    await server.api.get(`/tours/${tour.id}/bundle`).expect(404);
  });

  it("another tour's bundle leaves its places out", async () => {
    const { body } = await server.api.get(`/tours/${publicTourId}/bundle`).responseType('blob');
    const manifest = String((await readZipFiles(body)).get('tour.json'));
    expect(manifest).toContain(publicPlaceIds[0]);
    expect(manifest).not.toContain(MARKER);
  });

  it('a walk leaves its places out', async () => {
    const placeIds = [...publicPlaceIds, ...listDraftPlaceIds()];
    const response = await server.api.post('/walks').send({ placeIds }).expect(200);
    expect(response.text).not.toContain(MARKER);
  });

  it('a suggested walk leaves its places out', async () => {
    const input = { startPosition: { lat: 50.111, lon: 8.681 }, durationMin: 30 };
    const response = await server.api.post('/walks/suggestions').send(input).expect(200);
    expect(response.text).not.toContain(MARKER);
  });

  it('a curated tour of no topic cannot stop at its places', async () => {
    expect((await putCuratedTour({ stops })).body.code).toBe('place_not_published');
  });

  it('an educator cannot stop at its places by naming it', async () => {
    const { api } = await server.signIn();
    const response = await api
      .put(`/tours/${randomUUID()}`)
      .send(createTourInput({ topicId, stops }));
    expect(response.body.code).toBe('place_not_published');
  });

  it.each([
    ['editor', STOP_COUNT],
    ['educator', 0],
  ] as const)("an %s's route preview has %i of its places", async (role, expectedCount) => {
    const { api } = await server.signIn(role);
    const { body } = await api
      .post('/tours/route-preview')
      .send({ placeIds: listDraftPlaceIds(), topicId });
    const visibleStops = body.stops.filter(({ isHidden }: { isHidden: boolean }) => !isHidden);
    expect(visibleStops).toHaveLength(expectedCount);
  });

  it('a save that omits topicId can add one of its places', async () => {
    const { body: draft } = await putCuratedTour({ topicId });
    const { id: placeId } = await insertPlace(server.pool, { topic_id: topicId });
    const input = createTourInput({ revision: 1, stops: [{ id: randomUUID(), placeId }] });
    const { body } = await editor.api.put(`/admin/tours/${draft.id}`).send(input).expect(200);
    expect(body.stops).toMatchObject([{ isHidden: false }]);
  });
});

describe('once the topic is published', () => {
  beforeAll(async () => {
    const { body: topics } = await editor.api.get('/admin/topics');
    const topic = topics.find(({ id }: { id: string }) => id === topicId);
    await editor.api
      .put(`/admin/topics/${topicId}`)
      .send({ ...topic, status: 'published', mutationId: randomUUID() })
      .expect(200);
  });

  it.each(PUBLIC_PATHS)('the public %s has it', async (_name, getPath) => {
    expect((await server.api.get(getPath()).expect(200)).text).toContain(MARKER);
  });

  it('its tour has a bundle', async () => {
    await server.api.get(`/tours/${tour.id}/bundle`).expect(200);
  });
});

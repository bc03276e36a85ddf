import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { walkSchema } from '../../src/walks/schemas.js';
import { insertTour } from '../support/fixtures.js';
import { startSecondInstance } from '../support/instances.js';
import { attachMedia, createMp3, storeMedia } from '../support/mediaFixtures.js';
import { useServerWithStreets, useTestServer } from '../support/testServer.js';
import { getStreetPoint, insertStreetPlaces, PERSON_COLUMNS } from './support.js';

describe('POST /walks', () => {
  const server = useServerWithStreets();

  async function createWalk(body: object, language = 'de') {
    const response = await server.api.post('/walks').set('Accept-Language', language).send(body);
    return walkSchema.parse(response.body);
  }

  it('takes the shortest order', async () => {
    const { placeIds } = await insertStreetPlaces(server, [200, 500, 50, 400]);
    const walk = await createWalk({ placeIds });
    expect(walk).toMatchObject({
      distanceM: expect.closeTo(450, -1),
      durationMin: 26,
      stopCount: 4,
    });
  });

  it('leads from the start position to the first stop', async () => {
    const { placeIds } = await insertStreetPlaces(server, [100, 400]);
    const { stops } = await createWalk({ placeIds, startPosition: getStreetPoint(500) }, 'en');
    expect(stops.map(({ id }) => id)).toEqual(placeIds.toReversed());
    expect(stops[0]?.legDistanceM).toBeCloseTo(100, -1);
    expect(stops[0]?.legSteps?.[0]?.instruction).toBe('Walk west on Berliner Straße.');
  });

  it('keeps the given order on request', async () => {
    const { placeIds } = await insertStreetPlaces(server, [200, 500, 50]);
    const { stops } = await createWalk({ placeIds, keepsOrder: true });
    expect(stops.map(({ id }) => id)).toEqual(placeIds);
  });

  it('ends a round trip where it starts', async () => {
    const { placeIds } = await insertStreetPlaces(server, [100, 400]);
    const walk = await createWalk({
      placeIds,
      startPosition: getStreetPoint(50),
      isRoundTrip: true,
    });
    expect(walk.distanceM).toBeCloseTo(700, -1);
    expect(walk.returnLeg?.polylineIndex).toBe(walk.stops[1]?.polylineIndex);
    expect(walk.polyline.at(-1)).toEqual(walk.polyline[0]);
  });

  it('makes one stop of the people at an address', async () => {
    const people = await insertStreetPlaces(server, [100, 105], PERSON_COLUMNS);
    const sites = await insertStreetPlaces(server, [400]);
    const { stops } = await createWalk({ placeIds: [...people.placeIds, ...sites.placeIds] });
    expect(stops.map(({ place }) => place.sameAddressPlaces?.length)).toEqual([1, 0]);
  });

  it("has the museum's recording in the walk's language only", async () => {
    const { placeIds } = await insertStreetPlaces(server, [100, 400]);
    const audio = await storeMedia(server, createMp3(2));
    await insertTour(server.pool, [
      { place_id: placeIds[0], audio_media_id: audio.id, transcript: 'Text' },
    ]);
    expect((await createWalk({ placeIds })).stops).toMatchObject([
      { audio: { url: audio.url }, transcript: 'Text' },
      { audio: null },
    ]);
    expect((await createWalk({ placeIds }, 'en')).audioDurationSec).toBe(0);
  });

  it('lists the topics and files to store offline', async () => {
    const { topicId, placeIds } = await insertStreetPlaces(server, [100, 400]);
    const image = await storeMedia(server);
    await attachMedia(server, placeIds[1] ?? '', [image]);
    expect(await createWalk({ placeIds })).toMatchObject({
      topics: [{ id: topicId }],
      mediaUrls: [image.url, image.thumbnailUrl],
      coverUrl: image.url,
    });
  });

  it('leaves out and names a place that is not published', async () => {
    const published = await insertStreetPlaces(server, [100, 400]);
    const archived = await insertStreetPlaces(server, [200], { status: 'archived' });
    const walk = await createWalk({ placeIds: [...archived.placeIds, ...published.placeIds] });
    expect(walk).toMatchObject({ stopCount: 2, unavailablePlaceIds: archived.placeIds });
  });

  const unknownIds = [randomUUID(), randomUUID()];

  it.each([
    [400, 'placeIds', { placeIds: unknownIds.slice(1) }],
    [400, 'placeIds', { placeIds: Array.from({ length: 31 }, () => randomUUID()) }],
    [422, 'placeIds', { placeIds: unknownIds }],
    [400, 'startPosition', { placeIds: unknownIds, startPosition: { lat: 52.5, lon: 13.4 } }],
  ])('answers bad input with %i, naming %s', async (status, field, body) => {
    const response = await server.api.post('/walks').send(body);
    expect([response.status, response.body.details.fields[0].field]).toEqual([status, field]);
  });

  it('logs neither the places nor the start position', async () => {
    const lines: string[] = [];
    const logger = createLogger('debug', { write: (line) => lines.push(line) });
    const { api } = await startSecondInstance(server, { logger });
    const { placeIds } = await insertStreetPlaces(server, [100, 400]);

    await api
      .post('/walks')
      .send({ placeIds, startPosition: getStreetPoint(50) })
      .expect(200);

    await vi.waitFor(() => expect(lines).toHaveLength(1));
    expect(lines[0]).not.toMatch(new RegExp([...placeIds, '50\\.111'].join('|')));
  });
});

describe('POST /walks without a routing graph', () => {
  const server = useTestServer({ logger: createLogger('silent') });

  it('answers 503 rather than straight lines', async () => {
    const { placeIds } = await insertStreetPlaces(server, [100, 400]);
    const response = await server.api.post('/walks').send({ placeIds });
    expect([response.status, response.body.code]).toEqual([503, 'routing_unavailable']);
  });
});

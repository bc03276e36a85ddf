import { readdir } from 'node:fs/promises';

import { beforeAll, describe, expect, it } from 'vitest';

import { SEED_DATA_DIRECTORY } from '../../dev/seed.js';
import { importCity } from '../../src/city-import/importCity.js';
import type { Place, PlaceListItem } from '../../src/places/schemas.js';
import { tourPageSchema, tourSchema, type Tour } from '../../src/tours/schemas.js';
import { findUnreachablePeople, type NamedPerson } from '../support/personSearch.js';
import { useTestServer } from '../support/testServer.js';

const IMPORT_TIMEOUT_MS = 240_000;

const server = useTestServer();
const importSeedData = () =>
  importCity(server.context, SEED_DATA_DIRECTORY, { log: () => undefined });

let errorCount: number;
let tours: Tour[];

beforeAll(async () => {
  ({ errorCount } = await importSeedData());
  const { items } = tourPageSchema.parse((await server.api.get('/tours')).body);
  tours = await Promise.all(
    items.map(async ({ id }) => tourSchema.parse((await server.api.get(`/tours/${id}`)).body)),
  );
}, IMPORT_TIMEOUT_MS);

describe('the seed data', () => {
  it('imports 75 places and 8 tours without an error', async () => {
    const placeCount = (await server.api.get('/places')).body.length;
    expect({ errorCount, placeCount, tourCount: tours.length }).toEqual({
      errorCount: 0,
      placeCount: 75,
      tourCount: 8,
    });
  });

  it('has each person found by surname and by birth name', async () => {
    const { rows: people } = await server.pool.query<NamedPerson>(
      `SELECT id, title_de AS title, birth_name AS "birthName" FROM places WHERE kind = 'person'`,
    );
    const failures = await findUnreachablePeople(
      people,
      async (query) => (await server.api.get('/search/places').query(query)).body,
    );
    expect(people.filter(({ birthName }) => birthName)).not.toEqual([]);
    expect(failures).toEqual([]);
  });

  it('has the district Ostend', async () => {
    const { body } = await server.api.get('/search?q=Ostend');
    expect(body[0]).toMatchObject({ kind: 'district', title: 'Ostend' });
  });

  it('names everyone else at the address on the page of each of its 15 people', async () => {
    const places: PlaceListItem[] = (await server.api.get('/places')).body;
    const people = places.filter(({ kind }) => kind === 'person');
    const listSortedIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();

    expect(people).toHaveLength(15);
    for (const { id, address } of people) {
      const { sameAddressPlaces }: Place = (await server.api.get(`/places/${id}`)).body;
      const expectedPeople = people.filter((other) => other.address === address && other.id !== id);
      expect(listSortedIds(sameAddressPlaces)).toEqual(listSortedIds(expectedPeople));
    }
  });

  it('gives every stop audio, a transcript and a walking route', () => {
    const stops = tours.flatMap((tour) => tour.stops);
    expect(stops.filter((stop) => !stop.audio || !stop.transcript || stop.isStraightLeg)).toEqual(
      [],
    );
  });

  it('keeps every bundle under 8 MB', async () => {
    for (const { id } of tours) {
      const response = await server.api.head(`/tours/${id}/bundle`).expect(200);
      expect(Number(response.headers['content-length'])).toBeLessThan(8_000_000);
    }
  });

  it('changes nothing when it is imported again', async () => {
    const readState = async () => ({
      version: (await server.pool.query('SELECT version FROM content_version')).rows,
      files: await readdir(server.context.config.storageDirectory, { recursive: true }),
    });
    const expectedState = await readState();
    await importSeedData();
    expect(await readState()).toEqual(expectedState);
  });
});

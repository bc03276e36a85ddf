import { describe, expect, test } from 'vitest';

import rules from '../../../test/lifeDateRules.json' with { type: 'json' };
import { runMaintenance } from '../../src/maintenance.js';
import { isDeathBeforeBirth, isLifeDate } from '../../src/places/lifeDates.js';
import type { PlaceListItem } from '../../src/places/schemas.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { createCompletePlace, putPlaceFields } from '../support/placeInput.js';
import { approveProposal, createProposal } from '../support/proposals.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const insertPerson = (columns: object) => insertPlace(server.pool, { kind: 'person', ...columns });

const fetchPlace = async (id: string) => (await server.api.get(`/places/${id}`)).body;

async function fetchListItem(placeId: string) {
  const items: PlaceListItem[] = (await server.api.get('/places')).body;
  return items.find(({ id }) => id === placeId);
}

describe('the date of birth', () => {
  async function subtractFromToday(interval: string): Promise<string> {
    const statement = `SELECT to_char(current_date - $1::interval, 'YYYY-MM-DD') AS date`;
    return (await server.pool.query(statement, [interval])).rows[0].date;
  }

  test.each([
    ['109 years 363 days', null, 'YYYY'],
    ['110 years', null, 'YYYY-MM-DD'],
    ['90 years', '2001', 'YYYY-MM-DD'],
  ])('%s ago, with the date of death %s, is published as %s', async (age, deathDate, format) => {
    const birthDate = await subtractFromToday(age);
    const { id } = await insertPerson({ birth_date: birthDate, death_date: deathDate });

    expect((await fetchPlace(id)).person.birthDate).toBe(birthDate.slice(0, format.length));
  });

  test('of someone who may be alive is in no list, tour or search result', async () => {
    const { id } = await insertPerson({ birth_date: '1999-03-27', title_de: 'Lebende Person' });
    const tour = await insertTour(server.pool, [{ place_id: id }]);

    for (const path of ['/places', `/tours/${tour.id}`, '/search?q=Lebende']) {
      const { text } = await server.api.get(path);
      expect(text, path).toContain(id);
      expect(text, path).not.toContain('1999-03');
    }
  });

  test('is read again on the next day, since cached responses expire', async () => {
    const readVersion = async () =>
      (await server.pool.query('TABLE content_version')).rows[0].version;
    const previousVersion = await readVersion();
    await server.pool.query('UPDATE content_version SET renewed_on = current_date - 1');

    await runMaintenance(server.context);

    expect(await readVersion()).not.toBe(previousVersion);
  });

  test('stays complete for the contributor who proposed it, but not for visitors', async () => {
    const fields = { kind: 'person', person: { birthDate: '1999-03-27' } };
    const proposal = await createProposal(server, await server.signIn('contributor'), fields);
    await approveProposal(await server.signIn('editor'), proposal).expect(200);

    expect(proposal.person?.birthDate).toBe('1999-03-27');
    expect((await fetchPlace(proposal.id)).person.birthDate).toBe('1999');
  });
});

describe("the rules for life dates that the app's form applies too", () => {
  test.each(rules.validDates)('%s is accepted', (date) => {
    expect(isLifeDate(date)).toBe(true);
  });

  test.each(rules.invalidDates)('%s is refused', (date) => {
    expect(isLifeDate(date)).toBe(false);
  });

  test.each(rules.lifespans)('$birthDate to $deathDate is reversed: $isReversed', (lifespan) => {
    expect(isDeathBeforeBirth(lifespan.birthDate, lifespan.deathDate)).toBe(lifespan.isReversed);
  });
});

describe('saving a person', () => {
  async function saveFields(fields: object) {
    const editor = await server.signIn('editor');
    return (await putPlaceFields(editor, await createCompletePlace(server, editor), fields)).body;
  }

  test.each([
    ['person.birthDate', { person: { birthDate: '1900-02-29' } }],
    ['person.deathDate', { person: { deathDate: '2999' } }],
    ['person.deathDate', { person: { deathDate: '1896-07' } }],
    ['person', { kind: 'site', person: { birthName: 'Muster' } }],
  ])('refuses %s in %j', async (field, fields) => {
    expect((await saveFields(fields)).details.fields).toMatchObject([{ field }]);
  });

  test('accepts a year of death that equals the year of birth', async () => {
    expect((await saveFields({ person: { deathDate: '1896' } })).person.deathDate).toBe('1896');
  });

  test('as a site removes the person and keeps the inscription', async () => {
    const place = await saveFields({ kind: 'site' });

    expect(place).toMatchObject({ person: null, inscription: 'Erste Zeile\nZweite Zeile' });
  });
});

describe('people at one address', () => {
  const DEGREES_PER_METER = 1 / 111_195;
  let nextLat = 50.05;

  /** Inserts the places at the given distances north of an unused position. */
  async function insertNeighbors(...places: { offsetM?: number; [column: string]: unknown }[]) {
    nextLat += 0.005;
    const ids = [];
    for (const { offsetM = 0, ...columns } of places) {
      const lat = nextLat + offsetM * DEGREES_PER_METER;
      ids.push((await insertPerson({ address: 'Zeil 1', lat, ...columns })).id);
    }
    return ids as [string, string, ...string[]];
  }

  test.each([
    ['Burgfriedenstr. 5', 'Burgfriedenstraße 5'],
    ['Gaußstraße 14', 'GAUSSSTRASSE 14, 60316 Frankfurt'],
    ['Schäfergasse 3a', 'Schaefer-Gasse 3 A'],
    ['Stiftstraße 9–17', 'Stiftstraße 9 - 17'],
    ['Zeil 36 (früher 34)', 'Zeil 36/II'],
    ['Julius-Heyman-Staße 7', 'Julius-Heymann-Straße 7'],
  ])('%s and %s are one address', async (address, otherAddress) => {
    const [id, otherId] = await insertNeighbors({ address }, { address: otherAddress });

    expect((await fetchPlace(id)).sameAddressPlaces).toMatchObject([{ id: otherId }]);
  });

  test.each([
    ['another number', { address: 'Zeil 11' }, {}],
    ['another letter', { address: 'Zeil 1a' }, {}],
    ['a distance of 31 m', { offsetM: 31 }, {}],
    ['a site', { kind: 'site' }, {}],
    ['an archived person', { status: 'archived' }, {}],
    ['no address', { address: null }, { address: null }],
  ])('%s makes no group', async (_label, otherColumns, columns) => {
    const [id] = await insertNeighbors(columns, otherColumns);

    expect((await fetchPlace(id)).sameAddressPlaces).toEqual([]);
    expect(await fetchListItem(id)).not.toHaveProperty('addressGroupId');
  });

  test('a person between two others joins them into one group', async () => {
    const ids = await insertNeighbors({}, { offsetM: 58 }, { offsetM: 29 });

    expect((await fetchPlace(ids[0])).sameAddressPlaces).toHaveLength(2);
    for (const id of ids) expect((await fetchListItem(id))?.addressGroupId).toBe(ids.toSorted()[0]);
  });

  test("a tour's stop names the others with their years, by title", async () => {
    const [id] = await insertNeighbors(
      {},
      { title_de: 'Zita Muster' },
      { title_de: 'Änne Muster', birth_date: '1880-05', death_date: '1942' },
    );
    const tour = await insertTour(server.pool, [{ place_id: id }]);

    const { body } = await server.api.get(`/tours/${tour.id}`);

    expect(body.stops[0].place.sameAddressPlaces).toMatchObject([
      { title: 'Änne Muster', birthYear: 1880, deathYear: 1942 },
      { title: 'Zita Muster', birthYear: null, deathYear: null },
    ]);
  });
});

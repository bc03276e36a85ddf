import { randomUUID } from 'node:crypto';

import QRCode from 'qrcode';
import { describe, expect, test, vi } from 'vitest';

import { executeStatement, queryRows } from '../../src/database/queries.js';
import { LIMITS } from '../../src/limits.js';
import { createLogger } from '../../src/logger.js';
import { insertPlace, insertTour } from '../support/fixtures.js';
import { startSecondInstance } from '../support/instances.js';
import { insertOwnedTour } from '../support/ownedTour.js';
import { useServerWithStreets } from '../support/testServer.js';
import { createStops } from '../support/tours.js';
import { ESCAPED_MARKUP, fetchPage, findPreviewTag, MARKUP, NOINDEX_TAG } from './support.js';

const server = useServerWithStreets();

const insertEducatorTour = async () => insertOwnedTour(server, (await server.signIn()).user);

async function insertCuratedTour(stopCount = 1) {
  const stops = [];
  for (let index = 0; index < stopCount; index++) {
    const place = await insertPlace(server.pool, { summary_de: 'Sitz des Rates' });
    stops.push({ place_id: place.id, note: `Hinweis ${MARKUP}`, question: `Frage ${MARKUP}` });
  }
  return insertTour(server.pool, stops);
}

describe('a tour', () => {
  test.each(['t', 'worksheets'])('/%s lists summary, note and question as text', async (prefix) => {
    const { id } = await insertCuratedTour();

    const { text } = await fetchPage(server, `/${prefix}/${id}`).expect(200);

    expect(text).toContain('Sitz des Rates');
    expect(text).toContain(`Hinweis ${ESCAPED_MARKUP}`);
    expect(text).toContain(`Frage ${ESCAPED_MARKUP}`);
    expect(text).not.toContain('<script>');
  });

  test("the museum's has preview tags and no report link", async () => {
    const { text } = await fetchPage(server, `/t/${(await insertCuratedTour()).id}`);

    expect(findPreviewTag(text, 'title')).toBe('Rundgang');
    expect(text).not.toMatch(/noindex|\/reports\//);
  });

  test.each([
    ['t', 'code'],
    ['t', 'id'],
    ['worksheets', 'code'],
  ] as const)("an educator's /%s/{%s} is noindex, without preview tags", async (prefix, key) => {
    const tour = await insertEducatorTour();

    const { text } = await fetchPage(server, `/${prefix}/${tour[key]}`).expect(200);

    expect(text).toContain(NOINDEX_TAG);
    expect(text).not.toContain('og:');
  });

  test('the sketch keeps the markers of 30 stops at one spot apart', async () => {
    const { id } = await insertCuratedTour(LIMITS.tourMaxStops);

    const { text } = await fetchPage(server, `/t/${id}`);

    const points = [...text.matchAll(/translate\(([\d.]+),([\d.]+)\)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }));
    const distances = points.flatMap((point, index) =>
      points.slice(index + 1).map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
    );
    expect(points).toHaveLength(LIMITS.tourMaxStops);
    expect(Math.min(...distances)).toBeGreaterThan(17.5);
  });
});

describe('a report', () => {
  const submitReport = (code: string, fields: object) =>
    server.api.post(`/reports/${code}?language=en`).type('form').send(fields);
  const listReports = (tourId: string) =>
    queryRows(server.pool, 'SELECT category, comment FROM tour_reports WHERE tour_id = $1', [
      tourId,
    ]);

  test('reaches the editors from the form', async () => {
    const { id, code } = await insertEducatorTour();

    await submitReport(code, { category: 'inaccurate', comment: 'Station 2' }).expect(200);

    expect(await listReports(id)).toEqual([{ category: 'inaccurate', comment: 'Station 2' }]);
  });

  test.each([
    ['Choose what is wrong', { comment: 'Station 2' }],
    ['up to 2000 characters', { category: 'other', comment: 'a'.repeat(2001) }],
  ])('returns the typed text with the error "%s"', async (expectedError, fields) => {
    const { id, code } = await insertEducatorTour();

    const { text } = await submitReport(code, fields).expect(400);

    expect(text).toContain(expectedError);
    expect(text).toContain(`${fields.comment}</textarea`);
    expect(await listReports(id)).toEqual([]);
  });

  test("has no form for the museum's tour", async () => {
    await fetchPage(server, `/reports/${(await insertCuratedTour()).id}`).expect(404);
  });
});

describe('a walk', () => {
  const createPlaceIds = async (count: number) =>
    (await createStops(server, count)).map(({ placeId }) => placeId);

  test("lists its stops in the link's order, and is noindex without preview tags", async () => {
    const [first, second, third] = await createPlaceIds(3);

    const { text } = await fetchPage(server, `/w?places=${second},${first},${third}`).expect(200);

    expect(text.match(/(?<=href="\/p\/)[\w-]+/g)).toEqual([second, first, third]);
    expect(text).toContain(NOINDEX_TAG);
    expect(text).not.toContain('og:');
  });

  test('prints its link as a QR code whose width follows the module count', async () => {
    const path = `/w?places=${(await createPlaceIds(3)).join(',')}`;

    const { text } = await fetchPage(server, path);

    const options = { type: 'svg', errorCorrectionLevel: 'L', width: 106 } as const;
    expect(text).toContain(await QRCode.toString(`https://stadtspur.example.org${path}`, options));
  });

  test('keeps its places in the link to the other language', async () => {
    const placeIds = await createPlaceIds(2);

    const { text } = await fetchPage(server, `/w?places=${placeIds.join(',')}`);

    expect(text).toContain(`href="?places=${placeIds.join('%2C')}&amp;language=de"`);
  });

  test('says that a place is no longer published', async () => {
    const placeIds = await createPlaceIds(3);
    await executeStatement(server.pool, `UPDATE places SET status = 'archived' WHERE id = $1`, [
      placeIds[0],
    ]);

    const { text } = await fetchPage(server, `/w?places=${placeIds.join(',')}`).expect(200);

    expect(text).toContain('1 of this walk’s places is no longer published.');
  });

  test.each([
    ['no places', '', 400],
    ['markup', `?places=${encodeURIComponent(MARKUP)}`, 400],
    ['unknown places', `?places=${randomUUID()},${randomUUID()}`, 422],
  ])('a link with %s gets a page that says so', async (_label, query, expectedStatus) => {
    const { text } = await fetchPage(server, `/w${query}`).expect(expectedStatus);

    expect(text).toContain('Walk not found');
    expect(text).not.toContain('<script>');
  });

  test('leaves no place in the log', async () => {
    const lines: string[] = [];
    const logger = createLogger('debug', { write: (line) => lines.push(line) });
    const instance = await startSecondInstance(server, { logger });
    const placeIds = await createPlaceIds(2);

    await fetchPage(instance, `/w?places=${placeIds.join(',')}`).expect(200);

    await vi.waitFor(() => expect(lines.join()).toContain('"route":"/w"'));
    expect(placeIds.filter((placeId) => lines.join().includes(placeId))).toEqual([]);
  });
});

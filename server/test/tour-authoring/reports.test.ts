import { afterEach, expect, test } from 'vitest';

import type { ReportedTour } from '../../src/tour-reports/schemas.js';
import { REPORT_LIMIT } from '../../src/tour-reports/service.js';
import { listChangeActions } from '../support/changes.js';
import { insertTour } from '../support/fixtures.js';
import { useServerWithStreets } from '../support/testServer.js';
import {
  createDraftTour,
  createPublishedTour,
  createStops,
  createTourEditInput,
} from '../support/tours.js';

const server = useServerWithStreets();

afterEach(() => server.pool.query('DELETE FROM rate_limits'));

const sendReport = (tourId: string) =>
  server.api.post(`/tours/${tourId}/reports`).send({ category: 'offensive', comment: 'Stopp 2' });

async function createReportedTour() {
  const owner = await server.signIn();
  const editor = await server.signIn('editor');
  const tour = await createPublishedTour(server, owner);
  await sendReport(tour.id).expect(204);
  return {
    owner,
    editor,
    tour,
    takeDown: (body: object = { reason: 'Beleidigend' }) =>
      editor.api.put(`/admin/tours/${tour.id}/takedown`).send(body),
    publish: (tourId = tour.id) =>
      owner.api.post(`/tours/${tourId}/publish`).send({ isListed: true }),
    async findListedEntry() {
      const entries = (await editor.api.get('/admin/reports')).body as ReportedTour[];
      return entries.find((entry) => entry.id === tour.id);
    },
  };
}

test("an editor sees a visitor's report, without the owner's email", async () => {
  const { owner, findListedEntry } = await createReportedTour();

  const entry = await findListedEntry();

  expect(entry).toMatchObject({
    reportCount: 1,
    reports: [{ category: 'offensive', comment: 'Stopp 2' }],
  });
  expect(JSON.stringify(entry)).not.toContain(owner.user.email);
});

test('drafts and curated tours cannot be reported', async () => {
  const draft = await createDraftTour(server, await server.signIn());
  const stops = await createStops(server, 2);
  const curatedTour = await insertTour(
    server.pool,
    stops.map((stop) => ({ place_id: stop.placeId })),
  );

  await sendReport(draft.id).expect(404);
  await sendReport(curatedTour.id).expect(404);
});

test('reports from one address are rate limited', async () => {
  const { tour } = await createReportedTour();
  await server.pool.query('UPDATE rate_limits SET points = $1', [REPORT_LIMIT.maxCount]);

  await sendReport(tour.id).expect(429);
});

test('dismissing closes the reports and leaves the tour public', async () => {
  const { editor, tour, findListedEntry } = await createReportedTour();

  await editor.api.delete(`/admin/tours/${tour.id}/reports`).expect(204);

  expect(await findListedEntry()).toBeUndefined();
  expect(await listChangeActions(server, tour.id)).toEqual(['reports_dismissed']);
  await server.api.get(`/tours/${tour.id}`).expect(200);
});

test('a takedown needs a reason', async () => {
  const { takeDown } = await createReportedTour();

  await takeDown({ reason: ' ' }).expect(400);
});

test('a takedown hides the tour and shows its owner the reason', async () => {
  const { owner, tour, takeDown } = await createReportedTour();

  await takeDown().expect(204);

  await server.api.get(`/tours/code/${tour.code}`).expect(404);
  await server.api.get(`/tours/${tour.id}/bundle`).expect(404);
  expect((await owner.api.get('/me/tours')).body).toMatchObject([
    { takedownReason: 'Beleidigend' },
  ]);
  expect(await listChangeActions(server, tour.id)).toEqual(['taken_down']);
});

test('a repeated takedown is recorded once', async () => {
  const { tour, takeDown } = await createReportedTour();
  await takeDown().expect(204);

  await takeDown().expect(204);

  expect(await listChangeActions(server, tour.id)).toEqual(['taken_down']);
});

test('the owner can publish again only after the takedown is lifted', async () => {
  const { editor, tour, takeDown, publish } = await createReportedTour();
  await takeDown();

  expect((await publish()).body.code).toBe('tour_taken_down');
  await editor.api.delete(`/admin/tours/${tour.id}/takedown`).expect(204);

  expect((await publish()).body).toMatchObject({ status: 'published', code: tour.code });
});

test('a banned account can save a draft but not publish it', async () => {
  const { owner, takeDown, publish } = await createReportedTour();
  await takeDown({ reason: 'Beleidigend', barsOwner: true });

  const draft = await createDraftTour(server, owner);

  expect((await publish(draft.id)).body.code).toBe('publishing_barred');
  expect(await listChangeActions(server, owner.user.id)).toEqual(['publishing_barred']);
});

test('a banned account cannot put new text into a tour that is still published', async () => {
  const { owner, takeDown } = await createReportedTour();
  const otherTour = await createPublishedTour(server, owner);
  await takeDown({ reason: 'Beleidigend', barsOwner: true });

  const response = await owner.api
    .put(`/tours/${otherTour.id}`)
    .send(createTourEditInput(otherTour));

  expect(response.body.code).toBe('publishing_barred');
});

test('a tour that was never published cannot be taken down', async () => {
  const draft = await createDraftTour(server, await server.signIn());
  const { api } = await server.signIn('editor');

  await api.put(`/admin/tours/${draft.id}/takedown`).send({ reason: 'Grund' }).expect(404);
});

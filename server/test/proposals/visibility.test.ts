import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import type { Proposal } from '../../src/proposals/schemas.js';
import { insertTour } from '../support/fixtures.js';
import { createProposal, rejectProposal, uploadPicture } from '../support/proposals.js';
import { useServerWithStreets, type Account } from '../support/testServer.js';
import { createStops, createTourInput } from '../support/tours.js';
import { readZipFiles } from '../support/zip.js';

const TITLE = 'Geheimnisvolle Druckerei';

describe.each(['pending', 'rejected'])('a %s place', (status) => {
  const server = useServerWithStreets();
  let contributor: Account;
  let proposal: Proposal;
  let tourId: string;

  beforeAll(async () => {
    contributor = await server.signIn('contributor');
    const mediaIds = [await uploadPicture(contributor)];
    proposal = await createProposal(server, contributor, { title: TITLE, mediaIds });
    if (status === 'rejected')
      await rejectProposal(await server.signIn('editor'), proposal).expect(200);
    const placeIds = [proposal.id, ...(await createStops(server, 2)).map((stop) => stop.placeId)];
    const stops = placeIds.map((placeId) => ({ place_id: placeId }));
    tourId = (await insertTour(server.pool, stops)).id;
  });

  function expectNoTrace(text: string): void {
    for (const trace of [proposal.id, TITLE, proposal.thumbnailUrl?.replace('/media/', '')]) {
      expect(text).not.toContain(trace);
    }
  }

  test.each(['/places', '/topics', '/tours', '/search?q=Druckerei'])(
    'is not in %s, even for its creator',
    async (url) => {
      expectNoTrace((await contributor.api.get(url).expect(200)).text);
    },
  );

  test('has no public page', async () => {
    expect((await contributor.api.get(`/places/${proposal.id}`)).status).toBe(404);
  });

  test("does not count towards its topic's places", async () => {
    expect((await server.api.get('/topics')).body).toContainEqual(
      expect.objectContaining({ id: proposal.topicId, placeCount: 0 }),
    );
  });

  test('is not a stop of a tour that refers to it', async () => {
    const response = await server.api.get(`/tours/${tourId}`).expect(200);

    expect(response.body.stops).toHaveLength(2);
    expectNoTrace(response.text);
  });

  test("is not in that tour's bundle", async () => {
    const response = await server.api
      .get(`/tours/${tourId}/bundle`)
      .responseType('blob')
      .expect(200);

    const entries = [...(await readZipFiles(response.body))];

    expect(entries).not.toHaveLength(0);
    expectNoTrace(entries.map(([name, bytes]) => `${name} ${bytes}`).join());
  });

  test("cannot be added to its creator's tour", async () => {
    const input = createTourInput({ stops: [{ id: randomUUID(), placeId: proposal.id }] });

    const response = await contributor.api.put(`/tours/${randomUUID()}`).send(input);

    expect(response.body.code).toBe('place_not_published');
  });
});

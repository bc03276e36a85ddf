import { beforeEach, expect, test } from 'vitest';

import { EMAIL_REQUEST_LIMITS } from '../../src/auth/limits.js';
import { createEmail, requestCode, verifyCode } from '../support/emailCodes.js';
import { startSecondInstance } from '../support/instances.js';
import { createImage } from '../support/mediaFixtures.js';
import { useServerWithStreets, type TestServer } from '../support/testServer.js';
import { createPublishedTour, createTourEditInput } from '../support/tours.js';

// The tests of the content cache, the bundles and the street import cover two instances as well.
const firstInstance = useServerWithStreets();
let secondInstance: TestServer;

beforeEach(async () => {
  secondInstance = await startSecondInstance(firstInstance);
});

const BEARER = { type: 'bearer' } as const;

async function publishTour() {
  const owner = await firstInstance.signIn();
  const tour = await createPublishedTour(firstInstance, owner);
  return { ...owner, tour, url: `/tours/${tour.id}` };
}

test('a code from one instance signs in on the other, and only once', async () => {
  const email = createEmail();
  const code = await requestCode(firstInstance, email);

  const responses = await Promise.all(
    [firstInstance, secondInstance].map((instance) => verifyCode(instance, email, code)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('signing out on one instance ends the session on the other', async () => {
  const { api, token } = await firstInstance.signIn();
  await secondInstance.api.get('/me').auth(token, BEARER).expect(200);

  await api.post('/auth/sign-out').expect(204);

  expect((await secondInstance.api.get('/me').auth(token, BEARER)).status).toBe(401);
});

test('a rate limit counts the simultaneous requests of both', async () => {
  const email = createEmail();
  const instances = Array.from({ length: EMAIL_REQUEST_LIMITS.perClient.maxCount }, () => [
    firstInstance,
    secondInstance,
  ]).flat();

  const responses = await Promise.all(
    instances.map(({ api }) => api.post('/auth/request').send({ email })),
  );

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(
    EMAIL_REQUEST_LIMITS.perClient.maxCount,
  );
});

test('an upload to one instance is served by the other', async () => {
  const { api } = await firstInstance.signIn('contributor');
  const { body } = await api
    .post('/media')
    .attach('file', await createImage().png().toBuffer(), 'a.png');

  expect((await secondInstance.api.get(body.url)).status).toBe(200);
});

test("an edit on one instance changes the other's cached tour and bundle", async () => {
  const { api, url, tour } = await publishTour();
  const fetchBundle = () =>
    secondInstance.api.get(`${url}/bundle`).responseType('blob').expect(200);
  const previousBundle = await fetchBundle();

  await api
    .put(url)
    .send(createTourEditInput(tour, { title: 'Klasse 10' }))
    .expect(200);

  expect((await secondInstance.api.get(url)).body.title).toBe('Klasse 10');
  expect((await fetchBundle()).body).not.toEqual(previousBundle.body);
});

test('of two simultaneous saves, one gets a conflict', async () => {
  const { token, url, tour } = await publishTour();

  const responses = await Promise.all(
    [firstInstance, secondInstance].map(({ api }) =>
      api.put(url).auth(token, BEARER).send(createTourEditInput(tour)),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

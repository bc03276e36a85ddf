import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Place, Schemas, Tour } from '@/types/api';
import { offsetCoordinate } from '@/utils/geometry';

import { fetchJson, fetchPlaceByTitle, fetchSession } from './support/api';
import { chooseFile, chooseOption, getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { AUDIO_PATH, PICTURE_PATH } from './support/seedMedia';
import { createAuthorization, createEmail } from './support/signIn';
import { createPublishedTour } from './support/tours';

/** On the south bank, away from every seed place. */
const POSITION = { lat: 50.1052, lon: 8.6868 };

let editorSession: Schemas['Session'];
let contributorSession: Schemas['Session'];

async function postAsEditor(api: APIRequestContext, url: string, data?: object): Promise<void> {
  await expect(await api.post(url, { data, ...createAuthorization(editorSession.token) })).toBeOK();
}

/** Returns the ID of a pending proposal by the contributor. */
async function createProposal(api: APIRequestContext, title: string): Promise<string> {
  const { topicId, category } = await fetchPlaceByTitle(api, /^Paulskirche$/);
  const id = randomUUID();
  const position = offsetCoordinate(POSITION, 100, 0);
  const fields = { title, topicId, category, periodStart: 1848, ...position };
  await expect(
    await api.put(`/proposals/${id}`, {
      data: { ...fields, revision: 0, mutationId: randomUUID() },
      ...createAuthorization(contributorSession.token),
    }),
  ).toBeOK();
  return id;
}

test.beforeEach(async ({ api }) => {
  editorSession ??= await fetchSession(api, 'editor@example.org');
  const email = createEmail();
  contributorSession = await fetchSession(api, email);
  await postAsEditor(api, '/admin/people/grant', { email, role: 'contributor' });
});

// The specs share one database, so no new place stays on the map or in the queue.
test.afterEach(async ({ api }) => {
  const authorization = createAuthorization(contributorSession.token);
  const proposals: Schemas['ProposalSummary'][] = await (
    await api.get('/me/proposals', authorization)
  ).json();
  for (const { id, status } of proposals) {
    if (status === 'published') await postAsEditor(api, `/admin/places/${id}/archive`);
    else await api.delete(`/proposals/${id}`, authorization);
  }
});

test('check 8: a proposal is hidden from visitors until it is approved', async ({
  openApp,
  api,
}) => {
  const title = `Ferry house ${Date.now()}`;
  const contributor = await openApp('/account', {
    session: contributorSession,
    location: POSITION,
  });
  const { page } = contributor;
  await pressButton(page, /^My proposals/);
  await pressButton(page, 'Propose a place');
  await getTextbox(page, 'Title').fill(title);
  await chooseOption(page, 'Topic', /1848/);
  await chooseOption(page, 'Category', /Political clubs/);
  await getTextbox(page, 'From year').fill('1848');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('50.10520, 8.68680')).toBeVisible();
  await getTextbox(page, 'Text').fill('A text for the test.');
  await chooseFile(page, 'Add a picture', PICTURE_PATH);
  await getTextbox(page, 'Caption').fill('The quay');
  await contributor.expectAccessible();

  await contributor.launch('/proposals');
  await pressButton(page, 'Continue your draft');
  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('button', { name: title })).toContainText('Waiting for review');

  const visitor = await openApp('/', { location: POSITION });
  const pin = visitor.page.getByRole('button', { name: title });
  await visitor.waitForMap();
  await expect(pin).toHaveCount(0);
  expect(await (await api.get('/places')).text()).not.toContain(title);

  const editor = await openApp('/admin/review', { session: editorSession });
  await pressButton(editor.page, new RegExp(title));
  await expect(editor.page.getByText('The quay')).toBeVisible();
  await editor.expectAccessible();
  await pressButton(editor.page, 'Approve');
  await expect(editor.page.getByText(`“${title}” is published.`)).toBeVisible();

  await visitor.launch('/');
  await expect(pin).toBeVisible();
});

test('check 9: a rejection needs a reason, which the contributor can answer', async ({
  openApp,
  api,
}) => {
  const id = await createProposal(api, 'Toll house');

  const editor = await openApp(`/admin/review/${id}`, { session: editorSession });
  await pressButton(editor.page, 'Reject');
  await pressButton(editor.page, 'Reject proposal');
  await expect(editor.page.getByText('Enter a reason for the rejection.')).toBeVisible();
  await getTextbox(editor.page, 'Reason').fill('Please name a source.');
  await pressButton(editor.page, 'Reject proposal');
  await expect(editor.page.getByText('“Toll house” was rejected.')).toBeVisible();

  const contributor = await openApp('/proposals', { session: contributorSession });
  const { page } = contributor;
  await expect(page.getByText('Please name a source.')).toBeVisible();
  await contributor.expectAccessible();
  await pressButton(page, 'Edit and resubmit');
  await getTextbox(page, 'Text').fill('Source: the city archive.');
  await pressButton(page, 'Resubmit');
  await expect(page.getByRole('button', { name: 'Toll house' })).toContainText(
    'Waiting for review',
  );
});

test('unsent changes stay readable after the proposal is approved', async ({ openApp, api }) => {
  const id = await createProposal(api, 'Customs shed');
  const contributor = await openApp('/proposals', { session: contributorSession });
  const { page } = contributor;
  await pressButton(page, /Customs shed/);
  await getTextbox(page, 'Text').fill('Source: the city archive.');

  await postAsEditor(api, `/proposals/${id}/approve`, { revision: 1 });
  await pressButton(page, 'Save');
  await expect(page.getByText(/Not sent: the place is already approved/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Customs shed' })).toBeVisible();
  await pressButton(page, 'Read my version');

  await expect(page.getByRole('dialog')).toContainText('Source: the city archive.');
  await contributor.expectAccessible();
});

test("an editor's correction and recording show on the place at once", async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /at the Englischer Hof/);
  const url = `/admin/places/${id}`;
  const authorization = createAuthorization(editorSession.token);
  const original: Schemas['EditablePlace'] = await (await api.get(url, authorization)).json();
  const originalPlace = await fetchJson<Place>(api, `/places/${id}`);
  const { page } = await openApp(`/places/${id}`, { session: editorSession });

  await pressButton(page, 'Edit place');
  await getTextbox(page, 'Text (English)').fill('A corrected text.');
  await chooseFile(page, 'Add audio (MP3, M4A)', AUDIO_PATH);
  await page
    .getByRole('group', { name: /Audio$/ })
    .getByLabel('Caption (English)')
    .fill('Read aloud');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Edit place' })).toBeVisible();
  await expect(page.getByText('A corrected text.')).toBeVisible();
  await expect(page.getByText('Read aloud')).toBeVisible();
  const { media } = await fetchJson<Place>(api, `/places/${id}`);
  expect(media).toMatchObject([...originalPlace.media, { kind: 'audio' }]);
  const data = { ...original, revision: original.revision + 1, mutationId: randomUUID() };
  await expect(await api.put(url, { data, ...authorization })).toBeOK();
});

test("archiving a place hides its stop, reroutes the tour and warns the tour's owner", async ({
  openApp,
  api,
}) => {
  const tour = await createPublishedTour(api, contributorSession.token, 'Year 9 walk');
  const fetchTour = () => fetchJson<Tour>(api, `/tours/code/${tour.code}`);
  const editor = await openApp('/admin/places', { session: editorSession });
  const { page } = editor;
  await getTextbox(page, 'Title, address or ID').fill('Katharinenkirche');
  await expect(page.getByRole('button', { name: /^Anne Frank/ })).toHaveCount(0);
  await editor.expectAccessible();
  await pressButton(page, /^Katharinenkirche/);

  await pressButton(page, 'Archive place');
  await expect(page.getByText(/It is a stop in \d+ tours?/)).toBeVisible();
  await pressButton(page, 'Archive');
  await expect(page.getByText('Place archived')).toBeVisible();

  const reroutedTour = await fetchTour();
  expect(reroutedTour.stops).toHaveLength(2);
  expect(reroutedTour.distanceM).toBeLessThan(tour.distanceM);
  const owner = await openApp('/my-tours', { session: contributorSession });
  await expect(owner.page.getByText(/One stop is hidden/)).toBeVisible();

  await pressButton(page, 'Restore place');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Place restored')).toBeVisible();
  expect((await fetchTour()).stops).toHaveLength(3);
});

import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { APIRequestContext } from '@playwright/test';

import type { AuthoredTour } from '@/types/tourAuthoring';

import { fetchEditorSession, sendAsEditor } from './support/accounts';
import { fetchPlaceByTitle } from './support/api';
import { chooseFile, getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { AUDIO_PATH } from './support/seedMedia';
import { createAuthorization } from './support/signIn';
import { addStopBySearch } from './support/tourScreens';

const TITLE = 'Banks and gates';
const TRANSCRIPT = 'The Federal Assembly met here.';
const SHORT_TOUR = [/^Palais Thurn/, /^Katharinenkirche$/];
const FULL_TOUR = [...SHORT_TOUR, /^Home of Friedrich Siegmund Jucho/, /^Paulskirche$/];

async function uploadRecording(api: APIRequestContext): Promise<string> {
  const { token } = await fetchEditorSession(api);
  const multipart = { file: createReadStream(AUDIO_PATH) };
  const response = await api.post('/media', { multipart, ...createAuthorization(token) });
  await expect(response).toBeOK();
  return (await response.json()).id;
}

async function createCuratedDraft(api: APIRequestContext, titles: RegExp[], firstStop = {}) {
  const places = await Promise.all(titles.map((title) => fetchPlaceByTitle(api, title)));
  const stops = places.map(({ id }, index) => ({
    id: randomUUID(),
    placeId: id,
    ...(index === 0 && firstStop),
  }));
  return sendAsEditor<AuthoredTour>(api, 'PUT', `/admin/tours/${randomUUID()}`, {
    title: TITLE,
    language: 'en',
    stops,
    revision: 0,
    mutationId: randomUUID(),
  });
}

async function fetchTestTours(api: APIRequestContext): Promise<AuthoredTour[]> {
  const tours = await sendAsEditor<AuthoredTour[]>(api, 'GET', '/admin/tours');
  return tours.filter(({ title }) => title === TITLE);
}

// Other specs count the museum's tours.
test.afterEach(async ({ api }) => {
  for (const { id } of await fetchTestTours(api)) {
    await sendAsEditor(api, 'DELETE', `/admin/tours/${id}`);
  }
});

test('an editor gives a stop a recording and a transcript', async ({ openApp, api }) => {
  const editor = await openApp('/admin/tours', { session: await fetchEditorSession(api) });
  const { page } = editor;
  await pressButton(page, 'Create a tour');
  await getTextbox(page, 'Title').fill(TITLE);
  await addStopBySearch(page, 'Palais Thurn und Taxis');

  await pressButton(page, /Palais Thurn/);
  await chooseFile(page, 'Add audio', AUDIO_PATH);
  await page.getByRole('button', { name: 'Play the recording' }).waitFor();
  await page.getByRole('textbox', { name: 'Transcript' }).fill(TRANSCRIPT);
  await editor.expectAccessible();
  await pressButton(page, 'Done');

  await expect
    .poll(() => fetchTestTours(api))
    .toMatchObject([{ stops: [{ audio: { kind: 'audio' }, transcript: TRANSCRIPT }] }]);
});

test('a curated tour under 30 minutes cannot be published', async ({ openApp, api }) => {
  const { id } = await createCuratedDraft(api, SHORT_TOUR);
  const { page } = await openApp(`/admin/tours/${id}`, { session: await fetchEditorSession(api) });

  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');

  await expect(page.getByRole('dialog').getByText(/\d+ minutes too short/)).toBeVisible();
});

test('a visitor hears a newly published curated tour', async ({ openApp, api }) => {
  const firstStop = { audioMediaId: await uploadRecording(api), transcript: TRANSCRIPT };
  const { id } = await createCuratedDraft(api, FULL_TOUR, firstStop);
  const { page } = await openApp(`/admin/tours/${id}`, { session: await fetchEditorSession(api) });
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await page.getByText('Tour published').waitFor();

  const visitor = await openApp('/tours', { location: 'denied' });
  await pressButton(visitor.page, new RegExp(TITLE));
  await pressButton(visitor.page, 'Start tour');
  await pressButton(visitor.page, /^Play/);
  await pressButton(visitor.page, /transcript/);

  await expect
    .poll(async () => (await visitor.readSimulator()).audio)
    .toMatchObject({ state: 'playing' });
  await expect(visitor.page.getByText(TRANSCRIPT)).toBeVisible();
});

test('an editor deletes a curated tour', async ({ openApp, api }) => {
  const { id } = await createCuratedDraft(api, SHORT_TOUR);
  const { page } = await openApp(`/admin/tours/${id}`, { session: await fetchEditorSession(api) });

  await pressButton(page, 'Delete tour');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete tour' }).click();

  await expect(page.getByRole('heading', { name: 'Museum tours' })).toBeVisible();
  await expect(page.getByText(TITLE)).toBeHidden();
});

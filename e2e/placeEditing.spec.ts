import { randomUUID } from 'node:crypto';

import type { Place, Schemas, Tour } from '@/types/api';

import { createSession, fetchEditorSession, sendAsEditor } from './support/accounts';
import { fetchJson, fetchPlaceByTitle } from './support/api';
import { chooseFile, getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { AUDIO_PATH } from './support/seedMedia';
import { createPublishedTour } from './support/tours';

test('an editor’s correction and recording show on the place at once', async ({ openApp, api }) => {
  const { id } = await fetchPlaceByTitle(api, /at the Englischer Hof/);
  const url = `/admin/places/${id}`;
  const original = await sendAsEditor<Schemas['EditablePlace']>(api, 'GET', url);
  const originalPlace = await fetchJson<Place>(api, `/places/${id}`);
  const { page } = await openApp(`/places/${id}`, { session: await fetchEditorSession(api) });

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
  const revision = original.revision + 1;
  await sendAsEditor(api, 'PUT', url, { ...original, revision, mutationId: randomUUID() });
});

test.describe('a place that is a stop', () => {
  let placeUrl: string;
  let ownerSession: Schemas['Session'];
  let tour: Awaited<ReturnType<typeof createPublishedTour>>;

  test.beforeEach(async ({ api }) => {
    placeUrl = `/admin/places/${(await fetchPlaceByTitle(api, /^Katharinenkirche$/)).id}`;
    ownerSession = await createSession(api);
    tour = await createPublishedTour(api, ownerSession.token, 'Year 9 walk');
  });

  test.afterEach(async ({ api }) => {
    const { status } = await sendAsEditor<Schemas['EditablePlace']>(api, 'GET', placeUrl);
    if (status === 'archived') await sendAsEditor(api, 'POST', `${placeUrl}/restore`);
  });

  test('leaves the tour and its route when it is archived', async ({ openApp, api }) => {
    const { page } = await openApp('/admin/places', { session: await fetchEditorSession(api) });
    await getTextbox(page, 'Title, address or ID').fill('Katharinenkirche');
    await page
      .getByRole('button', { name: /^Anne Frank/ })
      .first()
      .waitFor({ state: 'hidden' });
    await pressButton(page, /^Katharinenkirche/);

    await pressButton(page, 'Archive place');
    await page.getByText(/It is a stop in \d+ tours?/).waitFor();
    await pressButton(page, 'Archive');

    await expect(page.getByText('Place archived')).toBeVisible();
    const reroutedTour = await fetchJson<Tour>(api, `/tours/code/${tour.code}`);
    expect(reroutedTour.stops).toHaveLength(2);
    expect(reroutedTour.distanceM).toBeLessThan(tour.distanceM);
  });

  test('shows as a hidden stop to the tour’s owner once archived', async ({ openApp, api }) => {
    await sendAsEditor(api, 'POST', `${placeUrl}/archive`);

    const owner = await openApp('/my-tours', { session: ownerSession });

    await expect(owner.page.getByText(/One stop is hidden/)).toBeVisible();
  });

  test('returns to the tour when it is restored', async ({ openApp, api }) => {
    await sendAsEditor(api, 'POST', `${placeUrl}/archive`);
    const { page } = await openApp(placeUrl, { session: await fetchEditorSession(api) });

    await pressButton(page, 'Restore place');
    await pressButton(page, 'Restore');

    await expect(page.getByText('Place restored')).toBeVisible();
    expect((await fetchJson<Tour>(api, `/tours/code/${tour.code}`)).stops).toHaveLength(3);
  });
});

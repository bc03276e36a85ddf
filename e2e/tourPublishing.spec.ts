import type { Schemas } from '@/types/api';

import { createSession } from './support/accounts';
import { fetchPlaceByTitle } from './support/api';
import { pressButton } from './support/controls';
import type { Device } from './support/Device';
import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';
import { createEmail, signIn } from './support/signIn';
import { createDraftTour, createPublishedTour, fetchOwnTours } from './support/tours';
import { addStopBySearch, enterTourCode } from './support/tourScreens';

async function deleteAccount({ page }: Device): Promise<void> {
  await pressButton(page, /Delete my account and data/);
  await pressButton(page, 'Delete for good');
  await pressButton(page, 'Done');
}

test('a new educator publishes three stops, and the code opens the tour on a second device', async ({
  openApp,
  api,
}) => {
  const educator = await openApp('/tours');
  const { page } = educator;
  await pressButton(page, 'Create a tour');
  await signIn(page, api, createEmail());

  await page.getByRole('textbox', { name: 'Title' }).fill('Year 9: the constitution');
  await addStopBySearch(page, 'Paulskirche');
  await addStopBySearch(page, 'Katharinenkirche');
  await pressButton(page, 'From map');
  await educator.panMapTo({ center: await fetchPlaceByTitle(api, /^Palais Thurn/), zoom: 18 });
  await pressButton(page, /^Palais Thurn/);
  await pressButton(page, 'Add as stop 3');
  await pressButton(page, 'Done');
  await pressButton(page, /Paulskirche Add a note/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Who was allowed to vote?');
  await pressButton(page, 'Done');
  await educator.expectAccessible();

  await pressButton(page, 'Publish');
  await page.getByRole('radio', { name: /Only with the code/ }).click();
  await pressButton(page, 'Publish now');
  const code = await page.getByTestId('tour-code').innerText();

  const pupil = await openApp('/tours');
  await enterTourCode(pupil.page, ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());

  expect(code).toMatch(/^[A-Z0-9]{6}$/);
  await expect(pupil.page.getByRole('heading', { name: 'Year 9: the constitution' })).toBeVisible();
  await expect(pupil.page.getByText('Who was allowed to vote?')).toBeVisible();
  await expect(pupil.page.getByText('Palais Thurn und Taxis')).toBeVisible();
});

test('the publish sheet preselects no audience', async ({ openApp, api }) => {
  const session = await createSession(api);
  const { id } = await createDraftTour(api, session.token, 'Unpublished walk');
  const { page } = await openApp(`/my-tours/${id}`, { session });

  await pressButton(page, 'Publish');

  await expect(page.getByRole('radio', { name: /Only with the code/ })).not.toBeChecked();
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveCount(0);
});

test('My tours leads to the code, whose Share sends the link', async ({ openApp, api }) => {
  const session = await createSession(api);
  const { code } = await createPublishedTour(api, session.token, 'Shared walk');
  const educator = await openApp('/my-tours', { session });

  await pressButton(educator.page, new RegExp(`^Tour code ${code}`));
  await pressButton(educator.page, 'Share');

  expect((await educator.readSimulator()).sharedTexts).toEqual([
    expect.stringContaining(`/t/${code}`),
  ]);
});

test('one stop cannot be published', async ({ openApp, api }) => {
  const { page } = await openApp('/my-tours', { session: await createSession(api) });
  await pressButton(page, 'Create a tour');
  await addStopBySearch(page, 'Paulskirche');

  await pressButton(page, 'Publish');

  await expect(page.getByText('Add at least 2 stops')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('deleting an account ends its tour codes', async ({ openApp, api }) => {
  const session = await createSession(api);
  const tour = await createPublishedTour(api, session.token, 'Last year’s walk');
  const pupil = await openApp(`/tours/code/${tour.code}`);
  await pupil.page.getByRole('heading', { name: tour.title }).waitFor();

  await deleteAccount(await openApp('/account', { session }));
  await pupil.launch('/tours');
  await enterTourCode(pupil.page, tour.code);

  await expect(pupil.page.getByText('Tour not found')).toBeVisible();
});

test('the sign-in after a deletion starts an empty account', async ({ openApp, api }) => {
  const session = await createSession(api);
  await createPublishedTour(api, session.token, 'Last year’s walk');
  const educator = await openApp('/account', { session });
  await educator.page.getByRole('button', { name: 'My tours 1' }).waitFor();

  await deleteAccount(educator);
  await signIn(educator.page, api, session.user.email);
  await pressButton(educator.page, 'My tours');

  await expect(educator.page.getByText('No tours yet')).toBeVisible();
});

test.describe('a reordered published tour', () => {
  let session: Schemas['Session'];
  let tour: Awaited<ReturnType<typeof createPublishedTour>>;
  let educator: Device;

  test.beforeEach(async ({ openApp, api }) => {
    session = await createSession(api);
    tour = await createPublishedTour(api, session.token, 'Reordered walk');
    educator = await openApp(`/tours/${tour.id}`, { session });
    const { page } = educator;
    await pressButton(page, 'Edit');
    await dragListItem(page.getByTestId('drag-handle-1'), page.getByTestId('drag-handle-2'));
    await page.getByRole('button', { name: /^1 Katharinenkirche Add a note/ }).waitFor();
  });

  test('stays on the phone across a restart', async ({ api }) => {
    await educator.launch('/my-tours');

    await expect(educator.page.getByText(/Has changes that are not saved yet/)).toBeVisible();
    expect(await fetchOwnTours(api, session.token)).toEqual([tour]);
  });

  test('reaches the class on Save', async ({ openApp }) => {
    await pressButton(educator.page, 'Save');
    await educator.page.getByText('Saved', { exact: true }).waitFor();

    const pupil = await openApp(`/tours/code/${tour.code}`);

    await expect(pupil.page.getByRole('button', { name: /^1 Katharinenkirche/ })).toBeVisible();
  });
});

test('a downloaded tour opens by its code without a connection', async ({ openApp, api }) => {
  const { token } = await createSession(api);
  const tour = await createPublishedTour(api, token, 'Downloaded walk');
  const pupil = await openApp(`/tours/${tour.id}`);
  await pressButton(pupil.page, /^Download for offline/);
  await pupil.page.getByRole('button', { name: /Downloaded/ }).waitFor();

  await pupil.goOffline();
  await pupil.launch('/tours');
  await enterTourCode(pupil.page, tour.code);

  await expect(pupil.page.getByRole('heading', { name: tour.title })).toBeVisible();
});

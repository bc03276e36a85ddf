import { fetchPlaceByTitle, fetchSession } from './support/api';
import { pressButton } from './support/controls';
import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';
import { createEmail, signIn } from './support/signIn';
import { createPublishedTour, fetchOwnTours } from './support/tours';
import { addStopBySearch, enterTourCode } from './support/tourScreens';

test('check 6: a new educator publishes three stops, and the code opens the tour on a second device', async ({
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
  await expect(
    page.getByRole('radio', { checked: true }).filter({ hasText: /code|everyone/ }),
  ).toHaveCount(0);
  await page.getByRole('radio', { name: /Only with the code/ }).click();
  await pressButton(page, 'Publish now');
  const code = await page.getByTestId('tour-code').innerText();
  expect(code).toMatch(/^[A-Z0-9]{6}$/);
  await educator.expectAccessible();
  await pressButton(page, 'Share');
  expect((await educator.readSimulator()).sharedTexts).toEqual([
    expect.stringContaining(`/t/${code}`),
  ]);
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: `Tour code ${code}` })).toBeVisible();

  const pupil = await openApp('/tours');
  await enterTourCode(pupil.page, ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  await expect(pupil.page.getByRole('heading', { name: 'Year 9: the constitution' })).toBeVisible();
  await expect(pupil.page.getByText('Who was allowed to vote?')).toBeVisible();
  await expect(pupil.page.getByText('Palais Thurn und Taxis')).toBeVisible();
});

test('check 7: one stop cannot be published', async ({ openApp, api }) => {
  const { page } = await openApp('/my-tours', { session: await fetchSession(api, createEmail()) });
  await pressButton(page, 'Create a tour');
  await addStopBySearch(page, 'Paulskirche');

  await pressButton(page, 'Publish');

  await expect(page.getByText('Add at least 2 stops')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('check 12: deleting an account ends its code, and the next sign-in starts empty', async ({
  openApp,
  api,
}) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createPublishedTour(api, session.token, 'Last year’s walk');
  const pupil = await openApp(`/tours/code/${tour.code}`);
  await expect(pupil.page.getByRole('heading', { name: tour.title })).toBeVisible();
  const { page } = await openApp('/account', { session });
  await expect(page.getByRole('button', { name: 'My tours 1' })).toBeVisible();

  await pressButton(page, /Delete my account and data/);
  await pressButton(page, 'Delete for good');
  await pressButton(page, 'Done');
  await signIn(page, api, session.user.email);
  await pressButton(page, 'My tours');

  await expect(page.getByText('No tours yet')).toBeVisible();
  await pupil.launch('/tours');
  await enterTourCode(pupil.page, tour.code);
  await expect(pupil.page.getByText('Tour not found')).toBeVisible();
});

test('a reordered published tour reaches the class only on Save', async ({ openApp, api }) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createPublishedTour(api, session.token, 'Reordered walk');
  const educator = await openApp(`/tours/${tour.id}`, { session });
  const { page } = educator;
  await pressButton(page, 'Edit');

  await dragListItem(page.getByTestId('drag-handle-1'), page.getByTestId('drag-handle-2'));
  await expect(page.getByRole('button', { name: /^1 Katharinenkirche Add a note/ })).toBeVisible();
  await educator.launch('/my-tours');
  await pressButton(page, /Has changes that are not saved yet/);
  expect(await fetchOwnTours(api, session.token)).toEqual([tour]);
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  const pupil = await openApp(`/tours/code/${tour.code}`);
  await expect(pupil.page.getByRole('button', { name: /^1 Katharinenkirche/ })).toBeVisible();
});

test('a downloaded tour opens by its code without a connection', async ({ openApp, api }) => {
  const { token } = await fetchSession(api, createEmail());
  const tour = await createPublishedTour(api, token, 'Downloaded walk');
  const pupil = await openApp(`/tours/${tour.id}`);
  await pressButton(pupil.page, /^Download for offline/);
  await expect(pupil.page.getByRole('button', { name: /Downloaded/ })).toBeVisible();

  await pupil.goOffline();
  await pupil.launch('/tours');
  await enterTourCode(pupil.page, tour.code);

  await expect(pupil.page.getByRole('heading', { name: tour.title })).toBeVisible();
});

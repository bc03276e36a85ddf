import { fetchSession } from './support/api';
import { chooseFile, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { AUDIO_PATH } from './support/seedMedia';
import { createEmail } from './support/signIn';
import { createPublishedTour } from './support/tours';
import { addStopBySearch, enterTourCode } from './support/tourScreens';

test('an editor adds audio and publishes a curated tour, which a visitor then hears', async ({
  openApp,
  api,
}) => {
  const title = `Banks and gates ${Date.now()}`;
  const editor = await openApp('/admin/tours', {
    session: await fetchSession(api, 'editor@example.org'),
  });
  const { page } = editor;
  await pressButton(page, 'Create a tour');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await addStopBySearch(page, 'Palais Thurn und Taxis');
  await addStopBySearch(page, 'Katharinenkirche');

  await pressButton(page, /Palais Thurn/);
  await chooseFile(page, 'Add audio', AUDIO_PATH);
  await expect(page.getByRole('button', { name: 'Play the recording' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Transcript' }).fill('The Federal Assembly met here.');
  await editor.expectAccessible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await expect(page.getByRole('dialog').getByText(/\d+ minutes too short/)).toBeVisible();
  await pressButton(page, 'Cancel');
  await addStopBySearch(page, 'Home of Friedrich Siegmund Jucho');
  await addStopBySearch(page, 'Paulskirche');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await expect(page.getByText('Tour published')).toBeVisible();

  const visitor = await openApp('/tours', { location: 'denied' });
  await pressButton(visitor.page, new RegExp(title));
  await pressButton(visitor.page, 'Start tour');
  await pressButton(visitor.page, /^Play/);
  await expect
    .poll(async () => (await visitor.readSimulator()).audio)
    .toMatchObject({ state: 'playing' });
  await pressButton(visitor.page, /transcript/);
  await expect(visitor.page.getByText('The Federal Assembly met here.')).toBeVisible();

  // Other specs count the museum's tours.
  await pressButton(page, 'Delete tour');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete tour' }).click();
  await expect(page.getByRole('heading', { name: 'Museum tours' })).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();
});

test('a reported tour is taken down, and its owner sees the reason', async ({ openApp, api }) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createPublishedTour(api, session.token, `A reported walk ${Date.now()}`);
  const visitor = await openApp(`/tours/${tour.id}`);
  await pressButton(visitor.page, 'Report this tour');
  await visitor.page.getByRole('radio', { name: 'Shows personal data' }).click();
  await visitor.page.getByRole('textbox', { name: /Details/ }).fill('It names pupils.');
  await pressButton(visitor.page, 'Send report');
  await expect(visitor.page.getByText(/^Thank you/)).toBeVisible();

  const editor = await openApp('/admin/reports', {
    session: await fetchSession(api, 'editor@example.org'),
  });
  const reportCard = editor.page.getByRole('group', { name: tour.title });
  await expect(reportCard.getByText('It names pupils.')).toBeVisible();
  await editor.expectAccessible();
  await reportCard.getByRole('button', { name: 'Take down' }).click();
  await editor.page.getByRole('textbox', { name: 'Reason' }).fill('Please remove the names.');
  await pressButton(editor.page, 'Take the tour down');
  await expect(editor.page.getByText('Tour taken down')).toBeVisible();

  await visitor.launch('/tours');
  await enterTourCode(visitor.page, tour.code);
  await expect(visitor.page.getByText('Tour not found')).toBeVisible();
  const owner = await openApp('/my-tours', { session });
  await expect(owner.page.getByText('Please remove the names.')).toBeVisible();
  await owner.expectAccessible();
});

import { fetchSession } from './support/api';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createAuthorization, createEmail, signIn } from './support/signIn';
import { createDraftTour, fetchOwnTours } from './support/tours';

test('offline edits survive a restart and are saved on reconnect', async ({ openApp, api }) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createDraftTour(api, session.token, 'Written at school');
  const device = await openApp(`/my-tours/${tour.id}`, { session });
  const { page } = device;
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await device.goOffline();
  await page.getByRole('textbox', { name: 'Title' }).fill('Written on the train');
  await pressButton(page, /Kaisersaal/);
  await pressButton(page, 'Move up');
  await pressButton(page, 'Done');
  await expect(page.getByText(/Distance and duration are an estimate/)).toBeVisible();
  await device.launch('/my-tours');
  await expect(page.getByText('On this phone, waiting to be saved')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => fetchOwnTours(api, session.token))
    .toMatchObject([
      {
        title: 'Written on the train',
        stops: [
          { title: 'Paulskirche' },
          { title: 'Kaisersaal in the Römer' },
          { title: 'Katharinenkirche' },
        ],
      },
    ]);
});

test('after edits on two devices, the educator sees both versions and chooses', async ({
  openApp,
  api,
}) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createDraftTour(api, session.token, 'First version');
  const phone = await openApp(`/my-tours/${tour.id}`, { session });
  await expect(phone.page.getByText('Saved', { exact: true })).toBeVisible();
  await phone.goOffline();
  await phone.page.getByRole('textbox', { name: 'Title' }).fill('From the phone');
  const tablet = await openApp(`/my-tours/${tour.id}`, { session });
  await tablet.page.getByRole('textbox', { name: 'Title' }).fill('From the tablet');
  await pressButton(tablet.page, 'Save draft');
  await expect(tablet.page.getByText('Tour saved')).toBeVisible();

  await phone.goOnline();
  await expect(phone.page.getByText('From the tablet')).toBeVisible();
  await expect(phone.page.getByText('From the phone')).toBeVisible();
  await phone.expectAccessible();
  await pressButton(phone.page, 'Keep this phone’s version');

  await expect
    .poll(() => fetchOwnTours(api, session.token))
    .toMatchObject([{ title: 'From the phone' }]);
});

test('an expired session keeps the draft, and returns to it after sign-in', async ({
  openApp,
  api,
}) => {
  const session = await fetchSession(api, createEmail());
  const tour = await createDraftTour(api, session.token, 'Before the expiry');
  const { page } = await openApp(`/my-tours/${tour.id}`, { session });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.route(`**/tours/${tour.id}`, async (route) => {
    await api.post('/auth/sign-out', createAuthorization(session.token));
    await route.continue();
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('After the expiry');
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await signIn(page, api, session.user.email);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('After the expiry');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { token } = await fetchSession(api, session.user.email);
  expect(await fetchOwnTours(api, token)).toMatchObject([{ title: 'After the expiry' }]);
});

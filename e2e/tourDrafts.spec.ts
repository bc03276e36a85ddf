import type { Schemas } from '@/types/api';

import { createSession } from './support/accounts';
import { fetchSession } from './support/api';
import { pressButton } from './support/controls';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createAuthorization, signIn } from './support/signIn';
import { createDraftTour, fetchOwnTours, saveTour } from './support/tours';

test('offline edits survive a restart and are saved on reconnect', async ({ openApp, api }) => {
  const session = await createSession(api);
  const tour = await createDraftTour(api, session.token, 'Written at school');
  const device = await openApp(`/my-tours/${tour.id}`, { session });
  const { page } = device;
  await page.getByText('Saved', { exact: true }).waitFor();

  await device.goOffline();
  await page.getByRole('textbox', { name: 'Title' }).fill('Written on the train');
  await pressButton(page, /Kaisersaal/);
  await pressButton(page, 'Move up');
  await pressButton(page, 'Done');
  await page.getByText(/Distance and duration are an estimate/).waitFor();
  await device.launch('/my-tours');
  await page.getByText('On this phone, waiting to be saved').waitFor();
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

test.describe('after edits on two devices', () => {
  let session: Schemas['Session'];
  let phone: Device;

  test.beforeEach(async ({ openApp, api }) => {
    session = await createSession(api);
    const tour = await createDraftTour(api, session.token, 'First version');
    phone = await openApp(`/my-tours/${tour.id}`, { session });
    await phone.page.getByText('Saved', { exact: true }).waitFor();
    await phone.goOffline();
    await phone.page.getByRole('textbox', { name: 'Title' }).fill('From the phone');
    await saveTour(api, session.token, { ...tour, title: 'From the tablet' });
    await phone.goOnline();
  });

  test('the educator sees both versions', async () => {
    await expect(phone.page.getByText('From the tablet')).toBeVisible();
    await expect(phone.page.getByText('From the phone')).toBeVisible();
    await phone.expectAccessible();
  });

  test('the chosen version is saved', async ({ api }) => {
    await pressButton(phone.page, 'Keep this phone’s version');

    await expect
      .poll(() => fetchOwnTours(api, session.token))
      .toMatchObject([{ title: 'From the phone' }]);
  });
});

test('an expired session keeps the draft, and returns to it after sign-in', async ({
  openApp,
  api,
}) => {
  const session = await createSession(api);
  const tour = await createDraftTour(api, session.token, 'Before the expiry');
  const { page } = await openApp(`/my-tours/${tour.id}`, { session });
  await page.getByText('Saved', { exact: true }).waitFor();

  await page.route(`**/tours/${tour.id}`, async (route) => {
    await api.post('/auth/sign-out', createAuthorization(session.token));
    await route.continue();
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('After the expiry');
  await page.getByRole('heading', { name: 'Please sign in again' }).waitFor();
  await signIn(page, api, session.user.email);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('After the expiry');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { token } = await fetchSession(api, session.user.email);
  expect(await fetchOwnTours(api, token)).toMatchObject([{ title: 'After the expiry' }]);
});
